import pytest

from tests.factories import create_client
from tests.support import read_ids


@pytest.mark.parametrize(
    ("fields", "search"),
    [
        ({"name": "João Silva"}, "joao"),
        ({"name": "João Silva"}, "silva JOÃO"),
        ({"taxId": "12.ABC.345/01DE-35"}, "12abc34501de35"),
        ({"phone": "(555) 010-0142"}, "5550100142"),
        ({"name": "100% Phones"}, "%"),
        ({"name": "a_b"}, "_"),
        ({"name": "a\\b"}, "\\"),
    ],
)
async def test_search_finds_only_matching_client(attendant, fields, search):
    await create_client(attendant, name="Rosa Almeida")
    client = await create_client(attendant, **fields)

    assert read_ids(await attendant.get("/clients", search=search)) == [client["id"]]
