from uuid import UUID

from fixlane.auth.dependencies import Context
from fixlane.core.database import Session
from fixlane.idempotency.routing import create_store_router
from fixlane.signatures import queries, service
from fixlane.signatures.schemas import SignatureCreate, SignatureRead

router = create_store_router("signatures")


@router.post("/signatures", status_code=201)
async def create_signature(
    session: Session, context: Context, body: SignatureCreate
) -> SignatureRead:
    return await service.add_signature(session, context, body)


@router.get("/orders/{order_id}/signatures")
async def list_order_signatures(
    session: Session, context: Context, order_id: UUID
) -> list[SignatureRead]:
    return await queries.list_order_signatures(session, context, order_id)


@router.get("/appointments/{appointment_id}/signatures")
async def list_appointment_signatures(
    session: Session, context: Context, appointment_id: UUID
) -> list[SignatureRead]:
    return await queries.list_appointment_signatures(session, context, appointment_id)
