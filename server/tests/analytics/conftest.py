from datetime import datetime

import pytest


@pytest.fixture(autouse=True)
def current_time(time_machine):
    """Tuesday, January 12, at 3 PM in the stores' time zone."""
    time_machine.move_to(datetime.fromisoformat("2027-01-12T15:00-05:00"))
