"""The company's own settings and its stores."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.auth.context import AuthContext
from fixlane.auth.permissions import Permission
from fixlane.auth.queries import list_user_stores
from fixlane.companies.schemas import MAX_STORE_COUNT, CompanyUpdate, StoreWrite
from fixlane.core.errors import ConflictError, InvalidFieldError, NotFoundError
from fixlane.models.companies import Company, Store


async def lock_company(session: AsyncSession, context: AuthContext) -> Company:
    """Check that the caller may change the company, and serialize such changes."""
    context.require_permission(Permission.MANAGE_COMPANY)
    return await session.get_one(Company, context.company_id, with_for_update={"key_share": True})


async def update_company(session: AsyncSession, context: AuthContext, body: CompanyUpdate) -> None:
    company = await lock_company(session, context)
    company.sqlmodel_update(body.model_dump())


async def get_store(session: AsyncSession, context: AuthContext, store_id: UUID) -> Store:
    if store_id not in context.accessible_store_ids:
        raise NotFoundError("Store", store_id)
    return await session.get_one(Store, store_id)


async def create_store(session: AsyncSession, context: AuthContext, body: StoreWrite) -> None:
    await lock_company(session, context)
    if len(context.accessible_stores) >= MAX_STORE_COUNT:
        raise ConflictError("store_limit", f"A company has at most {MAX_STORE_COUNT} stores.")
    store = Store(company_id=context.company_id, name=body.name, time_zone=body.time_zone)
    await _apply_store_fields(session, context, store, body)


async def update_store(
    session: AsyncSession, context: AuthContext, store_id: UUID, body: StoreWrite
) -> None:
    await lock_company(session, context)
    await _apply_store_fields(session, context, await get_store(session, context, store_id), body)


async def _apply_store_fields(
    session: AsyncSession, context: AuthContext, store: Store, body: StoreWrite
) -> None:
    stores = await list_user_stores(session, context.user_id)
    if body.name.casefold() in {other.name.casefold() for other in stores if other.id != store.id}:
        raise InvalidFieldError("name", "store_name_taken", "Another store has the same name.")
    optional_fields = {"address": body.address or None, "phone": body.phone or None}
    session.add(store.sqlmodel_update(body.model_dump() | optional_fields))
