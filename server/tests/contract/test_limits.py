"""Every input of the API has a limit, which the OpenAPI document states."""

import re

import pytest

from fixlane.api import create_api
from fixlane.idempotency.service import MAX_KEY_LENGTH
from fixlane.photos.limits import MAX_FILE_BYTES
from fixlane.web.body_limit import MAX_BODY_BYTES, MAX_UPLOAD_BODY_BYTES
from tests.factories import build_order, build_service, create_id, create_order, create_product
from tests.photos.factories import request_upload
from tests.support import read_error_fields, read_problem

DOCUMENT = create_api().openapi()
OPERATIONS = {
    f"{method.upper()} {path}": operation
    for path, operations in DOCUMENT["paths"].items()
    for method, operation in operations.items()
}
FIXED_LENGTH_FORMATS = {"uuid", "date", "date-time"}
# Anchored at both ends, and without `*`, `+` or `{n,}`.
FINITE_PATTERN = re.compile(r"\^(?:(?![*+]|,\}).)*\$")


def has_limit(schema):
    if schema.keys() & {"enum", "const"}:
        return True
    match schema.get("type"):
        case "string":
            return (
                "maxLength" in schema
                or schema.get("format") in FIXED_LENGTH_FORMATS
                or FINITE_PATTERN.fullmatch(schema.get("pattern", "")) is not None
            )
        case "integer" | "number":
            has_minimum = schema.keys() & {"minimum", "exclusiveMinimum"}
            return bool(has_minimum and schema.keys() & {"maximum", "exclusiveMaximum"})
        case "array":
            return "maxItems" in schema
        case "object":
            return schema.get("additionalProperties") is False
        case "boolean" | "null":
            return True
    return "anyOf" in schema


def find_unlimited_fields(schema, path):
    if "$ref" in schema:
        schema = DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    if not has_limit(schema):
        yield path
    for name, child in schema.get("properties", {}).items():
        yield from find_unlimited_fields(child, f"{path}.{name}")
    for child in [*schema.get("anyOf", []), *schema.get("prefixItems", [])]:
        yield from find_unlimited_fields(child, path)
    if "items" in schema:
        yield from find_unlimited_fields(schema["items"], f"{path}[]")


def list_input_schemas(operation):
    parameters = operation.get("parameters", [])
    contents = operation.get("requestBody", {}).get("content", {}).values()
    return [(parameter["schema"], parameter["name"]) for parameter in parameters] + [
        (content["schema"], "body") for content in contents
    ]


@pytest.mark.parametrize("request_line", OPERATIONS)
def test_every_input_states_its_limit(request_line):
    schemas = list_input_schemas(OPERATIONS[request_line])

    assert [path for schema, name in schemas for path in find_unlimited_fields(schema, name)] == []


def test_nested_string_without_limit_is_detected():
    items = {"anyOf": [{"type": "string", "pattern": "^[a-z]*$"}, {"type": "null"}]}
    schema = {"type": "array", "maxItems": 5, "items": items}

    assert list(find_unlimited_fields(schema, "tags")) == ["tags[]"]


@pytest.mark.parametrize("request_line", OPERATIONS)
async def test_every_route_refuses_oversized_body(http, request_line):
    method, path = re.sub(r"\{\w+\}", create_id(), request_line).split()
    headers = {"Content-Length": str(MAX_UPLOAD_BODY_BYTES + 1)}

    response = await http.request(method, path, headers=headers)

    assert read_problem(response) == (413, "body_too_large")


@pytest.mark.parametrize("limit", [MAX_BODY_BYTES, MAX_UPLOAD_BODY_BYTES, MAX_KEY_LENGTH])
def test_description_states_limit_outside_schemas(limit):
    assert f"{limit:,}" in DOCUMENT["info"]["description"].split()


async def test_idempotency_key_past_limit_is_refused(owner):
    body, key = {"id": create_id(), "name": "Ana"}, "k" * (MAX_KEY_LENGTH + 1)

    response = await owner.post("/clients", body, idempotency_key=key)

    assert read_error_fields(response) == ["Idempotency-Key"]


async def test_upload_past_file_limit_gets_problem(owner):
    content = bytes(MAX_FILE_BYTES + 32 * 1024)

    response = await request_upload(owner, await create_order(owner), content)

    assert read_problem(response) == (422, "file_too_large")


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"fault": "x" * 2001}, "fault"),
        ({"items": [build_service() for _ in range(201)]}, "items"),
        ({"items": [build_service(qty=1_000_000)]}, "items.0.qty"),
    ],
)
async def test_value_past_limit_names_field(owner, fields, expected_field):
    response = await owner.post("/orders", await build_order(owner, **fields))

    assert read_error_fields(response) == [expected_field]


@pytest.mark.parametrize(
    "min_qty", ["0e-99999", "0e999999", pytest.param("0." + "0" * 20_000, id="padded")]
)
async def test_zero_with_extreme_exponent_is_stored(owner, min_qty):
    assert (await create_product(owner, minQty=min_qty))["minQty"] == 0


async def test_problem_truncates_name_of_unknown_field(owner):
    response = await owner.post("/clients", {"id": create_id(), "name": "Ana", "x" * 5000: 1})

    assert read_error_fields(response) == ["x" * 200]
