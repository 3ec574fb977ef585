"""Create calls and quotes"""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "service_call",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("subject", sa.String(), nullable=False),
        sa.Column("status", sa.String(length=32), nullable=False),
        sa.Column("search_text", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["client_id"], ["client.id"], name=op.f("fk_service_call_client_id")
        ),
        sa.ForeignKeyConstraint(["store_id"], ["store.id"], name=op.f("fk_service_call_store_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_service_call")),
    )
    op.create_index(op.f("ix_service_call_client_id"), "service_call", ["client_id"], unique=False)
    op.create_index(
        "ix_service_call_newest", "service_call", ["store_id", "created_at", "id"], unique=False
    )
    op.create_index(
        "ix_service_call_search_text",
        "service_call",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_index(
        "ix_service_call_status",
        "service_call",
        ["store_id", "status", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "call_contact",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("call_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("channel", sa.String(length=32), nullable=False),
        sa.Column("note", sa.String(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["call_id"], ["service_call.id"], name=op.f("fk_call_contact_call_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["app_user.id"], name=op.f("fk_call_contact_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_call_contact")),
    )
    op.create_index(op.f("ix_call_contact_call_id"), "call_contact", ["call_id"], unique=False)
    op.create_table(
        "quote",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("call_id", sa.Uuid(), nullable=True),
        sa.Column("source_order_id", sa.Uuid(), nullable=True),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column("status", sa.String(length=32), nullable=False),
        sa.Column("status_changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("discount_cents", sa.BigInteger(), nullable=False),
        sa.Column("total_cents", sa.BigInteger(), nullable=False),
        sa.Column("valid_until", sa.Date(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "order_id IS NULL OR status = 'approved'", name=op.f("ck_quote_converted_is_approved")
        ),
        sa.CheckConstraint("status <> 'expired'", name=op.f("ck_quote_expired_not_stored")),
        sa.CheckConstraint(
            "discount_cents >= 0 AND total_cents >= 0", name=op.f("ck_quote_discount_in_range")
        ),
        sa.ForeignKeyConstraint(["call_id"], ["service_call.id"], name=op.f("fk_quote_call_id")),
        sa.ForeignKeyConstraint(["client_id"], ["client.id"], name=op.f("fk_quote_client_id")),
        sa.ForeignKeyConstraint(
            ["created_by_id"], ["app_user.id"], name=op.f("fk_quote_created_by_id")
        ),
        sa.ForeignKeyConstraint(["order_id"], ["service_order.id"], name=op.f("fk_quote_order_id")),
        sa.ForeignKeyConstraint(
            ["source_order_id"], ["service_order.id"], name=op.f("fk_quote_source_order_id")
        ),
        sa.ForeignKeyConstraint(["store_id"], ["store.id"], name=op.f("fk_quote_store_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_quote")),
        sa.UniqueConstraint("store_id", "number", name=op.f("uq_quote_store_id_number")),
    )
    op.create_index(op.f("ix_quote_call_id"), "quote", ["call_id"], unique=False)
    op.create_index(op.f("ix_quote_client_id"), "quote", ["client_id"], unique=False)
    op.create_index("ix_quote_newest", "quote", ["store_id", "created_at", "id"], unique=False)
    op.create_index(op.f("ix_quote_order_id"), "quote", ["order_id"], unique=False)
    op.create_index(op.f("ix_quote_source_order_id"), "quote", ["source_order_id"], unique=False)
    op.create_index(
        "ix_quote_status", "quote", ["store_id", "status", "created_at", "id"], unique=False
    )
    op.create_table(
        "quote_activity",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("quote_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("kind", sa.String(length=32), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["quote_id"], ["quote.id"], name=op.f("fk_quote_activity_quote_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["app_user.id"], name=op.f("fk_quote_activity_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_quote_activity")),
    )
    op.create_index(
        op.f("ix_quote_activity_quote_id"), "quote_activity", ["quote_id"], unique=False
    )
    op.create_table(
        "quote_item",
        sa.Column("quote_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("kind", sa.String(length=32), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=True),
        sa.Column("description", sa.String(), nullable=False),
        sa.Column("qty", sa.Numeric(precision=15, scale=3), nullable=False),
        sa.Column("unit_price_cents", sa.BigInteger(), nullable=False),
        sa.CheckConstraint(
            "(kind = 'part') = (product_id IS NOT NULL)",
            name=op.f("ck_quote_item_part_has_product"),
        ),
        sa.CheckConstraint("qty > 0", name=op.f("ck_quote_item_qty_positive")),
        sa.ForeignKeyConstraint(
            ["product_id"], ["product.id"], name=op.f("fk_quote_item_product_id")
        ),
        sa.ForeignKeyConstraint(["quote_id"], ["quote.id"], name=op.f("fk_quote_item_quote_id")),
        sa.PrimaryKeyConstraint("quote_id", "id", name=op.f("pk_quote_item")),
    )
    op.add_column("service_order", sa.Column("call_id", sa.Uuid(), nullable=True))
    op.add_column("service_order", sa.Column("quote_id", sa.Uuid(), nullable=True))
    op.add_column("service_order", sa.Column("warranty_order_id", sa.Uuid(), nullable=True))
    op.create_index(
        "ix_service_order_newest", "service_order", ["store_id", "created_at", "id"], unique=False
    )
    op.create_unique_constraint(op.f("uq_service_order_call_id"), "service_order", ["call_id"])
    op.create_foreign_key(
        op.f("fk_service_order_warranty_order_id"),
        "service_order",
        "service_order",
        ["warranty_order_id"],
        ["id"],
    )
    op.create_foreign_key(
        op.f("fk_service_order_quote_id"),
        "service_order",
        "quote",
        ["quote_id"],
        ["id"],
        use_alter=True,
    )
    op.create_foreign_key(
        op.f("fk_service_order_call_id"), "service_order", "service_call", ["call_id"], ["id"]
    )
