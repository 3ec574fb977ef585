"""Schemathesis hooks that make generated requests name stored records instead of getting 404."""

import json
import os
from uuid import UUID, uuid4

import schemathesis

# Candidate ids, by the name of a parameter or a field.
RECORD_IDS = json.loads(os.environ["RECORD_IDS"])


def replace_ids(value, name=None):
    if isinstance(value, dict):
        return {key: replace_ids(child, key) for key, child in value.items()}
    if isinstance(value, list):
        return [replace_ids(child) for child in value]
    if name != "id" and name not in RECORD_IDS:
        return value
    try:
        generated_id = UUID(str(value))
    except ValueError:
        return value
    if name == "id":
        return str(uuid4())
    return RECORD_IDS[name][generated_id.int % len(RECORD_IDS[name])]


@schemathesis.hook
def before_call(context, case, kwargs):
    case.path_parameters = replace_ids(case.path_parameters)
    case.query = replace_ids(case.query)
    case.body = replace_ids(case.body)
