from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from fixlane.core.database import Session, TransactionRoute
from fixlane.core.schema import Schema

router = APIRouter(route_class=TransactionRoute, tags=["health"])


class Health(Schema):
    status: Literal["ok"]


@router.get("/health")
async def get_health(session: Session) -> Health:
    await session.exec(select(1))
    return Health(status="ok")
