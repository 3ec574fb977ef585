import socket

import pytest

from fixlane.core.errors import UnavailableError
from fixlane.core.mail import Mail, SmtpMailer
from tests.auth.factories import FailingMailer, override_state, request_login
from tests.support import read_problem


async def test_mail_failure_is_reported(monkeypatch, app, http, manager):
    override_state(monkeypatch, app, mailer=FailingMailer())

    assert read_problem(await request_login(http, manager.user.email)) == (503, "mail_unavailable")


async def test_no_connection_is_held_while_mailing(app, http, mailer, manager):
    connection_counts = []

    async def record_connection_count(_mail):
        connection_counts.append(app.state.engine.pool.checkedout())

    mailer.send_mail = record_connection_count

    await request_login(http, manager.user.email)

    assert connection_counts == [0]


async def test_unresponsive_smtp_server_times_out(monkeypatch, settings):
    monkeypatch.setattr("fixlane.core.mail.SMTP_TIMEOUT_SECONDS", 0.1)
    with socket.create_server(("127.0.0.1", 0)) as server:
        mailer = SmtpMailer(settings.model_copy(update={"smtp_port": server.getsockname()[1]}))

        with pytest.raises(UnavailableError):
            await mailer.send_mail(Mail("helen@example.com", "Subject", "Body"))
