from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.auth.context import USER_HAS_STORE_ACCESS
from fixlane.auth.permissions import ROLE_PERMISSIONS
from fixlane.auth.schemas import Account, CompanyRead, StoreRead
from fixlane.models.companies import Company, Store, User


async def find_user(session: AsyncSession, email: str) -> User | None:
    return (await session.exec(select(User).where(User.email == email))).first()


async def find_active_user(session: AsyncSession, email: str) -> User | None:
    user = await find_user(session, email)
    return user if user is not None and user.is_active else None


async def list_user_stores(session: AsyncSession, user_id: UUID) -> list[StoreRead]:
    statement = (
        select(Store)
        .join(User, USER_HAS_STORE_ACCESS)
        .where(User.id == user_id)
        .order_by(col(Store.name))
    )
    return [StoreRead.model_validate(store) for store in await session.exec(statement)]


async def get_account(session: AsyncSession, user_id: UUID) -> Account:
    statement = select(User, Company).join(Company).where(User.id == user_id)
    user, company = (await session.exec(statement)).one()
    stores = await list_user_stores(session, user_id)
    return Account(
        id=user.id,
        name=user.name,
        email=user.email,
        role=user.role,
        commission_pct=user.commission_pct,
        # The second factor cannot be turned off.
        mfa_enabled=True,
        permissions=sorted(ROLE_PERMISSIONS[user.role]),
        company=CompanyRead.model_validate(company),
        store_ids=[store.id for store in stores],
        stores=stores,
    )
