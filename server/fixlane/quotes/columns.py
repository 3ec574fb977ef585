"""The SQL expression of a quote's summary."""

from sqlalchemy import func, select
from sqlmodel import col

from fixlane.clients.schemas import ClientRead
from fixlane.core.json_rows import build_json_object, label_json_text, select_json_object
from fixlane.core.subqueries import select_by_id
from fixlane.models.clients import Client
from fixlane.models.orders import ServiceOrder
from fixlane.models.quotes import Quote, QuoteItem
from fixlane.quotes.schemas import QuoteSummary

_IS_OWN_ITEM = col(QuoteItem.quote_id) == Quote.id
_FIRST_DESCRIPTION = select(col(QuoteItem.description)).where(
    _IS_OWN_ITEM, col(QuoteItem.position) == 0
)
_ORDER_NUMBER = col(ServiceOrder.number)

# `status` is the stored one, which is never `expired`.
QUOTE_SUMMARY_JSON = label_json_text(
    build_json_object(
        QuoteSummary,
        Quote,
        client=select_json_object(ClientRead, Client, Quote.client_id),
        source_order_number=select_by_id(_ORDER_NUMBER, ServiceOrder, Quote.source_order_id),
        order_number=select_by_id(_ORDER_NUMBER, ServiceOrder, Quote.order_id),
        first_item_description=_FIRST_DESCRIPTION.scalar_subquery(),
        item_count=select(func.count()).where(_IS_OWN_ITEM).scalar_subquery(),
        subtotal_cents=col(Quote.total_cents) + Quote.discount_cents,
    )
)
