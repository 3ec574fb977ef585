from decimal import Decimal

import pytest

from fixlane.core.money import calculate_line_total
from fixlane.core.search import split_search_terms
from fixlane.orders.rules import STATUS_MOVES
from tests.rule_cases import RULE_CASES


@pytest.mark.parametrize("case", RULE_CASES["lineTotals"])
def test_line_total_rounds_half_away_from_zero(case):
    assert calculate_line_total(Decimal(case["qty"]), case["unitPriceCents"]) == case["totalCents"]


@pytest.mark.parametrize("case", RULE_CASES["searchTerms"])
def test_search_terms_are_normalized(case):
    assert split_search_terms(case["text"]) == case["terms"]


@pytest.mark.parametrize(("status", "expected_moves"), RULE_CASES["statusMoves"].items())
def test_status_has_expected_moves(status, expected_moves):
    assert list(STATUS_MOVES[status]) == expected_moves
