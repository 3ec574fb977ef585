"""Builds files, and imports them through the service."""

import io

import openpyxl

from fixlane.auth.dependencies import load_auth_context
from fixlane.core.events import send_pending_events
from fixlane.imports.columns import ImportKind
from fixlane.imports.numbers import DecimalSeparator
from fixlane.imports.service import ImportFile, apply_import
from tests.support import read_json

PRODUCT_HEADER = "SKU,Name,Barcode,Price,Minimum quantity,Balance"


def build_csv(*lines, encoding="utf-8"):
    return "".join(f"{line}\r\n" for line in lines).encode(encoding)


def build_workbook(*rows):
    workbook = openpyxl.Workbook()
    for row in rows:
        workbook.active.append(row)
    return workbook


def save_workbook(workbook):
    stream = io.BytesIO()
    workbook.save(stream)
    return stream.getvalue()


def build_xlsx(*rows):
    return save_workbook(build_workbook(*rows))


async def run_import(caller, kind, content, separator="auto", operation=apply_import):
    file = ImportFile(ImportKind(kind), content, DecimalSeparator(separator))
    async with caller.app.state.session_factory.begin() as session:
        context = await load_auth_context(session, caller.device.id, caller.store_id)
        report = await operation(session, context, file)
        await send_pending_events(session)
        return report


def list_errors(report):
    return [(error.line_number, error.column_name, error.code) for error in report.errors]


async def list_clients(caller):
    fields = ("name", "taxId", "phone", "email", "address")
    items = read_json(await caller.get("/clients"))["items"]
    return [tuple(item[field] for field in fields) for item in items]


async def list_products(caller):
    """Return each product's SKU, name, barcode, price, minimum and balance in the store."""
    fields = ("sku", "name", "barcode", "priceCents", "minQty")
    return [
        (
            *(item[field] for field in fields),
            sum(row["qty"] for row in item["balances"] if row["storeId"] == caller.store_id),
        )
        for item in read_json(await caller.get("/products"))["items"]
    ]
