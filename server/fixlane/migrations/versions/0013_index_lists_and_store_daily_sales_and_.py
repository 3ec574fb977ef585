"""Index lists and store daily sales and stocked stores"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0013"
down_revision = "0012"


def upgrade() -> None:
    op.create_table(
        "daily_sales",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("seller_id", sa.Uuid(), nullable=False),
        sa.Column("commission_pct", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.Column("revenue_cents", sa.BigInteger(), nullable=False),
        sa.Column("ticket_cents", sa.BigInteger(), nullable=False),
        sa.Column("sale_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["seller_id"], ["app_user.id"], name=op.f("fk_daily_sales_seller_id")
        ),
        sa.ForeignKeyConstraint(["store_id"], ["store.id"], name=op.f("fk_daily_sales_store_id")),
        sa.PrimaryKeyConstraint(
            "store_id", "local_date", "seller_id", "commission_pct", name=op.f("pk_daily_sales")
        ),
    )
    op.create_index("ix_appointment_all_start", "appointment", ["start_at", "id"], unique=False)
    op.create_index("ix_client_all_sort", "client", ["search_text", "id"], unique=False)
    op.add_column(
        "product",
        sa.Column(
            "stocked_store_ids", postgresql.ARRAY(sa.Uuid()), server_default="{}", nullable=False
        ),
    )
    op.create_index("ix_quote_all_newest", "quote", ["created_at", "id"], unique=False)
    op.create_index(
        "ix_quote_validity", "quote", ["store_id", "status", "valid_until"], unique=False
    )
    op.create_index(
        "ix_service_call_all_newest", "service_call", ["created_at", "id"], unique=False
    )
    op.create_index(
        "ix_client_search_words",
        "client",
        [sa.text("string_to_array(search_text, ' ')")],
        postgresql_using="gin",
    )
    _index_orders()
    # Reports no longer read `sale`, so these indexes lose their included columns.
    for name, column in (("ix_sale_store_date", "store_id"), ("ix_sale_seller_date", "seller_id")):
        op.drop_index(name, "sale")
        op.create_index(name, "sale", [column, "local_date", "at", "id"])
    op.execute("""
        INSERT INTO daily_sales
        SELECT store_id, local_date, seller_id, commission_pct, sum(total_cents),
            coalesce(sum(total_cents) FILTER (WHERE kind <> 'void'), 0),
            count(*) FILTER (WHERE kind <> 'void')
        FROM sale GROUP BY 1, 2, 3, 4 ORDER BY 2
    """)
    op.execute("""
        UPDATE product SET stocked_store_ids = ARRAY(
            SELECT store_id FROM stock_balance WHERE product_id = product.id AND qty > min_qty
        )
    """)
    op.create_index(
        "ix_product_stocked_count",
        "product",
        ["company_id", sa.text("cardinality(stocked_store_ids)")],
    )


def _index_orders() -> None:
    table = "service_order"
    due_at = sa.text("COALESCE(due_at, '2100-01-01 00:00:00+00'::timestamp with time zone)")
    is_active = sa.text("status IN ('open', 'in_repair', 'awaiting_part', 'ready')")
    op.create_index(
        "ix_service_order_active",
        table,
        ["store_id", due_at, "number", "id"],
        postgresql_where=is_active,
    )
    op.create_index(
        "ix_service_order_all_active", table, [due_at, "number", "id"], postgresql_where=is_active
    )
    op.create_index("ix_service_order_all_due", table, [due_at, "number", "id"])
    op.create_index("ix_service_order_all_newest", table, ["created_at", "id"])
    op.drop_index("ix_service_order_technician_id", table)
    op.create_index("ix_service_order_technician", table, ["technician_id", "store_id", "status"])
