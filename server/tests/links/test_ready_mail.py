import asyncio
import re
from datetime import timedelta
from uuid import uuid4

import pytest

from fixlane.core.errors import UnavailableError
from fixlane.core.translation import Locale
from fixlane.links import mail_delivery
from fixlane.models.clients import Client
from fixlane.models.companies import Company
from tests.factories import change_status, create_client, create_order, make_order_ready
from tests.links.factories import advance_clock, update_record
from tests.support import read_json, read_problem


class FailingMailer:
    async def send_mail(self, mail):
        raise UnavailableError("mail_unavailable", "The mail could not be sent.")


@pytest.fixture
def email():
    return f"{uuid4().hex}@example.com"


@pytest.fixture
async def order(manager, email):
    client = await create_client(manager, email=email)
    return await make_order_ready(manager, await create_order(manager, clientId=client["id"]))


@pytest.fixture
async def unsent_order(app, mailer, manager, order):
    """An order whose mail was queued during an SMTP outage."""
    app.state.mailer = FailingMailer()
    read_json(await queue_mail(manager, order))
    app.state.mailer = mailer
    return order


async def queue_mail(caller, order):
    return await caller.post(f"/orders/{order['id']}/ready-mail")


async def get_mail(caller, order):
    return read_json(await caller.get(f"/orders/{order['id']}/ready-mail"))["mail"]


async def run_job(app, mailer):
    await mail_delivery.send_due_mails(app.state.session_factory, app.state.settings, mailer)


def count_mails(mailer, recipient):
    return sum(mail.recipient == recipient for mail in mailer.mails)


async def test_mail_is_sent_right_after_the_request(manager, order, mailer, email):
    await queue_mail(manager, order)

    assert [mail.recipient for mail in mailer.mails] == [email]
    assert (await get_mail(manager, order))["status"] == "sent"


async def test_mailed_link_opens_the_order_page(http, manager, order, mailer):
    await queue_mail(manager, order)

    page = await http.get(re.search(r"/track/\S+", mailer.mails[0].body)[0])

    assert "Your order is ready" in page.text


async def test_mail_is_in_the_company_language(app, company, manager, order, mailer):
    await update_record(app, Company, company.record.id, locale=Locale.BRAZILIAN_PORTUGUESE)

    await queue_mail(manager, order)

    assert mailer.mails[0].subject == "Test Repairs: sua ordem de serviço nº 1 está pronta"


async def test_repeated_request_sends_one_mail(manager, order, mailer):
    await asyncio.gather(queue_mail(manager, order), queue_mail(manager, order))
    await queue_mail(manager, order)

    assert len(mailer.mails) == 1


async def test_request_after_an_email_change_sends_again(app, manager, order, mailer):
    await queue_mail(manager, order)
    await update_record(app, Client, order["client"]["id"], email="corrected@example.com")

    await queue_mail(manager, order)

    assert mailer.mails[-1].recipient == "corrected@example.com"


async def test_order_that_is_not_ready_is_refused(manager):
    response = await queue_mail(manager, await create_order(manager))

    assert read_problem(response) == (409, "order_not_ready")


async def test_client_without_email_is_refused(manager):
    order = await make_order_ready(manager, await create_order(manager))

    assert read_problem(await queue_mail(manager, order)) == (422, "client_has_no_email")


async def test_technician_cannot_mail_an_unassigned_order(technician, order):
    assert read_problem(await queue_mail(technician, order)) == (404, "not_found")


async def test_outage_keeps_the_mail_pending(manager, unsent_order):
    mail = await get_mail(manager, unsent_order)

    assert (mail["status"], mail["attemptCount"]) == ("pending", 1)


async def test_job_waits_for_the_retry_delay(app, unsent_order, mailer, email):
    await run_job(app, mailer)

    assert count_mails(mailer, email) == 0


async def test_concurrent_jobs_send_a_due_mail_once(app, unsent_order, mailer, email):
    with advance_clock(minutes=2):
        await asyncio.gather(*(run_job(app, mailer) for _ in range(3)))

    assert count_mails(mailer, email) == 1


async def test_job_cancels_the_mail_of_a_delivered_order(app, manager, unsent_order, mailer, email):
    await change_status(manager, unsent_order, "delivered", expectedTotalCents=0)

    with advance_clock(minutes=2):
        await run_job(app, mailer)

    assert count_mails(mailer, email) == 0
    assert (await get_mail(manager, unsent_order))["status"] == "cancelled"


async def test_mail_fails_after_the_last_attempt(app, manager, unsent_order, monkeypatch):
    monkeypatch.setattr(mail_delivery, "MAX_ATTEMPT_COUNT", 1)

    with advance_clock(minutes=2):
        await run_job(app, FailingMailer())

    assert (await get_mail(manager, unsent_order))["status"] == "failed"


@pytest.mark.parametrize(("attempt_count", "minutes"), [(1, 1), (2, 2), (6, 32), (174, 60)])
def test_retry_delay_doubles_up_to_an_hour(attempt_count, minutes):
    assert mail_delivery.calculate_retry_delay(attempt_count) == timedelta(minutes=minutes)
