"""The SQL expression of a call's summary."""

from typing import Any

from sqlalchemy import ColumnElement, func, select
from sqlmodel import col

from fixlane.calls.schemas import CallSummary
from fixlane.clients.schemas import ClientRead
from fixlane.core.json_rows import build_json_object, label_json_text, select_json_object
from fixlane.models.calls import Call, CallContact
from fixlane.models.clients import Client
from fixlane.models.orders import ServiceOrder

_IS_OWN_CONTACT = col(CallContact.call_id) == Call.id
_FIRST_CHANNEL = (
    select(col(CallContact.channel)).where(_IS_OWN_CONTACT).order_by(col(CallContact.at)).limit(1)
)


def _select_order_column(column: Any) -> ColumnElement[Any]:
    return select(column).where(col(ServiceOrder.call_id) == Call.id).scalar_subquery()


CALL_SUMMARY_JSON = label_json_text(
    build_json_object(
        CallSummary,
        Call,
        client=select_json_object(ClientRead, Client, Call.client_id),
        channel=_FIRST_CHANNEL.scalar_subquery(),
        contact_count=select(func.count()).where(_IS_OWN_CONTACT).scalar_subquery(),
        last_contact_at=select(func.max(CallContact.at)).where(_IS_OWN_CONTACT).scalar_subquery(),
        order_id=_select_order_column(ServiceOrder.id),
        order_number=_select_order_column(ServiceOrder.number),
    )
)
