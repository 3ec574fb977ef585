"""Monthly goals and their pace."""

from collections.abc import Sequence
from datetime import date
from fractions import Fraction
from math import ceil
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from fixlane.analytics.schemas import GoalCreate, GoalProgress, GoalRead
from fixlane.analytics.sums import divide_rounded, select_period_sales, sum_sales
from fixlane.auth.context import AuthContext
from fixlane.auth.permissions import Permission
from fixlane.companies.queries import is_visible_member
from fixlane.core.errors import InvalidFieldError, NotFoundError
from fixlane.core.events import EventKind, publish_event
from fixlane.core.periods import format_month, get_month_end, parse_month
from fixlane.finance.local_dates import get_current_dates
from fixlane.models.companies import User
from fixlane.models.goals import Goal
from fixlane.models.sales import DailySales


def select_visible_goals(context: AuthContext) -> SelectOfScalar[Goal]:
    statement = select(Goal).where(col(Goal.store_id).in_(context.store_ids))
    if context.has_permission(Permission.EDIT_GOALS):
        return statement
    return statement.where(Goal.user_id == context.user_id)


async def list_goals(session: AsyncSession, context: AuthContext, month: str) -> list[GoalRead]:
    """Return the stores' goals first, then the users' by name."""
    month_start = parse_month(month)
    statement = (
        select_visible_goals(context)
        .add_columns(col(User.name))
        .outerjoin(User, col(User.id) == Goal.user_id)
        .where(col(Goal.month) == month_start)
        .order_by(col(User.name).nulls_first(), col(Goal.store_id), col(Goal.id))
    )
    sales = select_period_sales(context, month_start, get_month_end(month_start))
    sums = await sum_sales(session, sales, col(DailySales.store_id), col(DailySales.seller_id))
    current_dates = get_current_dates(context)

    goals = []
    for goal, user_name in await session.execute(statement):
        achieved_cents = sum(
            sales_sum.revenue_cents
            for (store_id, seller_id), sales_sum in sums.items()
            if store_id == goal.store_id and goal.user_id in (None, seller_id)
        )
        goals.append(_build_goal(goal, user_name, achieved_cents, current_dates[goal.store_id]))
    return goals


async def set_goal(session: AsyncSession, context: AuthContext, body: GoalCreate) -> GoalRead:
    """Replace the target if the store, month and user already have a goal, which keeps its id."""
    context.require_permission(Permission.EDIT_GOALS)
    store = context.require_single_store()
    if body.user_id is not None and not await is_visible_member(session, context, body.user_id):
        detail = f"userId {body.user_id} is not an active user of this store."
        raise InvalidFieldError("userId", "unknown_reference", detail)
    statement = (
        insert(Goal)
        .values(
            **body.model_dump(exclude={"month"}), store_id=store.id, month=parse_month(body.month)
        )
        .on_conflict_do_update(
            index_elements=["store_id", "month", "user_id"],
            set_={"target_cents": body.target_cents},
        )
        .returning(col(Goal.id))
    )
    goal_id = (await session.scalars(statement)).one()
    publish_event(session, EventKind.GOALS, goal_id)
    return next(
        goal for goal in await list_goals(session, context, body.month) if goal.id == goal_id
    )


async def delete_goal(session: AsyncSession, context: AuthContext, goal_id: UUID) -> None:
    context.require_permission(Permission.EDIT_GOALS)
    goal = (await session.exec(select_visible_goals(context).where(Goal.id == goal_id))).first()
    if goal is None:
        raise NotFoundError("Goal", goal_id)
    await session.delete(goal)
    publish_event(session, EventKind.GOALS, goal_id)


def calculate_progress(goal: Goal, achieved_cents: int, today: date) -> GoalProgress:
    day_count = get_month_end(goal.month).day
    expected_cents = divide_rounded(goal.target_cents * _count_elapsed_days(goal, today), day_count)
    return _build_progress(goal.target_cents, achieved_cents, expected_cents)


def combine_progress(parts: Sequence[GoalProgress]) -> GoalProgress | None:
    if not parts:
        return None
    return _build_progress(
        sum(part.target_cents for part in parts),
        sum(part.achieved_cents for part in parts),
        sum(part.expected_cents for part in parts),
    )


def _build_progress(target_cents: int, achieved_cents: int, expected_cents: int) -> GoalProgress:
    return GoalProgress(
        target_cents=target_cents,
        achieved_cents=achieved_cents,
        progress_pct=max(achieved_cents, 0) * 100 // target_cents,
        expected_cents=expected_cents,
    )


def _count_elapsed_days(goal: Goal, today: date) -> int:
    """Today is included. The result is 0 before the month and its length after it."""
    return min(max((today - goal.month).days + 1, 0), get_month_end(goal.month).day)


def _build_goal(goal: Goal, user_name: str | None, achieved_cents: int, today: date) -> GoalRead:
    month_end = get_month_end(goal.month)
    projected_cents = required_daily_cents = None
    if elapsed_day_count := _count_elapsed_days(goal, today):
        projected_cents = divide_rounded(achieved_cents * month_end.day, elapsed_day_count)
    if today <= month_end:
        remaining_day_count = (month_end - max(today, goal.month)).days + 1
        missing_cents = max(goal.target_cents - achieved_cents, 0)
        required_daily_cents = ceil(Fraction(missing_cents, remaining_day_count))
    return GoalRead(
        **dict(calculate_progress(goal, achieved_cents, today)),
        id=goal.id,
        store_id=goal.store_id,
        user_id=goal.user_id,
        user_name=user_name,
        month=format_month(goal.month),
        projected_cents=projected_cents,
        required_daily_cents=required_daily_cents,
    )
