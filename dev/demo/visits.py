"""Visits of last week, this week and next week. Those that have ended are checked out."""

from datetime import datetime, timedelta
from uuid import uuid4

from dev.demo.state import DemoState, get_local_time
from fixlane.appointments.schemas import (
    AppointmentCreate,
    AppointmentRead,
    VisitCheckIn,
    VisitCheckOut,
)
from fixlane.appointments.service import check_in_visit, check_out_visit, create_appointment
from fixlane.core.clock import get_current_time
from fixlane.models.appointments import VisitOutcome
from fixlane.models.companies import Store
from fixlane.models.orders import ACTIVE_STATUSES

# The start hour and the length in minutes of each visit of a full day.
SLOTS = [(8.5, 60), (10.5, 45), (14, 90), (16.5, 60)]
INSTRUCTIONS = [None, None, "Call when you are ten minutes away.", "Use the side entrance."]
NOTES_BY_OUTCOME = {
    VisitOutcome.DONE: "Tested with the client. Working normally.",
    VisitOutcome.PARTIAL: "Found the fault. The part has to be ordered.",
    VisitOutcome.CLIENT_ABSENT: "Nobody answered. Left a card.",
}
SUNDAY = 6


async def load_visits(demo: DemoState) -> None:
    for day_offset in range(-13, 14):
        if day_offset != 0 and get_local_time(day_offset, 0).weekday() == SUNDAY:
            continue
        for technician in ("diego", "lena"):
            is_full_day = day_offset == 0 and technician == "diego"
            slots = SLOTS if is_full_day else demo.random.sample(SLOTS, demo.random.randint(1, 2))
            for hour, minutes in slots:
                store = demo.stores[0 if day_offset == 0 or demo.random.random() < 0.75 else 1]
                start_at = get_local_time(day_offset, hour)
                appointment = await _book_visit(demo, store, technician, start_at, minutes)
                # Today's last visit stays scheduled, so there is one to check in to at any hour.
                is_reserved = is_full_day and (hour, minutes) == SLOTS[-1]
                if appointment.end_at < get_current_time() and not is_reserved:
                    await _finish_visit(demo, technician, appointment)


async def _book_visit(
    demo: DemoState, store: Store, technician: str, start_at: datetime, minutes: int
) -> AppointmentRead:
    user_id = demo.users[technician].id
    orders = [
        order
        for order in demo.orders
        if (order.store_id, order.technician_id) == (store.id, user_id)
        and order.status in ACTIVE_STATUSES
        and order.created_at < start_at < order.created_at + timedelta(days=7)
    ]
    order = demo.random.choice(orders) if orders and demo.random.random() < 0.6 else None
    client = demo.random.choice([client for client in demo.clients if client.store_id == store.id])
    body = AppointmentCreate(
        id=uuid4(),
        user_id=user_id,
        client_id=order.client_id if order else client.id,
        order_id=order.id if order else None,
        start_at=start_at,
        end_at=start_at + timedelta(minutes=minutes),
        instructions=demo.random.choice(INSTRUCTIONS),
        occurred_at=order.created_at + timedelta(minutes=3) if order else None,
    )
    return await create_appointment(demo.session, demo.create_context("sam", store.id), body)


async def _finish_visit(demo: DemoState, technician: str, appointment: AppointmentRead) -> None:
    context = demo.create_context(technician, appointment.store_id)
    has_location = demo.random.random() < 0.85
    check_in = VisitCheckIn(
        lat=round(demo.random.uniform(41.62, 41.66), 5) if has_location else None,
        lng=round(demo.random.uniform(-70.91, -70.87), 5) if has_location else None,
        occurred_at=appointment.start_at + timedelta(minutes=demo.random.randint(-5, 10)),
    )
    await check_in_visit(demo.session, context, appointment.id, check_in)
    [outcome] = demo.random.choices(list(NOTES_BY_OUTCOME), weights=[7, 2, 1])
    check_out = VisitCheckOut(
        outcome=outcome,
        note=NOTES_BY_OUTCOME[outcome],
        occurred_at=appointment.end_at - timedelta(minutes=demo.random.randint(0, 15)),
    )
    await check_out_visit(demo.session, context, appointment.id, check_out)
