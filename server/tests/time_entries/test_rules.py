from datetime import datetime

import pytest

from fixlane.time_entries.rules import calculate_minutes, exceeds_limit, resolve_interruption
from tests.rule_cases import RULE_CASES


def parse_instants(case, *names):
    return [datetime.fromisoformat(case[name]) for name in names]


@pytest.mark.parametrize("case", RULE_CASES["stopwatchDurations"])
def test_duration_rounds_to_whole_minutes(case):
    assert calculate_minutes(*parse_instants(case, "startedAt", "endedAt")) == case["minutes"]


@pytest.mark.parametrize("case", RULE_CASES["stopwatchDurations"])
def test_limit_applies_to_rounded_minutes(case):
    assert exceeds_limit(*parse_instants(case, "startedAt", "endedAt")) == case["exceedsLimit"]


@pytest.mark.parametrize("case", RULE_CASES["stopwatchInterruptions"])
def test_next_start_ends_running_entry(case):
    interruption = resolve_interruption(*parse_instants(case, "startedAt", "nextStartedAt"))

    assert interruption == (datetime.fromisoformat(case["endedAt"]), case["needsReview"])
