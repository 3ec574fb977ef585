import httpx
import pytest

from fixlane.core.translation import Locale, load_catalog
from fixlane.models.companies import Company, Store
from tests.factories import (
    build_service,
    change_status,
    create_client,
    create_id,
    create_order,
    deliver_order,
    make_order_ready,
)
from tests.links.factories import share_link, update_record
from tests.quotes.factories import build_source_fields, create_quote, create_sent_quote


@pytest.fixture
def read_page(http):
    async def read_shared_page(caller, resource, record):
        response = await http.get(await share_link(caller, resource, record))
        assert response.status_code == 200
        return response.text

    return read_shared_page


def test_both_languages_have_the_same_texts():
    assert len({frozenset(load_catalog(locale, "links")) for locale in Locale}) == 1


async def test_page_links_to_the_store_phone(app, company, manager, read_page):
    await update_record(app, Store, company.store.id, phone="+1 (555) 010-0100")

    assert 'href="tel:+15550100100"' in await read_page(
        manager, "orders", await create_order(manager)
    )


@pytest.mark.parametrize(
    ("status", "headline"),
    [
        ("in_repair", "We are working on it"),
        ("awaiting_part", "Waiting for a part"),
        ("cancelled", "This order was cancelled"),
    ],
)
async def test_page_shows_the_order_status(manager, read_page, status, headline):
    order = await change_status(manager, await create_order(manager), status)

    assert headline in await read_page(manager, "orders", order)


async def test_delivered_order_is_at_the_last_step(manager, read_page):
    order = await deliver_order(manager, await create_order(manager))

    assert 'aria-current="step">Delivered' in await read_page(manager, "orders", order)


async def test_page_shows_no_personal_data(manager, read_page):
    details = {"name": "Helen Park", "phone": "5550142", "email": "helen@example.com"}
    client = await create_client(manager, **details)
    equipment = {"id": create_id(), "type": "Washer", "brand": "B", "model": "M", "serial": "SN-77"}
    order = await create_order(manager, clientId=client["id"], equipment=equipment)
    await create_sent_quote(manager, **build_source_fields(order))
    await make_order_ready(manager, order)

    page = await read_page(manager, "orders", order)

    private_texts = [*details.values(), "SN-77", "Does not drain", "Replaced the pump"]
    assert [text for text in private_texts if text in page] == []


async def test_page_is_private_to_robots_referrers_and_caches(http, manager):
    response = await http.get(await share_link(manager, "orders", await create_order(manager)))

    names = ["X-Robots-Tag", "Referrer-Policy", "Cache-Control"]
    assert [response.headers[name] for name in names] == ["noindex", "no-referrer", "no-store"]


async def test_page_is_in_the_company_language(app, company, manager, read_page):
    changes = {"locale": Locale.BRAZILIAN_PORTUGUESE, "currency": "BRL"}
    await update_record(app, Company, company.record.id, **changes)

    page = await read_page(manager, "quotes", await create_sent_quote(manager))

    assert "Aprovar" in page
    assert "R$\N{NO-BREAK SPACE}300,00" in page


async def test_item_description_stays_literal(manager, read_page):
    item = build_service() | {"description": "A&B <Peças> S/A"}

    page = await read_page(manager, "quotes", await create_sent_quote(manager, items=[item]))

    assert "A&amp;B &lt;Peças&gt; S/A" in page


async def test_line_total_is_rounded_half_away_from_zero(manager, read_page):
    items = [build_service(1.5, 1003), build_service()]

    assert "$15.05" in await read_page(
        manager, "quotes", await create_sent_quote(manager, items=items)
    )


async def test_draft_quote_hides_its_terms(manager, read_page):
    assert "$300.00" not in await read_page(manager, "quotes", await create_quote(manager))


async def test_order_page_shows_its_sent_quote(manager, read_page):
    order = await create_order(manager)
    await create_sent_quote(manager, **build_source_fields(order))

    assert "$300.00" in await read_page(manager, "orders", order)


async def test_technician_link_shows_no_quote(manager, technician, read_page):
    order = await create_order(technician)
    await create_sent_quote(manager, **build_source_fields(order))

    assert "$300.00" not in await read_page(technician, "orders", order)


async def test_requests_past_the_rate_limit_are_refused(app, monkeypatch):
    monkeypatch.setattr(app.state.settings, "link_rate_limit", 2)
    transport = httpx.ASGITransport(app, client=("192.0.2.81", 1))
    async with httpx.AsyncClient(transport=transport, base_url="https://testserver") as client:
        status_codes = [(await client.get("/track/unknown")).status_code for _ in range(3)]

    assert status_codes == [404, 404, 429]
