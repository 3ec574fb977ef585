"""A store whose lists, and whose records' child lists, can be grown row by row."""

from dataclasses import dataclass

from fixlane.models.companies import Role
from tests.analytics.factories import set_goal
from tests.appointments.factories import book_appointment
from tests.calls.factories import create_call
from tests.factories import build_part, create_id, create_order, create_product, deliver_order
from tests.finance.factories import create_entry, settle_entry, take_deposit
from tests.photos.factories import upload_photo
from tests.quotes.factories import create_sent_quote
from tests.sales.factories import create_sale
from tests.signatures.factories import create_signature
from tests.support import Caller, CompanyFixture, read_json
from tests.time_entries.factories import create_manual_entry


@dataclass
class GrowingStore:
    company: CompanyFixture
    owner: Caller
    order: dict
    product: dict
    call: dict
    entry: dict
    # The path parameters of the records that are created whole.
    latest_ids: dict

    @classmethod
    async def create(cls, company):
        owner = await company.create_caller(Role.OWNER)
        return cls(
            company,
            owner,
            await create_order(owner),
            await create_product(owner),
            await create_call(owner),
            await create_entry(owner),
            {},
        )

    def format_path(self, template):
        return template.format(
            order_id=self.order["id"],
            client_id=self.order["clientId"],
            equipment_id=self.order["equipmentId"],
            product_id=self.product["id"],
            call_id=self.call["id"],
            entry_id=self.entry["id"],
            user_id=self.owner.id,
            **self.latest_ids,
        )

    async def add_rows(self, row_count):
        """Add `row_count` rows to each list, and a quote, a sale and a count of as many lines."""
        products = [await create_product(self.owner, minQty=5) for _ in range(row_count)]
        for product in products:
            await self._add_records(product)
            await self._add_child_records()
        quote = await create_sent_quote(self.owner, items=list(map(build_part, products)))
        sale = await create_sale(self.owner, items=list(map(build_part, products)))
        lines = [{"productId": product["id"], "counted": 1} for product in products]
        count = await self._post("/count-sessions", lines=lines)
        self.latest_ids = {"quote_id": quote["id"], "sale_id": sale["id"], "count_id": count["id"]}

    async def _add_records(self, product):
        manager = await self.company.create_caller(Role.MANAGER)
        await set_goal(self.owner, 1000, userId=manager.id)
        await create_order(manager, technicianId=self.owner.id, items=[build_part(product)])
        equipment = {"equipment": None, "equipmentId": self.order["equipmentId"]}
        repair = await create_order(
            manager, clientId=self.order["clientId"], items=[build_part(product)], **equipment
        )
        await deliver_order(manager, repair)
        await create_call(manager)
        await self._post("/services", name=create_id(), priceCents=100)

    async def _add_child_records(self):
        owner, order = self.owner, self.order
        await self._post(f"/orders/{order['id']}/items", **build_part(self.product))
        await self._post(f"/clients/{order['clientId']}/equipment", type="Oven")
        await self._post(f"/calls/{self.call['id']}/contacts", channel="phone", note="Called")
        await settle_entry(owner, self.entry["id"], 1)
        await take_deposit(owner, order, 1)
        await book_appointment(owner, owner, order)
        await upload_photo(owner, order)
        await create_manual_entry(owner, order)
        await create_signature(owner, order)

    async def _post(self, path, **fields):
        return read_json(await self.owner.post(path, {"id": create_id()} | fields))
