"""Keeps a CSV field from being evaluated or converted by a spreadsheet, reversibly."""

import re

_MONTH = "(jan|feb|fev|mar|apr|abr|may|mai|jun|jul|aug|ago|sep|set|oct|out|nov|dec|dez)"

# Leading apostrophes are part of the pattern, so that `unescape_text` is the exact inverse.
_INTERPRETED_TEXT = re.compile(
    rf"""'*(
        [\s=+\-@\#\uff1d\uff0b\uff0d\uff20].*           # a formula or an error value
        | (R?\$\ ?)?\(?[.,]?\d[\d.,]*(e[+-]?\d+)?[%)]?  # a number, which loses zeros and digits
        | \d{{1,4}}([-/:]\d{{1,4}}){{1,2}}              # a date or a time
        | {_MONTH}[-/\ ]?\d{{1,4}} | \d{{1,2}}[-/\ ]?{_MONTH}
        | true | false | verdadeiro | falso
    )""",
    re.VERBOSE | re.IGNORECASE | re.DOTALL,
)


def escape_text(text: str) -> str:
    return f"'{text}" if _INTERPRETED_TEXT.fullmatch(text) else text


def unescape_text(text: str) -> str:
    return text[1:] if text.startswith("'") and _INTERPRETED_TEXT.fullmatch(text) else text
