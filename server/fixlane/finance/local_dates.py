from datetime import date
from uuid import UUID

from fixlane.auth.context import AuthContext
from fixlane.core.clock import get_current_time, get_local_date


def get_current_dates(context: AuthContext) -> dict[UUID, date]:
    """Return today's date in each store of the request, by store id."""
    current_time = get_current_time()
    return {store.id: get_local_date(current_time, store.time_zone) for store in context.stores}
