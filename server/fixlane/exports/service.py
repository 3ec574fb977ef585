"""Streams a company's records as CSV."""

import asyncio
import codecs
import csv
import io
from collections.abc import AsyncIterator, Iterable, Sequence
from enum import StrEnum
from typing import Any

from sqlalchemy import Row
from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.auth.context import AuthContext
from fixlane.auth.permissions import Permission
from fixlane.core.database import SessionFactory
from fixlane.core.translation import Locale, translate_text
from fixlane.exports import queries
from fixlane.exports.formatting import ValueFormatter
from fixlane.models.companies import Company

_CHUNK_ROW_COUNT = 500


class ExportKind(StrEnum):
    CLIENTS = "clients"
    PRODUCTS = "products"
    ORDERS = "orders"
    SALES = "sales"
    FINANCE = "finance"


_STATEMENT_BUILDERS = {
    ExportKind.CLIENTS: queries.select_client_rows,
    ExportKind.PRODUCTS: queries.select_product_rows,
    ExportKind.ORDERS: queries.select_order_rows,
    ExportKind.SALES: queries.select_sale_rows,
    ExportKind.FINANCE: queries.select_finance_rows,
}


async def open_export(
    session: AsyncSession,
    session_factory: SessionFactory,
    context: AuthContext,
    kind: ExportKind,
    locale: Locale,
) -> AsyncIterator[bytes]:
    """Check the request, and return the file's chunks.

    The chunks come from a session of their own, since `session` ends before the response starts.
    """
    context.require_permission(Permission.MANAGE_COMPANY)
    statement = _STATEMENT_BUILDERS[kind](context)
    company = await session.get_one(Company, context.company_id)
    return _stream_chunks(session_factory, statement, ValueFormatter(locale, company.currency))


def encode_header(labels: list[str], locale: Locale) -> bytes:
    header = [translate_text(locale, f"exports.column_{label}") for label in labels]
    # Without the byte order mark, Excel decodes the file as Windows-1252.
    return codecs.BOM_UTF8 + _encode_rows([header], locale)


async def _stream_chunks(
    session_factory: SessionFactory, statement: queries.ExportStatement, formatter: ValueFormatter
) -> AsyncIterator[bytes]:
    labels = [column.name for column in statement.selected_columns if column.name != "time_zone"]

    def encode_records(rows: Sequence[Row[*tuple[Any, ...]]]) -> bytes:
        return _encode_rows((_format_row(row, labels, formatter) for row in rows), formatter.locale)

    async with session_factory() as session:
        result = await (await session.connection()).stream(statement)
        yield encode_header(labels, formatter.locale)
        async for rows in result.partitions(_CHUNK_ROW_COUNT):
            yield await asyncio.to_thread(encode_records, rows)


def _format_row(
    row: Row[*tuple[Any, ...]], labels: list[str], formatter: ValueFormatter
) -> list[str]:
    values = row._asdict()
    time_zone = values.get("time_zone", "UTC")
    return [
        formatter.format_money(values[label])
        if label.endswith("_cents")
        else formatter.format_value(values[label], time_zone)
        for label in labels
    ]


def _encode_rows(rows: Iterable[list[str]], locale: Locale) -> bytes:
    delimiter = ";" if locale is Locale.BRAZILIAN_PORTUGUESE else ","
    # Quoting every field keeps it whole in a spreadsheet that splits on several delimiters.
    buffer = io.StringIO()
    csv.writer(buffer, delimiter=delimiter, quoting=csv.QUOTE_ALL).writerows(rows)
    return buffer.getvalue().encode()
