"""Generated requests, valid and invalid, get no 5xx and no response off its schema."""

import asyncio
import sys
from collections import Counter
from pathlib import Path

import pytest

from tests.contract.test_limits import OPERATIONS
from tests.live.server import build_environment, run_server_process

SERVER_DIRECTORY = Path(__file__).parents[2]
CHECKS = [
    "not_a_server_error",
    "status_code_conformance",
    "content_type_conformance",
    "response_headers_conformance",
    "response_schema_conformance",
]
LONG_RUNS = [
    ("positive", "coverage"),
    ("positive", "fuzzing"),
    ("positive", "stateful"),
    ("negative", "coverage"),
    ("negative", "fuzzing"),
]


@pytest.fixture
def run_schemathesis(app, settings, tmp_path):
    """Return a function that tests a new server process.

    It returns the exit code, and the operations that no case called successfully.
    """
    status_log_path = tmp_path / "statuses.log"
    environment = build_environment(settings) | {
        "PYTHONPATH": str(SERVER_DIRECTORY),
        "SCHEMATHESIS_HOOKS": "tests.contract.hooks",
        "STATUS_LOG_PATH": str(status_log_path),
        "NO_PROXY": "127.0.0.1",
    }

    async def run_command(*options):
        async with run_server_process(settings) as (_, base_url):
            process = await asyncio.create_subprocess_exec(
                *(sys.executable, "-m", "schemathesis.cli", "run", f"{base_url}/openapi.json"),
                f"--checks={','.join(CHECKS)}",
                "--generation-with-security-parameters=false",
                "--suppress-health-check=all",
                *options,
                env=environment,
                cwd=tmp_path,
            )
            exit_code = await process.wait()
        return exit_code, list_unsuccessful_operations(status_log_path)

    return run_command


def list_unsuccessful_operations(status_log_path):
    """Also print the counts of each operation, which `pytest -s` shows."""
    responses = [line.rsplit(maxsplit=1) for line in status_log_path.read_text().splitlines()]
    case_counts = Counter(operation for operation, _ in responses)
    success_counts = Counter(operation for operation, status in responses if status[0] == "2")
    for operation in OPERATIONS:
        print(f"{success_counts[operation]:5} of {case_counts[operation]:5} got 2xx: {operation}")
    return [operation for operation in OPERATIONS if not success_counts[operation]]


async def test_valid_cases_reach_every_operation_without_failure(run_schemathesis):
    options = ["--seed=1", "--phases=fuzzing", "--mode=positive", "--max-examples=4"]

    assert await run_schemathesis(*options) == (0, [])


async def test_invalid_cases_find_no_failure(run_schemathesis):
    options = ["--seed=1", "--phases=fuzzing", "--mode=negative", "--max-examples=2"]

    exit_code, _ = await run_schemathesis(*options)

    assert exit_code == 0


@pytest.mark.long_fuzzing
@pytest.mark.parametrize(("mode", "phase"), LONG_RUNS)
async def test_long_run_finds_no_failure(run_schemathesis, phase, mode):
    exit_code, _ = await run_schemathesis(f"--phases={phase}", f"--mode={mode}", "--max-time=150")

    assert exit_code == 0
