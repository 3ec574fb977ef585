"""Index outstanding and void finance entries"""

import sqlalchemy as sa
from alembic import op

revision = "0012"
down_revision = "0011"


def upgrade() -> None:
    op.execute(
        "CREATE STATISTICS st_finance_entry_remaining"
        " ON (amount_cents - paid_cents) FROM finance_entry"
    )
    op.drop_index("ix_finance_entry_outstanding", "finance_entry")
    op.create_index(
        "ix_finance_entry_outstanding",
        "finance_entry",
        ["store_id", "kind", "due_date", "id"],
        postgresql_where=sa.text("voided_at IS NULL AND amount_cents - paid_cents > 0"),
    )
    op.create_index(
        "ix_finance_entry_outstanding_due",
        "finance_entry",
        ["due_date", "id"],
        unique=False,
        postgresql_where=sa.text("voided_at IS NULL AND amount_cents - paid_cents > 0"),
    )
    op.create_index(
        "ix_finance_entry_void",
        "finance_entry",
        ["store_id"],
        unique=False,
        postgresql_where=sa.text("voided_at IS NOT NULL"),
    )
