"""The cases that both Jest and pytest run against the rules written in both languages."""

import json
from pathlib import Path

RULE_CASES = json.loads((Path(__file__).parents[2] / "rule-cases.json").read_text("utf-8"))
