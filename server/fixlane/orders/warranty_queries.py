"""The earlier repairs of a piece of equipment."""

from uuid import UUID

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.auth.context import AuthContext
from fixlane.clients.queries import match_serial, select_visible_equipment
from fixlane.clients.schemas import EquipmentRead
from fixlane.core.clock import get_current_time
from fixlane.core.errors import NotFoundError
from fixlane.models.clients import Client, Equipment
from fixlane.models.companies import Store
from fixlane.models.orders import OrderStatus, ServiceOrder
from fixlane.orders.queries import select_visible_orders
from fixlane.orders.warranty_rules import is_under_warranty
from fixlane.orders.warranty_schemas import (
    EarlierRepair,
    EquipmentHistory,
    EquipmentHistoryQuery,
    EquipmentMatch,
)

MAX_EQUIPMENT_COUNT = 20
MAX_REPAIR_COUNT = 50


async def get_equipment_history(
    session: AsyncSession, context: AuthContext, query: EquipmentHistoryQuery
) -> EquipmentHistory:
    equipment = await _find_equipment(session, context, query)
    if query.equipment_id is not None and not equipment:
        raise NotFoundError("Equipment", query.equipment_id)
    rows = await _list_repairs(session, context, [item.id for item in equipment])
    current_time = get_current_time()
    covering_orders = [
        order for order, store in rows if is_under_warranty(order, store, current_time)
    ]
    latest_order = max(covering_orders, key=lambda order: order.status_changed_at, default=None)
    return EquipmentHistory(
        equipment=equipment,
        repairs=[EarlierRepair.model_validate(order) for order, _ in rows],
        covering_repair=EarlierRepair.model_validate(latest_order) if latest_order else None,
    )


async def _find_equipment(
    session: AsyncSession, context: AuthContext, query: EquipmentHistoryQuery
) -> list[EquipmentMatch]:
    condition = (
        match_serial(query.serial) if query.serial else col(Equipment.id) == query.equipment_id
    )
    statement = (
        select_visible_equipment(context)
        .add_columns(Client)
        .where(condition)
        .order_by(col(Client.created_at).desc(), col(Equipment.id))
        .limit(MAX_EQUIPMENT_COUNT)
    )
    return [
        EquipmentMatch(**dict(EquipmentRead.model_validate(row.Equipment)), client=row.Client)
        for row in await session.execute(statement)
    ]


async def _list_repairs(
    session: AsyncSession, context: AuthContext, equipment_ids: list[UUID]
) -> list[tuple[ServiceOrder, Store]]:
    statement = (
        select_visible_orders(context)
        .add_columns(Store)
        .join(Store, col(Store.id) == ServiceOrder.store_id)
        .where(
            col(ServiceOrder.equipment_id).in_(equipment_ids),
            col(ServiceOrder.status) != OrderStatus.CANCELLED,
        )
        .order_by(col(ServiceOrder.created_at).desc(), col(ServiceOrder.number).desc())
        .limit(MAX_REPAIR_COUNT)
    )
    return [(row.ServiceOrder, row.Store) for row in await session.execute(statement)]
