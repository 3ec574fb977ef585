"""The SQL expressions of an order's responses."""

from typing import Any

from sqlalchemy import (
    ColumnElement,
    DateTime,
    bindparam,
    func,
    literal_column,
    select,
)
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlmodel import and_, col

from fixlane.core.clock import get_current_time
from fixlane.core.json_rows import (
    build_json_object,
    label_json_text,
    select_json_object,
)
from fixlane.core.schema import NamedReference
from fixlane.core.subqueries import select_by_id
from fixlane.models.clients import Client, Equipment
from fixlane.models.companies import User
from fixlane.models.orders import UNFINISHED_STATUSES, OrderItem, ServiceOrder
from fixlane.models.quotes import Quote
from fixlane.orders.rules import STALLED_AFTER
from fixlane.orders.schemas import (
    ItemRead,
    OrderClient,
    OrderDetail,
    OrderEquipment,
    OrderSummary,
    ReportRead,
)

IS_UNFINISHED = col(ServiceOrder.status).in_(UNFINISHED_STATUSES)
# `callable_` runs at each execution.
_STALLED_BEFORE = bindparam(
    "stalled_before",
    type_=DateTime(timezone=True),
    callable_=lambda: get_current_time() - STALLED_AFTER,
)
IS_STALLED = and_(IS_UNFINISHED, col(ServiceOrder.status_changed_at) <= _STALLED_BEFORE)


def _select_items() -> ColumnElement[Any]:
    item = build_json_object(ItemRead, OrderItem)
    items = func.json_agg(aggregate_order_by(item, col(OrderItem.position)))
    return (
        select(func.coalesce(items, literal_column("'[]'")))
        .where(col(OrderItem.order_id) == ServiceOrder.id)
        .scalar_subquery()
    )


_SUMMARY_FIELDS = {
    "client": select_json_object(OrderClient, Client, ServiceOrder.client_id),
    "equipment": select_json_object(OrderEquipment, Equipment, ServiceOrder.equipment_id),
    "technician_name": select_by_id(col(User.name), User, ServiceOrder.technician_id),
    "stalled": IS_STALLED,
}

ORDER_SUMMARY_JSON = label_json_text(
    build_json_object(OrderSummary, ServiceOrder, **_SUMMARY_FIELDS)
)

# The caller fills `warranty_order_number`.
DETAIL_JSON = label_json_text(
    build_json_object(
        OrderDetail,
        ServiceOrder,
        **_SUMMARY_FIELDS,
        client_email=select_by_id(col(Client.email), Client, ServiceOrder.client_id),
        client_address=select_by_id(col(Client.address), Client, ServiceOrder.client_id),
        created_by=select_json_object(NamedReference, User, ServiceOrder.created_by_id),
        items=_select_items(),
        report=build_json_object(
            ReportRead,
            ServiceOrder,
            text=col(ServiceOrder.report_text),
            locked=col(ServiceOrder.report_locked_at).is_not(None),
            locked_at=col(ServiceOrder.report_locked_at),
            locked_by=select_json_object(NamedReference, User, ServiceOrder.report_locked_by_id),
        ),
        quote_number=select_by_id(col(Quote.number), Quote, ServiceOrder.quote_id),
        warranty_order_number=None,
    )
)
