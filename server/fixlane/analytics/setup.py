"""What a new company has yet to create."""

from typing import Any

from sqlalchemy import Select, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.analytics.dashboard_schemas import SetupStep
from fixlane.analytics.goals import select_visible_goals
from fixlane.auth.context import AuthContext
from fixlane.auth.permissions import Permission
from fixlane.clients.queries import select_visible_clients
from fixlane.models.companies import User
from fixlane.orders.queries import select_visible_orders
from fixlane.stock.queries import select_visible_products


async def list_setup_steps(session: AsyncSession, context: AuthContext) -> list[SetupStep]:
    colleagues = select(User).where(
        col(User.company_id) == context.company_id, col(User.id) != context.user_id
    )
    candidates: list[tuple[SetupStep, Permission, Select[Any]]] = [
        ("team", Permission.MANAGE_COMPANY, colleagues),
        ("products", Permission.EDIT_PRODUCTS, select_visible_products(context)),
        ("clients", Permission.EDIT_CLIENTS, select_visible_clients(context)),
        ("orders", Permission.VIEW_ALL_ORDERS, select_visible_orders(context)),
        ("goal", Permission.EDIT_GOALS, select_visible_goals(context)),
    ]
    checks = {
        step: records.exists()
        for step, permission, records in candidates
        if context.has_permission(permission)
    }
    if not checks:
        return []
    results = (await session.execute(select(*checks.values()))).one()
    return [step for step, is_done in zip(checks, results, strict=True) if not is_done]
