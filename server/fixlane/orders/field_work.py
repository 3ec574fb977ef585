"""Joins a photo, time entry, appointment or signature to its order, if the caller may read it."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, SQLColumnExpression
from sqlalchemy.orm import Bundle
from sqlmodel import and_, col

from fixlane.auth.context import AuthContext
from fixlane.core.schema import Schema
from fixlane.models.clients import Equipment
from fixlane.models.orders import OrderStatus, ServiceOrder
from fixlane.orders.queries import select_visible_orders
from fixlane.orders.schemas import OrderEquipment

_ORDER_COLUMNS: Bundle[Any] = Bundle(
    "order",
    col(ServiceOrder.id),
    col(ServiceOrder.number),
    col(ServiceOrder.status),
    col(ServiceOrder.fault),
    col(ServiceOrder.total_cents),
)


class FieldWorkOrder(Schema):
    id: UUID
    number: int
    status: OrderStatus
    fault: str
    total_cents: int
    equipment: OrderEquipment


def match_visible_order(
    context: AuthContext, order_id: SQLColumnExpression[Any]
) -> ColumnElement[bool]:
    """Return the condition that the `order_id` column names an order that the caller may read."""
    orders = select_visible_orders(context).where(col(ServiceOrder.id) == order_id)
    return orders.correlate_except(ServiceOrder).exists()


def join_visible_order(
    statement: Select[*tuple[Any, ...]], context: AuthContext, order_id: SQLColumnExpression[Any]
) -> Select[*tuple[Any, ...]]:
    """Add the columns of `read_joined_order`. They are null if the caller cannot read the order."""
    is_visible = select_visible_orders(context).whereclause
    assert is_visible is not None
    return (
        statement.add_columns(_ORDER_COLUMNS, Equipment)
        .outerjoin(ServiceOrder, and_(col(ServiceOrder.id) == order_id, is_visible))
        .outerjoin(Equipment, col(Equipment.id) == ServiceOrder.equipment_id)
    )


def read_joined_order(row: Row[*tuple[Any, ...]]) -> FieldWorkOrder | None:
    if row.order.id is None:
        return None
    return FieldWorkOrder(**row.order._asdict(), equipment=row.Equipment)
