"""Search normalization. `src/domain/search.ts` has the same rule; `rule-cases.json` tests both."""

import re
import unicodedata
from collections.abc import Iterable

from sqlalchemy import ColumnElement, false
from sqlalchemy.orm import Mapped

# Combining accents, and the punctuation of phone numbers, tax IDs and order numbers.
_IGNORED_CHARACTERS = re.compile(r"[\u0300-\u036f().\-/+#]")


def split_search_terms(text: str) -> list[str]:
    return _IGNORED_CHARACTERS.sub("", unicodedata.normalize("NFKD", text).lower()).split()


def normalize_identifier(identifier: str) -> str:
    return "".join(split_search_terms(identifier))


def build_search_text(texts: Iterable[str | None], identifiers: Iterable[str | None] = ()) -> str:
    """Build the value of a `search_text` column. `identifiers` also lose their spaces."""
    terms = [term for text in texts if text for term in split_search_terms(text)]
    return " ".join([*terms, *(normalize_identifier(value) for value in identifiers if value)])


def match_term(search_column: Mapped[str], term: str) -> ColumnElement[bool]:
    return search_column.contains(term, autoescape=True)


def match_prefix(search_column: Mapped[str], prefix: str) -> ColumnElement[bool]:
    """A sort index serves this condition if the column is a `NameColumn`."""
    return search_column.startswith(prefix, autoescape=True)


def match_search(search_column: Mapped[str], search: str) -> list[ColumnElement[bool]]:
    """Return one condition per term of `search`. A row must satisfy all of them."""
    return [match_term(search_column, term) for term in split_search_terms(search)]


def is_document_number(term: str) -> bool:
    # Nine digits always fit a 32-bit `number` column.
    return term.isdecimal() and len(term) <= 9


def match_document_number(number_column: Mapped[int], term: str) -> ColumnElement[bool]:
    return number_column == int(term) if is_document_number(term) else false()
