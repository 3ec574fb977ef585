import re
from collections import Counter
from pathlib import Path

import fixlane


def test_each_constant_of_a_json_lambda_is_named_in_one_module():
    """SQLAlchemy would cache one column for two equal lambdas at the same line and column."""
    module_counts = Counter(
        name
        for path in Path(fixlane.__file__).parent.rglob("*.py")
        for name in set(re.findall(r"lambda: (\w+_JSON)\b", path.read_text()))
    )

    assert set(module_counts.values()) == {1}, module_counts
