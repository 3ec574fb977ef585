import pytest

from tests.factories import create_order, write_locked_report
from tests.support import read_problem


@pytest.fixture
async def order(manager):
    return await create_order(manager)


async def request_save(caller, order, text, expected_text=""):
    body = {"text": text, "expectedText": expected_text}
    return await caller.put(f"/orders/{order['id']}/report", body)


async def request_lock(caller, order, expected_text):
    return await caller.post(f"/orders/{order['id']}/report/lock", {"expectedText": expected_text})


async def test_lock_records_author(manager, order):
    locked = await write_locked_report(manager, order)

    assert locked["report"]["lockedBy"]["id"] == manager.id


async def test_locked_report_is_read_only_for_owner(manager, owner, order):
    await write_locked_report(manager, order, "Done")

    assert read_problem(await request_save(owner, order, "New", "Done")) == (409, "report_locked")


async def test_save_over_unseen_text_is_conflict(manager, attendant, order):
    await request_save(manager, order, "First")

    assert read_problem(await request_save(attendant, order, "Second")) == (409, "report_conflict")


async def test_lock_of_unseen_text_is_conflict(manager, order):
    await request_save(manager, order, "Stored")

    assert read_problem(await request_lock(manager, order, "Seen")) == (409, "report_conflict")


async def test_blank_report_cannot_be_locked(manager, order):
    await request_save(manager, order, " \n")

    assert read_problem(await request_lock(manager, order, " \n")) == (422, "report_empty")
