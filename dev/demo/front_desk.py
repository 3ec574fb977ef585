"""Calls and quotes in every status, and a warranty return."""

from datetime import timedelta
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID, uuid4

from dev.demo.state import DemoState, get_local_time
from fixlane.calls.schemas import CallContactCreate, CallCreate, CallDetail
from fixlane.calls.service import add_contact, close_call, create_call
from fixlane.clients.schemas import ClientDetail, EquipmentCreate
from fixlane.models.calls import CallStatus, ContactChannel
from fixlane.models.companies import StoreCounter
from fixlane.models.orders import ItemKind, OrderStatus
from fixlane.models.quotes import Quote, QuoteStatus
from fixlane.orders.schemas import OrderCreate
from fixlane.orders.service import create_order
from fixlane.quotes.conversion_service import create_order_from_quote
from fixlane.quotes.schemas import QuoteCreate, QuoteDetail, QuoteOrderCreate, QuoteStatusChange
from fixlane.quotes.service import create_quote
from fixlane.quotes.status_service import decide_quote, send_quote
from fixlane.stock.line_items import LineItem


class DemoCall(NamedTuple):
    client_name: str
    subject: str
    channel: ContactChannel
    follow_up: str | None = None
    status: CallStatus = CallStatus.OPEN


class DemoQuote(NamedTuple):
    client_name: str
    service: str
    labor_cents: int
    part_sku: str
    discount_cents: int
    status: QuoteStatus


CALLS = [
    DemoCall(
        "Tom Becker",
        "Asks whether we service pool pumps",
        ContactChannel.EMAIL,
        "We do not. Gave him the number of Fairhaven Pools.",
        CallStatus.CLOSED,
    ),
    DemoCall(
        "Priya Nair",
        "Dishwasher stops mid-cycle",
        ContactChannel.PHONE,
        "She will drop it off this afternoon.",
        CallStatus.CONVERTED,
    ),
    DemoCall("Riverside Gym", "Locker room dryer smells of burning", ContactChannel.PHONE),
    DemoCall(
        "Maple Street Bakery",
        "Display fridge is icing up",
        ContactChannel.MESSAGE,
        "Sent photos of the back panel. Wants a visit before 7 AM.",
    ),
    DemoCall("João Conceição", "Laptop hinge is broken", ContactChannel.VISIT),
    DemoCall("Rosa Almeida", "Washer shakes hard on the spin cycle", ContactChannel.PHONE),
]

QUOTES = [
    DemoQuote("Ben Carter", "Display replacement", 6000, "SCR-I15", 0, QuoteStatus.EXPIRED),
    DemoQuote("Chloe Martin", "Battery replacement", 4000, "BAT-S23", 0, QuoteStatus.REFUSED),
    DemoQuote("Fairhaven Library", "Disk upgrade", 7500, "SSD-1TB", 1400, QuoteStatus.APPROVED),
    DemoQuote("Cedar Vet Clinic", "Dryer repair", 9500, "HTR-DRY", 0, QuoteStatus.SENT),
    DemoQuote("Elm Court Hotel", "Outdoor unit service", 18000, "CAP-035", 0, QuoteStatus.APPROVED),
    DemoQuote("Harbor Café", "Boiler descaling", 28500, "GSK-058", 3000, QuoteStatus.SENT),
    DemoQuote("Northside Dental", "Compressor check", 14000, "CMP-RLY", 0, QuoteStatus.DRAFT),
]
CONVERTED_QUOTE = QUOTES[2]


async def load_front_desk(demo: DemoState) -> None:
    demo.session.add_all(
        StoreCounter(store_id=store.id, name="quote", value=210) for store in demo.stores
    )
    for day_offset, demo_call in enumerate(CALLS, start=-len(CALLS)):
        await _load_call(demo, demo_call, day_offset)
    for day_offset, demo_quote in enumerate(QUOTES, start=-len(QUOTES)):
        quote = await _create_quote(demo, demo_quote, day_offset)
        await _advance_quote(demo, quote, demo_quote.status)
        if demo_quote == CONVERTED_QUOTE:
            await _convert_quote(demo, quote)
    await _load_quote_from_order(demo)
    await _load_warranty_return(demo)


def _get_client(demo: DemoState, name: str) -> ClientDetail:
    return next(client for client in demo.clients if client.name == name)


async def _load_call(demo: DemoState, demo_call: DemoCall, day_offset: int) -> None:
    client = _get_client(demo, demo_call.client_name)
    context = demo.create_context("sam", client.store_id)
    body = CallCreate(
        id=uuid4(),
        client_id=client.id,
        subject=demo_call.subject,
        channel=demo_call.channel,
        occurred_at=get_local_time(day_offset, 9.5),
    )
    call = await create_call(demo.session, context, body)
    if demo_call.follow_up:
        contact = CallContactCreate(
            id=uuid4(),
            channel=ContactChannel.PHONE,
            note=demo_call.follow_up,
            at=get_local_time(day_offset, 11.25),
        )
        await add_contact(demo.session, context, call.id, contact)
    if demo_call.status == CallStatus.CLOSED:
        await close_call(demo.session, context, call.id)
    if demo_call.status == CallStatus.CONVERTED:
        await _convert_call(demo, call)


