from fixlane.auth.dependencies import Context
from fixlane.companies import queries
from fixlane.companies.schemas import MemberRead
from fixlane.core.database import Session
from fixlane.idempotency.routing import create_store_router

router = create_store_router("companies")


@router.get("/members")
async def list_members(session: Session, context: Context) -> list[MemberRead]:
    return await queries.list_members(session, context)
