import pytest

from tests.appointments.factories import book_appointment, request_edit
from tests.factories import build_service, create_order, deliver_order
from tests.field_work import list_activity, reassign_order
from tests.signatures.factories import STROKES, create_signature, request_signature
from tests.support import read_error_fields, read_json


@pytest.fixture
async def order(technician):
    return await create_order(technician, items=[build_service()])


async def list_signatures(caller, collection, record):
    return read_json(await caller.get(f"/{collection}/{record['id']}/signatures"))


async def test_signature_stores_drawing_name_time_and_total(technician, order):
    await create_signature(technician, order, occurredAt="2025-06-02T09:00:00Z")

    [signature] = await list_signatures(technician, "orders", order)

    assert (signature["strokes"], signature["signerName"]) == (STROKES, "Helen Park")
    assert (signature["signedAt"], signature["totalCents"]) == ("2025-06-02T09:00:00Z", 5000)


async def test_signature_records_activity(technician, order):
    await create_signature(technician, order)

    [row] = await list_activity(technician, order, "signed")

    assert row["details"] == {"description": "Helen Park"}


async def test_total_changed_is_false_for_same_total(technician, order):
    assert (await create_signature(technician, order))["totalChanged"] is False


async def test_total_changed_is_true_after_item_is_added(technician, order):
    await create_signature(technician, order)
    read_json(await technician.post(f"/orders/{order['id']}/items", build_service()))

    [signature] = await list_signatures(technician, "orders", order)

    assert (signature["totalCents"], signature["totalChanged"]) == (5000, True)


async def test_late_signature_keeps_total_that_was_shown(technician, order):
    signature = await create_signature(technician, order, totalCents=4000)

    assert (signature["totalCents"], signature["totalChanged"]) == (4000, True)


async def test_delivered_order_accepts_signature(technician, order):
    await deliver_order(technician, order)

    assert (await request_signature(technician, order, kind="delivery")).status_code == 201


async def test_check_out_signature_is_listed_on_order_and_appointment(technician, manager, order):
    appointment = await book_appointment(manager, technician, order)

    signature = await create_signature(technician, order, appointment)

    assert await list_signatures(manager, "orders", order) == [signature]
    assert await list_signatures(manager, "appointments", appointment) == [signature]


async def test_appointment_without_order_accepts_signature(technician, manager):
    appointment = await book_appointment(manager, technician)

    signature = await create_signature(technician, appointment=appointment)

    assert await list_signatures(manager, "appointments", appointment) == [signature]


async def test_appointment_of_another_order_is_refused(technician, manager, order):
    appointment = await book_appointment(manager, technician)

    response = await request_signature(technician, order, appointment)

    assert read_error_fields(response) == ["appointmentId"]


async def test_appointment_of_another_user_is_refused(technician, manager):
    appointment = await book_appointment(manager, manager)

    response = await request_signature(technician, appointment=appointment)

    assert read_error_fields(response) == ["appointmentId"]


@pytest.mark.parametrize(
    "fields",
    [
        pytest.param({"strokes": []}, id="no_stroke"),
        pytest.param({"strokes": [[]]}, id="empty_stroke"),
        pytest.param({"strokes": [[[301, 0]]]}, id="outside_canvas"),
        pytest.param({"strokes": [[[-1, 0]]]}, id="negative_coordinate"),
        pytest.param({"strokes": [[["1", "<path/>"]]]}, id="text_coordinate"),
        pytest.param({"strokes": [[[1, 1]]] * 201}, id="too_many_strokes"),
        pytest.param({"strokes": [[[1, 1]] * 2501] * 2}, id="too_many_points"),
        pytest.param({"signerName": " "}, id="blank_name"),
        pytest.param({"totalCents": None}, id="order_without_total"),
        pytest.param({"orderId": None, "totalCents": None}, id="no_order_or_appointment"),
    ],
)
async def test_invalid_signature_is_refused(technician, order, fields):
    assert (await request_signature(technician, order, **fields)).status_code == 422


async def test_former_technician_can_add_signature(technician, manager, order):
    appointment = await book_appointment(manager, technician, order)
    await reassign_order(manager, order)
    read_json(await request_edit(manager, appointment, userId=manager.id))

    await create_signature(technician, order, appointment)

    assert len(await list_signatures(manager, "orders", order)) == 1


async def test_appointment_signature_hides_total_of_hidden_order(technician, manager, order):
    appointment = await book_appointment(manager, technician, order)
    await reassign_order(manager, order)
    await create_signature(manager, order, appointment, totalCents=4000)

    [signature] = await list_signatures(technician, "appointments", appointment)

    assert (signature["orderId"], signature["totalCents"]) == (None, None)
    assert signature["totalChanged"] is False


async def test_unassigned_technician_gets_404_on_every_route(technician, manager):
    order = await create_order(manager)
    appointment = await book_appointment(manager, manager, order)

    responses = [
        await request_signature(technician, order),
        await technician.get(f"/orders/{order['id']}/signatures"),
        await technician.get(f"/appointments/{appointment['id']}/signatures"),
    ]

    assert {response.status_code for response in responses} == {404}
