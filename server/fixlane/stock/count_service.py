"""Submits an inventory count."""

from collections.abc import Mapping, Sequence
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import text
from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.auth.context import AuthContext
from fixlane.auth.permissions import Permission
from fixlane.core.clock import resolve_occurred_at
from fixlane.core.errors import InvalidFieldError
from fixlane.core.events import EventKind, publish_event
from fixlane.models.counts import CountLine, CountSession
from fixlane.models.stock import MovementKind, StockMovement
from fixlane.stock.count_queries import get_count
from fixlane.stock.count_schemas import CountLineCreate, CountSessionCreate, CountSessionResult
from fixlane.stock.ledger import lock_balances, record_movements
from fixlane.stock.queries import check_referenced_products

_SUM_LATER_MOVEMENTS = text("""
    SELECT line.product_id, (
        SELECT coalesce(sum(qty), 0) FROM stock_movement
        WHERE product_id = line.product_id
            AND store_id = :store_id
            AND occurred_at > line.counted_at
    ) AS qty
    FROM unnest(CAST(:product_ids AS uuid[]), CAST(:count_times AS timestamptz[]))
        AS line (product_id, counted_at)
""")


async def submit_count(
    session: AsyncSession, context: AuthContext, body: CountSessionCreate
) -> CountSessionResult:
    context.require_permission(Permission.COUNT_STOCK)
    store_id = context.require_single_store().id
    await _check_products(session, context, body.lines)
    lines = await _build_lines(session, store_id, body)
    applied_lines = [line for line in lines if not line.is_superseded]

    count = CountSession(
        id=body.id,
        store_id=store_id,
        user_id=context.user_id,
        submitted_at=resolve_occurred_at(body.occurred_at),
        line_count=len(lines),
        difference_count=sum(line.counted != line.expected for line in applied_lines),
    )
    session.add(count)
    await session.flush()
    session.add_all(lines)
    movements = [_build_movement(count, line) for line in applied_lines]
    stock_levels = await record_movements(session, movements)
    publish_event(session, EventKind.COUNTS, count.id)
    detail = await get_count(session, context, count.id)
    return CountSessionResult(**dict(detail), stock_levels=stock_levels)


async def _check_products(
    session: AsyncSession, context: AuthContext, lines: Sequence[CountLineCreate]
) -> None:
    product_ids_by_field = {
        f"lines.{index}.productId": line.product_id for index, line in enumerate(lines)
    }
    seen_product_ids = set()
    for field, product_id in product_ids_by_field.items():
        if product_id in seen_product_ids:
            detail = f"{field} {product_id} is already on an earlier line."
            raise InvalidFieldError(field, "duplicate_value", detail)
        seen_product_ids.add(product_id)
    await check_referenced_products(session, context, product_ids_by_field)


async def _build_lines(
    session: AsyncSession, store_id: UUID, body: CountSessionCreate
) -> list[CountLine]:
    """Lock the balances, and derive what each one was when its product was counted."""
    balances = await lock_balances(session, store_id, [line.product_id for line in body.lines])
    count_times = {
        line.product_id: resolve_occurred_at(line.counted_at or body.occurred_at)
        for line in body.lines
    }
    later_quantities = await _sum_later_movements(session, store_id, count_times)
    lines = []
    for position, line in enumerate(body.lines):
        balance, counted_at = balances[line.product_id], count_times[line.product_id]
        lines.append(
            CountLine(
                count_session_id=body.id,
                product_id=line.product_id,
                position=position,
                counted=line.counted,
                expected=balance.qty - later_quantities[line.product_id],
                counted_at=counted_at,
                is_superseded=balance.counted_at is not None and counted_at < balance.counted_at,
            )
        )
    return lines


async def _sum_later_movements(
    session: AsyncSession, store_id: UUID, count_times: Mapping[UUID, datetime]
) -> dict[UUID, Decimal]:
    parameters = {
        "store_id": store_id,
        "product_ids": list(count_times),
        "count_times": list(count_times.values()),
    }
    connection = await session.connection()
    rows = await connection.execute(_SUM_LATER_MOVEMENTS, parameters)
    return {row.product_id: row.qty for row in rows}


def _build_movement(count: CountSession, line: CountLine) -> StockMovement:
    """A line without a difference gets a movement of 0, which dates the latest count."""
    return StockMovement(
        product_id=line.product_id,
        store_id=count.store_id,
        kind=MovementKind.COUNT,
        qty=line.counted - line.expected,
        count_session_id=count.id,
        user_id=count.user_id,
        occurred_at=line.counted_at,
    )
