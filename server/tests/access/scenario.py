"""One record of each type, created on first use, for the placeholders of `routes.ROUTES`."""

import json
import re
from dataclasses import dataclass, field

from fixlane.auth.service import register_device
from fixlane.models.companies import Role
from tests import factories
from tests.appointments.factories import book_appointment, request_check_in
from tests.calls.factories import create_call
from tests.finance.factories import create_entry, settle_entry
from tests.photos.factories import encode_image, upload_photo
from tests.quotes.factories import create_approved_quote, create_quote, create_sent_quote
from tests.sales.factories import list_sales
from tests.support import Caller, CompanyFixture, read_json
from tests.time_entries.factories import create_manual_entry, start_stopwatch

PLACEHOLDER = re.compile(r"\{(\w+)\}")
REPORT_TEXT = "Replaced the pump."


@dataclass
class Scenario:
    """The records are in `company.store`. Those that belong to a user belong to `assignee`.

    The placeholder `{order}` is the id of the record that `_create_order` returns.
    """

    company: CompanyFixture
    owner: Caller
    assignee: Caller
    records: dict[str, dict] = field(default_factory=dict)

    @classmethod
    async def create(cls, app, http, assignee_role):
        company = await CompanyFixture.create(app, http)
        owner = await company.create_caller(Role.OWNER)
        return cls(company, owner, await company.create_caller(assignee_role))

    async def get_record(self, name):
        if name not in self.records:
            self.records[name] = await getattr(self, f"_create_{name}")()
        return self.records[name]

    async def get_id(self, name):
        return factories.create_id() if name == "new_id" else (await self.get_record(name))["id"]

    async def create_all_records(self):
        for method_name in vars(Scenario):
            if method_name.startswith("_create_"):
                await self.get_record(method_name.removeprefix("_create_"))

    async def send_request(self, caller, route):
        """Call `route` as `caller`, with the ids of this scenario's records."""
        body = json.loads(await self._fill_placeholders(json.dumps(route.body)))
        options = {"json": body}
        if route.is_upload:
            options = {"data": body, "files": {"file": ("photo.jpg", encode_image())}}
        url = await self._fill_placeholders(route.url)
        return await caller.request(route.method, url, **options)

    async def _fill_placeholders(self, template):
        for name in PLACEHOLDER.findall(template):
            template = template.replace(f"{{{name}}}", await self.get_id(name), 1)
        return template

    async def _post_record(self, path, **fields):
        return read_json(await self.owner.post(path, {"id": factories.create_id()} | fields))

    async def _open_order(self, **fields):
        references = {"clientId": await self.get_id("client"), "technicianId": self.assignee.id}
        return await factories.create_order(self.owner, **references | fields)

    async def _create_user(self):
        return {"id": self.assignee.id}

    async def _create_device(self):
        async with self.company.app.state.session_factory.begin() as session:
            device = await register_device(session, self.assignee.user.id, "iPhone", "ios")
        return {"id": str(device.id)}

    async def _create_client(self):
        return await factories.create_client(self.owner, email="helen@example.com", phone="5550100")

    async def _create_product(self):
        return await factories.create_product(self.owner, balance=10)

    async def _create_service(self):
        name = f"Diagnosis {factories.create_id()}"
        return await self._post_record("/services", name=name, priceCents=5000)

    async def _create_count(self):
        line = {"productId": await self.get_id("product"), "counted": 9}
        return await self._post_record("/count-sessions", lines=[line])

    async def _create_order(self):
        return await self._open_order(
            items=[factories.build_part(await self.get_record("product"))]
        )

    async def _create_item(self):
        return (await self.get_record("order"))["items"][0]

    async def _create_equipment(self):
        return (await self.get_record("order"))["equipment"]

    async def _create_reported_order(self):
        path = f"/orders/{(await self._open_order())['id']}/report"
        return read_json(await self.owner.put(path, {"text": REPORT_TEXT, "expectedText": ""}))

    async def _create_ready_order(self):
        return await factories.make_order_ready(self.owner, await self._open_order())

    async def _create_sale(self):
        order = await self._open_order(items=[factories.build_service()])
        await factories.deliver_order(self.owner, order)
        return (await list_sales(self.owner))[0]

    async def _create_notification(self):
        await self.get_record("order")
        return read_json(await self.assignee.get("/notifications"))["items"][0]

    async def _create_photo(self):
        return await upload_photo(self.assignee, await self.get_record("order"))

    async def _create_file(self):
        return {"id": (await self.get_record("photo"))["fileId"]}

    async def _create_time_entry(self):
        return await create_manual_entry(self.assignee, await self.get_record("order"))

    async def _create_stopwatch(self):
        return await start_stopwatch(self.assignee, await self.get_record("order"))

    async def _create_appointment(self):
        return await book_appointment(self.owner, self.assignee, await self.get_record("order"))

    async def _create_visit(self):
        appointment = await book_appointment(self.owner, self.assignee)
        return read_json(await request_check_in(self.assignee, appointment))

    async def _create_call(self):
        return await create_call(self.owner, clientId=await self.get_id("client"))

    async def _create_quote(self):
        return await create_quote(self.owner, **await self._get_source_fields())

    async def _create_sent_quote(self):
        return await create_sent_quote(self.owner, **await self._get_source_fields())

    async def _create_approved_order_quote(self):
        return await create_approved_quote(self.owner, **await self._get_source_fields())

    async def _create_approved_quote(self):
        return await create_approved_quote(self.owner, clientId=await self.get_id("client"))

    async def _get_source_fields(self):
        return {
            "clientId": await self.get_id("client"),
            "sourceOrderId": await self.get_id("order"),
        }

    async def _create_receivable(self):
        return await create_entry(self.owner)

    async def _create_payable(self):
        return await create_entry(self.owner, kind="payable")

    async def _create_settlement(self):
        entry = await settle_entry(self.owner, await self.get_id("payable"), 100)
        return entry["settlements"][0]

    async def _create_goal(self):
        fields = {"userId": self.assignee.id, "month": "2025-06", "targetCents": 100000}
        return await self._post_record("/goals", **fields)
