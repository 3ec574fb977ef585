"""Index searches, reservations and cancelled orders"""

import sqlalchemy as sa
from alembic import op

revision = "0015"
down_revision = "0014"

_LIST_COLUMNS = {
    "finance_entry": ["kind", "due_date", "voided_at", "amount_cents", "paid_cents"],
    "quote": ["status", "valid_until", "source_order_id", "order_id", "created_at"],
    "sale": ["seller_id", "local_date", "at"],
    "service_order": ["technician_id", "status", "due_at", "number", "created_at"],
}


def upgrade() -> None:
    op.drop_index("ix_client_search_text", "client")
    op.drop_index("ix_product_company_sort", "product")
    for table in ("client", "product", "service_price"):
        op.alter_column(table, "search_text", type_=sa.String(collation="C"))

    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gin")
    op.create_index(
        "ix_client_search_text",
        "client",
        ["store_id", "search_text"],
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_index(
        "ix_product_company_sort",
        "product",
        ["company_id", "search_text", "id"],
        postgresql_include=["barcode_key"],
    )
    for table, columns in _LIST_COLUMNS.items():
        name = f"ix_{table}_client_id"
        op.drop_index(name, table)
        op.create_index(name, table, ["client_id"], postgresql_include=["id", "store_id", *columns])

    op.drop_index("ix_order_item_product_id", "order_item")
    op.create_index(
        "ix_order_item_product_id",
        "order_item",
        ["product_id"],
        postgresql_include=["order_id", "qty"],
    )
    due_at = sa.text("COALESCE(due_at, '2100-01-01 00:00:00+00'::timestamp with time zone)")
    op.create_index(
        "ix_service_order_cancelled",
        "service_order",
        ["store_id", due_at, "number", "id"],
        postgresql_where=sa.text("status = 'cancelled'"),
    )
