"""Index movements by store"""

from alembic import op

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    op.create_index(
        "ix_stock_movement_store_history",
        "stock_movement",
        ["product_id", "store_id", "occurred_at", "id"],
        unique=False,
    )
