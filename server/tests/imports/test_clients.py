import asyncio

import pytest

from fixlane.core.errors import ForbiddenError
from fixlane.imports.service import BATCH_ROW_COUNT, preview_import
from tests.factories import create_client
from tests.imports.factories import build_csv, list_clients, list_errors, run_import
from tests.support import read_ids

HEADER = "Nome;CPF/CNPJ;Telefone;E-mail;Endereço"
CLIENTS = build_csv(
    HEADER, "João Lima;12.ABC.345/01DE-35;(11) 98765-4321;Joao@Example.com;Rua A, 1", "Zoe;;;;"
)


async def test_import_stores_every_field(owner):
    await run_import(owner, "clients", CLIENTS)

    assert await list_clients(owner) == [
        ("João Lima", "12.ABC.345/01DE-35", "(11) 98765-4321", "joao@example.com", "Rua A, 1"),
        ("Zoe", None, None, None, None),
    ]


async def test_imported_client_is_searchable(owner):
    await run_import(owner, "clients", CLIENTS)

    assert len(read_ids(await owner.get("/clients", search="joao 12abc34501de35"))) == 1


async def test_preview_counts_and_writes_nothing(owner):
    report = await run_import(owner, "clients", CLIENTS, operation=preview_import)

    assert (report.new_count, await list_clients(owner)) == (2, [])


async def test_second_import_adds_nothing(owner):
    await run_import(owner, "clients", CLIENTS)

    report = await run_import(owner, "clients", CLIENTS)

    assert (report.existing_count, len(await list_clients(owner))) == (2, 2)


async def test_simultaneous_imports_add_each_client_once(owner):
    await asyncio.gather(*(run_import(owner, "clients", CLIENTS) for _ in range(2)))

    assert len(await list_clients(owner)) == 2


async def test_invalid_row_after_a_written_batch_undoes_the_batch(owner):
    rows = [f"Client {number}," for number in range(BATCH_ROW_COUNT + 1)]

    report = await run_import(owner, "clients", build_csv("Name,Email", *rows, "Ana,not an email"))

    assert (report.invalid_count, await list_clients(owner)) == (1, [])


async def test_each_invalid_cell_is_reported(owner):
    content = build_csv("Name,Email", ",ana@", "Bia,", f"{'x' * 201},", "Caio\0,")

    assert list_errors(await run_import(owner, "clients", content)) == [
        (2, "Name", "required"),
        (2, "Email", "invalid_email"),
        (4, "Name", "too_long"),
        (5, "Name", "nul_character"),
    ]


@pytest.mark.parametrize(
    ("stored_fields", "row", "expected_new_count"),
    [
        ({"name": "J. Lima", "taxId": "123.456.789-09"}, "João Lima;12345678909;;;", 0),
        ({"name": "joao lima", "phone": "555-0101"}, "João Lima;12345678909;555 0101;;", 0),
        ({"name": "João Lima", "taxId": "12345678909"}, "João Lima;;;;", 0),
        ({"name": "João Lima", "taxId": "12345678909"}, "João Lima;98765432100;;;", 1),
        ({"name": "João Lima", "phone": "555-0101"}, "João Lima;;555-0102;;", 1),
        ({"name": "Ana", "taxId": "000.000.000-00"}, "Bia;000.000.000-00;;;", 1),
    ],
)
async def test_row_is_matched_to_stored_clients(owner, stored_fields, row, expected_new_count):
    await create_client(owner, **stored_fields)

    report = await run_import(owner, "clients", build_csv(HEADER, row))

    assert report.new_count == expected_new_count


async def test_repeated_row_is_imported_once(owner):
    report = await run_import(owner, "clients", build_csv("Name,Phone", "Ana,555", "ANA,555"))

    assert (report.new_count, report.repeated_count) == (1, 1)


async def test_blank_cpf_defers_to_the_cnpj_column(owner):
    await run_import(owner, "clients", build_csv("Nome;CPF;CNPJ", "Ana;123;", "Loja;;456"))

    assert [client[1] for client in await list_clients(owner)] == ["123", "456"]


async def test_client_of_another_store_does_not_count_as_existing(owner, company):
    await run_import(owner, "clients", CLIENTS)

    report = await run_import(owner.select_store(company.second_store.id), "clients", CLIENTS)

    assert report.new_count == 2


async def test_technician_cannot_import_clients(technician):
    with pytest.raises(ForbiddenError):
        await run_import(technician, "clients", CLIENTS)
