import asyncio
from datetime import timedelta

import pytest

from fixlane.core.clock import get_current_time
from fixlane.models.companies import Role
from tests.factories import build_service, create_order
from tests.links.factories import advance_clock, find_action_url, share_link, submit_decision
from tests.quotes.factories import (
    build_source_fields,
    create_sent_quote,
    get_quote,
    request_quote_action,
    request_quote_edit,
)
from tests.support import read_json


@pytest.fixture
async def quote(manager):
    valid_until = get_current_time().date() + timedelta(days=2)
    return await create_sent_quote(manager, validUntil=valid_until.isoformat())


@pytest.fixture
async def page_path(manager, quote):
    return await share_link(manager, "quotes", quote)


@pytest.fixture
async def approve_url(http, page_path):
    return await find_action_url(http, page_path, "approve")


async def get_status(caller, quote):
    return (await get_quote(caller, quote))["status"]


async def list_notification_kinds(caller):
    return [item["kind"] for item in read_json(await caller.get("/notifications"))["items"]]


@pytest.mark.parametrize(("action", "status"), [("approve", "approved"), ("refuse", "refused")])
async def test_client_decides_the_quote(http, manager, quote, page_path, action, status):
    await submit_decision(http, await find_action_url(http, page_path, action))

    assert await get_status(manager, quote) == status


async def test_opening_the_confirmation_changes_nothing(http, manager, quote, approve_url):
    page = await http.get(approve_url)

    assert "Approve quote #1?" in page.text
    assert await get_status(manager, quote) == "sent"


async def test_decision_notifies_the_store_roles_that_edit_quotes(
    http, company, owner, attendant, technician, approve_url
):
    other_store_manager = await company.create_caller(Role.MANAGER, [company.second_store])

    await submit_decision(http, approve_url)

    callers = [owner, attendant, technician, other_store_manager]
    inboxes = [await list_notification_kinds(caller) for caller in callers]
    assert inboxes == [["quote_approved"], ["quote_approved"], [], []]


async def test_double_submit_notifies_once(http, manager, approve_url):
    await asyncio.gather(submit_decision(http, approve_url), submit_decision(http, approve_url))

    assert await list_notification_kinds(manager) == ["quote_approved"]


async def test_concurrent_opposite_decisions_apply_one(http, manager, quote, page_path):
    urls = [await find_action_url(http, page_path, action) for action in ("approve", "refuse")]

    await asyncio.gather(*(submit_decision(http, url) for url in urls))

    assert await list_notification_kinds(manager) == [f"quote_{await get_status(manager, quote)}"]


async def test_changed_items_with_the_same_total_are_not_approved(
    http, manager, quote, approve_url
):
    read_json(await request_quote_edit(manager, quote, items=[build_service(2, 15000)]))
    read_json(await request_quote_action(manager, quote, "send"))

    page = await submit_decision(http, approve_url)

    assert "The quote changed" in page.text
    assert await get_status(manager, quote) == "sent"


async def test_expired_quote_is_not_approved(http, manager, quote, approve_url):
    with advance_clock(days=4):
        page = await submit_decision(http, approve_url)

    assert "This quote was valid until" in page.text
    assert await get_status(manager, quote) == "sent"


async def test_revoked_link_decides_nothing(http, manager, quote, approve_url):
    await manager.delete(f"/quotes/{quote['id']}/link")

    await submit_decision(http, approve_url)

    assert await get_status(manager, quote) == "sent"


async def test_link_cannot_decide_another_quote(http, manager, quote, page_path, approve_url):
    other_path = await share_link(manager, "quotes", await create_sent_quote(manager))

    await submit_decision(http, approve_url.replace(page_path, other_path))

    assert await get_status(manager, quote) == "sent"


async def test_technician_link_cannot_decide_the_order_quote(http, manager, technician):
    order = await create_order(technician)
    quote = await create_sent_quote(manager, **build_source_fields(order))
    manager_path = await share_link(manager, "orders", order)
    technician_path = await share_link(technician, "orders", order)
    approve_url = await find_action_url(http, manager_path, "approve")

    await submit_decision(http, approve_url.replace(manager_path, technician_path))

    assert await get_status(manager, quote) == "sent"
