"""Turns rows into records that satisfy the same schemas as the API's bodies."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass
from typing import Generic, TypeVar
from uuid import uuid4

from pydantic import BaseModel, ValidationError
from pydantic_core import ErrorDetails

from fixlane.imports.cells import Cell, Row, is_blank_cell, parse_text
from fixlane.imports.columns import normalize_header
from fixlane.imports.errors import InvalidCellError
from fixlane.imports.messages import RowError
from fixlane.imports.table import Table

BodyT = TypeVar("BodyT", bound=BaseModel)

_TOTAL_LABELS = {"total", "totals", "totais", "grandtotal", "totalgeral", "subtotal"}
_CODES_BY_VALIDATION_TYPE = {
    "missing": "required",
    "string_too_short": "required",
    "string_too_long": "too_long",
    "string_pattern_mismatch": "nul_character",
    "greater_than_equal": "negative",
    "greater_than": "out_of_range",
    "less_than": "out_of_range",
    "less_than_equal": "out_of_range",
}


@dataclass(frozen=True)
class Record(Generic[BodyT]):
    line_number: int
    body: BodyT


@dataclass(frozen=True)
class RecordParser(Generic[BodyT]):
    table: Table
    schema: type[BodyT]
    # Fields that are absent here are text.
    cell_parsers: Mapping[str, Callable[[Cell], object]]

    def parse_row(self, row: Row, is_last_row: bool) -> Record[BodyT] | list[RowError]:
        if code := self._find_row_error_code(row, is_last_row):
            return [RowError(row.line_number, code)]

        values: dict[str, object] = {"id": uuid4()}
        errors: dict[str, RowError] = {}
        for field in self.table.header.indexes_by_field:
            _, cell = self._select_cell(row, field)
            try:
                if not is_blank_cell(cell):
                    values[field] = self.cell_parsers.get(field, parse_text)(cell)
            except InvalidCellError as error:
                errors[field] = self._create_error(row, field, error)
        try:
            body = self.schema.model_validate(values, by_alias=False, by_name=True)
        except ValidationError as validation_error:
            for issue in validation_error.errors():
                field = str(issue["loc"][0])
                errors.setdefault(field, self._create_error(row, field, _convert_issue(issue)))
            return list(errors.values())
        return list(errors.values()) or Record(row.line_number, body)

    def _find_row_error_code(self, row: Row, is_last_row: bool) -> str | None:
        if self.table.sheet_name is None:
            column_count = len(self.table.header.row.cells)
            # An unquoted delimiter moves every later value to the wrong column.
            if len(row.cells) > column_count:
                return "too_many_cells"
            # A footer, or a row with another delimiter, would pass as a client's name.
            if len(row.cells) == 1 and column_count > 1:
                return "no_delimiter"
        if is_last_row:
            first_cell = next(cell for cell in row.cells if not is_blank_cell(cell))
            if normalize_header(str(first_cell)) in _TOTAL_LABELS:
                return "total_row"
        return None

    def _select_cell(self, row: Row, field: str) -> tuple[int, Cell]:
        """Return the index and the value of the first filled column of `field`."""
        indexes = self.table.header.indexes_by_field[field]
        for index in indexes:
            if index < len(row.cells) and not is_blank_cell(row.cells[index]):
                return index, row.cells[index]
        return indexes[0], ""

    def _create_error(self, row: Row, field: str, error: InvalidCellError) -> RowError:
        index, cell = self._select_cell(row, field)
        column_name = self.table.header.get_column_name(index)
        return RowError(row.line_number, error.code, column_name, str(cell).strip(), error.values)


def _convert_issue(issue: ErrorDetails) -> InvalidCellError:
    if issue["loc"] == ("email",):
        return InvalidCellError("invalid_email")
    code = _CODES_BY_VALIDATION_TYPE.get(issue["type"], "invalid_value")
    return InvalidCellError(code, **issue.get("ctx", {}))
