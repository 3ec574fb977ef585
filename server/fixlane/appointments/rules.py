from datetime import datetime, timedelta

from fixlane.core.errors import InvalidFieldError
from fixlane.models.appointments import AppointmentStatus

# Also the lower bound of a range scan on `start_at`.
MAX_DURATION = timedelta(hours=24)

# Only these occupy their user's time.
PENDING_STATUSES = (AppointmentStatus.SCHEDULED, AppointmentStatus.CHECKED_IN)


def check_duration(start_at: datetime, end_at: datetime, field: str) -> None:
    if end_at <= start_at:
        raise InvalidFieldError(field, "ends_before_start", "endAt must be after startAt.")
    if end_at - start_at > MAX_DURATION:
        detail = "endAt is more than 24 hours after startAt."
        raise InvalidFieldError(field, "appointment_too_long", detail)
