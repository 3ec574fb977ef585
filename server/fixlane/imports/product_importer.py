"""Decides which rows of a file are new products and opening balances."""

from dataclasses import dataclass, field
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field
from sqlmodel import and_, col
from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.auth.context import AuthContext
from fixlane.imports.columns import Header
from fixlane.imports.line_index import LineIndex
from fixlane.imports.messages import RowError
from fixlane.imports.records import Record
from fixlane.imports.report import ImportReport
from fixlane.models.stock import Product, StockBalance
from fixlane.stock.barcodes import normalize_barcode
from fixlane.stock.bulk_service import NewProduct
from fixlane.stock.queries import select_visible_products
from fixlane.stock.schemas import ProductCreate

_BALANCE_LIMIT = 1_000_000_000
_FETCH_ROW_COUNT = 2000


class ProductRow(ProductCreate):
    # Negative when orders have reserved more than the store had.
    balance: Annotated[Decimal, Field(gt=-_BALANCE_LIMIT, lt=_BALANCE_LIMIT)] = Decimal(0)


@dataclass
class ProductImporter:
    """Its dictionaries are keyed by 64-bit hashes instead of text, to save memory."""

    session: AsyncSession
    context: AuthContext
    report: ImportReport
    header: Header
    stored_product_balances: list[tuple[UUID, Decimal]] = field(default_factory=list)
    # The id is None if the product has a balance in the store, and so takes no opening balance.
    _stored_ids_by_sku: dict[int, bytes | None] = field(default_factory=dict)
    _stored_skus_by_barcode: dict[int, str] = field(default_factory=dict)
    _line_numbers_by_sku: LineIndex = field(default_factory=LineIndex)
    _line_numbers_by_barcode: LineIndex = field(default_factory=LineIndex)

    async def load_stored_products(self) -> None:
        """Read once: lookups per batch get slow plans as the table outgrows its statistics."""
        is_store_balance = and_(
            col(StockBalance.product_id) == Product.id,
            col(StockBalance.store_id) == self.context.require_single_store().id,
        )
        statement = (
            select_visible_products(self.context)
            .with_only_columns(
                col(Product.id), col(Product.sku), col(Product.barcode_key), col(StockBalance.qty)
            )
            .outerjoin_from(Product, StockBalance, is_store_balance)
        )
        async with (await self.session.connection()).stream(statement) as result:
            async for rows in result.partitions(_FETCH_ROW_COUNT):
                for product_id, sku, barcode_key, qty in rows:
                    self._stored_ids_by_sku[hash(sku)] = product_id.bytes if qty is None else None
                    if barcode_key:
                        self._stored_skus_by_barcode[hash(barcode_key)] = sku

    def select_new_products(self, records: list[Record[ProductRow]]) -> list[NewProduct]:
        new_products = []
        for record in records:
            product = record.body
            is_stored = hash(product.sku) in self._stored_ids_by_sku
            error = self._claim_sku(record)
            if error is None and not is_stored:
                error = self._claim_barcode(record)

            if error:
                self.report.add_invalid_row([error])
            elif is_stored:
                self._add_stored_product(product)
            else:
                self.report.add_new_row(record.line_number, product)
                if product.balance:
                    self.report.add_opening_balance(product.id)
                new_products.append(NewProduct(product, product.balance))
        return new_products

    def _add_stored_product(self, product: ProductRow) -> None:
        self.report.existing_count += 1
        id_bytes = self._stored_ids_by_sku[hash(product.sku)]
        if id_bytes and product.balance:
            product_id = UUID(bytes=id_bytes)
            self.report.add_opening_balance(product_id)
            self.stored_product_balances.append((product_id, product.balance))

    def _claim_sku(self, record: Record[ProductRow]) -> RowError | None:
        first_line = self._line_numbers_by_sku.claim_text(record.body.sku, record.line_number)
        if first_line == record.line_number:
            return None
        return self._create_error(record, "sku", "repeated_value", first_line_number=first_line)

    def _claim_barcode(self, record: Record[ProductRow]) -> RowError | None:
        if record.body.barcode is None:
            return None
        barcode_key = normalize_barcode(record.body.barcode)
        if sku := self._stored_skus_by_barcode.get(hash(barcode_key)):
            return self._create_error(record, "barcode", "barcode_in_use", sku=sku)
        first_line = self._line_numbers_by_barcode.claim_text(barcode_key, record.line_number)
        if first_line == record.line_number:
            return None
        return self._create_error(record, "barcode", "repeated_value", first_line_number=first_line)

    def _create_error(
        self, record: Record[ProductRow], field_name: str, code: str, **values: object
    ) -> RowError:
        column_name = self.header.get_column_name(self.header.indexes_by_field[field_name][0])
        cell_text = getattr(record.body, field_name)
        return RowError(record.line_number, code, column_name, cell_text, values)