async def _convert_call(demo: DemoState, call: CallDetail) -> None:
    body = OrderCreate(
        id=uuid4(),
        client_id=call.client_id,
        call_id=call.id,
        equipment=EquipmentCreate(id=uuid4(), type="Dishwasher", brand="Miele", model="G 5000"),
        fault=call.subject,
        occurred_at=call.created_at + timedelta(hours=5),
    )
    context = demo.create_context("sam", call.store_id)
    demo.orders.append(await create_order(demo.session, context, body))


def _build_item(description: str, price_cents: int, product_id: UUID | None = None) -> LineItem:
    return LineItem(
        id=uuid4(),
        kind=ItemKind.PART if product_id else ItemKind.SERVICE,
        product_id=product_id,
        description=description,
        qty=Decimal(1),
        unit_price_cents=price_cents,
    )


async def _create_quote(demo: DemoState, demo_quote: DemoQuote, day_offset: int) -> QuoteDetail:
    client = _get_client(demo, demo_quote.client_name)
    product = demo.products_by_sku[demo_quote.part_sku]
    body = QuoteCreate(
        id=uuid4(),
        client_id=client.id,
        items=[
            _build_item(demo_quote.service, demo_quote.labor_cents),
            _build_item(product.name, product.price_cents, product.id),
        ],
        discount_cents=demo_quote.discount_cents,
        valid_until=get_local_time(day_offset + 14, 12).date(),
        occurred_at=get_local_time(day_offset, 10.5),
    )
    return await create_quote(demo.session, demo.create_context("sam", client.store_id), body)


async def _advance_quote(demo: DemoState, quote: QuoteDetail, status: QuoteStatus) -> None:
    if status == QuoteStatus.DRAFT:
        return
    context = demo.create_context("marta", quote.store_id)
    sending = QuoteStatusChange(occurred_at=quote.created_at + timedelta(minutes=8))
    await send_quote(demo.session, context, quote.id, sending)
    if status in (QuoteStatus.APPROVED, QuoteStatus.REFUSED):
        decision = QuoteStatusChange(occurred_at=quote.created_at + timedelta(hours=3))
        await decide_quote(demo.session, context, quote.id, status, decision)
    if status == QuoteStatus.EXPIRED:
        # The service refuses to send an expired quote, so its validity is shortened afterwards.
        record = await demo.session.get_one(Quote, quote.id)
        record.valid_until = get_local_time(-2, 12).date()


async def _convert_quote(demo: DemoState, quote: QuoteDetail) -> None:
    body = QuoteOrderCreate(
        id=uuid4(),
        client_id=quote.client_id,
        equipment=EquipmentCreate(id=uuid4(), type="Laptop", brand="HP", model="ProBook 450"),
        fault="Catalog computer is slow and out of disk space",
        technician_id=demo.users["lena"].id,
        occurred_at=quote.created_at + timedelta(hours=4),
    )
    context = demo.create_context("sam", quote.store_id)
    demo.orders.append(await create_order_from_quote(demo.session, context, quote.id, body))


async def _load_quote_from_order(demo: DemoState) -> None:
    order = next(order for order in demo.orders if order.status == OrderStatus.IN_REPAIR)
    items = [
        _build_item(item.description, item.unit_price_cents, item.product_id)
        for item in order.items
    ]
    body = QuoteCreate(
        id=uuid4(),
        client_id=order.client_id,
        source_order_id=order.id,
        items=[*items, _build_item("Full cleaning and inspection", 4500)],
        valid_until=get_local_time(7, 12).date(),
        occurred_at=order.status_changed_at + timedelta(minutes=20),
    )
    quote = await create_quote(demo.session, demo.create_context("marta", order.store_id), body)
    await _advance_quote(demo, quote, QuoteStatus.SENT)


async def _load_warranty_return(demo: DemoState) -> None:
    original = next(
        order
        for order in demo.orders
        if order.status == OrderStatus.DELIVERED and order.store_id == demo.stores[0].id
    )
    body = OrderCreate(
        id=uuid4(),
        client_id=original.client_id,
        equipment_id=original.equipment_id,
        warranty_order_id=original.id,
        fault=f"Same fault again: {original.fault}",
        technician_id=original.technician_id,
        due_at=get_local_time(2, 17),
        occurred_at=get_local_time(-1, 15),
    )
    context = demo.create_context("sam", original.store_id)
    demo.orders.append(await create_order(demo.session, context, body))
