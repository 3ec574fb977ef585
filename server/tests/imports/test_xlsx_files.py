import io
from datetime import date
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from fixlane.imports.columns import ImportKind
from fixlane.imports.errors import InvalidFileError
from fixlane.imports.limits import MAX_ROW_COUNT, MAX_UNCOMPRESSED_BYTES
from fixlane.imports.table import open_table
from tests.imports.factories import (
    PRODUCT_HEADER,
    build_workbook,
    build_xlsx,
    list_errors,
    list_products,
    run_import,
    save_workbook,
)

HEADER = PRODUCT_HEADER.split(",")


def replace_in_sheet(content, old, new):
    stream = io.BytesIO()
    with ZipFile(io.BytesIO(content)) as source, ZipFile(stream, "w", ZIP_DEFLATED) as target:
        for name in source.namelist():
            data = source.read(name)
            if name.endswith("sheet1.xml"):
                assert old in data
                data = data.replace(old, new)
            target.writestr(name, data)
    return stream.getvalue()


async def test_numeric_cells_are_read_exactly(owner):
    content = build_xlsx(["Stock"], [], HEADER, [1001, "Pump", 7891234567895, 0.1 + 0.2, 0, 1.234])

    await run_import(owner, "products", content)

    assert await list_products(owner) == [("1001", "Pump", "7891234567895", 30, 0, 1.234)]


async def test_number_format_restores_leading_zeros(owner):
    workbook = build_workbook(HEADER, ["A", "Pump", 12345678905, 1])
    workbook.active["C2"].number_format = "000000000000"

    await run_import(owner, "products", save_workbook(workbook))

    assert (await list_products(owner))[0][2] == "012345678905"


@pytest.mark.parametrize(
    ("row", "expected_error"),
    [
        ([date(2027, 3, 1), "Pump", None, 1], (2, "SKU", "date_cell")),
        (["A", "#REF!", None, 1], (2, "Name", "spreadsheet_error")),
        (["A", "Pump", 1234567890123456789, 1], (2, "Barcode", "lost_digits")),
        (["A", "Pump", 12345678905, 1], (2, "Barcode", "lost_leading_zero")),
    ],
)
async def test_cell_that_the_spreadsheet_damaged_is_refused(owner, row, expected_error):
    report = await run_import(owner, "products", build_xlsx(HEADER, row))

    assert list_errors(report) == [expected_error]


async def test_formula_is_read_as_its_saved_result(owner):
    content = build_xlsx(HEADER, ["A", "Pump", None, "=6*2"])

    await run_import(owner, "products", replace_in_sheet(content, b"<v />", b"<v>12</v>"))

    assert (await list_products(owner))[0][3] == 1200


async def test_formula_without_a_saved_result_is_not_read_as_empty(owner):
    with pytest.raises(InvalidFileError, match="uncalculated_formula"):
        await run_import(owner, "products", build_xlsx(HEADER, ["A", "Pump", None, 1, 0, "=6*2"]))


async def test_sheet_with_the_columns_is_chosen(owner):
    workbook = build_workbook(["Read me first"])
    sheet = workbook.create_sheet("Parts")
    sheet.append(HEADER)
    sheet.append(["A", "Pump", None, 1])

    report = await run_import(owner, "products", save_workbook(workbook))

    assert (report.sheet_name, report.new_count) == ("Parts", 1)


async def test_list_that_continues_on_another_sheet_is_not_half_imported(owner):
    workbook = build_workbook(HEADER, ["A", "Pump", None, 1])
    workbook.copy_worksheet(workbook.active)

    with pytest.raises(InvalidFileError, match="several_sheets"):
        await run_import(owner, "products", save_workbook(workbook))


async def test_rows_past_a_wrong_declared_size_are_read(owner):
    content = replace_in_sheet(build_xlsx(["Name"], ["Ana"], ["Bia"]), b'"A1:A3"', b'"A1"')

    assert (await run_import(owner, "clients", content)).new_count == 2


async def test_truncated_workbook_is_refused(owner):
    with pytest.raises(InvalidFileError, match="unreadable_workbook"):
        await run_import(owner, "clients", build_xlsx(["Name"], ["Ana"])[:-100])


def test_sheet_past_the_row_limit_is_refused_before_any_row_is_read():
    rows = b"<row><c><v>1</v></c></row>" * (MAX_ROW_COUNT + 1)
    content = replace_in_sheet(build_xlsx(["Name"]), b"</sheetData>", rows + b"</sheetData>")

    with pytest.raises(InvalidFileError, match="too_many_rows"):
        open_table(ImportKind.CLIENTS, content)


def test_workbook_that_expands_past_the_limit_is_refused():
    padding = b" " * MAX_UNCOMPRESSED_BYTES
    content = replace_in_sheet(build_xlsx(["Name"]), b"</sheetData>", padding + b"</sheetData>")

    with pytest.raises(InvalidFileError, match="workbook_too_large"):
        open_table(ImportKind.CLIENTS, content)
