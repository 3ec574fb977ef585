from typing import Annotated
from uuid import UUID

from fastapi import Query

from fixlane.auth.dependencies import Context
from fixlane.core.database import Session
from fixlane.core.pagination import Page
from fixlane.finance import queries, service, settlement_service, totals
from fixlane.finance.schemas import (
    CorrectionCreate,
    FinanceCalendar,
    FinanceCalendarQuery,
    FinanceEntryCreate,
    FinanceEntryDetail,
    FinanceEntryFilter,
    FinanceEntryQuery,
    FinanceEntryRead,
    FinanceEntryResult,
    FinanceTotals,
    SettlementCreate,
)
from fixlane.idempotency.routing import create_store_router

router = create_store_router("finance")


@router.get("/finance-entries")
async def list_finance_entries(
    session: Session, context: Context, query: Annotated[FinanceEntryQuery, Query()]
) -> Page[FinanceEntryRead]:
    return await queries.list_entries(session, context, query)


@router.get("/finance-entries/totals")
async def get_finance_totals(
    session: Session, context: Context, query: Annotated[FinanceEntryFilter, Query()]
) -> FinanceTotals:
    return await totals.get_totals(session, context, query)


@router.get("/finance-entries/calendar")
async def get_finance_calendar(
    session: Session, context: Context, query: Annotated[FinanceCalendarQuery, Query()]
) -> FinanceCalendar:
    return await totals.get_calendar(session, context, query.month)


@router.post("/finance-entries", status_code=201)
async def create_finance_entry(
    session: Session, context: Context, body: FinanceEntryCreate
) -> FinanceEntryResult:
    return await service.create_entry(session, context, body)


@router.get("/finance-entries/{entry_id}")
async def get_finance_entry(
    session: Session, context: Context, entry_id: UUID
) -> FinanceEntryDetail:
    return await queries.get_entry(session, context, entry_id)


@router.post("/finance-entries/{entry_id}/void")
async def void_finance_entry(
    session: Session, context: Context, entry_id: UUID, body: CorrectionCreate
) -> FinanceEntryDetail:
    return await service.void_entry(session, context, entry_id, body)


@router.post("/finance-entries/{entry_id}/settlements", status_code=201)
async def settle_finance_entry(
    session: Session, context: Context, entry_id: UUID, body: SettlementCreate
) -> FinanceEntryDetail:
    return await settlement_service.settle_entry(session, context, entry_id, body)


@router.post("/finance-entries/{entry_id}/settlements/{settlement_id}/reversal")
async def reverse_settlement(
    session: Session, context: Context, entry_id: UUID, settlement_id: UUID, body: CorrectionCreate
) -> FinanceEntryDetail:
    return await settlement_service.reverse_settlement(
        session, context, entry_id, settlement_id, body
    )
