"""Decides which rows of a file are new clients."""

import asyncio
from collections.abc import Sequence
from dataclasses import dataclass, field
from typing import Protocol

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.auth.context import AuthContext
from fixlane.clients.queries import select_visible_clients
from fixlane.clients.schemas import ClientCreate
from fixlane.core.search import normalize_identifier
from fixlane.imports.records import Record
from fixlane.imports.report import ImportReport
from fixlane.models.clients import Client

_FETCH_ROW_COUNT = 2000


class ClientIdentity(Protocol):
    name: str
    tax_id: str | None
    phone: str | None
    email: str | None


@dataclass
class ClientIndex:
    """Holds 64-bit hashes instead of text, so that a large store fits in a few megabytes."""

    _tax_ids: set[int] = field(default_factory=set)
    _contacts_with_tax_id: set[int] = field(default_factory=set)
    _contacts_without_tax_id: set[int] = field(default_factory=set)

    def add_clients(self, clients: Sequence[ClientIdentity]) -> None:
        for client in clients:
            if tax_id := _normalize_tax_id(client):
                self._tax_ids.add(hash(tax_id))
                self._contacts_with_tax_id.add(_hash_contact(client))
            else:
                self._contacts_without_tax_id.add(_hash_contact(client))

    def has_client(self, client: ClientIdentity) -> bool:
        """Two tax IDs decide. When either side has none, the name, phone and email decide."""
        contact = _hash_contact(client)
        if contact in self._contacts_without_tax_id:
            return True
        if tax_id := _normalize_tax_id(client):
            return hash(tax_id) in self._tax_ids
        return contact in self._contacts_with_tax_id


@dataclass
class ClientImporter:
    session: AsyncSession
    context: AuthContext
    report: ImportReport
    _stored_clients: ClientIndex = field(default_factory=ClientIndex)
    _row_hashes: set[int] = field(default_factory=set)

    async def load_stored_clients(self) -> None:
        statement = select_visible_clients(self.context).with_only_columns(
            col(Client.name), col(Client.tax_id), col(Client.phone), col(Client.email)
        )
        async with (await self.session.connection()).stream(statement) as result:
            async for rows in result.partitions(_FETCH_ROW_COUNT):
                await asyncio.to_thread(self._stored_clients.add_clients, rows)

    def select_new_clients(self, records: list[Record[ClientCreate]]) -> list[ClientCreate]:
        new_clients = []
        for record in records:
            client = record.body
            row_hash = hash((_hash_contact(client), client.tax_id, client.address))
            if self._stored_clients.has_client(client):
                self.report.existing_count += 1
            elif row_hash in self._row_hashes:
                self.report.repeated_count += 1
            else:
                self._row_hashes.add(row_hash)
                self.report.add_new_row(record.line_number, client)
                new_clients.append(client)
        return new_clients


def _normalize_tax_id(client: ClientIdentity) -> str:
    """A filler such as `000.000.000-00` or `N/A` identifies nobody, and becomes empty."""
    tax_id = normalize_identifier(client.tax_id or "")
    is_filler = len(set(tax_id)) == 1 or not any(character.isdigit() for character in tax_id)
    return "" if is_filler else tax_id


def _hash_contact(client: ClientIdentity) -> int:
    phone = normalize_identifier(client.phone or "")
    return hash((normalize_identifier(client.name), phone, client.email))
