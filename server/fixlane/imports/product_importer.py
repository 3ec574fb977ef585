"""Decides which rows of a file are new products and opening balances."""

from dataclasses import dataclass, field
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field
from sqlalchemy import exists
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.auth.context import AuthContext
from fixlane.imports.columns import Header
from fixlane.imports.errors import RowError
from fixlane.imports.records import Record
from fixlane.imports.report import ImportReport
from fixlane.models.stock import Product, StockBalance
from fixlane.stock.barcodes import normalize_barcode
from fixlane.stock.queries import select_visible_products
from fixlane.stock.schemas import ProductCreate

_BALANCE_LIMIT = 1_000_000_000


class ProductRow(ProductCreate):
    # Negative when orders have reserved more than the store had.
    balance: Annotated[Decimal, Field(gt=-_BALANCE_LIMIT, lt=_BALANCE_LIMIT)] = Decimal(0)


@dataclass(frozen=True)
class _StoredProduct:
    id: UUID
    has_balance: bool


@dataclass
class ProductImporter:
    session: AsyncSession
    context: AuthContext
    report: ImportReport
    header: Header
    opening_balances: list[tuple[UUID, Decimal]] = field(default_factory=list)
    # Keyed by 64-bit hashes instead of text, to save memory.
    _line_numbers_by_sku: dict[int, int] = field(default_factory=dict)
    _line_numbers_by_barcode: dict[int, int] = field(default_factory=dict)

    async def select_new_products(self, records: list[Record[ProductRow]]) -> list[ProductRow]:
        stored_products = await self._load_products_by_sku(records)
        stored_skus = await self._load_skus_by_barcode_key(records)
        new_products = []
        for record in records:
            product = record.body
            stored_product = stored_products.get(product.sku)
            error = self._claim_sku(record)
            if error is None and stored_product is None:
                error = self._claim_barcode(record, stored_skus)

            if error:
                self.report.add_invalid_row([error])
            elif stored_product:
                self.report.existing_count += 1
                if not stored_product.has_balance:
                    self._add_opening_balance(stored_product.id, product.balance)
            else:
                self.report.add_new_row(record.line_number, product)
                self._add_opening_balance(product.id, product.balance)
                new_products.append(product)
        return new_products

    def _add_opening_balance(self, product_id: UUID, qty: Decimal) -> None:
        if qty:
            self.report.add_opening_balance(product_id)
            self.opening_balances.append((product_id, qty))

    def _claim_sku(self, record: Record[ProductRow]) -> RowError | None:
        sku_hash = hash(record.body.sku)
        first_line = self._line_numbers_by_sku.setdefault(sku_hash, record.line_number)
        if first_line == record.line_number:
            return None
        return self._create_error(record, "sku", "repeated_value", first_line_number=first_line)

    def _claim_barcode(
        self, record: Record[ProductRow], stored_skus: dict[str, str]
    ) -> RowError | None:
        if record.body.barcode is None:
            return None
        key = normalize_barcode(record.body.barcode)
        if key in stored_skus:
            return self._create_error(record, "barcode", "barcode_in_use", sku=stored_skus[key])
        first_line = self._line_numbers_by_barcode.setdefault(hash(key), record.line_number)
        if first_line == record.line_number:
            return None
        return self._create_error(record, "barcode", "repeated_value", first_line_number=first_line)

    def _create_error(
        self, record: Record[ProductRow], field_name: str, code: str, **values: object
    ) -> RowError:
        column_name = self.header.get_column_name(self.header.indexes_by_field[field_name][0])
        cell_text = getattr(record.body, field_name)
        return RowError(record.line_number, code, column_name, cell_text, values)

    async def _load_products_by_sku(
        self, records: list[Record[ProductRow]]
    ) -> dict[str, _StoredProduct]:
        has_balance = exists().where(
            col(StockBalance.product_id) == Product.id,
            col(StockBalance.store_id) == self.context.require_single_store().id,
        )
        statement = (
            select_visible_products(self.context)
            .with_only_columns(col(Product.sku), col(Product.id), has_balance.label("has_balance"))
            .where(col(Product.sku).in_([record.body.sku for record in records]))
        )
        rows = await (await self.session.connection()).execute(statement)
        return {row.sku: _StoredProduct(row.id, row.has_balance) for row in rows}

    async def _load_skus_by_barcode_key(self, records: list[Record[ProductRow]]) -> dict[str, str]:
        keys = [normalize_barcode(record.body.barcode) for record in records if record.body.barcode]
        statement = (
            select_visible_products(self.context)
            .with_only_columns(col(Product.barcode_key), col(Product.sku))
            .where(col(Product.barcode_key).in_(keys))
        )
        rows = await (await self.session.connection()).execute(statement)
        return {row.barcode_key: row.sku for row in rows}
