from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, CheckConstraint, Numeric, UniqueConstraint, Uuid
from sqlmodel import Field, SQLModel

from fixlane.core.translation import Locale
from fixlane.models.auth import CodeRecord
from fixlane.models.base import Record, Timestamp, create_enum_type

DEFAULT_WARRANTY_DAYS = 90


class Role(StrEnum):
    OWNER = "owner"
    MANAGER = "manager"
    ATTENDANT = "attendant"
    TECHNICIAN = "technician"


class Company(Record, table=True):
    name: str
    currency: str
    # The language of the mails and pages that the company's clients read.
    locale: Locale = Field(default=Locale.ENGLISH, sa_type=create_enum_type(Locale))


class Store(Record, table=True):
    __table_args__ = (CheckConstraint("warranty_days >= 0", name="warranty_days"),)

    company_id: UUID = Field(foreign_key="company.id", index=True)
    name: str
    time_zone: str
    address: str | None = None
    phone: str | None = None
    warranty_days: int = DEFAULT_WARRANTY_DAYS


class StoreCounter(SQLModel, table=True):
    """The last number that a store gave to one kind of document."""

    __tablename__ = "store_counter"

    store_id: UUID = Field(foreign_key="store.id", primary_key=True)
    name: str = Field(primary_key=True)
    value: int


class User(Record, table=True):
    __tablename__ = "app_user"
    __table_args__ = (
        CheckConstraint("email = lower(email)", name="email_lowercase"),
        CheckConstraint("commission_pct BETWEEN 0 AND 100", name="commission_pct"),
    )

    company_id: UUID = Field(foreign_key="company.id", index=True)
    name: str
    email: str = Field(unique=True)
    password_hash: str
    role: Role = Field(sa_type=create_enum_type(Role))
    commission_pct: Decimal = Field(default=Decimal(0), sa_type=Numeric(5, 2))
    is_active: bool = True


class StoreMembership(SQLModel, table=True):
    """Gives a user access to a store. An owner has access to every store without one."""

    __tablename__ = "store_membership"

    user_id: UUID = Field(foreign_key="app_user.id", primary_key=True)
    store_id: UUID = Field(foreign_key="store.id", primary_key=True, index=True)


class Invitation(Record, table=True):
    """The user that accepting the mailed link creates."""

    __table_args__ = (UniqueConstraint("company_id", "email"),)

    company_id: UUID = Field(foreign_key="company.id")
    email: str
    name: str
    role: Role = Field(sa_type=create_enum_type(Role))
    commission_pct: Decimal = Field(sa_type=Numeric(5, 2))
    store_ids: list[UUID] = Field(sa_type=ARRAY(Uuid))
    token_hash: str = Field(unique=True)
    expires_at: Timestamp


class SignUp(CodeRecord, table=True):
    """The company, store and owner that confirming the mailed code creates."""

    __tablename__ = "sign_up"

    company_name: str
    currency: str
    locale: Locale = Field(sa_type=create_enum_type(Locale))
    store_name: str
    time_zone: str
    owner_name: str
    email: str
    password_hash: str
