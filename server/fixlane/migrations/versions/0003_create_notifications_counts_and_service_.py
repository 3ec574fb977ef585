"""Create notifications counts and service prices"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "service_price",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("price_cents", sa.BigInteger(), nullable=False),
        sa.Column("search_text", sa.String(), nullable=False),
        sa.CheckConstraint("price_cents >= 0", name=op.f("ck_service_price_price_not_negative")),
        sa.ForeignKeyConstraint(
            ["company_id"], ["company.id"], name=op.f("fk_service_price_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_service_price")),
        sa.UniqueConstraint("company_id", "name", name=op.f("uq_service_price_company_id_name")),
    )
    op.create_index(
        "ix_service_price_company_sort",
        "service_price",
        ["company_id", "search_text", "id"],
        unique=False,
    )
    op.create_table(
        "count_session",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("line_count", sa.Integer(), nullable=False),
        sa.Column("difference_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["store_id"], ["store.id"], name=op.f("fk_count_session_store_id")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["app_user.id"], name=op.f("fk_count_session_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_count_session")),
    )
    op.create_index(
        "ix_count_session_newest", "count_session", ["store_id", "submitted_at", "id"], unique=False
    )
    op.create_table(
        "notification",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(length=32), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("details", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["store_id"], ["store.id"], name=op.f("fk_notification_store_id")),
        sa.ForeignKeyConstraint(["user_id"], ["app_user.id"], name=op.f("fk_notification_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notification")),
    )
    op.create_index(
        "ix_notification_inbox", "notification", ["user_id", "created_at", "id"], unique=False
    )
    op.create_index(
        "ix_notification_unread",
        "notification",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_table(
        "count_line",
        sa.Column("count_session_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("counted", sa.Numeric(precision=15, scale=3), nullable=False),
        sa.Column("expected", sa.Numeric(precision=15, scale=3), nullable=False),
        sa.Column("counted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_superseded", sa.Boolean(), nullable=False),
        sa.CheckConstraint("counted >= 0", name=op.f("ck_count_line_counted_not_negative")),
        sa.ForeignKeyConstraint(
            ["count_session_id"], ["count_session.id"], name=op.f("fk_count_line_count_session_id")
        ),
        sa.ForeignKeyConstraint(
            ["product_id"], ["product.id"], name=op.f("fk_count_line_product_id")
        ),
        sa.PrimaryKeyConstraint("count_session_id", "product_id", name=op.f("pk_count_line")),
    )
    op.add_column("product", sa.Column("barcode_key", sa.String(), nullable=True))
    op.create_unique_constraint(
        op.f("uq_product_company_id_barcode_key"), "product", ["company_id", "barcode_key"]
    )
    op.add_column(
        "stock_balance", sa.Column("counted_at", sa.DateTime(timezone=True), nullable=True)
    )
    op.add_column(
        "stock_balance", sa.Column("alert_opened_at", sa.DateTime(timezone=True), nullable=True)
    )
    op.add_column("stock_movement", sa.Column("count_session_id", sa.Uuid(), nullable=True))
    op.add_column("stock_movement", sa.Column("other_store_id", sa.Uuid(), nullable=True))
    op.add_column(
        "stock_movement",
        sa.Column("is_compensation", sa.Boolean(), server_default="false", nullable=False),
    )
    op.drop_index(op.f("ix_stock_movement_history"), table_name="stock_movement")
    op.create_index(
        "ix_stock_movement_history",
        "stock_movement",
        ["product_id", "occurred_at", "id"],
        unique=False,
    )
    op.create_foreign_key(
        op.f("fk_stock_movement_other_store_id"),
        "stock_movement",
        "store",
        ["other_store_id"],
        ["id"],
    )
    op.create_foreign_key(
        op.f("fk_stock_movement_count_session_id"),
        "stock_movement",
        "count_session",
        ["count_session_id"],
        ["id"],
    )
