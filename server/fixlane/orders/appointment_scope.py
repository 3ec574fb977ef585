"""The appointments that a caller may read."""

from sqlmodel import col, select
from sqlmodel.sql.expression import SelectOfScalar

from fixlane.auth.context import AuthContext
from fixlane.auth.permissions import Permission
from fixlane.models.appointments import Appointment


def select_visible_appointments(context: AuthContext) -> SelectOfScalar[Appointment]:
    """It is here because appointments and signatures both use it and cannot import each other."""
    statement = select(Appointment).where(col(Appointment.store_id).in_(context.store_ids))
    if context.has_permission(Permission.EDIT_APPOINTMENTS):
        return statement
    return statement.where(Appointment.user_id == context.user_id)
