"""Create photos, time entries, appointments and signatures"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.create_table(
        "appointment",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column("status", sa.String(length=32), nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("instructions", sa.String(), nullable=True),
        sa.Column("check_in_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("check_in_lat", sa.Double(), nullable=True),
        sa.Column("check_in_lng", sa.Double(), nullable=True),
        sa.Column("check_out_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("outcome", sa.String(length=32), nullable=True),
        sa.Column("note", sa.String(), nullable=True),
        sa.Column("next_appointment_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "(status = 'checked_out') = (check_out_at IS NOT NULL)",
            name=op.f("ck_appointment_status_matches_check_out"),
        ),
        sa.CheckConstraint(
            "(status IN ('checked_in', 'checked_out')) = (check_in_at IS NOT NULL)",
            name=op.f("ck_appointment_status_matches_check_in"),
        ),
        sa.CheckConstraint(
            "end_at > start_at AND end_at - start_at <= interval '24 hours'",
            name=op.f("ck_appointment_duration"),
        ),
        sa.CheckConstraint(
            "(check_in_lat IS NULL) = (check_in_lng IS NULL)",
            name=op.f("ck_appointment_coordinate_pair"),
        ),
        sa.CheckConstraint(
            "(check_out_at IS NULL) = (outcome IS NULL)",
            name=op.f("ck_appointment_check_out_has_outcome"),
        ),
        sa.CheckConstraint(
            "check_out_at >= check_in_at", name=op.f("ck_appointment_check_out_after_check_in")
        ),
        sa.ForeignKeyConstraint(
            ["client_id"], ["client.id"], name=op.f("fk_appointment_client_id")
        ),
        sa.ForeignKeyConstraint(
            ["next_appointment_id"],
            ["appointment.id"],
            name=op.f("fk_appointment_next_appointment_id"),
        ),
        sa.ForeignKeyConstraint(
            ["order_id"], ["service_order.id"], name=op.f("fk_appointment_order_id")
        ),
        sa.ForeignKeyConstraint(["store_id"], ["store.id"], name=op.f("fk_appointment_store_id")),
        sa.ForeignKeyConstraint(["user_id"], ["app_user.id"], name=op.f("fk_appointment_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_appointment")),
    )
    op.create_index(op.f("ix_appointment_client_id"), "appointment", ["client_id"], unique=False)
    op.create_index(op.f("ix_appointment_order_id"), "appointment", ["order_id"], unique=False)
    op.create_index(
        "ix_appointment_store_start", "appointment", ["store_id", "start_at", "id"], unique=False
    )
    op.create_index(
        "ix_appointment_user_start", "appointment", ["user_id", "start_at", "id"], unique=False
    )
    op.create_table(
        "photo",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("file_id", sa.Uuid(), nullable=False),
        sa.Column("caption", sa.String(), nullable=True),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("taken_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["order_id"], ["service_order.id"], name=op.f("fk_photo_order_id")),
        sa.ForeignKeyConstraint(["store_id"], ["store.id"], name=op.f("fk_photo_store_id")),
        sa.ForeignKeyConstraint(["user_id"], ["app_user.id"], name=op.f("fk_photo_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photo")),
        sa.UniqueConstraint("file_id", name=op.f("uq_photo_file_id")),
    )
    op.create_index(op.f("ix_photo_order_id"), "photo", ["order_id"], unique=False)
    op.create_table(
        "time_entry",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("source", sa.String(length=32), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("minutes", sa.Integer(), nullable=False),
        sa.Column("needs_review", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "CASE WHEN ended_at IS NULL THEN minutes = 0 ELSE minutes BETWEEN 1 AND 720 END",
            name=op.f("ck_time_entry_minutes_in_range"),
        ),
        sa.CheckConstraint("ended_at >= started_at", name=op.f("ck_time_entry_ends_after_start")),
        sa.ForeignKeyConstraint(
            ["order_id"], ["service_order.id"], name=op.f("fk_time_entry_order_id")
        ),
        sa.ForeignKeyConstraint(["store_id"], ["store.id"], name=op.f("fk_time_entry_store_id")),
        sa.ForeignKeyConstraint(["user_id"], ["app_user.id"], name=op.f("fk_time_entry_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_time_entry")),
    )
    op.create_index(op.f("ix_time_entry_order_id"), "time_entry", ["order_id"], unique=False)
    op.create_index(
        "ix_time_entry_user_start", "time_entry", ["user_id", "started_at"], unique=False
    )
    op.create_index(
        "uq_time_entry_running_user_id",
        "time_entry",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.create_table(
        "signature",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column("appointment_id", sa.Uuid(), nullable=True),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(length=32), nullable=False),
        sa.Column("signer_name", sa.String(), nullable=False),
        sa.Column("total_cents", sa.BigInteger(), nullable=True),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("strokes", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("signed_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(order_id IS NULL) = (total_cents IS NULL)", name=op.f("ck_signature_order_has_total")
        ),
        sa.CheckConstraint(
            "order_id IS NOT NULL OR appointment_id IS NOT NULL",
            name=op.f("ck_signature_has_subject"),
        ),
        sa.ForeignKeyConstraint(
            ["appointment_id"], ["appointment.id"], name=op.f("fk_signature_appointment_id")
        ),
        sa.ForeignKeyConstraint(
            ["order_id"], ["service_order.id"], name=op.f("fk_signature_order_id")
        ),
        sa.ForeignKeyConstraint(["store_id"], ["store.id"], name=op.f("fk_signature_store_id")),
        sa.ForeignKeyConstraint(["user_id"], ["app_user.id"], name=op.f("fk_signature_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_signature")),
    )
    op.create_index(
        op.f("ix_signature_appointment_id"), "signature", ["appointment_id"], unique=False
    )
    op.create_index(op.f("ix_signature_order_id"), "signature", ["order_id"], unique=False)
