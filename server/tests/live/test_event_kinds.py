import pytest

from fixlane.core.events import EventKind
from fixlane.live.scopes import EVENT_SCOPES
from fixlane.models.companies import Role
from tests.analytics.factories import set_goal
from tests.appointments.factories import book_appointment, request_edit
from tests.calls.factories import create_call
from tests.factories import create_client, create_id, create_order, create_product
from tests.finance.factories import create_entry
from tests.live.factories import build_event
from tests.quotes.factories import create_quote
from tests.sales.factories import create_sale
from tests.stock.factories import reserve_stock, submit_count
from tests.support import read_ids, read_json


async def create_appointment(caller):
    return await book_appointment(caller, caller)


async def create_goal(caller):
    return await set_goal(caller, 100_000)


async def create_count(caller):
    return await submit_count(caller, await create_product(caller), 3)


async def create_payable(caller):
    return await create_entry(caller, kind="payable")


async def create_service_price(caller):
    body = {"id": create_id(), "name": "Bench labor", "priceCents": 5000}
    return read_json(await caller.post("/services", body))


def test_every_event_kind_has_a_scope():
    assert set(EVENT_SCOPES) == set(EventKind)


@pytest.mark.parametrize(
    ("kind", "create_record"),
    [
        ("appointments", create_appointment),
        ("calls", create_call),
        ("clients", create_client),
        ("counts", create_count),
        ("finance", create_entry),
        ("goals", create_goal),
        ("orders", create_order),
        ("products", create_product),
        ("quotes", create_quote),
        ("sales", create_sale),
        ("services", create_service_price),
    ],
)
async def test_new_record_reaches_the_owner(subscribe, owner, manager, kind, create_record):
    socket = await subscribe(owner)

    record = await create_record(manager)

    assert build_event(kind, record) in await socket.drain_messages(manager)


@pytest.mark.parametrize(
    ("role", "kind", "create_record"),
    [
        (Role.ATTENDANT, "counts", create_count),
        (Role.ATTENDANT, "finance", create_payable),
        (Role.ATTENDANT, "goals", create_goal),
        (Role.ATTENDANT, "sales", create_sale),
        (Role.TECHNICIAN, "appointments", create_appointment),
        (Role.TECHNICIAN, "calls", create_call),
        (Role.TECHNICIAN, "finance", create_entry),
    ],
)
async def test_role_receives_no_record_that_it_cannot_read(
    subscribe, company, manager, role, kind, create_record
):
    socket = await subscribe(await company.create_caller(role))

    await create_record(manager)

    assert kind not in [message["kind"] for message in await socket.drain_messages(manager)]


@pytest.mark.parametrize(
    ("kind", "create_record"), [("goals", create_goal), ("services", create_service_price)]
)
async def test_deleted_record_is_reported(subscribe, owner, manager, kind, create_record):
    record = await create_record(manager)
    socket = await subscribe(owner)
    await socket.drain_messages(manager)

    await manager.delete(f"/{kind}/{record['id']}")

    assert await socket.drain_messages(manager) == [build_event(kind, record)]


async def test_technician_is_told_of_a_lost_appointment(subscribe, manager, technician):
    appointment = await book_appointment(manager, technician)
    socket = await subscribe(technician)
    await socket.drain_messages(manager)

    read_json(await request_edit(manager, appointment, userId=manager.id))

    assert await socket.drain_messages(manager) == [build_event("appointments", appointment)]


async def test_low_stock_alert_reaches_the_manager(subscribe, manager, technician):
    product = await create_product(manager, balance=4, minQty=3)
    socket = await subscribe(manager)

    await reserve_stock(technician, product, 1)

    [notification_id] = read_ids(await manager.get("/notifications"))
    assert {"kind": "notifications", "id": notification_id} in await socket.drain_messages(manager)
