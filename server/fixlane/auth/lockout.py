"""The 15-minute lock that follows 5 wrong passwords or codes."""

from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.core.clock import get_current_time
from fixlane.core.errors import LockedError, ProblemError
from fixlane.models.auth import Lockout

MAX_FAILURE_COUNT = 5
LOCK_DURATION = timedelta(minutes=15)


async def lock_counter(session: AsyncSession, email: str) -> Lockout:
    """Lock the row of `email`, so that parallel guesses are counted one at a time."""
    statement = (
        insert(Lockout)
        .values(email=email, failure_count=0)
        .on_conflict_do_update(index_elements=["email"], set_={"email": email})
        .returning(Lockout)
    )
    lockout = (await session.scalars(statement)).one()
    if lockout.locked_until is not None and lockout.locked_until <= get_current_time():
        reset_lockout(lockout)
    return lockout


async def begin_attempt(session: AsyncSession, email: str) -> Lockout:
    """Lock the row of `email`. Raise `LockedError` while the email is locked out."""
    lockout = await lock_counter(session, email)
    if lockout.locked_until is not None:
        raise LockedError("locked_out", "Sign-in is locked.", lockout.locked_until)
    return lockout


def record_failure(lockout: Lockout, error: ProblemError) -> ProblemError:
    """Count a failure and return the error to answer with. Raising it would undo the count."""
    lockout.failure_count += 1
    lockout.last_failure_at = get_current_time()
    if lockout.failure_count < MAX_FAILURE_COUNT:
        return error
    lockout.locked_until = get_current_time() + LOCK_DURATION
    return LockedError("locked_out", "Sign-in is locked.", lockout.locked_until)


def reset_lockout(lockout: Lockout) -> None:
    lockout.failure_count = 0
    lockout.locked_until = None
