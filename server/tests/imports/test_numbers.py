from decimal import Decimal

import pytest

from fixlane.core.translation import Locale
from fixlane.imports.errors import InvalidCellError
from fixlane.imports.messages import RowError
from fixlane.imports.numbers import DecimalSeparator, NumberParser


def parse_price(text, currency="BRL", separator=DecimalSeparator.AUTO):
    return NumberParser(currency, separator).parse_price_cents(text)


def parse_quantity(text, separator=DecimalSeparator.AUTO):
    return NumberParser("BRL", separator).parse_quantity(text)


@pytest.mark.parametrize(
    ("text", "expected_cents"),
    [
        ("12,50", 1250),
        ("12.5", 1250),
        (",5", 50),
        ("1.543,00", 154300),
        ("1,543.00", 154300),
        ("1\N{NO-BREAK SPACE}543,00", 154300),
        ("1.543.000", 154300000),
        ("R$ 1.543,00", 154300),
        ("15.43 BRL", 1543),
        ("12.5000", 1250),
        ("1.5435e+03", 154350),
        ("1.250E+01", 1250),
    ],
)
def test_price_with_one_reading_is_parsed(text, expected_cents):
    assert parse_price(text) == expected_cents


@pytest.mark.parametrize(
    "text",
    ["NaN", "Infinity", "n/a", "12 kg", "about 12", "1,2,3", "1.23,456.7", "€ 12", "-", "R$"],
)
def test_text_that_is_not_a_price_is_refused(text):
    with pytest.raises(InvalidCellError, match="not_a_number"):
        parse_price(text)


@pytest.mark.parametrize("text", ["1.234", "1,234", "-12,500"])
def test_number_with_two_readings_is_refused(text):
    with pytest.raises(InvalidCellError, match="ambiguous_number"):
        parse_quantity(text)


@pytest.mark.parametrize(("text", "expected"), [("0.125", "0.125"), ("1234,567", "1234.567")])
def test_three_decimals_that_cannot_be_a_group_are_accepted(text, expected):
    assert parse_quantity(text) == Decimal(expected)


def test_ambiguous_number_message_names_the_value_and_both_fixes():
    with pytest.raises(InvalidCellError) as raised:
        parse_quantity("1.234")
    error = RowError(2, raised.value.code, "Balance", "1.234", raised.value.values)

    assert error.translate_message(Locale.ENGLISH) == (
        "“1.234” can be read in two ways. Write 1234 or 1.2340, or choose the decimal separator."
    )


@pytest.mark.parametrize(
    ("separator", "expected"), [(DecimalSeparator.POINT, "1.234"), (DecimalSeparator.COMMA, "1234")]
)
def test_chosen_separator_resolves_an_ambiguous_number(separator, expected):
    assert parse_quantity("1.234", separator) == Decimal(expected)


def test_number_that_contradicts_the_chosen_separator_is_refused():
    with pytest.raises(InvalidCellError, match="not_decimal_comma"):
        parse_price("12.50", separator=DecimalSeparator.COMMA)


def test_fraction_of_a_cent_is_refused_rather_than_rounded():
    with pytest.raises(InvalidCellError, match="too_many_decimals"):
        parse_price("0.125")


def test_price_uses_the_minor_unit_of_the_currency():
    assert parse_price("¥1500", currency="JPY") == 1500
