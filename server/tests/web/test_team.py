import asyncio

import pytest

from tests.auth.factories import request_login
from tests.support import read_json, read_problem
from tests.web.factories import (
    build_member_fields,
    create_browser,
    read_field_errors,
    read_location,
)


async def save_member(browser, company, member, **fields):
    return await browser.submit_form(
        f"/company/team/{member.id}", build_member_fields(company, **fields)
    )


async def deactivate_member(browser, member):
    return await browser.submit_form(f"/company/team/{member.id}/deactivate")


async def test_changes_reach_signed_in_member(owner_browser, company, technician):
    store_ids = [str(company.second_store.id)]

    await save_member(owner_browser, company, technician, role="manager", store_ids=store_ids)

    user = read_json(await technician.get("/me"))
    assert (user["role"], user["storeIds"], user["commissionPct"]) == ("manager", store_ids, 5.5)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("store_ids", []),
        ("role", "admin"),
        ("commission_pct", "101"),
        ("commission_pct", "1.234"),
        ("commission_pct", "NaN"),
    ],
)
async def test_invalid_field_is_marked(owner_browser, company, technician, name, value):
    response = await save_member(owner_browser, company, technician, **{name: value})

    assert read_field_errors(response) == [name]


async def test_store_of_other_company_is_refused(owner_browser, company, other_company, technician):
    response = await save_member(
        owner_browser, company, technician, store_ids=[str(other_company.store.id)]
    )

    assert response.status_code == 404


async def test_user_of_other_company_is_not_found(owner_browser, other_company):
    other_user = await other_company.create_caller("technician")

    assert (await deactivate_member(owner_browser, other_user)).status_code == 404


async def test_deactivated_member_cannot_sign_in(http, owner_browser, technician):
    await deactivate_member(owner_browser, technician)

    assert (await request_login(http, technician.user.email)).status_code == 401


async def test_reactivated_member_can_sign_in(http, owner_browser, technician):
    await deactivate_member(owner_browser, technician)

    await owner_browser.submit_form(f"/company/team/{technician.id}/reactivate")

    assert (await request_login(http, technician.user.email)).status_code == 200


async def test_devices_stay_revoked_after_reactivation(owner_browser, technician):
    await deactivate_member(owner_browser, technician)

    await owner_browser.submit_form(f"/company/team/{technician.id}/reactivate")

    assert read_problem(await technician.get("/me")) == (401, "session_revoked")


async def test_last_owner_cannot_be_deactivated(owner_browser, owner):
    assert "The company needs an owner" in (await deactivate_member(owner_browser, owner)).text


async def test_last_active_owner_cannot_be_demoted(owner_browser, company, owner):
    await company.create_caller("owner", is_active=False)

    assert (await save_member(owner_browser, company, owner, role="manager")).status_code == 409


async def test_owner_can_be_demoted_when_another_remains(owner_browser, company, owner):
    await company.create_caller("owner")

    read_location(await save_member(owner_browser, company, owner, role="manager"))

    assert read_json(await owner.get("/me"))["role"] == "manager"


async def test_parallel_deactivations_leave_one_owner(app, company, owner):
    owners = [owner, await company.create_caller("owner")]

    responses = await asyncio.gather(
        *(deactivate_member(create_browser(app, caller), caller) for caller in owners)
    )

    assert sorted(response.status_code for response in responses) == [303, 409]
