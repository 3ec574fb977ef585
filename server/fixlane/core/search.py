"""Search normalization. `src/domain/search.ts` has the same rule; `rule-cases.json` tests both."""

import re
import unicodedata
from collections.abc import Iterable

from sqlalchemy import ColumnElement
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


def match_search(search_column: Mapped[str], search: str) -> list[ColumnElement[bool]]:
    """Return one condition per term of `search`. A row must satisfy all of them."""
    return [match_term(search_column, term) for term in split_search_terms(search)]
