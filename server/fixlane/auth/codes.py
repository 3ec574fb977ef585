"""The 6-digit codes that sign-in, password reset and sign-up send by mail."""

import hmac
import secrets
from dataclasses import dataclass
from datetime import timedelta
from typing import TypeVar
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.auth.hashing import compute_keyed_hash
from fixlane.core.clock import get_current_time
from fixlane.core.errors import RetryLaterError, UnauthorizedError
from fixlane.core.mail import Mail
from fixlane.core.settings import Settings
from fixlane.models.auth import CodeRecord

CODE_LIFETIME = timedelta(minutes=10)
RESEND_INTERVAL = timedelta(seconds=30)
MAX_SEND_COUNT = 5

RecordT = TypeVar("RecordT", bound=CodeRecord)


@dataclass(frozen=True)
class IssuedChallenge:
    """The caller sends `mail` after the commit."""

    id: UUID
    mail: Mail


class ChallengeExpiredError(UnauthorizedError):
    def __init__(self, challenge_id: UUID) -> None:
        super().__init__("challenge_expired", f"Challenge {challenge_id} is not open.")


class InvalidCodeError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("invalid_code", "code does not match.")


def issue_code(settings: Settings, record: CodeRecord) -> str:
    """Give `record` a new code and return it. A previous code stops working."""
    if record.send_count >= MAX_SEND_COUNT:
        raise ChallengeExpiredError(record.id)
    retry_at = record.sent_at + RESEND_INTERVAL
    if record.send_count > 0 and retry_at > get_current_time():
        raise RetryLaterError("resend_too_soon", "The previous code was just sent.", retry_at)
    code = f"{secrets.randbelow(1_000_000):06}"
    record.code_hash = _hash_code(settings, record, code)
    record.sent_at = get_current_time()
    record.send_count += 1
    return code


def verify_code(settings: Settings, record: CodeRecord, code: str) -> bool:
    return hmac.compare_digest(record.code_hash, _hash_code(settings, record, code))


async def get_open_record(
    session: AsyncSession, model: type[RecordT], record_id: UUID, *, for_update: bool = False
) -> RecordT:
    """Lock the email's lockout row before passing `for_update`, as a password change does."""
    statement = (
        select(model)
        .where(model.id == record_id, model.sent_at > get_current_time() - CODE_LIFETIME)
        .execution_options(populate_existing=True)
    )
    record = (await session.exec(statement.with_for_update() if for_update else statement)).first()
    if record is None:
        raise ChallengeExpiredError(record_id)
    return record


def _hash_code(settings: Settings, record: CodeRecord, code: str) -> str:
    return compute_keyed_hash(settings, "mailed-code", f"{record.id}:{code}")
