from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from fixlane.auth.schemas import NewPassword, Secret
from fixlane.companies.regions import validate_currency, validate_time_zone
from fixlane.core.schema import (
    Email,
    NamedReference,
    OptionalShortText,
    Percentage,
    Schema,
    ShortText,
)
from fixlane.core.translation import Locale
from fixlane.models.companies import Role

MAX_STORE_COUNT = 200

Currency = Annotated[ShortText, AfterValidator(validate_currency)]
TimeZone = Annotated[ShortText, AfterValidator(validate_time_zone)]


class MemberRead(NamedReference):
    role: Role


class SignUpRequest(Schema):
    signup_token: Secret
    company_name: ShortText
    currency: Currency
    locale: Locale
    store_name: ShortText
    time_zone: TimeZone
    owner_name: ShortText
    email: Email
    password: NewPassword


class CompanyUpdate(Schema):
    name: ShortText
    locale: Locale


class StoreWrite(Schema):
    name: ShortText
    time_zone: TimeZone
    address: OptionalShortText = ""
    phone: Annotated[OptionalShortText, Field(max_length=40)] = ""
    warranty_days: int = Field(ge=0, le=3650)


class TeamMemberWrite(Schema):
    name: ShortText
    role: Role
    commission_pct: Percentage
    store_ids: list[UUID] = Field(default=[], max_length=MAX_STORE_COUNT)


class TeamMemberRead(TeamMemberWrite):
    id: UUID
    email: str
    is_active: bool


class InvitationCreate(TeamMemberWrite):
    email: Email


class InvitationRead(TeamMemberWrite):
    id: UUID
    email: str
    expires_at: datetime


class InvitationAcceptance(Schema):
    name: ShortText
    password: NewPassword
