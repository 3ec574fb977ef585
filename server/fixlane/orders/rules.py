"""Status rules. `src/domain/orderStatus.ts` has the same moves; `rule-cases.json` tests both."""

from datetime import timedelta

from fixlane.models.orders import OrderStatus

STATUS_MOVES: dict[OrderStatus, tuple[OrderStatus, ...]] = {
    OrderStatus.OPEN: (OrderStatus.IN_REPAIR, OrderStatus.AWAITING_PART, OrderStatus.CANCELLED),
    OrderStatus.IN_REPAIR: (OrderStatus.READY, OrderStatus.AWAITING_PART),
    OrderStatus.AWAITING_PART: (OrderStatus.IN_REPAIR,),
    OrderStatus.READY: (OrderStatus.DELIVERED,),
    OrderStatus.DELIVERED: (),
    OrderStatus.CANCELLED: (),
}

STALLED_AFTER = timedelta(hours=72)
