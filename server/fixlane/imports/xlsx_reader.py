"""Reads a workbook through a child process.

openpyxl holds every string and row style of a workbook, which can take over 100 MB. A child
process returns that memory when it exits.
"""

import io
import pickle
import re
import subprocess
import sys
import zlib
from collections.abc import Generator, Iterator
from tempfile import TemporaryFile
from typing import IO, Any
from zipfile import BadZipFile, ZipFile

from fixlane.imports.cells import Row
from fixlane.imports.columns import ImportKind
from fixlane.imports.errors import InvalidFileError, TooManyRowsError
from fixlane.imports.limits import MAX_ROW_COUNT, MAX_UNCOMPRESSED_BYTES

XLSX_SIGNATURE = b"PK\x03\x04"

_CHUNK_BYTES = 1024 * 1024
# Scripts write formulas with no result, and openpyxl reads those as empty cells.
_UNCALCULATED_FORMULA = re.compile(
    rb'<c r="([A-Z]+\d+)"(?: s="\d+")?><f>[^<]*</f>(?:<v ?/>|<v></v>)?</c>'
)


def read_xlsx_rows(kind: ImportKind, content: bytes) -> tuple[str, Generator[Row]]:
    """Return the name and the rows of the sheet that holds the list."""
    try:
        _scan_archive(content)
    except (BadZipFile, EOFError, RuntimeError, ValueError, zlib.error) as error:
        raise InvalidFileError("unreadable_workbook") from error
    messages = _run_parser(kind, content)
    return next(messages), (row for batch in messages for row in batch)


def _run_parser(kind: ImportKind, content: bytes) -> Iterator[Any]:
    command = [sys.executable, "-P", "-m", "fixlane.imports.xlsx_parser", kind]
    with TemporaryFile() as input_file:
        input_file.write(content)
        input_file.seek(0)
        with subprocess.Popen(command, stdin=input_file, stdout=subprocess.PIPE) as process:
            assert process.stdout is not None
            try:
                while (message := pickle.load(process.stdout)) is not None:
                    if isinstance(message, InvalidFileError):
                        raise message
                    yield message
            finally:
                process.kill()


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
