"""Time entries, photos and signatures of recent orders, and three weeks of visits."""

from datetime import timedelta
from math import cos, sin
from tempfile import TemporaryFile
from uuid import uuid4

from fastapi import UploadFile

from dev.demo.pictures import draw_circuit_board, draw_rating_plate
from dev.demo.state import DemoState, get_local_time
from dev.demo.visits import load_visits
from fixlane.auth.context import AuthContext
from fixlane.models.orders import OrderStatus
from fixlane.models.signatures import SignatureKind
from fixlane.orders.schemas import OrderDetail
from fixlane.photos.schemas import PhotoUpload
from fixlane.photos.service import add_photo
from fixlane.signatures.schemas import SignatureCreate
from fixlane.signatures.service import add_signature
from fixlane.time_entries.schemas import StopwatchStart, StopwatchStop, TimeEntryCreate
from fixlane.time_entries.service import add_manual_entry
from fixlane.time_entries.stopwatch_service import start_stopwatch, stop_stopwatch

HISTORY_DAY_COUNT = 8
UNSTARTED_STATUSES = (OrderStatus.OPEN, OrderStatus.CANCELLED)


async def load_field_work(demo: DemoState) -> None:
    first_names = {user.id: first_name for first_name, user in demo.users.items()}
    history_start = get_local_time(-HISTORY_DAY_COUNT, 0)
    for order in demo.orders:
        is_started = order.status not in UNSTARTED_STATUSES
        if order.technician_id is None or not is_started or order.created_at < history_start:
            continue
        context = demo.create_context(first_names[order.technician_id], order.store_id)
        await _log_time(demo, context, order)
        if order.status == OrderStatus.IN_REPAIR:
            await _add_photos(demo, context, order)
        if order.status in (OrderStatus.READY, OrderStatus.DELIVERED):
            await _add_intake_signature(demo, order)
    await load_visits(demo)


async def _log_time(demo: DemoState, context: AuthContext, order: OrderDetail) -> None:
    diagnosis = TimeEntryCreate(
        id=uuid4(),
        order_id=order.id,
        minutes=demo.random.choice([10, 15, 20]),
        occurred_at=order.created_at + timedelta(minutes=30),
    )
    await add_manual_entry(demo.session, context, diagnosis)
    started_at = order.created_at + timedelta(minutes=36)
    start = StopwatchStart(id=uuid4(), order_id=order.id, started_at=started_at)
    await start_stopwatch(demo.session, context, start)
    stop = StopwatchStop(ended_at=started_at + timedelta(minutes=demo.random.randint(18, 33)))
    await stop_stopwatch(demo.session, context, start.id, stop)


async def _add_photos(demo: DemoState, context: AuthContext, order: OrderDetail) -> None:
    contents = {
        "Rating plate": draw_rating_plate(order.equipment),
        "Control board, before the repair": draw_circuit_board(demo.random),
    }
    for index, (caption, content) in enumerate(contents.items()):
        with TemporaryFile() as file:
            file.write(content)
            file.seek(0)
            upload = PhotoUpload(
                id=uuid4(),
                file=UploadFile(file, size=len(content)),
                caption=caption,
                taken_at=order.created_at + timedelta(minutes=12 + index),
            )
            await add_photo(demo.session, context, demo.settings, order.id, upload)


async def _add_intake_signature(demo: DemoState, order: OrderDetail) -> None:
    frequency = demo.random.uniform(0.28, 0.4)
    loops = [
        (
            round(50 + step * 1.6 + 14 * cos(step * frequency)),
            round(80 + (44 - step / 5) * sin(step * frequency)),
        )
        for step in range(140)
    ]
    signature = SignatureCreate(
        id=uuid4(),
        kind=SignatureKind.INTAKE,
        order_id=order.id,
        signer_name=order.client.name,
        total_cents=order.total_cents,
        width=340,
        height=160,
        strokes=[loops, [(60, 138), (180, 126), (300, 122)]],
        occurred_at=order.created_at + timedelta(minutes=2),
    )
    await add_signature(demo.session, demo.create_context("sam", order.store_id), signature)
