"""Why a file or a row is refused. Each `code` is a key of `locales/*/imports.toml`."""

from dataclasses import dataclass, field
from typing import Any

from fixlane.core.translation import Locale, translate_text
from fixlane.imports.limits import MAX_FILE_MEGABYTES, MAX_ROW_COUNT

_MAX_QUOTED_LENGTH = 60


class InvalidFileError(Exception):
    """The file as a whole cannot be imported."""

    def __init__(self, code: str, **values: object) -> None:
        super().__init__(code)
        self.code = code
        self.values = values

    def translate_message(self, locale: Locale) -> str:
        return translate_text(locale, f"imports.{self.code}", **self.values)


class FileTooLargeError(InvalidFileError):
    def __init__(self) -> None:
        super().__init__("file_too_large", megabytes=MAX_FILE_MEGABYTES)


class TooManyRowsError(InvalidFileError):
    def __init__(self) -> None:
        super().__init__("too_many_rows", thousands=MAX_ROW_COUNT // 1000)


class InvalidCellError(Exception):
    def __init__(self, code: str, **values: object) -> None:
        super().__init__(code)
        self.code = code
        self.values = values


@dataclass(frozen=True, slots=True)
class RowError:
    line_number: int
    code: str
    # The column's header as the file spells it. Empty for an error of the whole row.
    column_name: str = ""
    cell_text: str = ""
    values: dict[str, Any] = field(default_factory=dict)

    def translate_message(self, locale: Locale) -> str:
        value = self.cell_text
        if len(value) > _MAX_QUOTED_LENGTH:
            value = f"{value[:_MAX_QUOTED_LENGTH]}…"
        return translate_text(locale, f"imports.{self.code}", value=value, **self.values)
