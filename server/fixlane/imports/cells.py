"""A file's rows and cells, and how a cell is read as text."""

import re
import unicodedata
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from typing import NamedTuple

from fixlane.exports.escaping import unescape_text
from fixlane.imports.errors import InvalidCellError
from fixlane.stock.barcodes import normalize_barcode

# Spreadsheets keep 15 significant digits of a number and replace the rest with zeros.
SPREADSHEET_DIGIT_COUNT = 15
_UPC_LENGTH = 12

_SPREADSHEET_ERROR = re.compile(
    r"#(N/A|N/D|REF!|VALUE!|VALOR!|DIV/0!|NAME\?|NOME\?|NUM!|NÚM!|NULL!|NULO!|#{2,})"
)
_SCIENTIFIC_NOTATION = re.compile(r"\d([.,]\d+)?E\+\d+", re.IGNORECASE)
# How other systems export a code so that Excel keeps its leading zeros.
_TEXT_FORMULA = re.compile(r'="([^"]*)"')


@dataclass(frozen=True, slots=True)
class NumberCell:
    """An XLSX number. Unlike a number typed as text, it has no separators to interpret."""

    value: Decimal
    # The digit count of a format such as `0000000000000`, which shows leading zeros.
    padded_length: int = 0

    def __str__(self) -> str:
        return f"{self.value:f}".zfill(self.padded_length)


@dataclass(frozen=True, slots=True)
class UnreadableCell:
    """An XLSX cell that no column accepts, such as a date. `code` is the error to report."""

    code: str
    text: str

    def __str__(self) -> str:
        return self.text


Cell = str | NumberCell | UnreadableCell


class Row(NamedTuple):
    # The line of a CSV file on which the row starts, or the row number of a sheet.
    line_number: int
    cells: Sequence[Cell]


def is_blank_cell(cell: Cell) -> bool:
    return isinstance(cell, str) and not cell.strip()


def is_blank_row(row: Row) -> bool:
    return all(map(is_blank_cell, row.cells))


def check_cell_readable(cell: Cell) -> None:
    if isinstance(cell, UnreadableCell):
        raise InvalidCellError(cell.code)
    if isinstance(cell, str) and _SPREADSHEET_ERROR.fullmatch(cell.strip()):
        raise InvalidCellError("spreadsheet_error")


def parse_text(cell: Cell) -> str:
    check_cell_readable(cell)
    if isinstance(cell, NumberCell) and cell.value.adjusted() >= SPREADSHEET_DIGIT_COUNT:
        raise InvalidCellError("lost_digits")
    text = unicodedata.normalize("NFC", str(cell)).replace("\N{NO-BREAK SPACE}", " ").strip()
    if _SCIENTIFIC_NOTATION.fullmatch(text):
        raise InvalidCellError("lost_digits")
    if formula := _TEXT_FORMULA.fullmatch(text):
        return formula[1].strip()
    return unescape_text(text)


def parse_barcode(cell: Cell) -> str:
    barcode = parse_text(cell)
    if isinstance(cell, NumberCell) and len(barcode) == _UPC_LENGTH - 1:
        upc = barcode.zfill(_UPC_LENGTH)
        # Only a code with a valid check digit is padded to a key.
        if normalize_barcode(upc) != upc:
            raise InvalidCellError("lost_leading_zero")
    return barcode
