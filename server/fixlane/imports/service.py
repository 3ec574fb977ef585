"""Previews or imports a file, batch by batch, without holding all of its rows in memory."""

import asyncio
from collections.abc import AsyncIterator, Callable
from dataclasses import dataclass
from itertools import chain, islice, pairwise
from typing import TypeVar

from sqlalchemy import func
from sqlalchemy.exc import IntegrityError
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.auth.context import AuthContext
from fixlane.auth.permissions import Permission
from fixlane.clients.bulk_service import create_clients
from fixlane.clients.schemas import ClientCreate
from fixlane.core.events import EventKind, publish_event
from fixlane.imports.cells import parse_barcode
from fixlane.imports.client_importer import ClientImporter
from fixlane.imports.columns import ImportKind
from fixlane.imports.errors import InvalidFileError
from fixlane.imports.numbers import DecimalSeparator, NumberParser
from fixlane.imports.product_importer import ProductImporter, ProductRow
from fixlane.imports.records import BodyT, Record, RecordParser
from fixlane.imports.report import ImportReport
from fixlane.imports.table import Table, open_table
from fixlane.models.companies import Company
from fixlane.stock.bulk_service import create_products, record_opening_balances

BATCH_ROW_COUNT = 500

NewT = TypeVar("NewT")

_PERMISSIONS = {
    ImportKind.CLIENTS: Permission.EDIT_CLIENTS,
    ImportKind.PRODUCTS: Permission.EDIT_PRODUCTS,
}


@dataclass(frozen=True)
class ImportFile:
    kind: ImportKind
    content: bytes
    decimal_separator: DecimalSeparator = DecimalSeparator.AUTO


async def preview_import(
    session: AsyncSession, context: AuthContext, file: ImportFile
) -> ImportReport:
    """Report what `apply_import` would do. Both raise `InvalidFileError`."""
    return await _process_file(session, context, file, is_preview=True)


async def apply_import(
    session: AsyncSession, context: AuthContext, file: ImportFile
) -> ImportReport:
    """Write every new record of `file`, or none if the report has an invalid row."""
    # A company's imports take turns, so each sees what the previous one added.
    lock_key = func.hashtextextended(f"import:{context.company_id}", 0)
    await session.exec(select(func.pg_advisory_xact_lock(lock_key)))
    try:
        async with session.begin_nested() as savepoint:
            report = await _process_file(session, context, file, is_preview=False)
            if report.invalid_count:
                await savepoint.rollback()
    except IntegrityError as error:
        # Somebody took one of the file's SKUs or barcodes between the check and the insert.
        raise InvalidFileError("concurrent_change") from error
    if report.changed_record_id and not report.invalid_count:
        publish_event(session, EventKind(file.kind), report.changed_record_id)
    return report


async def _process_file(
    session: AsyncSession, context: AuthContext, file: ImportFile, is_preview: bool
) -> ImportReport:
    context.require_permission(_PERMISSIONS[file.kind])
    context.require_single_store()
    table = await asyncio.to_thread(open_table, file.kind, file.content)
    report = ImportReport(table.sheet_name, table.header.list_ignored_column_names())
    if file.kind is ImportKind.CLIENTS:
        await _process_clients(session, context, table, report, is_preview)
    else:
        company = await session.get_one(Company, context.company_id)
        number_parser = NumberParser(company.currency, file.decimal_separator)
        await _process_products(session, context, table, number_parser, report, is_preview)
    report.errors.sort(key=lambda error: error.line_number)
    return report


async def _process_clients(
    session: AsyncSession,
    context: AuthContext,
    table: Table,
    report: ImportReport,
    is_preview: bool,
) -> None:
    importer = ClientImporter(session, context, report)
    await importer.load_stored_clients()
    parser = RecordParser(table, ClientCreate, {})
    async for new_clients in _read_batches(parser, report, importer.select_new_clients):
        if not is_preview and not report.invalid_count:
            await create_clients(session, context, new_clients)


async def _process_products(
    session: AsyncSession,
    context: AuthContext,
    table: Table,
    number_parser: NumberParser,
    report: ImportReport,
    is_preview: bool,
) -> None:
    importer = ProductImporter(session, context, report, table.header)
    await importer.load_stored_products()
    cell_parsers = {
        "barcode": parse_barcode,
        "price_cents": number_parser.parse_price_cents,
        "min_qty": number_parser.parse_quantity,
        "balance": number_parser.parse_quantity,
    }
    parser = RecordParser(table, ProductRow, cell_parsers)
    async for new_products in _read_batches(parser, report, importer.select_new_products):
        if not is_preview and not report.invalid_count:
            await create_products(session, context, new_products)
    # Other transactions can lock the balances of stored products, so one call orders them all.
    if not is_preview and not report.invalid_count:
        await record_opening_balances(session, context, importer.stored_product_balances)


async def _read_batches(
    parser: RecordParser[BodyT],
    report: ImportReport,
    select_new_rows: Callable[[list[Record[BodyT]]], list[NewT]],
) -> AsyncIterator[list[NewT]]:
    """Parse and select in a thread, yield the new rows, and add the invalid ones to `report`."""
    results = (
        parser.parse_row(row, is_last_row=next_row is None)
        for row, next_row in pairwise(chain(parser.table.rows, [None]))
        if row is not None
    )

    def process_batch() -> list[NewT] | None:
        batch = list(islice(results, BATCH_ROW_COUNT))
        for result in batch:
            if not isinstance(result, Record):
                report.add_invalid_row(result)
        records = [result for result in batch if isinstance(result, Record)]
        return select_new_rows(records) if batch else None

    next_batch = asyncio.create_task(asyncio.to_thread(process_batch))
    while (new_rows := await next_batch) is not None:
        # Processed while the caller waits for the database to store the current batch.
        next_batch = asyncio.create_task(asyncio.to_thread(process_batch))
        if new_rows:
            yield new_rows
