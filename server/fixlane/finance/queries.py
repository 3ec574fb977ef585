from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, case, false, literal_column
from sqlalchemy.orm import aliased
from sqlmodel import and_, col, not_, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from fixlane.auth.context import AuthContext
from fixlane.auth.permissions import Permission
from fixlane.clients.queries import match_client_term
from fixlane.core.errors import NotFoundError
from fixlane.core.pagination import Keyset, Page
from fixlane.core.schema import NamedReference
from fixlane.core.search import match_term, split_search_terms
from fixlane.core.subqueries import match_selected_ids, select_by_id
from fixlane.finance.local_dates import get_current_dates
from fixlane.finance.schemas import (
    CorrectionRead,
    EntryStatus,
    FinanceEntryDetail,
    FinanceEntryFilter,
    FinanceEntryQuery,
    FinanceEntryRead,
    SettlementRead,
)
from fixlane.models.clients import Client
from fixlane.models.companies import User
from fixlane.models.finance import EntryKind, FinanceEntry, Settlement
from fixlane.models.orders import ServiceOrder
from fixlane.models.sales import Sale

IS_VOID = col(FinanceEntry.voided_at).is_not(None)
UNPAID_CENTS = col(FinanceEntry.amount_cents) - FinanceEntry.paid_cents
# The predicate of the partial indexes. A bound parameter in place of the 0 would not match them.
IS_OUTSTANDING = and_(not_(IS_VOID), literal_column("0") < UNPAID_CENTS)

_searched_entry = aliased(FinanceEntry)

_SORT_COLUMNS = (col(FinanceEntry.due_date), col(FinanceEntry.id))
_KEYSETS = {
    "earliest": Keyset(tuple[date, UUID], *_SORT_COLUMNS),
    "latest": Keyset(tuple[date, UUID], *_SORT_COLUMNS, is_descending=True),
}
_NAME_COLUMNS = (
    select_by_id(col(Client.name), Client, FinanceEntry.client_id).label("client_name"),
    select_by_id(col(ServiceOrder.number), ServiceOrder, FinanceEntry.order_id).label(
        "order_number"
    ),
    select_by_id(col(Sale.number), Sale, FinanceEntry.sale_id).label("sale_number"),
)


def get_visible_kinds(context: AuthContext) -> list[EntryKind]:
    if context.has_permission(Permission.EDIT_FINANCE):
        return list(EntryKind)
    return [EntryKind.RECEIVABLE] if context.has_permission(Permission.VIEW_RECEIVABLES) else []


def select_visible_entries(context: AuthContext) -> SelectOfScalar[FinanceEntry]:
    return select(FinanceEntry).where(
        col(FinanceEntry.store_id).in_(context.store_ids),
        col(FinanceEntry.kind).in_(get_visible_kinds(context)),
    )


async def select_filtered_entries(
    session: AsyncSession, context: AuthContext, entry_filter: FinanceEntryFilter
) -> SelectOfScalar[FinanceEntry]:
    context.require_permission(Permission.VIEW_RECEIVABLES)
    if entry_filter.kind == EntryKind.PAYABLE:
        context.require_permission(Permission.EDIT_FINANCE)

    conditions = [
        await _match_entry_term(session, context, term)
        for term in split_search_terms(entry_filter.search)
    ]
    if entry_filter.status:
        status_conditions = build_status_conditions(context)
        conditions.append(or_(*(status_conditions[status] for status in entry_filter.status)))
    else:
        conditions.append(not_(IS_VOID))
    if entry_filter.kind:
        conditions.append(col(FinanceEntry.kind) == entry_filter.kind)
    if entry_filter.client_id:
        conditions.append(col(FinanceEntry.client_id) == entry_filter.client_id)
    if entry_filter.due_from:
        conditions.append(col(FinanceEntry.due_date) >= entry_filter.due_from)
    if entry_filter.due_to:
        conditions.append(col(FinanceEntry.due_date) <= entry_filter.due_to)
    return select_visible_entries(context).where(*conditions)


def build_status_conditions(context: AuthContext) -> dict[EntryStatus, ColumnElement[bool]]:
    """Return one condition per status. Each entry satisfies exactly one of them."""
    is_past_due = or_(
        false(),
        *(
            and_(col(FinanceEntry.store_id) == store_id, col(FinanceEntry.due_date) < today)
            for store_id, today in get_current_dates(context).items()
        ),
    )
    paid_cents = col(FinanceEntry.paid_cents)
    return {
        EntryStatus.OPEN: and_(IS_OUTSTANDING, not_(is_past_due), paid_cents == 0),
        EntryStatus.PARTIAL: and_(IS_OUTSTANDING, not_(is_past_due), paid_cents > 0),
        EntryStatus.OVERDUE: and_(IS_OUTSTANDING, is_past_due),
        EntryStatus.PAID: and_(not_(IS_VOID), paid_cents == FinanceEntry.amount_cents),
        EntryStatus.VOID: IS_VOID,
    }


