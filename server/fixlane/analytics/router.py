from typing import Annotated
from uuid import UUID

from fastapi import Query

from fixlane.analytics import dashboard, goals, reports
from fixlane.analytics.dashboard_schemas import Dashboard
from fixlane.analytics.schemas import (
    CommissionQuery,
    CommissionReport,
    GoalCreate,
    GoalQuery,
    GoalRead,
    SalesReport,
    SalesReportQuery,
)
from fixlane.auth.dependencies import Context
from fixlane.core.database import Session
from fixlane.idempotency.routing import create_store_router

router = create_store_router("analytics")


@router.get("/dashboard")
async def get_dashboard(session: Session, context: Context) -> Dashboard:
    return await dashboard.get_dashboard(session, context)


@router.get("/reports/sales")
async def get_sales_report(
    session: Session, context: Context, query: Annotated[SalesReportQuery, Query()]
) -> SalesReport:
    return await reports.get_sales_report(session, context, query)


@router.get("/reports/commission")
async def get_commission_report(
    session: Session, context: Context, query: Annotated[CommissionQuery, Query()]
) -> CommissionReport:
    return await reports.get_commission_report(session, context, query)


@router.get("/goals")
async def list_goals(
    session: Session, context: Context, query: Annotated[GoalQuery, Query()]
) -> list[GoalRead]:
    return await goals.list_goals(session, context, query.month)


@router.post("/goals", status_code=201)
async def set_goal(session: Session, context: Context, body: GoalCreate) -> GoalRead:
    return await goals.set_goal(session, context, body)


@router.delete("/goals/{goal_id}", status_code=204)
async def delete_goal(session: Session, context: Context, goal_id: UUID) -> None:
    await goals.delete_goal(session, context, goal_id)
