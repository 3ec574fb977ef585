"""A company with two stores, and signed-in callers for it."""

import re
from dataclasses import dataclass, field, replace
from uuid import uuid4

import httpx
from fastapi import FastAPI
from pwdlib.hashers.argon2 import Argon2Hasher

from fixlane.auth.tokens import encode_access_token
from fixlane.core.clock import get_current_time
from fixlane.core.mail import Mail
from fixlane.models.auth import Device
from fixlane.models.companies import Company, Store, StoreMembership, User

PASSWORD = "correct horse battery"
PASSWORD_HASH = Argon2Hasher(time_cost=1, memory_cost=1024).hash(PASSWORD)


@dataclass
class RecordingMailer:
    mails: list[Mail] = field(default_factory=list)

    async def send_mail(self, mail):
        self.mails.append(mail)

    def get_latest_code(self):
        return re.search(r"\b\d{6}\b", self.mails[-1].body)[0]


@dataclass
class Caller:
    """Sends requests as one user on one device, with one store selected."""

    app: FastAPI
    http: httpx.AsyncClient
    user: User
    device: Device
    store_id: str

    @property
    def id(self):
        return str(self.user.id)

    def select_store(self, store_id):
        return replace(self, store_id=str(store_id))

    def build_headers(self):
        # A new token per request stays valid in tests that move the clock.
        token = encode_access_token(self.app.state.settings, self.device.id)
        return {"Authorization": f"Bearer {token}", "X-Store-Id": self.store_id}

    async def request(self, method, path, idempotency_key=None, **options):
        headers = self.build_headers()
        if idempotency_key:
            headers["Idempotency-Key"] = idempotency_key
        return await self.http.request(method, path, headers=headers, **options)

    async def get(self, path, **params):
        return await self.request("GET", path, params=params)

    async def post(self, path, body=None, **options):
        return await self.request("POST", path, json=body, **options)

    async def put(self, path, body, **options):
        return await self.request("PUT", path, json=body, **options)

    async def patch(self, path, body, **options):
        return await self.request("PATCH", path, json=body, **options)

    async def delete(self, path, **options):
        return await self.request("DELETE", path, **options)


@dataclass
class CompanyFixture:
    app: FastAPI
    http: httpx.AsyncClient
    record: Company
    store: Store
    second_store: Store

    @classmethod
    async def create(cls, app, http, time_zone="America/New_York"):
        company = Company(name="Test Repairs", currency="USD")
        store = Store(company_id=company.id, name="Downtown", time_zone=time_zone)
        second_store = Store(company_id=company.id, name="Riverside", time_zone=time_zone)
        await insert_records(app, company, store, second_store)
        return cls(app, http, company, store, second_store)

    async def create_caller(self, role, stores=None, **user_fields):
        stores = stores or [self.store]
        defaults = {"name": f"Test {role}", "email": f"{uuid4().hex}@example.com"}
        user = User(
            company_id=self.record.id,
            role=role,
            password_hash=PASSWORD_HASH,
            **(defaults | user_fields),
        )
        device = Device(
            user_id=user.id, label="Pixel", platform="android", last_seen_at=get_current_time()
        )
        memberships = [StoreMembership(user_id=user.id, store_id=store.id) for store in stores]
        await insert_records(self.app, user, device, *memberships)
        return Caller(self.app, self.http, user, device, str(stores[0].id))


async def insert_records(app, *records):
    """Insert `records` in the given order and commit."""
    async with app.state.session_factory.begin() as session:
        for record in records:
            session.add(record)
            await session.flush()


def read_json(response):
    """Return the body of a successful response, or fail with the body of the problem."""
    assert response.is_success, response.text
    return response.json()


def read_problem(response):
    """Return the status and the `code` of a problem response."""
    return response.status_code, response.json().get("code")


def read_error_fields(response):
    return [error["field"] for error in response.json()["errors"]]


def read_ids(response):
    return [item["id"] for item in read_json(response)["items"]]
