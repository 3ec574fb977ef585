"""One statement per export. A column's label names its header in `locales/*/exports.toml`.

A label that ends in `_cents` is money. `time_zone` is not exported; it dates the row's instants.
"""

from typing import Any

from sqlalchemy import Select, case, func, type_coerce
from sqlmodel import col, select

from fixlane.auth.context import CONSOLIDATED_VIEW, AuthContext
from fixlane.clients.queries import select_visible_clients
from fixlane.finance.queries import IS_VOID, build_status_conditions, select_visible_entries
from fixlane.finance.schemas import EntryStatus
from fixlane.models.base import create_enum_type
from fixlane.models.clients import Client, Equipment
from fixlane.models.companies import Store, User
from fixlane.models.finance import FinanceEntry
from fixlane.models.orders import ServiceOrder
from fixlane.models.sales import Sale
from fixlane.models.stock import Product, StockBalance
from fixlane.orders.queries import select_visible_orders
from fixlane.sales.queries import select_visible_sales
from fixlane.stock.queries import select_visible_products

ExportStatement = Select[*tuple[Any, ...]]

_STORE_COLUMNS: tuple[Any, ...] = (col(Store.time_zone), col(Store.name).label("store"))
_STORE_ORDER = (col(Store.name), col(Store.id))


def select_client_rows(context: AuthContext) -> ExportStatement:
    return (
        select_visible_clients(context)
        .with_only_columns(
            *_STORE_COLUMNS,
            col(Client.name),
            col(Client.tax_id),
            col(Client.phone),
            col(Client.email),
            col(Client.address),
            col(Client.created_at),
        )
        .join_from(Client, Store)
        .order_by(*_STORE_ORDER, col(Client.search_text), col(Client.id))
    )


def select_product_rows(context: AuthContext) -> ExportStatement:
    balance = (
        select(func.coalesce(func.sum(StockBalance.qty), 0))
        .where(StockBalance.product_id == Product.id)
        .where(col(StockBalance.store_id).in_(context.store_ids))
        .scalar_subquery()
    )
    # An import ignores the `total_balance` header, so a sum never becomes one store's balance.
    is_sum = context.store_selection == CONSOLIDATED_VIEW and len(context.stores) > 1
    return (
        select_visible_products(context)
        .with_only_columns(
            col(Product.sku),
            col(Product.name),
            col(Product.barcode),
            col(Product.price_cents),
            col(Product.min_qty),
            balance.label("total_balance" if is_sum else "balance"),
        )
        .order_by(col(Product.search_text), col(Product.id))
    )


def select_order_rows(context: AuthContext) -> ExportStatement:
    return (
        select_visible_orders(context)
        .with_only_columns(
            *_STORE_COLUMNS,
            col(ServiceOrder.number),
            col(ServiceOrder.status),
            col(ServiceOrder.priority),
            col(Client.name).label("client"),
            col(Equipment.type).label("equipment"),
            col(Equipment.brand),
            col(Equipment.model),
            col(Equipment.serial),
            col(ServiceOrder.fault),
            col(User.name).label("technician"),
            col(ServiceOrder.created_at),
            col(ServiceOrder.due_at),
            col(ServiceOrder.total_cents),
            col(ServiceOrder.report_text),
        )
        .join_from(ServiceOrder, Store)
        .join(Client, col(Client.id) == ServiceOrder.client_id)
        .join(Equipment, col(Equipment.id) == ServiceOrder.equipment_id)
        .outerjoin(User, col(User.id) == ServiceOrder.technician_id)
        .order_by(*_STORE_ORDER, col(ServiceOrder.number))
    )


def select_sale_rows(context: AuthContext) -> ExportStatement:
    return (
        select_visible_sales(context)
        .with_only_columns(
            *_STORE_COLUMNS,
            col(Sale.number),
            col(Sale.kind),
            col(Sale.at),
            col(Client.name).label("client"),
            col(ServiceOrder.number).label("order_number"),
            col(User.name).label("seller"),
            col(Sale.commission_pct),
            col(Sale.total_cents),
            col(Sale.void_reason),
        )
        .join_from(Sale, Store)
        .join(User, col(User.id) == Sale.seller_id)
        .outerjoin(Client, col(Client.id) == Sale.client_id)
        .outerjoin(ServiceOrder, col(ServiceOrder.id) == Sale.order_id)
        .order_by(*_STORE_ORDER, col(Sale.at), col(Sale.id))
    )


def select_finance_rows(context: AuthContext) -> ExportStatement:
    conditions = build_status_conditions(context)
    status = case(*((condition, status.value) for status, condition in conditions.items()))
    remaining_cents = case(
        (IS_VOID, 0), else_=col(FinanceEntry.amount_cents) - FinanceEntry.paid_cents
    )
    return (
        select_visible_entries(context)
        .with_only_columns(
            *_STORE_COLUMNS,
            col(FinanceEntry.kind),
            col(FinanceEntry.source),
            col(FinanceEntry.description),
            func.coalesce(Client.name, FinanceEntry.counterparty).label("party"),
            col(ServiceOrder.number).label("order_number"),
            col(FinanceEntry.installment_number),
            col(FinanceEntry.installment_count),
            col(FinanceEntry.due_date),
            col(FinanceEntry.amount_cents),
            col(FinanceEntry.paid_cents),
            remaining_cents.label("remaining_cents"),
            type_coerce(status, create_enum_type(EntryStatus)).label("status"),
            col(FinanceEntry.void_reason),
        )
        .join_from(FinanceEntry, Store)
        .outerjoin(Client, col(Client.id) == FinanceEntry.client_id)
        .outerjoin(ServiceOrder, col(ServiceOrder.id) == FinanceEntry.order_id)
        .order_by(*_STORE_ORDER, col(FinanceEntry.due_date), col(FinanceEntry.id))
    )
