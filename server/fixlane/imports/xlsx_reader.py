import io
import re
import zlib
from collections.abc import Generator, Iterator
from contextlib import closing, contextmanager
from decimal import Decimal
from itertools import islice
from typing import IO, Any
from xml.etree.ElementTree import ParseError
from zipfile import BadZipFile, ZipFile

import openpyxl

from fixlane.imports.cells import SPREADSHEET_DIGIT_COUNT, Cell, NumberCell, Row, UnreadableCell
from fixlane.imports.columns import ImportKind, find_header
from fixlane.imports.errors import InvalidFileError, TooManyRowsError
from fixlane.imports.limits import (
    HEADER_SEARCH_ROW_COUNT,
    MAX_COLUMN_COUNT,
    MAX_ROW_COUNT,
    MAX_UNCOMPRESSED_BYTES,
)

XLSX_SIGNATURE = b"PK\x03\x04"

_LAST_SHEET_ROW = 1_048_576
_CHUNK_BYTES = 1024 * 1024
# Formats such as `0000000000000` and `000\.000\.000\-00`.
_ZERO_PADDED_FORMAT = re.compile(r'0(0|\\[-./]|"[-./]"|-)*')
# Scripts write formulas with no result, and openpyxl reads those as empty cells.
_UNCALCULATED_FORMULA = re.compile(
    rb'<c r="([A-Z]+\d+)"(?: s="\d+")?><f>[^<]*</f>(?:<v ?/>|<v></v>)?</c>'
)
# openpyxl has no exception type of its own for a malformed workbook.
_MALFORMED_WORKBOOK_ERRORS = (
    ArithmeticError,
    BadZipFile,
    EOFError,
    LookupError,
    OSError,
    ParseError,
    RuntimeError,
    TypeError,
    ValueError,
    zlib.error,
)


def read_xlsx_rows(kind: ImportKind, content: bytes) -> tuple[str, Generator[Row]]:
    """Return the name and the rows of the visible sheet whose header names the most columns."""

    def score_sheet(sheet: Any) -> tuple[bool, int]:
        with closing(_parse_rows(sheet)) as rows:
            return find_header(kind, islice(rows, HEADER_SEARCH_ROW_COUNT)).score

    with _refuse_malformed_workbook():
        _scan_archive(content)
        workbook = openpyxl.load_workbook(
            io.BytesIO(content), read_only=True, data_only=True, keep_links=False
        )
        visible_sheets = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
        scores = {sheet: score_sheet(sheet) for sheet in visible_sheets}
        best_score = max(scores.values())
        sheet, *other_sheets = [sheet for sheet, score in scores.items() if score == best_score]
    has_required_columns, _ = best_score
    if other_sheets and has_required_columns:
        raise InvalidFileError("several_sheets", first=sheet.title, second=other_sheets[0].title)
    return sheet.title, _parse_rows(sheet)


@contextmanager
def _refuse_malformed_workbook() -> Iterator[None]:
    try:
        yield
    except _MALFORMED_WORKBOOK_ERRORS as error:
        raise InvalidFileError("unreadable_workbook") from error


def _scan_archive(content: bytes) -> None:
    with ZipFile(io.BytesIO(content)) as archive:
        if sum(member.file_size for member in archive.infolist()) > MAX_UNCOMPRESSED_BYTES:
            raise InvalidFileError("workbook_too_large")
        for name in archive.namelist():
            if name.startswith("xl/worksheets/"):
                with archive.open(name) as sheet_xml:
                    _scan_sheet(sheet_xml)


def _scan_sheet(sheet_xml: IO[bytes]) -> None:
    """Check by tags alone, which takes a fraction of the time that parsing the cells does."""
    # The sheet's declared size is optional and includes formatted empty rows, so it cannot serve.
    row_count, remainder = 0, b""
    while chunk := sheet_xml.read(_CHUNK_BYTES):
        xml = remainder[-_CHUNK_BYTES:] + chunk
        if b"</f>" in xml and (formula := _UNCALCULATED_FORMULA.search(xml)):
            raise InvalidFileError("uncalculated_formula", cell=formula[1].decode())
        *rows, remainder = xml.split(b"</row>")
        row_count += sum(b"</v>" in row or b"</is>" in row for row in rows)
        if row_count > MAX_ROW_COUNT + 1:
            raise TooManyRowsError


def _parse_rows(sheet: Any) -> Generator[Row]:
    # Some programs declare a size of one cell, at which openpyxl would stop reading.
    sheet.reset_dimensions()
    with _refuse_malformed_workbook():
        for line_number, cells in enumerate(islice(sheet.iter_rows(), _LAST_SHEET_ROW), start=1):
            yield Row(line_number, [_convert_cell(cell) for cell in cells[:MAX_COLUMN_COUNT]])


def _convert_cell(cell: Any) -> Cell:
    if cell.value is None:
        return ""
    if cell.data_type == "d":
        return UnreadableCell("date_cell", str(cell.value).removesuffix(" 00:00:00"))
    if cell.data_type != "n":
        return str(cell.value)
    # Drops the binary noise of a float, as in 12.300000000000001.
    value = Decimal(f"{cell.value:.{SPREADSHEET_DIGIT_COUNT}g}")
    is_zero_padded = _ZERO_PADDED_FORMAT.fullmatch(cell.number_format)
    return NumberCell(value, cell.number_format.count("0") if is_zero_padded else 0)
