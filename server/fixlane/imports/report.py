"""What an import did, or what it would do."""

from dataclasses import dataclass, field
from uuid import UUID

from fixlane.clients.schemas import ClientCreate
from fixlane.imports.messages import RowError
from fixlane.stock.schemas import ProductCreate

MAX_LISTED_ERROR_COUNT = 1000
SAMPLE_ROW_COUNT = 5


@dataclass(frozen=True)
class SampleRow:
    line_number: int
    body: ClientCreate | ProductCreate


@dataclass
class ImportReport:
    sheet_name: str | None
    ignored_column_names: list[str]
    new_count: int = 0
    # Rows that match a stored record, which stays as it is.
    existing_count: int = 0
    # Rows that repeat an earlier row of the file.
    repeated_count: int = 0
    opening_balance_count: int = 0
    invalid_count: int = 0
    errors: list[RowError] = field(default_factory=list)
    # The first new records, as they were read.
    samples: list[SampleRow] = field(default_factory=list)
    # Any one record that the import changes. Its event makes the app reload the whole list.
    changed_record_id: UUID | None = None

    @property
    def has_changes(self) -> bool:
        return self.changed_record_id is not None

    @property
    def unlisted_invalid_count(self) -> int:
        return self.invalid_count - len({error.line_number for error in self.errors})

    def add_new_row(self, line_number: int, body: ClientCreate | ProductCreate) -> None:
        self.new_count += 1
        self.changed_record_id = body.id
        if len(self.samples) < SAMPLE_ROW_COUNT:
            self.samples.append(SampleRow(line_number, body))

    def add_opening_balance(self, product_id: UUID) -> None:
        self.opening_balance_count += 1
        self.changed_record_id = product_id

    def add_invalid_row(self, errors: list[RowError]) -> None:
        self.invalid_count += 1
        if len(self.errors) < MAX_LISTED_ERROR_COUNT:
            self.errors.extend(errors)
