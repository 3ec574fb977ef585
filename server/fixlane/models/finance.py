from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, text
from sqlmodel import Field

from fixlane.models.base import (
    CentsColumn,
    NullableTimestamp,
    Record,
    Timestamp,
    create_client_index,
    create_enum_type,
    create_search_index,
)

# The planner has statistics on this difference (`st_finance_entry_remaining`). It would estimate
# that a comparison of the two columns selects a third of the table.
_IS_OUTSTANDING = text("voided_at IS NULL AND amount_cents - paid_cents > 0")


class EntryKind(StrEnum):
    RECEIVABLE = "receivable"
    PAYABLE = "payable"


class EntrySource(StrEnum):
    MANUAL = "manual"
    ORDER = "order"
    SALE = "sale"
    DEPOSIT = "deposit"
    REFUND = "refund"


class PaymentMethod(StrEnum):
    CASH = "cash"
    CARD = "card"
    TRANSFER = "transfer"
    INSTANT_PAYMENT = "instant_payment"


class FinanceEntry(Record, table=True):
    __tablename__ = "finance_entry"
    __table_args__ = (
        CheckConstraint("amount_cents > 0", name="amount_positive"),
        CheckConstraint("paid_cents BETWEEN 0 AND amount_cents", name="paid_within_amount"),
        CheckConstraint(
            "(source = 'manual') = (description IS NOT NULL)", name="manual_has_description"
        ),
        Index("ix_finance_entry_store_due", "store_id", "kind", "due_date", "id"),
        Index(
            "ix_finance_entry_outstanding",
            *("store_id", "kind", "due_date", "id"),
            postgresql_where=_IS_OUTSTANDING,
        ),
        Index("ix_finance_entry_void", "store_id", postgresql_where=text("voided_at IS NOT NULL")),
        # These two order the lists that span several stores or both kinds.
        Index("ix_finance_entry_due", "due_date", "id"),
        Index(
            "ix_finance_entry_outstanding_due", "due_date", "id", postgresql_where=_IS_OUTSTANDING
        ),
        create_search_index("finance_entry"),
        create_client_index(
            "finance_entry", "kind", "due_date", "voided_at", "amount_cents", "paid_cents"
        ),
    )

    store_id: UUID = Field(foreign_key="store.id")
    kind: EntryKind = Field(sa_type=create_enum_type(EntryKind))
    source: EntrySource = Field(sa_type=create_enum_type(EntrySource))
    client_id: UUID | None = Field(default=None, foreign_key="client.id")
    order_id: UUID | None = Field(default=None, foreign_key="service_order.id", index=True)
    sale_id: UUID | None = Field(default=None, foreign_key="sale.id", index=True)
    # Only a manual entry has text. The app describes the others from `source`.
    description: str | None = None
    # The other party when it is not a client, such as a supplier.
    counterparty: str | None = None
    search_text: str = ""
    installment_number: int = 1
    installment_count: int = 1
    amount_cents: CentsColumn
    # The sum of the settlements that are not reversed.
    paid_cents: CentsColumn = 0
    due_date: date
    voided_at: NullableTimestamp = None
    voided_by_id: UUID | None = Field(default=None, foreign_key="app_user.id")
    void_reason: str | None = None
    created_by_id: UUID = Field(foreign_key="app_user.id")
    created_at: Timestamp

    @property
    def remaining_cents(self) -> int:
        return 0 if self.voided_at else self.amount_cents - self.paid_cents


class Settlement(Record, table=True):
    __table_args__ = (CheckConstraint("amount_cents > 0", name="amount_positive"),)

    entry_id: UUID = Field(foreign_key="finance_entry.id", index=True)
    amount_cents: CentsColumn
    at: date
    method: PaymentMethod = Field(sa_type=create_enum_type(PaymentMethod))
    created_by_id: UUID = Field(foreign_key="app_user.id")
    created_at: Timestamp
    reversed_at: NullableTimestamp = None
    reversed_by_id: UUID | None = Field(default=None, foreign_key="app_user.id")
    reversal_reason: str | None = None