async def list_entries(
    session: AsyncSession, context: AuthContext, query: FinanceEntryQuery
) -> Page[FinanceEntryRead]:
    matches = await select_filtered_entries(session, context, query)
    rows, next_cursor = await _KEYSETS[query.sort].fetch_matching_page(
        session, _add_read_columns(context, select_visible_entries(context)), matches, query
    )
    return Page(items=[_build_entry_read(row) for row in rows], next_cursor=next_cursor)


async def list_matching_entries(
    session: AsyncSession, context: AuthContext, condition: ColumnElement[bool]
) -> list[FinanceEntryRead]:
    """Return every visible entry that satisfies `condition`, which must select only a few."""
    statement = _add_read_columns(context, select_visible_entries(context).where(condition))
    ordering = (col(FinanceEntry.created_at), col(FinanceEntry.due_date), col(FinanceEntry.id))
    return [_build_entry_read(row) for row in await session.execute(statement.order_by(*ordering))]


async def get_entry(
    session: AsyncSession, context: AuthContext, entry_id: UUID
) -> FinanceEntryDetail:
    context.require_permission(Permission.VIEW_RECEIVABLES)
    statement = select_visible_entries(context).where(FinanceEntry.id == entry_id)
    row = (await session.execute(_add_read_columns(context, statement))).first()
    if row is None:
        raise NotFoundError("Finance entry", entry_id)
    entry: FinanceEntry = row.FinanceEntry
    settlement_statement = (
        select(Settlement)
        .where(Settlement.entry_id == entry_id)
        .order_by(col(Settlement.at), col(Settlement.created_at))
    )
    settlements = (await session.exec(settlement_statement)).all()

    user_ids = {entry.created_by_id, entry.voided_by_id}
    for settlement in settlements:
        user_ids |= {settlement.created_by_id, settlement.reversed_by_id}
    users = {
        user.id: NamedReference.model_validate(user)
        for user in await session.exec(select(User).where(col(User.id).in_(user_ids - {None})))
    }
    void = None
    if entry.voided_at and entry.voided_by_id:
        void = CorrectionRead(
            at=entry.voided_at, user=users[entry.voided_by_id], reason=entry.void_reason
        )
    return FinanceEntryDetail(
        **dict(_build_entry_read(row)),
        created_by=users[entry.created_by_id],
        void=void,
        settlements=[_build_settlement_read(settlement, users) for settlement in settlements],
    )


def _add_read_columns(
    context: AuthContext, entries: SelectOfScalar[FinanceEntry]
) -> Select[*tuple[Any, ...]]:
    status_conditions = build_status_conditions(context).items()
    return entries.add_columns(
        case(*((condition, status.value) for status, condition in status_conditions)).label(
            "status"
        ),
        *_NAME_COLUMNS,
    )


def _build_entry_read(row: Row[*tuple[Any, ...]]) -> FinanceEntryRead:
    entry: FinanceEntry = row.FinanceEntry
    return FinanceEntryRead(
        **entry.model_dump(include=set(FinanceEntryRead.model_fields)),
        remaining_cents=entry.remaining_cents,
        status=row.status,
        client_name=row.client_name,
        order_number=row.order_number,
        sale_number=row.sale_number,
    )


def _build_settlement_read(
    settlement: Settlement, users: dict[UUID, NamedReference]
) -> SettlementRead:
    reversal = None
    if settlement.reversed_at and settlement.reversed_by_id:
        reversal = CorrectionRead(
            at=settlement.reversed_at,
            user=users[settlement.reversed_by_id],
            reason=settlement.reversal_reason,
        )
    return SettlementRead(
        **settlement.model_dump(include=set(SettlementRead.model_fields)),
        created_by=users[settlement.created_by_id],
        reversal=reversal,
    )


async def _match_entry_term(
    session: AsyncSession, context: AuthContext, term: str
) -> ColumnElement[bool]:
    """Few entries have text. If none matches, the client index alone finds the page."""
    entry_ids = select(_searched_entry.id).where(
        col(_searched_entry.store_id).in_(context.store_ids),
        match_term(col(_searched_entry.search_text), term),
    )
    return or_(
        await match_selected_ids(session, col(FinanceEntry.id), entry_ids),
        await match_client_term(session, context, col(FinanceEntry.client_id), term),
    )
