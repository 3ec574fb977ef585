import pytest

from fixlane.models.companies import Role
from tests.factories import create_order
from tests.quotes.factories import (
    build_quote,
    build_source_fields,
    create_approved_quote,
    create_quote,
    create_sent_quote,
    request_quote_action,
    request_quote_edit,
    request_quote_order,
)
from tests.support import read_ids, read_json, read_problem


async def test_technician_sees_quotes_without_order_and_of_own_order(attendant, technician):
    unlinked_quote = await create_quote(attendant)
    own_quote = await create_quote(attendant, **build_source_fields(await create_order(technician)))

    assert read_ids(await technician.get("/quotes")) == [own_quote["id"], unlinked_quote["id"]]


async def test_technician_does_not_see_quote_from_order_of_another(company, attendant, technician):
    order = await create_order(await company.create_caller(Role.TECHNICIAN))
    quote = await create_quote(attendant, **build_source_fields(order))

    assert read_ids(await technician.get("/quotes")) == []
    assert read_problem(await technician.get(f"/quotes/{quote['id']}")) == (404, "not_found")


async def test_technician_does_not_see_quote_converted_for_another(manager, technician):
    quote = await create_approved_quote(manager)

    read_json(await request_quote_order(manager, quote, technicianId=manager.id))

    assert read_ids(await technician.get("/quotes")) == []


@pytest.mark.parametrize("action", ["send", "approve", "refuse", "apply"])
async def test_technician_cannot_act_on_quote(attendant, technician, action):
    response = await request_quote_action(technician, await create_sent_quote(attendant), action)

    assert read_problem(response) == (403, "not_permitted")


async def test_technician_cannot_create_edit_or_convert(attendant, technician):
    quote = await create_approved_quote(attendant)

    responses = [
        await technician.post("/quotes", await build_quote(technician)),
        await request_quote_edit(technician, quote, discountCents=1),
        await request_quote_order(technician, quote),
    ]

    assert {read_problem(response) for response in responses} == {(403, "not_permitted")}


async def test_quote_of_other_company_is_not_found(owner, other_company):
    quote = await create_sent_quote(await other_company.create_caller(Role.OWNER))

    assert read_problem(await request_quote_action(owner, quote, "approve")) == (404, "not_found")
