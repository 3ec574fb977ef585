"""Creates many clients at once, for imports."""

from collections.abc import Sequence

from sqlalchemy import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.auth.context import AuthContext
from fixlane.auth.permissions import Permission
from fixlane.clients.schemas import ClientCreate
from fixlane.clients.service import build_client_search_text
from fixlane.core.clock import get_current_time
from fixlane.models.clients import Client


async def create_clients(
    session: AsyncSession, context: AuthContext, bodies: Sequence[ClientCreate]
) -> None:
    """Publishes no event. The caller publishes one for the whole import."""
    context.require_permission(Permission.EDIT_CLIENTS)
    store_id, created_at = context.require_single_store().id, get_current_time()
    rows = [
        {
            **body.model_dump(exclude={"occurred_at"}),
            "store_id": store_id,
            "search_text": build_client_search_text(body.name, body.tax_id, body.phone),
            "created_at": created_at,
        }
        for body in bodies
    ]
    if rows:
        await (await session.connection()).execute(insert(Client), rows)
