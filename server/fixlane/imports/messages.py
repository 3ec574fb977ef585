"""Import errors as the user reads them."""

from dataclasses import dataclass, field
from typing import Any

from fixlane.core.translation import Locale, translate_text
from fixlane.imports.errors import InvalidFileError

_MAX_QUOTED_LENGTH = 60


def translate_file_error(error: InvalidFileError, locale: Locale) -> str:
    return translate_text(locale, f"imports.{error.code}", **error.values)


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
