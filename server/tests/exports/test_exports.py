import csv
import io
from datetime import UTC, datetime

import pytest
import time_machine

from fixlane.core.translation import Locale, load_catalog
from fixlane.exports.service import ExportKind
from fixlane.finance.schemas import EntryStatus
from fixlane.models.companies import Role
from fixlane.models.finance import EntryKind, EntrySource
from fixlane.models.orders import OrderStatus, Priority
from fixlane.models.sales import SaleKind
from tests.factories import (
    build_part,
    build_service,
    create_client,
    create_order,
    create_product,
    deliver_order,
)
from tests.imports.factories import list_clients, list_products, run_import
from tests.web.factories import create_browser


async def download_export(caller, kind, language="en", store_id=None):
    response = await create_browser(caller.app, caller).get(
        "/data/export",
        params={"kind": kind, "store_id": store_id or caller.store_id},
        headers={"Accept-Language": language},
    )
    assert response.status_code == 200, response.text
    return response


async def read_export(caller, kind, language="en", store_id=None):
    text = (await download_export(caller, kind, language, store_id)).content.decode("utf-8-sig")
    return list(csv.DictReader(io.StringIO(text), delimiter="," if language == "en" else ";"))


def select_values(row, *headers):
    return tuple(row[header] for header in headers)


@pytest.fixture
async def delivered_order(owner):
    with time_machine.travel(datetime(2026, 2, 1, 1, 30, tzinfo=UTC), tick=False):
        order = await create_order(owner, fault="=1+1", items=[build_service(1, 154350)])
        return await deliver_order(owner, order)


@pytest.mark.parametrize("language", ["en", "pt-BR"])
async def test_exported_clients_import_unchanged(owner, other_company, language):
    await create_client(
        owner,
        name='=HYPERLINK("x"); João, Jr.',
        taxId="01234567890",
        phone="+55 11 98765-4321",
        email="joao@example.com",
        address="Rua A, 1\nFundos",
    )
    await create_client(owner, name="'=already quoted", taxId="1E+5", address="#REF!")
    other_owner = await other_company.create_caller(Role.OWNER)

    export = await download_export(owner, "clients", language)
    await run_import(other_owner, "clients", export.content)

    assert await list_clients(other_owner) == await list_clients(owner)


@pytest.mark.parametrize("language", ["en", "pt-BR"])
async def test_exported_products_import_unchanged(owner, other_company, language):
    await create_product(
        owner, balance=1.234, sku="007", barcode="012345678905", priceCents=154350, minQty=1000
    )
    await create_order(owner, items=[build_part(await create_product(owner, name="-Belt"), qty=2)])
    other_owner = await other_company.create_caller(Role.OWNER)

    export = await download_export(owner, "products", language)
    await run_import(other_owner, "products", export.content)

    assert await list_products(other_owner) == await list_products(owner)


async def test_sum_of_all_stores_does_not_import_as_a_balance(owner, company):
    await create_product(owner, balance=5)
    export = await download_export(owner, "products", store_id="all")

    report = await run_import(
        owner.select_store(company.second_store.id), "products", export.content
    )

    assert (report.existing_count, report.has_changes) == (1, False)


@pytest.mark.usefixtures("delivered_order")
async def test_order_row_has_escaped_text_and_the_time_of_its_store(owner):
    (row,) = await read_export(owner, "orders")

    assert select_values(row, "Number", "Status", "Reported fault", "Created", "Total") == (
        "1",
        "Delivered",
        "'=1+1",
        "2026-01-31 20:30",
        "1543.50",
    )


@pytest.mark.usefixtures("delivered_order")
async def test_portuguese_sale_row_has_a_decimal_comma(owner):
    (row,) = await read_export(owner, "sales", "pt-BR")

    assert select_values(row, "Tipo", "Cliente", "Vendedor", "Total") == (
        "Ordem de serviço",
        "Helen Park",
        "Test owner",
        "1543,50",
    )


@pytest.mark.usefixtures("delivered_order")
async def test_finance_row_has_the_current_status(owner):
    (row,) = await read_export(owner, "finance")

    assert select_values(row, "Type", "Due date", "Paid", "Remaining", "Status") == (
        "Receivable",
        "2026-01-31",
        "0.00",
        "1543.50",
        "Overdue",
    )


@pytest.mark.usefixtures("delivered_order")
@pytest.mark.parametrize("kind", ExportKind)
async def test_export_holds_nothing_of_another_company(owner, other_company, kind):
    await create_product(owner)
    other_owner = await other_company.create_caller(Role.OWNER)

    assert await read_export(other_owner, kind.value, store_id="all") == []


async def test_export_of_one_store_leaves_out_the_others(owner, company):
    await create_client(owner, name="Ana")
    await create_client(owner.select_store(company.second_store.id), name="Bia")

    rows = await read_export(owner, "clients", store_id=str(company.second_store.id))

    assert [select_values(row, "Store", "Name") for row in rows] == [("Riverside", "Bia")]


async def test_export_spans_several_chunks(owner):
    names = [f"Client {number:04}" for number in range(1201)]
    await run_import(owner, "clients", "\n".join(["Name", *names]).encode())

    assert [row["Name"] for row in await read_export(owner, "clients")] == names


async def test_export_downloads_as_a_dated_file(owner):
    with time_machine.travel(datetime(2026, 2, 1, 1, 30, tzinfo=UTC)):
        response = await download_export(owner, "sales")

    assert response.headers["Content-Disposition"] == 'attachment; filename="sales-2026-01-31.csv"'


def test_every_exported_enum_value_has_a_text():
    enums = (OrderStatus, Priority, SaleKind, EntryKind, EntrySource, EntryStatus)
    keys = {f"value_{value}" for enum in enums for value in enum}

    assert keys - load_catalog(Locale.ENGLISH, "exports").keys() == set()
