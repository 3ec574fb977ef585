from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo


def get_current_time() -> datetime:
    return datetime.now(UTC)


def resolve_occurred_at(occurred_at: datetime | None) -> datetime:
    """Return the phone's time of a write, or the server's if `occurred_at` is missing or future."""
    current_time = get_current_time()
    return current_time if occurred_at is None else min(occurred_at, current_time)


def get_local_date(instant: datetime, time_zone: str) -> date:
    return instant.astimezone(ZoneInfo(time_zone)).date()
