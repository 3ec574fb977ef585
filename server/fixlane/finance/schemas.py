from datetime import date, datetime
from enum import StrEnum
from typing import Literal
from uuid import UUID

from pydantic import Field

from fixlane.core.pagination import PageQuery
from fixlane.core.periods import Month
from fixlane.core.schema import (
    CalendarDate,
    NamedReference,
    OptionalShortText,
    PositiveCents,
    Schema,
    ShortText,
)
from fixlane.models.finance import EntryKind, EntrySource, PaymentMethod

MAX_INSTALLMENT_COUNT = 60


class EntryStatus(StrEnum):
    OPEN = "open"
    PARTIAL = "partial"
    PAID = "paid"
    OVERDUE = "overdue"
    VOID = "void"


class FinanceEntryCreate(Schema):
    # The id of the first installment.
    id: UUID
    kind: EntryKind
    client_id: UUID | None = None
    counterparty: ShortText | None = None
    description: ShortText
    # The sum of all installments.
    amount_cents: PositiveCents
    due_date: CalendarDate
    installment_count: int = Field(default=1, ge=1, le=MAX_INSTALLMENT_COUNT, strict=True)


class SettlementCreate(Schema):
    id: UUID
    amount_cents: PositiveCents
    at: CalendarDate
    method: PaymentMethod


class CorrectionCreate(Schema):
    """The body of a void or a reversal."""

    reason: ShortText


class FinanceEntryFilter(Schema):
    search: OptionalShortText = ""
    kind: EntryKind | None = None
    # Empty selects every status except `void`.
    status: list[EntryStatus] = Field(default_factory=list, max_length=len(EntryStatus))
    client_id: UUID | None = None
    due_from: CalendarDate | None = None
    due_to: CalendarDate | None = None


class FinanceEntryQuery(FinanceEntryFilter, PageQuery):
    sort: Literal["earliest", "latest"] = "earliest"


class FinanceCalendarQuery(Schema):
    month: Month


class CorrectionRead(Schema):
    at: datetime
    user: NamedReference
    # None on an entry that a cancelled order, a voided sale or a reversal voided.
    reason: str | None


class FinanceEntryRead(Schema):
    id: UUID
    store_id: UUID
    kind: EntryKind
    source: EntrySource
    status: EntryStatus
    client_id: UUID | None
    client_name: str | None
    counterparty: str | None
    description: str | None
    order_id: UUID | None
    order_number: int | None
    sale_id: UUID | None
    sale_number: int | None
    installment_number: int
    installment_count: int
    amount_cents: int
    paid_cents: int
    remaining_cents: int
    due_date: date
    created_at: datetime


class SettlementRead(Schema):
    id: UUID
    entry_id: UUID
    amount_cents: int
    at: date
    method: PaymentMethod
    created_by: NamedReference
    reversal: CorrectionRead | None


class FinanceEntryDetail(FinanceEntryRead):
    created_by: NamedReference
    void: CorrectionRead | None
    settlements: list[SettlementRead]


class FinanceEntryResult(FinanceEntryRead):
    """The first installment, and all installments in due order."""

    installments: list[FinanceEntryRead]


class FinanceKindTotals(Schema):
    outstanding_count: int = 0
    remaining_cents: int = 0
    overdue_count: int = 0
    overdue_cents: int = 0
    oldest_overdue_date: date | None = None
    # None unless `clientId`, or both `dueFrom` and `dueTo`, bound the entries to add up.
    paid_cents: int | None = None


class FinanceTotals(Schema):
    receivable: FinanceKindTotals
    # None for a role that may not view payables.
    payable: FinanceKindTotals | None


class FinanceCalendarDay(Schema):
    date: date
    receivable_cents: int
    payable_cents: int | None
    has_overdue: bool


class FinanceCalendar(Schema):
    """What remains to be settled in a month. Days with nothing remaining are omitted."""

    month: str
    receivable_cents: int
    payable_cents: int | None
    days: list[FinanceCalendarDay]
