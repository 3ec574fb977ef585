from uuid import UUID

from fixlane.core.schema import Schema
from fixlane.finance.schemas import FinanceEntryRead


class OrderPayments(Schema):
    order_id: UUID
    total_cents: int
    # What the client has paid, deposits included.
    paid_cents: int
    deposit_cents: int
    # Before delivery, what delivery would bill. Afterwards, what the client still owes.
    remaining_cents: int
    # The outstanding receivable to settle next.
    receivable_id: UUID | None
    # What is still to be refunded. None for a role that may not view payables.
    refund_cents: int | None
    # None before delivery, and for a caller who may not view the sale.
    sale_id: UUID | None
    entries: list[FinanceEntryRead]
