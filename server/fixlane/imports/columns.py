"""The columns of each kind of import, and how a header row is recognized."""

import re
import unicodedata
from collections.abc import Iterable
from dataclasses import dataclass
from enum import StrEnum

from fixlane.imports.cells import Row, is_blank_cell


class ImportKind(StrEnum):
    CLIENTS = "clients"
    PRODUCTS = "products"


@dataclass(frozen=True)
class Column:
    field: str
    # Accepted headers, separated by commas, most specific first.
    aliases: str
    is_required: bool = False
    # Whether a blank cell defers to the next matching column, as a CPF does to a CNPJ.
    has_alternatives: bool = False


COLUMNS = {
    ImportKind.CLIENTS: (
        Column(
            "name",
            "name, nome, full name, nome completo, client name, customer name, nome do cliente,"
            " nome razão social, client, customer, cliente, razão social, company name",
            is_required=True,
            has_alternatives=True,
        ),
        Column(
            "tax_id",
            "tax id, cpf cnpj, cnpj cpf, cpf ou cnpj, cpf, cnpj, tax number, vat number, ein, nif,"
            " documento",
            has_alternatives=True,
        ),
        Column(
            "phone",
            "phone, telefone, phone number, telephone, fone, tel, mobile, mobile phone, cell phone,"
            " celular, whatsapp",
            has_alternatives=True,
        ),
        Column("email", "email, email address, endereço de email"),
        Column("address", "address, endereço, full address, endereço completo, street address"),
    ),
    ImportKind.PRODUCTS: (
        Column(
            "sku",
            "sku, código sku, product code, item code, código do produto, código interno, code,"
            " código, cód, part number, reference, referência, ref",
            is_required=True,
        ),
        Column(
            "name",
            "name, nome, product name, item name, nome do produto, description, descrição,"
            " descrição do produto, product, produto",
            is_required=True,
        ),
        Column(
            "barcode", "barcode, código de barras, cód barras, cód de barras, gtin, ean, ean13, upc"
        ),
        Column(
            "price_cents",
            "sale price, selling price, preço de venda, preço venda, valor de venda, price, preço,"
            " unit price, preço unitário, valor unitário, valor",
            is_required=True,
        ),
        Column(
            "min_qty",
            "minimum quantity, min quantity, min qty, minimum stock, min stock, minimum,"
            " reorder point, estoque mínimo, quantidade mínima, qtd mínima, mínimo",
        ),
        Column(
            "balance",
            "opening balance, saldo inicial, estoque inicial, balance, saldo, stock, in stock,"
            " on hand, estoque, estoque atual, quantity, qty, quantidade, qtd, qtde",
        ),
    ),
}


def normalize_header(text: str) -> str:
    """Drop case, accents, punctuation, spaces and a unit in parentheses, as in `Preço (R$)`."""
    name = re.sub(r"\([^()]*\)", "", text)
    return re.sub(r"[\W_]", "", unicodedata.normalize("NFKD", name).lower())


@dataclass(frozen=True)
class Header:
    row: Row
    # The columns that match each field, in the order of the field's aliases.
    indexes_by_field: dict[str, list[int]]
    missing_fields: list[str]

    @property
    def score(self) -> tuple[bool, int]:
        return not self.missing_fields, len(self.indexes_by_field)

    def get_column_name(self, index: int) -> str:
        return str(self.row.cells[index]).strip()

    def list_ignored_column_names(self) -> list[str]:
        used_indexes = {index for indexes in self.indexes_by_field.values() for index in indexes}
        return [
            self.get_column_name(index)
            for index, cell in enumerate(self.row.cells)
            if index not in used_indexes and not is_blank_cell(cell)
        ]


def find_header(kind: ImportKind, rows: Iterable[Row]) -> Header:
    """Return the first of `rows` that names the most columns. It may lack required ones."""
    headers = (_match_header(kind, row) for row in rows)
    return max(headers, key=lambda header: header.score, default=_match_header(kind, Row(1, [])))


def _match_header(kind: ImportKind, row: Row) -> Header:
    names = [normalize_header(cell) if isinstance(cell, str) else "" for cell in row.cells]
    indexes_by_field = {}
    for column in COLUMNS[kind]:
        aliases = _NORMALIZED_ALIASES[column]
        matches = [(aliases.index(name), i) for i, name in enumerate(names) if name in aliases]
        if matches:
            best_rank = min(matches)[0]
            indexes_by_field[column.field] = [
                index
                for rank, index in sorted(matches)
                if column.has_alternatives or rank == best_rank
            ]
    missing_fields = [
        column.field
        for column in COLUMNS[kind]
        if column.is_required and column.field not in indexes_by_field
    ]
    return Header(row, indexes_by_field, missing_fields)


_NORMALIZED_ALIASES = {
    column: [normalize_header(alias) for alias in column.aliases.split(",")]
    for columns in COLUMNS.values()
    for column in columns
}
