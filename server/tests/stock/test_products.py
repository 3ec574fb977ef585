import pytest

from fixlane.stock.barcodes import normalize_barcode
from tests.factories import (
    change_status,
    create_id,
    create_product,
    deliver_order,
    make_order_ready,
)
from tests.rule_cases import RULE_CASES
from tests.stock.factories import receive_stock, request_product_edit, reserve_stock
from tests.support import read_error_fields, read_ids, read_json, read_problem

UPC_A = "036000291452"
EAN_13 = "0036000291452"


@pytest.fixture
async def product(manager):
    return await create_product(manager, balance=5, sku="PMP-045", barcode=UPC_A, minQty=2)


async def request_product(caller, **fields):
    body = {"id": create_id(), "sku": "NEW-1", "name": "Belt", "priceCents": 900}
    return await caller.post("/products", body | fields)


async def list_balances(caller, product):
    return read_json(await caller.get(f"/products/{product['id']}"))["balances"]


@pytest.mark.parametrize("case", RULE_CASES["barcodeKeys"])
def test_barcode_is_normalized(case):
    assert normalize_barcode(case["barcode"]) == case["key"]


@pytest.mark.parametrize("barcode", [UPC_A, EAN_13])
async def test_barcode_lookup_compares_gtins(technician, product, barcode):
    assert read_ids(await technician.get("/products", barcode=barcode)) == [product["id"]]


async def test_barcode_prefix_finds_nothing(technician, product):
    assert read_ids(await technician.get("/products", barcode=UPC_A[:-1])) == []


async def test_barcode_lookup_excludes_other_company(other_company, product):
    other_owner = await other_company.create_caller("owner")

    assert read_ids(await other_owner.get("/products", barcode=UPC_A)) == []


@pytest.mark.parametrize("search", ["PUMP dra", "pmp045", UPC_A[:8], EAN_13])
async def test_search_matches_name_sku_and_barcode(manager, product, search):
    await create_product(manager, name="Belt", sku="BLT")

    assert read_ids(await manager.get("/products", search=search)) == [product["id"]]


@pytest.mark.parametrize(("field", "value"), [("sku", "PMP-045"), ("barcode", EAN_13)])
async def test_duplicate_on_create_names_field(manager, product, field, value):
    response = await request_product(manager, **{field: value})

    assert read_problem(response) == (422, "duplicate_value")
    assert read_error_fields(response) == [field]


@pytest.mark.parametrize(("field", "value"), [("sku", "PMP-045"), ("barcode", EAN_13)])
async def test_duplicate_on_edit_names_field(manager, product, field, value):
    response = await request_product_edit(manager, await create_product(manager), **{field: value})

    assert read_error_fields(response) == [f"changes.{field}"]


async def test_reused_id_is_conflict(manager, product):
    assert read_problem(await request_product(manager, id=product["id"])) == (409, "already_exists")


async def test_other_company_can_reuse_sku_and_barcode(other_company, product):
    other_owner = await other_company.create_caller("owner")

    assert (await request_product(other_owner, sku="PMP-045", barcode=UPC_A)).status_code == 201


async def test_edit_returns_stored_product(manager, product):
    response = await request_product_edit(manager, product, priceCents=3500, minQty=1.5)

    stored_product = read_json(await manager.get(f"/products/{product['id']}"))
    assert read_json(response) == stored_product
    assert (stored_product["priceCents"], stored_product["minQty"]) == (3500, 1.5)


async def test_renamed_product_is_found_by_new_name(manager, product):
    await request_product_edit(manager, product, name="Válvula")

    assert read_ids(await manager.get("/products", search="valvula")) == [product["id"]]


async def test_removed_barcode_finds_nothing(manager, product):
    await request_product_edit(manager, product, barcode=None)

    assert read_ids(await manager.get("/products", barcode=UPC_A)) == []


async def test_stale_edit_is_conflict(manager, product):
    await request_product_edit(manager, product, priceCents=3500)

    response = await request_product_edit(manager, product, priceCents=4000)

    assert read_problem(response) == (409, "edit_conflict")


@pytest.mark.parametrize("role", ["attendant", "technician"])
async def test_role_cannot_edit_product(company, product, role):
    response = await request_product_edit(await company.create_caller(role), product, name="Belt")

    assert read_problem(response) == (403, "not_permitted")


async def test_other_company_cannot_edit_product(other_company, product):
    other_owner = await other_company.create_caller("owner")

    assert (await request_product_edit(other_owner, product, name="Belt")).status_code == 404


async def test_low_stock_filter_includes_balance_at_minimum(manager, product):
    low_product = await create_product(manager, balance=3, minQty=3)

    assert read_ids(await manager.get("/products", lowStock=True)) == [low_product["id"]]


async def test_low_stock_filter_treats_missing_balance_as_zero(company, owner, product):
    response = await owner.select_store(company.second_store.id).get("/products", lowStock=True)

    assert read_ids(response) == [product["id"]]


async def test_consolidated_low_stock_filter_matches_any_store(company, owner, product):
    second_store_owner = owner.select_store(company.second_store.id)
    stocked_product = await create_product(owner, balance=5)
    await receive_stock(second_store_owner, stocked_product, 5)
    await receive_stock(second_store_owner, product, 1)

    response = await owner.select_store("all").get("/products", lowStock=True)

    assert read_ids(response) == [product["id"]]


async def test_balances_cover_only_accessible_stores(company, owner, manager, product):
    await receive_stock(owner.select_store(company.second_store.id), product, 9)

    assert sorted(balance["qty"] for balance in await list_balances(owner, product)) == [5, 9]
    assert [balance["qty"] for balance in await list_balances(manager, product)] == [5]


async def test_reserved_quantity_sums_active_orders(manager, technician, product):
    await reserve_stock(manager, product, 1.5)
    await make_order_ready(manager, await reserve_stock(manager, product, 2))

    assert await list_balances(technician, product) == [
        {"storeId": manager.store_id, "qty": 1.5, "reservedQty": 3.5}
    ]


async def test_reserved_quantity_excludes_closed_orders(manager, product):
    await deliver_order(manager, await reserve_stock(manager, product, 1))
    await change_status(manager, await reserve_stock(manager, product, 2), "cancelled")

    [balance] = await list_balances(manager, product)
    assert (balance["qty"], balance["reservedQty"]) == (4, 0)
