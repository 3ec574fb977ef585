"""Create sales finance entries and goals"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "goal",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("month", sa.Date(), nullable=False),
        sa.Column("target_cents", sa.BigInteger(), nullable=False),
        sa.CheckConstraint("EXTRACT(DAY FROM month) = 1", name=op.f("ck_goal_month_start")),
        sa.CheckConstraint("target_cents > 0", name=op.f("ck_goal_target_positive")),
        sa.ForeignKeyConstraint(["store_id"], ["store.id"], name=op.f("fk_goal_store_id")),
        sa.ForeignKeyConstraint(["user_id"], ["app_user.id"], name=op.f("fk_goal_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_goal")),
        sa.UniqueConstraint(
            "store_id",
            "month",
            "user_id",
            name=op.f("uq_goal_store_id_month_user_id"),
            postgresql_nulls_not_distinct=True,
        ),
    )
    op.create_table(
        "sale",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("kind", sa.String(length=32), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column("client_id", sa.Uuid(), nullable=True),
        sa.Column("seller_id", sa.Uuid(), nullable=False),
        sa.Column("commission_pct", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.Column("total_cents", sa.BigInteger(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("voided_sale_id", sa.Uuid(), nullable=True),
        sa.Column("void_reason", sa.String(), nullable=True),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.CheckConstraint(
            "(kind = 'void') = (voided_sale_id IS NOT NULL)", name=op.f("ck_sale_void_has_sale")
        ),
        sa.CheckConstraint(
            "CASE WHEN kind = 'void' THEN total_cents <= 0 ELSE total_cents >= 0 END",
            name=op.f("ck_sale_total_sign"),
        ),
        sa.ForeignKeyConstraint(["client_id"], ["client.id"], name=op.f("fk_sale_client_id")),
        sa.ForeignKeyConstraint(
            ["created_by_id"], ["app_user.id"], name=op.f("fk_sale_created_by_id")
        ),
        sa.ForeignKeyConstraint(["order_id"], ["service_order.id"], name=op.f("fk_sale_order_id")),
        sa.ForeignKeyConstraint(["seller_id"], ["app_user.id"], name=op.f("fk_sale_seller_id")),
        sa.ForeignKeyConstraint(["store_id"], ["store.id"], name=op.f("fk_sale_store_id")),
        sa.ForeignKeyConstraint(
            ["voided_sale_id"], ["sale.id"], name=op.f("fk_sale_voided_sale_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sale")),
        sa.UniqueConstraint("order_id", "kind", name=op.f("uq_sale_order_id_kind")),
        sa.UniqueConstraint(
            "store_id", "number", "kind", name=op.f("uq_sale_store_id_number_kind")
        ),
        sa.UniqueConstraint("voided_sale_id", name=op.f("uq_sale_voided_sale_id")),
    )
    op.create_index(op.f("ix_sale_client_id"), "sale", ["client_id"], unique=False)
    op.create_index("ix_sale_date", "sale", ["local_date", "at", "id"], unique=False)
    op.create_index(
        "ix_sale_seller_date",
        "sale",
        ["seller_id", "local_date", "at", "id"],
        unique=False,
        postgresql_include=["store_id", "kind", "total_cents", "commission_pct"],
    )
    op.create_index(
        "ix_sale_store_date",
        "sale",
        ["store_id", "local_date", "at", "id"],
        unique=False,
        postgresql_include=["seller_id", "kind", "total_cents", "commission_pct"],
    )
    op.create_table(
        "finance_entry",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(length=32), nullable=False),
        sa.Column("source", sa.String(length=32), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=True),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column("sale_id", sa.Uuid(), nullable=True),
        sa.Column("description", sa.String(), nullable=True),
        sa.Column("counterparty", sa.String(), nullable=True),
        sa.Column("search_text", sa.String(), nullable=False),
        sa.Column("installment_number", sa.Integer(), nullable=False),
        sa.Column("installment_count", sa.Integer(), nullable=False),
        sa.Column("amount_cents", sa.BigInteger(), nullable=False),
        sa.Column("paid_cents", sa.BigInteger(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("voided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("voided_by_id", sa.Uuid(), nullable=True),
        sa.Column("void_reason", sa.String(), nullable=True),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(source = 'manual') = (description IS NOT NULL)",
            name=op.f("ck_finance_entry_manual_has_description"),
        ),
        sa.CheckConstraint("amount_cents > 0", name=op.f("ck_finance_entry_amount_positive")),
        sa.CheckConstraint(
            "paid_cents BETWEEN 0 AND amount_cents",
            name=op.f("ck_finance_entry_paid_within_amount"),
        ),
        sa.ForeignKeyConstraint(
            ["client_id"], ["client.id"], name=op.f("fk_finance_entry_client_id")
        ),
        sa.ForeignKeyConstraint(
            ["created_by_id"], ["app_user.id"], name=op.f("fk_finance_entry_created_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["order_id"], ["service_order.id"], name=op.f("fk_finance_entry_order_id")
        ),
        sa.ForeignKeyConstraint(["sale_id"], ["sale.id"], name=op.f("fk_finance_entry_sale_id")),
        sa.ForeignKeyConstraint(["store_id"], ["store.id"], name=op.f("fk_finance_entry_store_id")),
        sa.ForeignKeyConstraint(
            ["voided_by_id"], ["app_user.id"], name=op.f("fk_finance_entry_voided_by_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_finance_entry")),
    )
    op.create_index(
        op.f("ix_finance_entry_client_id"), "finance_entry", ["client_id"], unique=False
    )
    op.create_index("ix_finance_entry_due", "finance_entry", ["due_date", "id"], unique=False)
    op.create_index(op.f("ix_finance_entry_order_id"), "finance_entry", ["order_id"], unique=False)
    op.create_index(
        "ix_finance_entry_outstanding",
        "finance_entry",
        ["store_id", "kind", "due_date", "id"],
        unique=False,
        postgresql_where=sa.text("voided_at IS NULL AND paid_cents < amount_cents"),
    )
    op.create_index(op.f("ix_finance_entry_sale_id"), "finance_entry", ["sale_id"], unique=False)
    op.create_index(
        "ix_finance_entry_search_text",
        "finance_entry",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_index(
        "ix_finance_entry_store_due",
        "finance_entry",
        ["store_id", "kind", "due_date", "id"],
        unique=False,
    )
    op.create_table(
        "sale_item",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sale_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("kind", sa.String(length=32), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=True),
        sa.Column("description", sa.String(), nullable=False),
        sa.Column("qty", sa.Numeric(precision=15, scale=3), nullable=False),
        sa.Column("unit_price_cents", sa.BigInteger(), nullable=False),
        sa.CheckConstraint(
            "(kind = 'part') = (product_id IS NOT NULL)", name=op.f("ck_sale_item_part_has_product")
        ),
        sa.CheckConstraint("qty > 0", name=op.f("ck_sale_item_qty_positive")),
        sa.ForeignKeyConstraint(
            ["product_id"], ["product.id"], name=op.f("fk_sale_item_product_id")
        ),
        sa.ForeignKeyConstraint(["sale_id"], ["sale.id"], name=op.f("fk_sale_item_sale_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sale_item")),
    )
    op.create_index(op.f("ix_sale_item_sale_id"), "sale_item", ["sale_id"], unique=False)
    op.create_table(
        "settlement",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("entry_id", sa.Uuid(), nullable=False),
        sa.Column("amount_cents", sa.BigInteger(), nullable=False),
        sa.Column("at", sa.Date(), nullable=False),
        sa.Column("method", sa.String(length=32), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reversed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reversed_by_id", sa.Uuid(), nullable=True),
        sa.Column("reversal_reason", sa.String(), nullable=True),
        sa.CheckConstraint("amount_cents > 0", name=op.f("ck_settlement_amount_positive")),
        sa.ForeignKeyConstraint(
            ["created_by_id"], ["app_user.id"], name=op.f("fk_settlement_created_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["entry_id"], ["finance_entry.id"], name=op.f("fk_settlement_entry_id")
        ),
        sa.ForeignKeyConstraint(
            ["reversed_by_id"], ["app_user.id"], name=op.f("fk_settlement_reversed_by_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_settlement")),
    )
    op.create_index(op.f("ix_settlement_entry_id"), "settlement", ["entry_id"], unique=False)
