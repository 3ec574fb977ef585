import csv
import io
from collections.abc import Generator
from itertools import filterfalse, islice

import charset_normalizer

from fixlane.imports.cells import Row, is_blank_row
from fixlane.imports.columns import ImportKind, find_header
from fixlane.imports.errors import InvalidFileError, TooManyRowsError
from fixlane.imports.limits import HEADER_SEARCH_ROW_COUNT, MAX_COLUMN_COUNT, MAX_ROW_COUNT

# What spreadsheets save in English and Portuguese, strictest first.
_ENCODINGS = ["utf_8", "utf_16", "cp1252"]
_DELIMITERS = ";,\t|"


def read_csv_rows(kind: ImportKind, content: bytes) -> Generator[Row]:
    """Read `content` with the delimiter under which its header names the most columns."""
    encoding = _detect_encoding(content)

    def score_delimiter(delimiter: str) -> tuple[bool, int]:
        rows = _parse_rows(content, encoding, delimiter, is_strict=False)
        return find_header(kind, islice(rows, HEADER_SEARCH_ROW_COUNT)).score

    delimiter = max(_DELIMITERS, key=score_delimiter)
    filled_rows = filterfalse(is_blank_row, _parse_rows(content, encoding, delimiter))
    if next(islice(filled_rows, MAX_ROW_COUNT + 1, None), None):
        raise TooManyRowsError
    return _parse_rows(content, encoding, delimiter)


def _detect_encoding(content: bytes) -> str:
    matches = charset_normalizer.from_bytes(
        content, cp_isolation=_ENCODINGS, threshold=float("inf"), preemptive_behaviour=False
    )
    if not matches:
        raise InvalidFileError("unsupported_format")
    # `matches.best()` ranks by plausibility, and can prefer Windows-1252 for valid UTF-8.
    encoding = min((match.encoding for match in matches), key=_ENCODINGS.index)
    return "utf_8_sig" if encoding == "utf_8" else encoding


def _parse_rows(
    content: bytes, encoding: str, delimiter: str, is_strict: bool = True
) -> Generator[Row]:
    # `io.StringIO` would hold four bytes per character.
    lines = io.TextIOWrapper(io.BytesIO(content), encoding=encoding, newline="")
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=is_strict)
    line_number = 1
    try:
        for cells in reader:
            yield Row(line_number, cells[:MAX_COLUMN_COUNT])
            line_number = reader.line_num + 1
    except csv.Error:
        raise InvalidFileError("unbalanced_quote", line_number=line_number) from None
