import pytest

from tests.factories import create_client
from tests.support import read_json

PHONE = "(555) 010-0142"
TAX_ID = "12.ABC.345/01DE-35"


async def list_duplicates(caller, **params):
    return read_json(await caller.get("/clients/duplicates", **params))


@pytest.mark.parametrize(
    ("fields", "params", "expected_flags"),
    [
        ({"phone": PHONE}, {"phone": "555.010.0142"}, (True, False)),
        ({"taxId": TAX_ID}, {"taxId": "12abc34501de35"}, (False, True)),
        ({"taxId": TAX_ID, "phone": PHONE}, {"taxId": TAX_ID, "phone": "1"}, (False, True)),
        ({"taxId": TAX_ID, "phone": PHONE}, {"taxId": TAX_ID, "phone": PHONE}, (True, True)),
    ],
)
async def test_duplicate_names_matching_fields(attendant, fields, params, expected_flags):
    await create_client(attendant, **fields)

    [duplicate] = await list_duplicates(attendant, **params)

    assert (duplicate["hasSamePhone"], duplicate["hasSameTaxId"]) == expected_flags


@pytest.mark.parametrize(
    "params", [{}, {"phone": "010-0142"}, {"phone": "--"}, {"phone": "%"}, {"taxId": PHONE}]
)
async def test_partial_or_other_value_is_no_duplicate(attendant, params):
    await create_client(attendant, phone=PHONE)

    assert await list_duplicates(attendant, **params) == []


async def test_edited_client_is_excluded(attendant):
    client = await create_client(attendant, phone=PHONE)

    assert await list_duplicates(attendant, phone=PHONE, excludeId=client["id"]) == []


async def test_client_of_other_store_is_no_duplicate(company, owner):
    await create_client(owner.select_store(company.second_store.id), phone=PHONE)

    assert await list_duplicates(owner, phone=PHONE) == []
