import pytest
from hypothesis import given
from hypothesis import strategies as st

from fixlane.exports.escaping import escape_text, unescape_text


@pytest.mark.parametrize(
    "text",
    [
        "=1+1",
        "+55 11 5555-0101",
        "-A1",
        "@SUM(A1)",
        "\t=1",
        "=1\n+1",
        "012345678905",
        "1E5",
        "3/4",
        "MAR-1",
        "TRUE",
    ],
)
def test_text_that_a_spreadsheet_would_interpret_gets_an_apostrophe(text):
    assert escape_text(text) == f"'{text}"


@pytest.mark.parametrize("text", ["João", "'t Hooft", "(11) 98765-4321", "123.456.789-09", "BP-01"])
def test_ordinary_text_is_unchanged(text):
    assert escape_text(text) == text


@given(st.text("'=+-@ 01eE./a\n"))
def test_unescape_reverses_escape(text):
    assert unescape_text(escape_text(text)) == text
