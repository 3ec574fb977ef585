from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from fixlane.auth.permissions import Permission
from fixlane.core.schema import Email, JsonDecimal, NamedReference, Schema, ShortText
from fixlane.core.translation import Locale
from fixlane.models.companies import Role

Secret = Annotated[str, StringConstraints(min_length=1, max_length=200)]
NewPassword = Annotated[str, StringConstraints(min_length=10, max_length=200)]
MailedCode = Annotated[str, StringConstraints(pattern=r"^[0-9]{6}$")]


class Credentials(Schema):
    email: Email
    password: Secret


class ChallengeReference(Schema):
    challenge_id: UUID


class ChallengeAnswer(ChallengeReference):
    code: MailedCode
    device_label: ShortText
    platform: ShortText


class UnlockRequest(Schema):
    password: Secret


class PasswordChange(Schema):
    current_password: Secret
    new_password: NewPassword


class PasswordResetRequest(Schema):
    email: Email


class PasswordResetAnswer(ChallengeReference):
    code: MailedCode
    new_password: NewPassword


class RefreshRequest(Schema):
    refresh_token: Secret


class TokenPair(Schema):
    access_token: str
    refresh_token: str


class CompanyRead(Schema):
    id: UUID
    name: str
    currency: str
    locale: Locale


class StoreRead(Schema):
    id: UUID
    company_id: UUID
    name: str
    time_zone: str
    address: str | None
    phone: str | None
    warranty_days: int


class Account(Schema):
    """The signed-in user, with all that the app needs to start offline."""

    id: UUID
    name: str
    email: str
    role: Role
    commission_pct: JsonDecimal
    mfa_enabled: bool
    permissions: list[Permission]
    company: CompanyRead
    store_ids: list[UUID]
    stores: list[StoreRead]


class SignInResult(TokenPair):
    user: Account


class DeviceRead(Schema):
    id: UUID
    user: NamedReference
    label: str
    platform: str
    last_seen_at: datetime
    is_current: bool
