from datetime import timedelta
from uuid import UUID, uuid4

import pytest
from sqlalchemy import inspect

from fixlane.core.clock import get_current_time
from fixlane.imports.uploads import UPLOAD_LIFETIME
from fixlane.jobs.pruning import prune_expired_rows, revoke_expired_devices
from fixlane.models.auth import Challenge, Device, Lockout, PasswordReset, RefreshToken
from fixlane.models.idempotency import IdempotencyKey
from fixlane.models.imports import ImportUpload
from fixlane.models.rate_limits import RateLimitCounter
from tests.support import insert_records

# For each kind of row: how long it is kept, and how to build one that dates from `time`.
ROW_KINDS = {
    "challenge": (
        timedelta(minutes=10),
        lambda caller, time: Challenge(user_id=caller.user.id, sent_at=time),
    ),
    "password_reset": (
        timedelta(minutes=10),
        lambda caller, time: PasswordReset(email=caller.user.email, sent_at=time),
    ),
    "refresh_token": (timedelta(0), lambda caller, time: build_refresh_token(caller.device, time)),
    "lock": (
        timedelta(0),
        lambda caller, time: Lockout(email=caller.user.email, failure_count=5, locked_until=time),
    ),
    "failure_count": (
        timedelta(days=30),
        lambda caller, time: Lockout(
            email=caller.user.email, failure_count=2, last_failure_at=time
        ),
    ),
    "rate_limit": (
        timedelta(0),
        lambda caller, time: RateLimitCounter(key=caller.id, request_count=1, expires_at=time),
    ),
    "idempotency_key": (
        timedelta(days=90),
        lambda caller, time: IdempotencyKey(
            user_id=caller.user.id, key="key", request_hash="", created_at=time
        ),
    ),
    "import_upload": (UPLOAD_LIFETIME, lambda caller, time: build_upload(caller, time)),
}


def build_upload(caller, created_at):
    return ImportUpload(
        user_id=caller.user.id,
        store_id=UUID(caller.store_id),
        kind="products",
        decimal_separator="point",
        file_name="products.csv",
        content=b"",
        created_at=created_at,
    )


def build_refresh_token(device, expires_at):
    return RefreshToken(token_hash=uuid4().hex, device_id=device.id, expires_at=expires_at)


def build_device(caller, idle_hours):
    last_seen_at = get_current_time() - timedelta(hours=idle_hours)
    return Device(user_id=caller.user.id, label="Chrome", platform="web", last_seen_at=last_seen_at)


async def reload_record(app, record):
    async with app.state.session_factory() as session:
        return await session.get(type(record), inspect(record).identity)


@pytest.mark.parametrize(("margin_minutes", "expected_pruned"), [(-1, True), (1, False)])
@pytest.mark.parametrize("kind", ROW_KINDS)
async def test_row_is_pruned_after_retention(app, owner, kind, margin_minutes, expected_pruned):
    retention, build_record = ROW_KINDS[kind]
    record = build_record(owner, get_current_time() - retention + timedelta(minutes=margin_minutes))
    await insert_records(app, record)

    await prune_expired_rows(app.state.session_factory)

    assert (await reload_record(app, record) is None) == expected_pruned


@pytest.mark.parametrize(("idle_hours", "expected_revoked"), [(11, False), (13, True)])
async def test_browser_is_revoked_after_session_ends(app, owner, idle_hours, expected_revoked):
    device = build_device(owner, idle_hours)
    await insert_records(app, device)

    await revoke_expired_devices(app.state.session_factory)

    assert ((await reload_record(app, device)).revoked_at is not None) == expected_revoked


async def test_idle_device_with_refresh_token_is_kept(app, owner):
    device = build_device(owner, idle_hours=500)
    await insert_records(
        app, device, build_refresh_token(device, get_current_time() + timedelta(days=1))
    )

    await revoke_expired_devices(app.state.session_factory)

    assert (await reload_record(app, device)).revoked_at is None
