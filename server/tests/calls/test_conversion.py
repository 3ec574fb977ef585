import asyncio

from tests.calls.factories import create_call, get_call, request_call_conversion
from tests.factories import build_service, create_client
from tests.support import read_error_fields, read_json, read_problem


async def test_order_converts_and_links_call(attendant):
    call = await create_call(attendant)

    order = read_json(await request_call_conversion(attendant, call))

    call = await get_call(attendant, call)
    assert order["callId"] == call["id"]
    assert (call["status"], call["orderId"], call["orderNumber"]) == ("converted", order["id"], 1)


async def test_concurrent_conversions_create_one_order(attendant, manager):
    call = await create_call(attendant)

    responses = await asyncio.gather(
        request_call_conversion(attendant, call), request_call_conversion(manager, call)
    )

    assert sorted(map(read_problem, responses)) == [(201, None), (409, "call_not_open")]
    assert read_json(await manager.get("/orders/count")) == {"count": 1}


async def test_second_conversion_names_existing_order(attendant):
    call = await create_call(attendant)
    order = read_json(await request_call_conversion(attendant, call))

    response = await request_call_conversion(attendant, call)

    assert response.json()["current"]["orderId"] == order["id"]


async def test_failed_order_leaves_call_open(attendant):
    call = await create_call(attendant)

    await request_call_conversion(attendant, call, items=[build_service(1, -1)])

    assert (await get_call(attendant, call))["status"] == "open"


async def test_closed_call_cannot_be_converted(attendant):
    call = await create_call(attendant)
    await attendant.post(f"/calls/{call['id']}/close")

    assert read_problem(await request_call_conversion(attendant, call)) == (409, "call_not_open")


async def test_order_must_be_for_call_client(attendant):
    call, other_client = await create_call(attendant), await create_client(attendant)

    response = await request_call_conversion(attendant, call, clientId=other_client["id"])

    assert read_error_fields(response) == ["callId"]


async def test_technician_cannot_convert_call(attendant, technician):
    response = await request_call_conversion(technician, await create_call(attendant))

    assert read_problem(response) == (403, "not_permitted")
