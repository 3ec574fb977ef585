"""Generated requests, valid and invalid, get no 5xx and no response off its schema."""

import asyncio
import json
import os
import sys
from pathlib import Path

import pytest
from pydantic.alias_generators import to_camel

from fixlane.models.companies import Role
from tests.access.scenario import Scenario
from tests.live.server import run_server_process

SERVER_DIRECTORY = Path(__file__).parents[2]
CHECKS = [
    "not_a_server_error",
    "status_code_conformance",
    "content_type_conformance",
    "response_headers_conformance",
    "response_schema_conformance",
]
RECORD_NAMES_BY_PARAMETER = {
    "appointment_id": ["appointment", "visit"],
    "call_id": ["call"],
    "client_id": ["client"],
    "count_session_id": ["count"],
    "device_id": ["device"],
    "entry_id": ["receivable", "payable", "time_entry", "stopwatch"],
    "equipment_id": ["equipment"],
    "file_id": ["file"],
    "goal_id": ["goal"],
    "item_id": ["item"],
    "notification_id": ["notification"],
    "order_id": ["order", "reported_order", "ready_order"],
    "photo_id": ["photo"],
    "product_id": ["product"],
    "quote_id": ["quote", "sent_quote", "approved_quote", "approved_order_quote"],
    "sale_id": ["sale"],
    "service_id": ["service"],
    "settlement_id": ["settlement"],
    "source_order_id": ["order"],
    "technician_id": ["user"],
    "user_id": ["user"],
}


async def build_record_ids(scenario):
    record_ids = {}
    for parameter, names in RECORD_NAMES_BY_PARAMETER.items():
        ids = [await scenario.get_id(name) for name in names]
        record_ids[parameter] = record_ids[to_camel(parameter)] = ids
    return record_ids


@pytest.fixture
async def run_schemathesis(app, http, settings, tmp_path):
    """Return a function that tests a new server process and returns the exit code."""
    scenario = await Scenario.create(app, http, Role.MANAGER)
    environment = os.environ | {
        "PYTHONPATH": str(SERVER_DIRECTORY),
        "SCHEMATHESIS_HOOKS": "tests.contract.hooks",
        "RECORD_IDS": json.dumps(await build_record_ids(scenario)),
        "NO_PROXY": "127.0.0.1",
    }

    async def run_command(*options):
        headers = scenario.assignee.build_headers()
        async with run_server_process(settings) as (_, base_url):
            process = await asyncio.create_subprocess_exec(
                *(sys.executable, "-m", "schemathesis.cli", "run", f"{base_url}/openapi.json"),
                *(f"--header={name}:{value}" for name, value in headers.items()),
                f"--checks={','.join(CHECKS)}",
                # It has no input, and every later request would get 401.
                "--exclude-operation-id=signOut",
                "--suppress-health-check=all",
                *options,
                env=environment,
                cwd=tmp_path,
            )
            return await process.wait()

    return run_command


async def test_seeded_run_finds_no_failure(run_schemathesis):
    assert await run_schemathesis("--seed=1", "--phases=fuzzing", "--max-examples=3") == 0


@pytest.mark.long_fuzzing
async def test_long_run_finds_no_failure(run_schemathesis):
    assert await run_schemathesis("--max-time=180", "--workers=2") == 0
