"""Add the client link's quote reference"""

from alembic import op

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.create_foreign_key(
        op.f("fk_client_link_quote_id"), "client_link", "quote", ["quote_id"], ["id"]
    )
