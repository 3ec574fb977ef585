import pytest

from tests.support import read_json, read_problem
from tests.web.factories import read_field_errors, read_location

STORE_FIELDS = {
    "name": "Airport",
    "time_zone": "America/Chicago",
    "address": "1 Terminal Road",
    "phone": "555 0100",
    "warranty_days": "30",
}


async def get_first_store(caller):
    return read_json(await caller.get("/stores"))[0]


async def test_language_is_saved(owner_browser, owner):
    await owner_browser.submit_form("/company/settings", {"name": "Azul", "locale": "pt-BR"})

    assert read_json(await owner.get("/me"))["company"]["locale"] == "pt-BR"


async def test_new_store_reaches_app(owner_browser, owner):
    await owner_browser.submit_form("/company/stores/new", STORE_FIELDS)

    store = await get_first_store(owner)
    assert (store["name"], store["phone"], store["warrantyDays"]) == ("Airport", "555 0100", 30)


async def test_blank_address_is_stored_as_null(owner_browser, owner, company):
    fields = STORE_FIELDS | {"name": "Downtown", "address": " "}

    read_location(await owner_browser.submit_form(f"/company/stores/{company.store.id}", fields))

    assert (await get_first_store(owner))["address"] is None


@pytest.mark.parametrize(
    ("name", "value"),
    [("name", "riverside"), ("warranty_days", "-1"), ("warranty_days", "1.5"), ("phone", "5" * 41)],
)
async def test_invalid_store_field_is_marked(owner_browser, company, name, value):
    path = f"/company/stores/{company.store.id}"

    response = await owner_browser.submit_form(path, STORE_FIELDS | {name: value})

    assert read_field_errors(response) == [name]


async def test_store_of_other_company_is_not_found(owner_browser, other_company):
    path = f"/company/stores/{other_company.store.id}"

    assert (await owner_browser.submit_form(path, STORE_FIELDS)).status_code == 404


async def test_store_name_is_escaped(owner_browser):
    fields = STORE_FIELDS | {"name": "A&B <Peças> S/A"}
    await owner_browser.submit_form("/company/stores/new", fields)

    assert "A&amp;B &lt;Peças&gt; S/A" in (await owner_browser.get("/company/stores")).text


async def test_owner_revokes_device_of_member(owner_browser, technician):
    await owner_browser.submit_form(f"/company/devices/{technician.device.id}/revoke")

    assert read_problem(await technician.get("/me")) == (401, "session_revoked")


async def test_device_of_other_company_is_not_found(owner_browser, other_company):
    device = (await other_company.create_caller("technician")).device

    assert (
        await owner_browser.submit_form(f"/company/devices/{device.id}/revoke")
    ).status_code == 404
