import asyncio
from datetime import datetime

import pytest
from sqlmodel import select

from fixlane.models.companies import Role
from fixlane.models.idempotency import IdempotencyKey
from tests.factories import change_status, create_order
from tests.links.factories import advance_clock, share_link
from tests.quotes.factories import create_approved_quote, create_sent_quote, request_quote_order
from tests.support import read_json, read_problem


@pytest.fixture
async def order(manager):
    return await create_order(manager)


async def test_record_has_no_link_until_it_is_shared(manager, order):
    assert read_json(await manager.get(f"/orders/{order['id']}/link")) == {"link": None}


async def test_get_returns_the_shared_link(manager, order):
    link = read_json(await manager.post(f"/orders/{order['id']}/link"))

    assert read_json(await manager.get(f"/orders/{order['id']}/link")) == {"link": link}


async def test_concurrent_shares_return_one_link(manager, attendant, order):
    callers = [manager, attendant] * 3

    paths = await asyncio.gather(*(share_link(caller, "orders", order) for caller in callers))

    assert len(set(paths)) == 1


async def test_share_stores_no_idempotent_response(app, manager, order):
    read_json(await manager.post(f"/orders/{order['id']}/link", idempotency_key="share"))

    async with app.state.session_factory() as session:
        keys = await session.exec(select(IdempotencyKey).filter_by(user_id=manager.user.id))
    assert keys.all() == []


async def test_revoke_ends_the_links_of_every_role(http, manager, technician):
    order = await create_order(technician)
    paths = [await share_link(caller, "orders", order) for caller in (manager, technician)]

    await manager.delete(f"/orders/{order['id']}/link")

    assert [(await http.get(path)).status_code for path in paths] == [404, 404]


async def test_share_after_a_revoke_issues_a_new_link(http, manager):
    quote = await create_sent_quote(manager)
    old_path = await share_link(manager, "quotes", quote)
    await manager.delete(f"/quotes/{quote['id']}/link")

    new_path = await share_link(manager, "quotes", quote)

    assert [(await http.get(path)).status_code for path in (old_path, new_path)] == [404, 200]


@pytest.mark.parametrize("method", ["GET", "POST", "DELETE"])
async def test_another_company_cannot_reach_a_link(other_company, order, method):
    outsider = await other_company.create_caller(Role.OWNER)

    response = await outsider.request(method, f"/orders/{order['id']}/link")

    assert read_problem(response) == (404, "not_found")


@pytest.mark.parametrize("method", ["GET", "POST", "DELETE"])
async def test_technician_cannot_reach_a_quote_link(manager, technician, method):
    quote = await create_sent_quote(manager)

    response = await technician.request(method, f"/quotes/{quote['id']}/link")

    assert read_problem(response) == (403, "not_permitted")


async def test_consolidated_view_cannot_share(manager, order):
    response = await manager.select_store("all").post(f"/orders/{order['id']}/link")

    assert read_problem(response) == (403, "consolidated_read_only")


async def test_altered_token_is_not_found(http, manager, order):
    path = await share_link(manager, "orders", order)
    altered_path = path[:-5] + ("A" if path[-5] != "A" else "B") + path[-4:]

    assert (await http.get(altered_path)).status_code == 404


@pytest.mark.parametrize("token", ["short", "é" * 43, "A" * 43])
async def test_malformed_token_shows_the_unavailable_page(http, token):
    assert "no longer available" in (await http.get(f"/track/{token}")).text


async def test_link_of_an_open_order_does_not_expire(http, manager, order):
    path = await share_link(manager, "orders", order)

    with advance_clock(days=365):
        assert (await http.get(path)).status_code == 200


@pytest.mark.parametrize(("day_count", "status_code"), [(29, 200), (30, 404)])
async def test_order_link_expires_30_days_after_closing(
    http, manager, order, day_count, status_code
):
    path = await share_link(manager, "orders", order)
    await change_status(manager, order, "cancelled")

    with advance_clock(days=day_count):
        assert (await http.get(path)).status_code == status_code


async def test_expired_record_cannot_be_shared(manager, order):
    await change_status(manager, order, "cancelled")

    with advance_clock(days=30):
        response = await manager.post(f"/orders/{order['id']}/link")

    assert read_problem(response) == (409, "link_expired")


async def test_undecided_quote_link_expires_30_days_after_its_local_validity(manager):
    quote = await create_sent_quote(manager, validUntil="2099-12-01")

    link = read_json(await manager.post(f"/quotes/{quote['id']}/link"))

    assert datetime.fromisoformat(link["expiresAt"]) == datetime.fromisoformat("2100-01-01T05:00Z")


async def test_decided_quote_link_expires_30_days_after_the_decision(http, manager):
    path = await share_link(manager, "quotes", await create_approved_quote(manager))

    with advance_clock(days=30):
        assert (await http.get(path)).status_code == 404


async def test_converted_quote_link_follows_its_order(http, manager):
    quote = await create_approved_quote(manager)
    path = await share_link(manager, "quotes", quote)
    read_json(await request_quote_order(manager, quote))

    with advance_clock(days=90):
        assert "Bosch Serie 6" in (await http.get(path)).text
