"""The two demo companies, with the users of `dev/logins.json`."""

import json
from decimal import Decimal
from pathlib import Path

from sqlmodel.ext.asyncio.session import AsyncSession

from dev.demo.state import TIME_ZONE, DemoState
from fixlane.auth.hashing import hash_password
from fixlane.core.settings import Settings
from fixlane.models.companies import Company, Role, Store, StoreCounter, StoreMembership, User

LOGINS = json.loads((Path(__file__).parents[1] / "logins.json").read_text())

NAMES_AND_COMMISSIONS = {
    "olivia": ("Olivia Brandt", 0),
    "marta": ("Marta Souza", 2),
    "sam": ("Sam Whitfield", 3),
    "diego": ("Diego Ruiz", 5),
    "lena": ("Lena Meyer", 5),
    "noah": ("Noah Fischer", 0),
}

STORES_BY_COMPANY = {
    "Brightside Repairs": [
        ("Downtown", "112 Market Street, Fairhaven", "(555) 010-0100"),
        ("Riverside", "8 Mill Road, Fairhaven", "(555) 010-0200"),
    ],
    "New Leaf Service": [("Main Street", "41 Main Street, Oakdale", "(555) 010-0300")],
}


async def load_company(session: AsyncSession, settings: Settings, name: str) -> DemoState:
    company = Company(name=name, currency="USD")
    session.add(company)
    await session.flush()
    stores = [
        Store(company_id=company.id, name=label, time_zone=TIME_ZONE, address=address, phone=phone)
        for label, address, phone in STORES_BY_COMPANY[name]
    ]
    users = {}
    for login in (login for login in LOGINS if login["company"] == name):
        first_name = login["email"].partition("@")[0]
        full_name, commission_pct = NAMES_AND_COMMISSIONS[first_name]
        users[first_name] = User(
            company_id=company.id,
            name=full_name,
            email=login["email"],
            password_hash=await hash_password(login["password"]),
            role=Role(login["role"]),
            commission_pct=Decimal(commission_pct),
        )
    session.add_all([*stores, *users.values()])
    await session.flush()
    for store in stores:
        session.add_all(
            StoreMembership(user_id=user.id, store_id=store.id) for user in users.values()
        )
    return DemoState(session, settings, stores, users)


def start_numbering(demo: DemoState) -> None:
    """Give the stores the order numbers of a business that has been open for a while."""
    demo.session.add_all(
        StoreCounter(store_id=store.id, name="order", value=950) for store in demo.stores
    )
