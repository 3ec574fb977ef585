from typing import Annotated

from fastapi import Query

from fixlane.auth.dependencies import Context
from fixlane.core.database import Session
from fixlane.idempotency.routing import create_store_router
from fixlane.orders import warranty_queries
from fixlane.orders.warranty_schemas import EquipmentHistory, EquipmentHistoryQuery

router = create_store_router("warranty")


@router.get("/equipment-history")
async def get_equipment_history(
    session: Session, context: Context, query: Annotated[EquipmentHistoryQuery, Query()]
) -> EquipmentHistory:
    return await warranty_queries.get_equipment_history(session, context, query)
