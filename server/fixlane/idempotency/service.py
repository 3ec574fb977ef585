"""Makes a write safe to repeat: a duplicate gets the stored response of the first request."""

from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, update
from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.core.clock import get_current_time
from fixlane.core.errors import InvalidFieldError
from fixlane.models.idempotency import IdempotencyKey

MAX_KEY_LENGTH = 100

_INSERT_KEY = insert(IdempotencyKey).on_conflict_do_nothing()
_UPDATE_KEY = update(IdempotencyKey).where(
    col(IdempotencyKey.user_id) == bindparam("claim_user_id"),
    col(IdempotencyKey.key) == bindparam("claim_key"),
)


async def claim_key(
    session: AsyncSession, user_id: UUID, key: str, request_hash: str
) -> IdempotencyKey | None:
    """Return None if `key` is new, else its stored row.

    The insert waits for a concurrent transaction that holds the same key. If that one rolls
    back, as it does on a refusal, this one claims the key.
    """
    if len(key) > MAX_KEY_LENGTH:
        detail = f"Idempotency-Key is longer than {MAX_KEY_LENGTH} characters."
        raise InvalidFieldError("Idempotency-Key", "string_too_long", detail)
    row = {
        "user_id": user_id,
        "key": key,
        "request_hash": request_hash,
        "created_at": get_current_time(),
    }
    connection = await session.connection()
    if (await connection.execute(_INSERT_KEY, row)).rowcount == 1:
        return None
    stored_key = await session.get_one(IdempotencyKey, (user_id, key))
    if stored_key.request_hash != request_hash:
        detail = f"Idempotency-Key {key} was used for a different request."
        raise InvalidFieldError("Idempotency-Key", "idempotency_key_reused", detail)
    return stored_key


async def store_response(
    session: AsyncSession, user_id: UUID, key: str, status: int, body: bytes
) -> None:
    claim = {"claim_user_id": user_id, "claim_key": key}
    connection = await session.connection()
    await connection.execute(
        _UPDATE_KEY, claim | {"response_status": status, "response_body": body}
    )
