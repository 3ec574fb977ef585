"""CSV files as people and spreadsheets save them."""

import unicodedata

import pytest

from fixlane.imports.columns import ImportKind
from fixlane.imports.errors import InvalidFileError
from fixlane.imports.limits import MAX_FILE_BYTES, MAX_ROW_COUNT
from fixlane.imports.table import open_table
from tests.imports.factories import (
    PRODUCT_HEADER,
    build_csv,
    list_clients,
    list_errors,
    list_products,
    run_import,
)

ROW = "BP-01,Válvula de pressão,012345678905,1543.50,2,10"
SEMICOLON_HEADER = "Código;Descrição;Cód. Barras;Preço de venda (R$);Estoque mínimo;Estoque"
SEMICOLON_ROW = "BP-01;Válvula de pressão;012345678905;1.543,50;2,0;10"

EQUIVALENT_FILES = {
    "clean": build_csv(PRODUCT_HEADER, ROW),
    "byte_order_mark": build_csv(PRODUCT_HEADER, ROW, encoding="utf-8-sig"),
    "windows_1252": build_csv(SEMICOLON_HEADER, SEMICOLON_ROW, encoding="cp1252"),
    "utf_16_tabs": build_csv(
        PRODUCT_HEADER.replace(",", "\t"), ROW.replace(",", "\t"), encoding="utf-16"
    ),
    "carriage_returns": f"{PRODUCT_HEADER}\r{ROW}".encode(),
    "header_case_and_spaces": build_csv(PRODUCT_HEADER.upper().replace(",", " , "), ROW),
    "title_above_header": build_csv("Produtos, janeiro", "", SEMICOLON_HEADER, SEMICOLON_ROW),
    "separator_line": build_csv("sep=;", SEMICOLON_HEADER, SEMICOLON_ROW),
    "blank_rows": build_csv(PRODUCT_HEADER, "", "  ", ROW, ",,,,,"),
    "header_on_each_page": build_csv(PRODUCT_HEADER, ROW, PRODUCT_HEADER),
    "decomposed_accents": build_csv(PRODUCT_HEADER, unicodedata.normalize("NFD", ROW)),
    "barcode_as_formula": build_csv(PRODUCT_HEADER, ROW.replace("012345678905", '="012345678905"')),
    "reversed_columns": build_csv(*(",".join(x.split(",")[::-1]) for x in (PRODUCT_HEADER, ROW))),
}

REFUSED_FILES = [
    (b"", "no_rows"),
    (build_csv(PRODUCT_HEADER), "no_rows"),
    (build_csv(ROW), "no_header_for_products"),
    (build_csv("SKU,Name", "A,Pump"), "missing_column_price_cents"),
    (build_csv("SKU,Name,Price,price", "A,Pump,1,2"), "duplicate_column"),
    (build_csv("Nome;Telefone", "Ana;555"), "file_holds_clients"),
    (build_csv(PRODUCT_HEADER, 'A,"Pump,,1,,', ROW), "unbalanced_quote"),
    (b"\xd0\xcf\x11\xe0 an XLS workbook", "unsupported_format"),
]


@pytest.mark.parametrize("name", EQUIVALENT_FILES)
async def test_file_gives_the_same_product_as_a_clean_one(owner, name):
    await run_import(owner, "products", EQUIVALENT_FILES[name])

    assert await list_products(owner) == [
        ("BP-01", "Válvula de pressão", "012345678905", 154350, 2, 10)
    ]


@pytest.mark.parametrize(("content", "code"), REFUSED_FILES)
async def test_unusable_file_is_refused_with_its_cause(owner, content, code):
    with pytest.raises(InvalidFileError, match=code):
        await run_import(owner, "products", content)


@pytest.mark.parametrize("name", ["Zoë", "Peças & Cia™", "JOÃO", "Нема", "津长", "12 ℃ 24 µm ㎡ №"])
@pytest.mark.parametrize("header", ["Name", "Razão social"])
async def test_utf8_is_not_mistaken_for_windows_1252(owner, header, name):
    await run_import(owner, "clients", build_csv(header, name))

    assert [client[0] for client in await list_clients(owner)] == [name]


def test_one_accent_deep_in_a_large_windows_1252_file_is_decoded():
    content = build_csv("Name", *["Helen Park"] * 50_000, "João", encoding="cp1252")

    *_, last_row = open_table(ImportKind.CLIENTS, content).rows

    assert last_row.cells == ["João"]


async def test_product_file_is_not_imported_as_clients(owner):
    with pytest.raises(InvalidFileError, match="file_holds_products"):
        await run_import(owner, "clients", EQUIVALENT_FILES["clean"])


async def test_unquoted_decimal_comma_does_not_shift_the_columns(owner):
    report = await run_import(owner, "products", build_csv(PRODUCT_HEADER, "A,Pump,,12,50,3,"))

    assert list_errors(report) == [(2, "", "too_many_cells")]


async def test_barcode_that_a_spreadsheet_rounded_is_refused(owner):
    content = build_csv(PRODUCT_HEADER, "A,Pump,7.89123E+12,1,,")

    assert list_errors(await run_import(owner, "products", content)) == [
        (2, "Barcode", "lost_digits")
    ]


async def test_totals_row_does_not_become_a_client(owner):
    content = build_csv("Name,Phone", "Ana,555", "Total,1")

    assert list_errors(await run_import(owner, "clients", content)) == [(3, "", "total_row")]


async def test_footer_does_not_become_a_client(owner):
    content = build_csv("Name,Phone", "Ana,555", "Page 1 of 1")

    assert list_errors(await run_import(owner, "clients", content)) == [(3, "", "no_delimiter")]


async def test_line_numbers_count_titles_blank_lines_and_line_breaks(owner):
    content = build_csv("Clients", "", "Name,Address", 'Ana,"Main St\nFloor 2"', ",Elm St")

    assert list_errors(await run_import(owner, "clients", content)) == [(6, "Name", "required")]


async def test_unknown_columns_are_reported(owner):
    report = await run_import(owner, "clients", build_csv("Name,Birthday,", "Ana,May 2,"))

    assert report.ignored_column_names == ["Birthday"]


def test_file_past_the_size_limit_is_refused():
    with pytest.raises(InvalidFileError, match="file_too_large"):
        open_table(ImportKind.CLIENTS, b"a" * (MAX_FILE_BYTES + 1))


def test_file_past_the_row_limit_is_refused_before_any_row_is_read():
    with pytest.raises(InvalidFileError, match="too_many_rows"):
        open_table(ImportKind.CLIENTS, build_csv("Name", *["Ana"] * (MAX_ROW_COUNT + 1)))


def test_file_at_the_row_limit_is_read():
    table = open_table(ImportKind.CLIENTS, build_csv("Name", *["Ana"] * MAX_ROW_COUNT, "", ""))

    assert sum(1 for _ in table.rows) == MAX_ROW_COUNT
