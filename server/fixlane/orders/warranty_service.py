"""Validates a new order that is a warranty return."""

from datetime import datetime

from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.auth.context import AuthContext
from fixlane.core.errors import InvalidFieldError
from fixlane.core.money import calculate_total
from fixlane.core.search import normalize_identifier
from fixlane.models.clients import Equipment
from fixlane.models.companies import Store
from fixlane.models.orders import ServiceOrder
from fixlane.orders.queries import select_visible_orders
from fixlane.orders.schemas import OrderCreate
from fixlane.orders.warranty_rules import is_under_warranty


async def check_warranty_return(
    session: AsyncSession,
    context: AuthContext,
    body: OrderCreate,
    equipment: Equipment,
    opened_at: datetime,
) -> None:
    """Check coverage at `opened_at`, so a return opened offline on the last day is accepted."""
    statement = select_visible_orders(context).where(ServiceOrder.id == body.warranty_order_id)
    original_order = (await session.exec(statement)).first()
    if original_order is None:
        detail = f"warrantyOrderId {body.warranty_order_id} was not found."
        raise InvalidFieldError("warrantyOrderId", "unknown_reference", detail)
    original_equipment = await session.get_one(Equipment, original_order.equipment_id)
    if not _is_same_equipment(equipment, original_equipment):
        detail = f"warrantyOrderId {original_order.id} is an order for other equipment."
        raise InvalidFieldError("warrantyOrderId", "equipment_mismatch", detail)
    store = await session.get_one(Store, original_order.store_id)
    if not is_under_warranty(original_order, store, opened_at):
        detail = f"warrantyOrderId {original_order.id} is undelivered or past its warranty."
        raise InvalidFieldError("warrantyOrderId", "not_under_warranty", detail)
    if (total_cents := calculate_total(body.items)) != 0:
        detail = f"items of a new warranty return must add up to 0 cents, not {total_cents}."
        raise InvalidFieldError("items", "warranty_return_charged", detail)


def _is_same_equipment(first: Equipment, second: Equipment) -> bool:
    """A device that changed owner has one record per client, each with the same serial."""
    first_serial = normalize_identifier(first.serial or "")
    second_serial = normalize_identifier(second.serial or "")
    return first.id == second.id or (first_serial != "" and first_serial == second_serial)
