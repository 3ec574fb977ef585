"""Opens a CSV or XLSX file as a header and its data rows."""

from collections.abc import Iterator
from dataclasses import dataclass
from itertools import chain, islice

from fixlane.imports.cells import Row, is_blank_row
from fixlane.imports.columns import Header, ImportKind, find_header, normalize_header
from fixlane.imports.csv_reader import read_csv_rows
from fixlane.imports.errors import FileTooLargeError, InvalidFileError, TooManyRowsError
from fixlane.imports.limits import HEADER_SEARCH_ROW_COUNT, MAX_FILE_BYTES, MAX_ROW_COUNT
from fixlane.imports.xlsx_reader import XLSX_SIGNATURE, read_xlsx_rows

# An XLS workbook or a password-protected XLSX one, and a PDF.
_UNSUPPORTED_SIGNATURES = (b"\xd0\xcf\x11\xe0", b"%PDF")


@dataclass(frozen=True)
class Table:
    header: Header
    # Read lazily and once. Blank rows and repeats of the header are left out.
    rows: Iterator[Row]
    # None for a CSV file.
    sheet_name: str | None


def open_table(kind: ImportKind, content: bytes) -> Table:
    if len(content) > MAX_FILE_BYTES:
        raise FileTooLargeError
    if content.startswith(_UNSUPPORTED_SIGNATURES):
        raise InvalidFileError("unsupported_format")
    if content.startswith(XLSX_SIGNATURE):
        sheet_name, rows = read_xlsx_rows(kind, content)
    else:
        sheet_name, rows = None, read_csv_rows(kind, content)

    first_rows = list(islice(rows, HEADER_SEARCH_ROW_COUNT))
    header = find_header(kind, first_rows)
    try:
        _check_header(kind, header, first_rows)
    except InvalidFileError:
        rows.close()
        raise
    return Table(header, _select_data_rows(header, chain(first_rows, rows)), sheet_name)


def _check_header(kind: ImportKind, header: Header, first_rows: list[Row]) -> None:
    if all(is_blank_row(row) for row in first_rows):
        raise InvalidFileError("no_rows")
    for other_kind in set(ImportKind) - {kind}:
        other_header = find_header(other_kind, first_rows)
        # A name column alone does not tell the kinds apart.
        if other_header.score > max(header.score, (True, 1)):
            raise InvalidFileError(f"file_holds_{other_kind}")
    if not header.indexes_by_field:
        raise InvalidFileError(f"no_header_for_{kind}")
    if header.missing_fields:
        code = f"missing_column_{header.missing_fields[0]}"
        raise InvalidFileError(code, line_number=header.row.line_number)
    for indexes in header.indexes_by_field.values():
        names = [header.get_column_name(index) for index in indexes[:2]]
        if len(names) == 2 and normalize_header(names[0]) == normalize_header(names[1]):
            raise InvalidFileError("duplicate_column", first=names[0], second=names[1])


def _select_data_rows(header: Header, rows: Iterator[Row]) -> Iterator[Row]:
    row_count = 0
    for row in rows:
        is_header = row.line_number <= header.row.line_number or row.cells == header.row.cells
        if is_header or is_blank_row(row):
            continue
        row_count += 1
        if row_count > MAX_ROW_COUNT:
            raise TooManyRowsError
        yield row
    if row_count == 0:
        raise InvalidFileError("no_rows")
