"""Creates and voids manual entries."""

from uuid import UUID, uuid4

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.auth.context import AuthContext
from fixlane.auth.permissions import Permission
from fixlane.core.clock import get_current_time
from fixlane.core.errors import ConflictError, InvalidFieldError
from fixlane.core.events import EventKind, publish_event
from fixlane.core.periods import add_months
from fixlane.core.search import build_search_text
from fixlane.finance.billing import mark_entry_void
from fixlane.finance.locks import lock_entry
from fixlane.finance.queries import get_entry, list_matching_entries
from fixlane.finance.schemas import (
    CorrectionCreate,
    FinanceEntryCreate,
    FinanceEntryDetail,
    FinanceEntryResult,
)
from fixlane.models.clients import Client
from fixlane.models.finance import EntrySource, FinanceEntry


async def create_entry(
    session: AsyncSession, context: AuthContext, body: FinanceEntryCreate
) -> FinanceEntryResult:
    context.require_permission(Permission.EDIT_FINANCE)
    store = context.require_single_store()
    if body.client_id is not None:
        await _check_client(session, store.id, body.client_id)

    created_at = get_current_time()
    entries = [
        FinanceEntry(
            **body.model_dump(exclude={"id", "amount_cents", "due_date"}),
            id=body.id if index == 0 else uuid4(),
            store_id=store.id,
            source=EntrySource.MANUAL,
            search_text=build_search_text([body.description, body.counterparty]),
            installment_number=index + 1,
            amount_cents=amount_cents,
            due_date=add_months(body.due_date, index),
            created_by_id=context.user_id,
            created_at=created_at,
        )
        for index, amount_cents in enumerate(
            split_amount(body.amount_cents, body.installment_count)
        )
    ]
    session.add_all(entries)
    publish_event(session, EventKind.FINANCE, body.id)
    installments = await list_matching_entries(
        session, context, col(FinanceEntry.id).in_([entry.id for entry in entries])
    )
    return FinanceEntryResult(**dict(installments[0]), installments=installments)


def split_amount(amount_cents: int, installment_count: int) -> list[int]:
    """The first installments take one more cent each, so that all add up to `amount_cents`."""
    base_cents, remainder = divmod(amount_cents, installment_count)
    if base_cents == 0:
        detail = f"installmentCount {installment_count} exceeds amountCents {amount_cents}."
        raise InvalidFieldError("installmentCount", "too_many_installments", detail)
    return [base_cents + 1] * remainder + [base_cents] * (installment_count - remainder)


async def void_entry(
    session: AsyncSession, context: AuthContext, entry_id: UUID, body: CorrectionCreate
) -> FinanceEntryDetail:
    context.require_permission(Permission.EDIT_FINANCE)
    entry = await lock_entry(session, context, entry_id)
    await check_entry_not_void(session, context, entry)
    if entry.source != EntrySource.MANUAL:
        detail = f"Entry {entry_id} has source {entry.source}; only a manual entry can be voided."
        raise ConflictError("entry_not_manual", detail, await get_entry(session, context, entry_id))
    if entry.paid_cents > 0:
        detail = f"Entry {entry_id} has paidCents {entry.paid_cents}; reverse its settlements."
        raise ConflictError(
            "entry_has_payments", detail, await get_entry(session, context, entry_id)
        )
    mark_entry_void(session, context, entry, body.reason)
    return await get_entry(session, context, entry_id)


async def check_entry_not_void(
    session: AsyncSession, context: AuthContext, entry: FinanceEntry
) -> None:
    if entry.voided_at is not None:
        current = await get_entry(session, context, entry.id)
        raise ConflictError("entry_void", f"Entry {entry.id} is void.", current)


async def _check_client(session: AsyncSession, store_id: UUID, client_id: UUID) -> None:
    client = await session.get(Client, client_id)
    if client is None or client.store_id != store_id:
        detail = f"clientId {client_id} is not a client of this store."
        raise InvalidFieldError("clientId", "unknown_reference", detail)
