from uuid import UUID

from sqlmodel import Field, SQLModel

from fixlane.models.base import NullableTimestamp, Record, Timestamp


class Device(Record, table=True):
    user_id: UUID = Field(foreign_key="app_user.id", index=True)
    label: str
    platform: str
    last_seen_at: Timestamp
    revoked_at: NullableTimestamp = None


class RefreshToken(SQLModel, table=True):
    __tablename__ = "refresh_token"

    token_hash: str = Field(primary_key=True)
    device_id: UUID = Field(foreign_key="device.id", index=True)
    expires_at: Timestamp
    used_at: NullableTimestamp = None


class CodeRecord(Record):
    """The columns of a table whose rows wait for a mailed code."""

    code_hash: str = ""
    sent_at: Timestamp
    send_count: int = 0


class Challenge(CodeRecord, table=True):
    """A sign-in that passed the password step and waits for its mailed code."""

    user_id: UUID = Field(foreign_key="app_user.id", index=True)


class PasswordReset(CodeRecord, table=True):
    """Refers to an email, not to a user, so that an unknown email behaves like a known one."""

    __tablename__ = "password_reset"

    email: str = Field(index=True)


class Lockout(SQLModel, table=True):
    """Keyed by email, not by user, so that an unknown email behaves like a known one."""

    # The counts of reset and sign-up codes have a prefix, such as `sign-up:`, before the email.
    email: str = Field(primary_key=True)
    failure_count: int
    locked_until: NullableTimestamp = None
    last_failure_at: NullableTimestamp = None
