"""The child process that parses a workbook. `xlsx_reader` starts it and reads its output.

The argument is the kind of import, and standard input is the file. Standard output is a series
of pickles: the sheet's name, lists of rows, and then None or an `InvalidFileError`.
"""

import io
import pickle
import re
import sys
from collections.abc import Generator, Iterator
from contextlib import closing, redirect_stdout
from decimal import Decimal
from itertools import islice
from typing import Any

import openpyxl

from fixlane.imports.cells import SPREADSHEET_DIGIT_COUNT, Cell, NumberCell, Row, UnreadableCell
from fixlane.imports.columns import ImportKind, find_header
from fixlane.imports.errors import InvalidFileError
from fixlane.imports.limits import HEADER_SEARCH_ROW_COUNT, MAX_COLUMN_COUNT

_LAST_SHEET_ROW = 1_048_576
_MESSAGE_ROW_COUNT = 100
# Formats such as `0000000000000` and `000\.000\.000\-00`.
_ZERO_PADDED_FORMAT = re.compile(r'0(0|\\[-./]|"[-./]"|-)*')


def generate_messages(kind: ImportKind, content: bytes) -> Iterator[object]:
    try:
        sheet = _select_sheet(kind, content)
        yield sheet.title
        rows = _parse_rows(sheet)
        while batch := list(islice(rows, _MESSAGE_ROW_COUNT)):
            yield batch
        yield None
    except InvalidFileError as error:
        yield error
    # openpyxl has no exception type of its own for a malformed workbook.
    except Exception:
        yield InvalidFileError("unreadable_workbook")


def _select_sheet(kind: ImportKind, content: bytes) -> Any:
    """Return the visible sheet whose header names the most columns."""
    workbook = openpyxl.load_workbook(
        io.BytesIO(content), read_only=True, data_only=True, keep_links=False
    )
    visible_sheets = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
    scores = {sheet: _score_sheet(kind, sheet) for sheet in visible_sheets}
    best_score = max(scores.values())
    sheet, *other_sheets = [sheet for sheet, score in scores.items() if score == best_score]
    has_required_columns, _ = best_score
    if other_sheets and has_required_columns:
        raise InvalidFileError("several_sheets", first=sheet.title, second=other_sheets[0].title)
    return sheet


def _score_sheet(kind: ImportKind, sheet: Any) -> tuple[bool, int]:
    with closing(_parse_rows(sheet)) as rows:
        return find_header(kind, islice(rows, HEADER_SEARCH_ROW_COUNT)).score


def _parse_rows(sheet: Any) -> Generator[Row]:
    # Some programs declare a size of one cell, at which openpyxl would stop reading.
    sheet.reset_dimensions()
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


if __name__ == "__main__":
    output = sys.stdout.buffer
    # Nothing that a library prints may mix with the pickles.
    with redirect_stdout(sys.stderr):
        for message in generate_messages(ImportKind(sys.argv[1]), sys.stdin.buffer.read()):
            pickle.dump(message, output)
