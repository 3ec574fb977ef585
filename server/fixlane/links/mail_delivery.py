"""Sends the queued "Your order is ready" mails, with retry and exponential backoff."""

import logging
from datetime import timedelta
from uuid import UUID

from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.core.clock import get_current_time
from fixlane.core.database import SessionFactory
from fixlane.core.errors import UnavailableError
from fixlane.core.events import EventKind, publish_event, send_pending_events
from fixlane.core.mail import Mail, Mailer
from fixlane.core.settings import Settings
from fixlane.core.translation import translate_text
from fixlane.links.service import LinkTarget, get_or_create_link
from fixlane.links.tokens import build_link_url
from fixlane.models.clients import Client, Equipment
from fixlane.models.companies import Company, Store
from fixlane.models.links import ReadyMail, ReadyMailStatus
from fixlane.models.orders import OrderStatus, ServiceOrder

# Longer than the SMTP timeout, so a mail that is being sent is not due for another worker.
FIRST_RETRY_DELAY = timedelta(minutes=1)
MAX_RETRY_DELAY = timedelta(hours=1)
# About seven days of attempts.
MAX_ATTEMPT_COUNT = 174
MAX_BATCH_SIZE = 100

logger = logging.getLogger(__name__)


async def send_due_mails(
    session_factory: SessionFactory, settings: Settings, mailer: Mailer
) -> None:
    """Attempt the mails that are due, longest overdue first. Concurrent calls are safe."""
    statement = (
        select(ReadyMail.order_id)
        .where(col(ReadyMail.next_attempt_at) <= get_current_time())
        .order_by(col(ReadyMail.next_attempt_at))
        .limit(MAX_BATCH_SIZE)
    )
    async with session_factory() as session:
        order_ids = (await session.exec(statement)).all()
    for order_id in order_ids:
        await send_ready_mail(session_factory, settings, mailer, order_id)


async def send_ready_mail(
    session_factory: SessionFactory, settings: Settings, mailer: Mailer, order_id: UUID
) -> None:
    """Attempt the mail of `order_id` if it is due. No connection is held during SMTP."""
    async with session_factory.begin() as session:
        mail = await _begin_attempt(session, settings, order_id)
    if mail is None:
        return
    try:
        await mailer.send_mail(mail)
    except UnavailableError:
        logger.warning("The ready mail of order %s was not accepted and stays queued.", order_id)
        return
    async with session_factory.begin() as session:
        await session.exec(
            update(ReadyMail)
            .where(col(ReadyMail.order_id) == order_id, col(ReadyMail.recipient) == mail.recipient)
            .values(status=ReadyMailStatus.SENT, sent_at=get_current_time(), next_attempt_at=None)
        )
        publish_event(session, EventKind.ORDERS, order_id)
        await send_pending_events(session)


def calculate_retry_delay(attempt_count: int) -> timedelta:
    max_factor = MAX_RETRY_DELAY // FIRST_RETRY_DELAY
    return FIRST_RETRY_DELAY * min(1 << (attempt_count - 1), max_factor)


async def _begin_attempt(session: AsyncSession, settings: Settings, order_id: UUID) -> Mail | None:
    """Schedule the next attempt before this one is made, so that a crash loses no mail."""
    current_time = get_current_time()
    statement = (
        select(ReadyMail, ServiceOrder, Client)
        .join_from(ReadyMail, ServiceOrder)
        .join_from(ServiceOrder, Client)
        .where(ReadyMail.order_id == order_id, col(ReadyMail.next_attempt_at) <= current_time)
        .with_for_update(of=ReadyMail, skip_locked=True)
    )
    row = (await session.exec(statement)).first()
    if row is None:
        return None
    ready_mail, order, client = row
    if order.status != OrderStatus.READY or client.email is None:
        ready_mail.status, ready_mail.next_attempt_at = ReadyMailStatus.CANCELLED, None
        return None
    if ready_mail.attempt_count >= MAX_ATTEMPT_COUNT:
        ready_mail.status, ready_mail.next_attempt_at = ReadyMailStatus.FAILED, None
        return None

    # An address that was corrected since the request replaces the queued one.
    ready_mail.recipient = client.email
    ready_mail.attempt_count += 1
    ready_mail.next_attempt_at = current_time + calculate_retry_delay(ready_mail.attempt_count)
    return await _build_mail(session, settings, order, client.email)


async def _build_mail(
    session: AsyncSession, settings: Settings, order: ServiceOrder, recipient: str
) -> Mail:
    store = await session.get_one(Store, order.store_id)
    company = await session.get_one(Company, store.company_id)
    equipment = await session.get_one(Equipment, order.equipment_id)
    target = LinkTarget(EventKind.ORDERS, order.id, includes_quotes=False)
    link = await get_or_create_link(session, target)
    contact_lines = [f"{company.name}, {store.name}", store.address, store.phone]
    values = {
        "company": company.name,
        "number": order.number,
        "equipment": " ".join(filter(None, [equipment.type, equipment.brand, equipment.model])),
        "url": build_link_url(settings, link.id),
        "contact": "\n".join(filter(None, contact_lines)),
    }
    return Mail(
        recipient=recipient,
        subject=translate_text(company.locale, "links.ready_subject", **values),
        body=translate_text(company.locale, "links.ready_body", **values),
    )
