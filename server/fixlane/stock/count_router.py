from typing import Annotated
from uuid import UUID

from fastapi import Query

from fixlane.auth.dependencies import Context
from fixlane.core.database import Session
from fixlane.core.pagination import CursorQuery, Page
from fixlane.idempotency.routing import create_store_router
from fixlane.stock import count_queries, count_service
from fixlane.stock.count_schemas import (
    CountSessionCreate,
    CountSessionDetail,
    CountSessionResult,
    CountSessionSummary,
)

router = create_store_router("counts")


@router.get("/count-sessions")
async def list_count_sessions(
    session: Session, context: Context, query: Annotated[CursorQuery, Query()]
) -> Page[CountSessionSummary]:
    return await count_queries.list_counts(session, context, query)


@router.post("/count-sessions", status_code=201)
async def submit_count_session(
    session: Session, context: Context, body: CountSessionCreate
) -> CountSessionResult:
    return await count_service.submit_count(session, context, body)


@router.get("/count-sessions/{count_session_id}")
async def get_count_session(
    session: Session, context: Context, count_session_id: UUID
) -> CountSessionDetail:
    return await count_queries.get_count(session, context, count_session_id)
