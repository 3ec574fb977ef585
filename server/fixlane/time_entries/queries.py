from collections import Counter
from dataclasses import replace
from uuid import UUID

from sqlmodel import and_, col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from fixlane.auth.context import AuthContext
from fixlane.models.companies import User
from fixlane.models.time_entries import TimeEntry
from fixlane.orders.field_work import join_visible_order, match_visible_order, read_joined_order
from fixlane.orders.queries import get_visible_order
from fixlane.time_entries.schemas import (
    OrderTimeEntries,
    RunningTimeEntry,
    TimeEntryDetail,
    TimeEntryRead,
    UserTimeTotal,
)


def select_visible_time_entries(context: AuthContext) -> SelectOfScalar[TimeEntry]:
    """Select the entries of visible orders, and the caller's own in any of their stores."""
    is_own = and_(
        TimeEntry.user_id == context.user_id,
        col(TimeEntry.store_id).in_(context.accessible_store_ids),
    )
    return select(TimeEntry).where(
        or_(is_own, match_visible_order(context, col(TimeEntry.order_id)))
    )


async def list_time_entries(
    session: AsyncSession, context: AuthContext, order_id: UUID
) -> OrderTimeEntries:
    await get_visible_order(session, context, order_id)
    statement = (
        select_visible_time_entries(context)
        .add_columns(col(User.name))
        .join(User, col(User.id) == TimeEntry.user_id)
        .where(col(TimeEntry.order_id) == order_id)
        .order_by(col(TimeEntry.started_at).desc(), col(TimeEntry.id))
    )
    items = [
        TimeEntryRead(**entry.model_dump(), user_name=user_name)
        for entry, user_name in await session.execute(statement)
    ]
    minutes_by_user: Counter[tuple[UUID, str]] = Counter()
    for item in items:
        minutes_by_user[item.user_id, item.user_name] += item.minutes
    totals = [
        UserTimeTotal(user_id=user_id, user_name=user_name, minutes=minutes)
        for (user_id, user_name), minutes in minutes_by_user.most_common()
    ]
    return OrderTimeEntries(items=items, totals=totals, total_minutes=minutes_by_user.total())


async def get_running_entry(session: AsyncSession, context: AuthContext) -> RunningTimeEntry:
    statement = select_visible_time_entries(context).where(
        TimeEntry.user_id == context.user_id, col(TimeEntry.ended_at).is_(None)
    )
    entry = (await session.exec(statement)).first()
    if entry is None:
        return RunningTimeEntry(entry=None)
    return RunningTimeEntry(entry=await describe_entry(session, context, entry))


async def describe_entry(
    session: AsyncSession, context: AuthContext, entry: TimeEntry
) -> TimeEntryDetail:
    """`entry` may belong to any store that the caller can access, not only the selected one."""
    store_context = replace(context, store_selection=str(entry.store_id))
    statement = (
        select(col(User.name))
        .join_from(TimeEntry, User, col(User.id) == TimeEntry.user_id)
        .where(TimeEntry.id == entry.id)
    )
    statement_with_order = join_visible_order(statement, store_context, col(TimeEntry.order_id))
    row = (await session.execute(statement_with_order)).one()
    return TimeEntryDetail(**entry.model_dump(), user_name=row.name, order=read_joined_order(row))
