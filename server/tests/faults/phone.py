"""A simulated phone, and the journal of what the servers acknowledged to all phones."""

from collections import Counter, defaultdict
from dataclasses import dataclass, field
from random import Random

from tests import factories
from tests.finance.factories import create_entry, request_settlement
from tests.quotes.factories import create_quote
from tests.sales.factories import create_sale
from tests.support import Caller, read_json, read_problem
from tests.time_entries.factories import create_manual_entry


@dataclass
class Journal:
    # By table name.
    ids: defaultdict[str, set] = field(default_factory=lambda: defaultdict(set))
    order_numbers: dict[str, int] = field(default_factory=dict)
    order_statuses: dict[str, str] = field(default_factory=dict)
    # By order id. Each write to an order leaves one activity row.
    order_write_counts: Counter = field(default_factory=Counter)
    # By product id and store id.
    balances: Counter = field(default_factory=Counter)
    # By store id. The store's phones all settle this entry until it is paid.
    open_entry_ids: dict[str, str] = field(default_factory=dict)


@dataclass
class Phone:
    caller: Caller
    other_store_id: str
    products: list[dict]
    # One of `products`. A count replaces the balance, so the journal cannot predict it.
    counted_product: dict
    journal: Journal
    random: Random

    async def run_task(self):
        tasks = [
            self.repair_order,
            self.cancel_order,
            self.receive_stock,
            self.transfer_stock,
            self.count_stock,
            self.sell_part,
            self.write_quote,
            *[self.settle_shared_entry] * 3,
        ]
        await self.random.choice(tasks)()

    async def repair_order(self):
        order = await self._open_order()
        items_path = f"/orders/{order['id']}/items"
        part, removed_part = self._choose_part(), order["items"][0]
        read_json(await self.caller.post(items_path, part))
        edit = {"changes": {"qty": part["qty"] + 1}, "expected": {"qty": part["qty"]}}
        read_json(await self.caller.patch(f"{items_path}/{part['id']}", edit))
        order = read_json(await self.caller.delete(f"{items_path}/{removed_part['id']}"))
        self._record_movement(part["productId"], -part["qty"] - 1)
        self._record_movement(removed_part["productId"], removed_part["qty"])
        self.journal.ids["order_item"].add(part["id"])
        self.journal.ids["order_item"].remove(removed_part["id"])
        self.journal.ids["time_entry"].add((await create_manual_entry(self.caller, order))["id"])
        await factories.deliver_order(self.caller, order)
        self.journal.order_statuses[order["id"]] = "delivered"
        # Three item changes, the time entry, the report, its lock and three status changes.
        self.journal.order_write_counts[order["id"]] += 9

    async def cancel_order(self):
        order = await self._open_order()
        await factories.change_status(self.caller, order, "cancelled")
        for item in order["items"]:
            self._record_movement(item["productId"], item["qty"])
        self.journal.order_statuses[order["id"]] = "cancelled"
        self.journal.order_write_counts[order["id"]] += 1

    async def receive_stock(self):
        product_id = await self._post_movement(kind="receipt", qty=20)
        self._record_movement(product_id, 20)

    async def transfer_stock(self):
        product_id = await self._post_movement(
            kind="transfer", qty=2, toStoreId=self.other_store_id
        )
        self._record_movement(product_id, -2)
        self.journal.balances[product_id, self.other_store_id] += 2

    async def count_stock(self):
        line = {"productId": self.counted_product["id"], "counted": self.random.randint(0, 50)}
        body = {"id": factories.create_id(), "lines": [line]}
        read_json(await self.caller.post("/count-sessions", body))
        self.journal.ids["count_session"].add(body["id"])

    async def sell_part(self):
        part = self._choose_part()
        await create_sale(self.caller, items=[part])
        self._record_movement(part["productId"], -part["qty"])
        self.journal.ids["sale_item"].add(part["id"])

    async def write_quote(self):
        quote = await create_quote(self.caller)
        self.journal.ids["client"].add(quote["clientId"])
        self.journal.ids["quote"].add(quote["id"])

    async def settle_shared_entry(self):
        entry_id = self.journal.open_entry_ids[self.caller.store_id]
        settlement_id, amount_cents = factories.create_id(), self.random.randint(1000, 9000)
        response = await request_settlement(self.caller, entry_id, amount_cents, id=settlement_id)
        if response.is_success:
            self.journal.ids["settlement"].add(settlement_id)
            return
        assert read_problem(response) == (422, "amount_exceeds_remaining")
        self.journal.open_entry_ids[self.caller.store_id] = (await create_entry(self.caller))["id"]

    async def _open_order(self):
        parts = [self._choose_part(), self._choose_part()]
        order = await factories.create_order(self.caller, items=parts)
        for part in parts:
            self._record_movement(part["productId"], -part["qty"])
            self.journal.ids["order_item"].add(part["id"])
        self.journal.ids["client"].add(order["clientId"])
        self.journal.order_numbers[order["id"]] = order["number"]
        self.journal.order_write_counts[order["id"]] += 1
        return order

    async def _post_movement(self, **fields):
        """Move a random product and return its id."""
        body = {"id": factories.create_id(), "productId": self.random.choice(self.products)["id"]}
        read_json(await self.caller.post("/stock-movements", body | fields))
        return body["productId"]

    def _choose_part(self):
        return factories.build_part(self.random.choice(self.products), self.random.randint(1, 3))

    def _record_movement(self, product_id, qty):
        self.journal.balances[product_id, self.caller.store_id] += qty
