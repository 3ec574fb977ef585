from uuid import uuid4

from dev.demo.state import DemoState, get_local_time
from fixlane.clients.schemas import ClientCreate
from fixlane.clients.service import create_client
from fixlane.core.search import split_search_terms

NAMES = """Helen Park, Omar Haddad, Rosa Almeida, Harbor Café, Northside Dental, João Conceição,
Priya Nair, Tom Becker, Maple Street Bakery, Grace Okafor, Victor Lindqvist, Chloe Martin,
Andre Wallace, Fairhaven Library, Mei Tanaka, Lucas Ferreira, Nadia Petrova, Elm Court Hotel,
Ben Carter, Sofia Rossi, Ibrahim Diallo, Riverside Gym, Hannah Cole, Mateo Vargas, Ivy Chen,
Walter Novak, Amara Singh, Jonas Weber, Cedar Vet Clinic, Paula Reis""".split(",")  # noqa: SIM905

STREETS = ["Elm Avenue", "Pier Street", "Lake Road", "Cedar Court", "Orchard Lane", "Union Square"]

FIRST_STORE_CLIENT_COUNT = 20


async def load_clients(demo: DemoState) -> None:
    for index, name in enumerate(NAMES):
        store = demo.stores[0 if index < FIRST_STORE_CLIENT_COUNT else 1]
        client = ClientCreate(
            id=uuid4(),
            name=name,
            tax_id=f"47-20{index:02}815" if index % 4 == 3 else None,
            phone=f"(555) 010-01{42 + index}",
            email=f"{'.'.join(split_search_terms(name))}@example.com" if index % 5 != 1 else None,
            address=f"{demo.random.randint(5, 240)} {demo.random.choice(STREETS)}",
            occurred_at=get_local_time(-61, 10),
        )
        context = demo.create_context("sam", store.id)
        demo.clients.append(await create_client(demo.session, context, client))
