"""Store the warranty end date"""

import sqlalchemy as sa
from alembic import op

revision = "0014"
down_revision = "0013"


def upgrade() -> None:
    op.add_column("service_order", sa.Column("warranty_until", sa.Date(), nullable=True))
    op.execute(
        """
        UPDATE service_order
        SET warranty_until = (status_changed_at AT TIME ZONE store.time_zone)::date + warranty_days
        FROM store
        WHERE store.id = store_id AND status = 'delivered' AND warranty_days > 0
        """
    )
