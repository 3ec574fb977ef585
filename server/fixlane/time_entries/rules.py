"""The stopwatch arithmetic. The app has the same rules, checked against the same cases."""

from datetime import datetime, timedelta
from typing import NamedTuple

MAX_MINUTES = 720


class Interruption(NamedTuple):
    ended_at: datetime
    needs_review: bool


def calculate_minutes(started_at: datetime, ended_at: datetime) -> int:
    """Round the elapsed time half up to whole minutes. The minimum is 1."""
    return max(1, (ended_at - started_at + timedelta(seconds=30)) // timedelta(minutes=1))


def exceeds_limit(started_at: datetime, ended_at: datetime) -> bool:
    return calculate_minutes(started_at, ended_at) > MAX_MINUTES


def resolve_interruption(started_at: datetime, next_started_at: datetime) -> Interruption:
    """Return the end of an entry that is stopped by the start of its user's next entry.

    An entry over `MAX_MINUTES` is truncated and flagged, so that the next start never fails.
    """
    if exceeds_limit(started_at, next_started_at):
        return Interruption(started_at + timedelta(minutes=MAX_MINUTES), needs_review=True)
    return Interruption(next_started_at, needs_review=False)
