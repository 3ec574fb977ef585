"""Schemathesis hooks that let generated requests pass validation and reach stored records.

They run in the Schemathesis process, with one worker. They create their records through a second
instance of the app, on the database of the server under test.
"""

import asyncio
import os
from collections import Counter
from dataclasses import dataclass, field
from pathlib import Path
from uuid import UUID

import httpx
import schemathesis

from fixlane.models.companies import Role
from tests.access.routes import ROUTES, normalize_request_line
from tests.access.scenario import PLACEHOLDER, Scenario
from tests.contract.credentials import CREDENTIAL_SETTERS
from tests.contract.repairs import repair_case
from tests.live.server import create_test_app
from tests.support import CompanyFixture

# Every fourth schema-valid case of an operation is not repaired, so that refusals are checked too.
UNREPAIRED_CASE_INTERVAL = 4
RECORD_NAMES_BY_REQUEST_LINE = {
    normalize_request_line(route.request_line): PLACEHOLDER.findall(route.url.partition("?")[0])
    for route in ROUTES
}


@dataclass
class CasePreparer:
    scenario: Scenario
    valid_case_counts: Counter = field(default_factory=Counter)
    has_changed_records: bool = False

    @classmethod
    async def create(cls):
        app = create_test_app()
        http = httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="https://testserver")
        company = await CompanyFixture.create(app, http)
        owner = await company.create_caller(Role.OWNER)
        manager = await company.create_caller(Role.MANAGER, [company.store, company.second_store])
        return cls(Scenario(company, owner, manager))

    async def prepare_case(self, case):
        should_repair = case.meta.generation.mode.is_positive and self._count_valid_case(case)
        if should_repair and self.has_changed_records:
            # The scenario creates new records, in their initial state, on their next use.
            self.scenario.records.clear()
            self.has_changed_records = False
        self.has_changed_records |= case.method != "GET"

        path_records = await self._set_path_ids(case)
        if should_repair:
            await repair_case(self.scenario, case, path_records)
        caller = self.scenario.assignee
        if set_credentials := CREDENTIAL_SETTERS.get(case.operation.label):
            # These operations can lock a user out, or revoke its devices.
            caller = await self.scenario.company.create_caller(Role.TECHNICIAN)
            if should_repair:
                await set_credentials(caller, case.body)
        case.headers.update(caller.build_headers())

    def _count_valid_case(self, case):
        """Return whether `case` is due for repair."""
        self.valid_case_counts[case.operation.label] += 1
        return self.valid_case_counts[case.operation.label] % UNREPAIRED_CASE_INTERVAL != 0

    async def _set_path_ids(self, case):
        """Name the records with which `tests/access` calls the route, and return them."""
        names = RECORD_NAMES_BY_REQUEST_LINE.get(normalize_request_line(case.operation.label), [])
        records = [await self.scenario.get_record(name) for name in names]
        # The stateful phase takes its ids from earlier responses, but must not revoke the caller.
        if case.meta.phase.name != "stateful" or names == ["device"]:
            for parameter, record in zip(PLACEHOLDER.findall(case.path), records, strict=True):
                if is_uuid(case.path_parameters.get(parameter)):
                    case.path_parameters[parameter] = record["id"]
        return records


def is_uuid(value):
    try:
        UUID(str(value))
    except ValueError:
        return False
    return True


runner = asyncio.Runner()
preparer = runner.run(CasePreparer.create())


@schemathesis.hook
def before_call(context, case, kwargs):
    runner.run(preparer.prepare_case(case))


@schemathesis.hook
def after_call(context, case, response):
    with Path(os.environ["STATUS_LOG_PATH"]).open("a") as status_log:
        print(case.operation.label, response.status_code, file=status_log)
