from uuid import UUID

from fixlane.auth.dependencies import Context
from fixlane.core.database import Session
from fixlane.finance.schemas import SettlementCreate
from fixlane.idempotency.routing import create_store_router
from fixlane.orders import deposit_service
from fixlane.orders.deposit_schemas import OrderPayments

router = create_store_router("deposits")


@router.post("/orders/{order_id}/deposits", status_code=201)
async def take_deposit(
    session: Session, context: Context, order_id: UUID, body: SettlementCreate
) -> OrderPayments:
    return await deposit_service.take_deposit(session, context, order_id, body)


@router.get("/orders/{order_id}/payments")
async def get_order_payments(session: Session, context: Context, order_id: UUID) -> OrderPayments:
    return await deposit_service.get_payments(session, context, order_id)
