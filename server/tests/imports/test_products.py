import pytest
from sqlalchemy import func, text
from sqlmodel import select

from fixlane.core.errors import ForbiddenError
from fixlane.imports.errors import InvalidFileError
from fixlane.imports.product_importer import ProductImporter
from fixlane.imports.report import MAX_LISTED_ERROR_COUNT
from fixlane.imports.service import BATCH_ROW_COUNT, apply_import
from fixlane.models.companies import Role
from fixlane.models.stock import StockMovement
from tests.factories import create_product
from tests.imports.factories import (
    PRODUCT_HEADER,
    build_csv,
    list_errors,
    list_products,
    run_import,
)
from tests.support import read_ids


def build_products(*rows):
    return build_csv(PRODUCT_HEADER, *rows)


PRODUCTS = build_products("A,Belt,012345678905,12.50,5,2.5", "B,Pump,,30,,")
EXPECTED_PRODUCTS = [("A", "Belt", "012345678905", 1250, 5, 2.5), ("B", "Pump", None, 3000, 0, 0)]


async def read_stock_rows(caller, sku):
    statement = text("""
        SELECT stocked_store_ids,
            to_jsonb(movement) - '{id,product_id,occurred_at}'::text[],
            to_jsonb(balance) - '{product_id,alert_opened_at}'::text[],
            balance.alert_opened_at IS NULL
        FROM product
        LEFT JOIN stock_movement movement ON movement.product_id = product.id
        LEFT JOIN stock_balance balance ON balance.product_id = product.id
        WHERE company_id = :company_id AND sku = :sku
    """)
    parameters = {"company_id": caller.user.company_id, "sku": sku}
    async with caller.app.state.engine.connect() as connection:
        return (await connection.execute(statement, parameters)).one()


async def test_import_stores_products_and_balances(owner):
    await run_import(owner, "products", PRODUCTS)

    assert await list_products(owner) == EXPECTED_PRODUCTS


async def test_each_opening_balance_is_a_movement_of_the_user(owner):
    row_count = BATCH_ROW_COUNT + 1
    rows = [f"S{number},Part,,1,,2" for number in range(row_count)]

    await run_import(owner, "products", build_products(*rows))

    statement = select(func.sum(StockMovement.qty)).where(StockMovement.user_id == owner.user.id)
    async with owner.app.state.session_factory() as session:
        assert await session.scalar(statement) == 2 * row_count


@pytest.mark.parametrize("balance", ["-1", "0", "5", "5.5"])
async def test_new_and_stored_product_get_same_stock_rows(owner, balance):
    await create_product(owner, sku="STORED", minQty=5)
    content = build_products(f"STORED,Belt,,1,5,{balance}", f"NEW,Belt,,1,5,{balance}")

    await run_import(owner, "products", content)

    assert await read_stock_rows(owner, "NEW") == await read_stock_rows(owner, "STORED")


async def test_imported_barcode_is_found_in_its_ean_form(owner):
    await run_import(owner, "products", PRODUCTS)

    assert len(read_ids(await owner.get("/products", barcode="0012345678905"))) == 1


async def test_second_import_adds_no_product_and_no_stock(owner):
    await run_import(owner, "products", PRODUCTS)

    report = await run_import(owner, "products", PRODUCTS)

    assert (report.has_changes, await list_products(owner)) == (False, EXPECTED_PRODUCTS)


async def test_existing_product_gets_an_opening_balance_in_another_store(owner, company):
    await run_import(owner, "products", PRODUCTS)
    second_store_owner = owner.select_store(company.second_store.id)

    await run_import(second_store_owner, "products", build_products("A,Belt,,12.50,,7"))

    assert (await list_products(second_store_owner))[0][5] == 7


async def test_existing_product_is_not_overwritten(owner):
    await create_product(owner, balance=4, sku="A", name="Belt", priceCents=100)

    await run_import(owner, "products", build_products("A,Renamed,,99,,50"))

    assert await list_products(owner) == [("A", "Belt", None, 100, 0, 4)]


@pytest.mark.parametrize(
    ("row", "column_name", "code"),
    [
        ("B,Pump,,,,", "Price", "required"),
        ("B,Pump,,-1,,", "Price", "negative"),
        ("B,Pump,,7891234567895,,", "Price", "out_of_range"),
        ("B,Pump,,1,-1,", "Minimum quantity", "negative"),
        ("B,Pump,,1,,1.200", "Balance", "ambiguous_number"),
        ("B,Pump,,1,,#N/A", "Balance", "spreadsheet_error"),
        ("A,Pump,,1,,", "SKU", "repeated_value"),
        ("B,Pump,0012345678905,1,,", "Barcode", "repeated_value"),
    ],
)
async def test_invalid_row_is_named_and_nothing_is_imported(owner, row, column_name, code):
    report = await run_import(owner, "products", build_products("A,Belt,012345678905,1,,3", row))

    assert (list_errors(report), await list_products(owner)) == ([(3, column_name, code)], [])


async def test_barcode_of_a_stored_product_is_refused(owner):
    await create_product(owner, sku="OLD", barcode="0012345678905")

    report = await run_import(owner, "products", PRODUCTS)

    assert [(error.code, error.values) for error in report.errors] == [
        ("barcode_in_use", {"sku": "OLD"})
    ]


async def test_sku_taken_after_check_refuses_file(owner, monkeypatch):
    async def take_sku(_importer):
        await create_product(owner, sku="B")

    monkeypatch.setattr(ProductImporter, "load_stored_products", take_sku)

    with pytest.raises(InvalidFileError, match="concurrent_change"):
        await run_import(owner, "products", PRODUCTS)


async def test_errors_past_the_list_limit_are_counted(owner):
    content = build_products(*["A,Pump,,free,,"] * (MAX_LISTED_ERROR_COUNT + 7))

    report = await run_import(owner, "products", content)

    assert (len(report.errors), report.unlisted_invalid_count) == (MAX_LISTED_ERROR_COUNT, 7)


async def test_sale_price_column_wins_over_a_general_one(owner):
    content = build_csv("Código;Nome;Valor;Preço de venda", "A;Belt;90,00;9,00")

    await run_import(owner, "products", content)

    assert (await list_products(owner))[0][3] == 900


async def test_import_publishes_one_event(owner):
    async def collect_event_payloads(session, context, file):
        await apply_import(session, context, file)
        return set(session.info["event_payloads"])

    content = build_products("A,Belt,,1,5,2", "B,Pump,,1,5,2")

    assert len(await run_import(owner, "products", content, operation=collect_event_payloads)) == 1


async def test_low_opening_balance_notifies_nobody(owner):
    await run_import(owner, "products", PRODUCTS)

    assert read_ids(await owner.get("/notifications")) == []


async def test_products_of_another_company_do_not_count_as_existing(owner, other_company):
    await run_import(await other_company.create_caller(Role.OWNER), "products", PRODUCTS)

    assert (await run_import(owner, "products", PRODUCTS)).new_count == 2


async def test_attendant_cannot_import_products(attendant):
    with pytest.raises(ForbiddenError):
        await run_import(attendant, "products", PRODUCTS)
