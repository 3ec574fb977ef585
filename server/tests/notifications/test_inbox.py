from uuid import UUID, uuid4

import pytest
from sqlmodel import delete

from fixlane.models.companies import Role, StoreMembership
from fixlane.models.notifications import NotificationKind
from fixlane.notifications.queries import MAX_UNREAD_COUNT
from fixlane.notifications.schemas import NotificationDetails
from fixlane.notifications.service import notify_users
from tests.factories import create_order
from tests.support import read_ids, read_json, read_problem


async def list_inbox(caller, **params):
    return read_json(await caller.get("/notifications", **params))["items"]


async def count_unread(caller):
    return read_json(await caller.get("/notifications/unread-count"))["count"]


def notify_quote_approval(session, callers):
    notify_users(
        session,
        [caller.user.id for caller in callers],
        NotificationKind.QUOTE_APPROVED,
        store_id=UUID(callers[0].store_id),
        record_id=uuid4(),
        details=NotificationDetails(quote_number=7),
    )


@pytest.fixture
async def order(manager, technician):
    return await create_order(manager, technicianId=technician.id)


@pytest.fixture
async def notification(technician, order):
    [notification] = await list_inbox(technician)
    return notification


async def test_assignment_notifies_technician(order, notification):
    assert (notification["kind"], notification["recordId"]) == ("order_assigned", order["id"])
    assert (notification["storeId"], notification["storeName"]) == (order["storeId"], "Downtown")
    assert notification["details"]["orderNumber"] == order["number"]


async def test_self_assignment_notifies_nobody(technician):
    await create_order(technician)

    assert await list_inbox(technician) == []


async def test_reassignment_moves_notification_to_new_technician(
    company, manager, technician, order
):
    colleague = await company.create_caller(Role.TECHNICIAN)
    edit = {"changes": {"technicianId": colleague.id}, "expected": {"technicianId": technician.id}}

    read_json(await manager.patch(f"/orders/{order['id']}", edit))

    assert (await count_unread(technician), await count_unread(colleague)) == (0, 1)


async def test_inbox_pages_newest_first(manager, technician, order):
    newer_order = await create_order(manager, technicianId=technician.id)

    first_page = read_json(await technician.get("/notifications", limit=1))
    second_page = await list_inbox(technician, cursor=first_page["nextCursor"])

    record_ids = [item["recordId"] for item in first_page["items"] + second_page]
    assert record_ids == [newer_order["id"], order["id"]]


async def test_marking_one_leaves_others_unread(manager, technician, notification):
    newer_order = await create_order(manager, technicianId=technician.id)

    response = await technician.post("/notifications/read", {"ids": [notification["id"]]})

    assert read_json(response) == {"count": 1}
    [unread_notification] = await list_inbox(technician, unread=True)
    assert unread_notification["recordId"] == newer_order["id"]


async def test_marking_without_ids_marks_all(manager, technician, order):
    await create_order(manager, technicianId=technician.id)

    assert read_json(await technician.post("/notifications/read", {})) == {"count": 0}


async def test_other_user_cannot_mark_notification(manager, technician, notification):
    read_json(await manager.post("/notifications/read", {"ids": [notification["id"]]}))

    assert await count_unread(technician) == 1


async def test_recipient_gets_notification_by_id(technician, notification):
    assert read_json(await technician.get(f"/notifications/{notification['id']}")) == notification


async def test_other_user_cannot_get_notification(manager, notification):
    response = await manager.get(f"/notifications/{notification['id']}")

    assert read_problem(response) == (404, "not_found")


async def test_inbox_covers_stores_that_are_not_selected(company, manager, owner):
    await create_order(manager, technicianId=owner.id)

    assert await count_unread(owner.select_store(company.second_store.id)) == 1


async def test_consolidated_view_can_mark_read(manager, owner):
    await create_order(manager, technicianId=owner.id)

    response = await owner.select_store("all").post("/notifications/read", {})

    assert read_json(response) == {"count": 0}


async def test_lost_store_access_hides_notification(app, technician, notification):
    async with app.state.session_factory.begin() as session:
        await session.exec(delete(StoreMembership).filter_by(user_id=technician.user.id))

    assert read_ids(await technician.get("/notifications")) == []


async def test_repeated_user_gets_one_notification_and_one_event(app, manager):
    async with app.state.session_factory.begin() as session:
        notify_quote_approval(session, [manager, manager])
        event_payloads = session.info["event_payloads"]

    [notification] = await list_inbox(manager)
    assert event_payloads == {f"notifications:{notification['id']}"}


async def test_unread_count_stops_at_maximum(app, manager):
    async with app.state.session_factory.begin() as session:
        for _ in range(MAX_UNREAD_COUNT + 1):
            notify_quote_approval(session, [manager])

    assert await count_unread(manager) == MAX_UNREAD_COUNT
