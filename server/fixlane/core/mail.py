"""Outgoing mail over SMTP."""

import asyncio
import logging
import smtplib
import ssl
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.core.errors import UnavailableError
from fixlane.core.events import send_pending_events
from fixlane.core.settings import Settings
from fixlane.core.translation import Locale, translate_text

SMTP_TIMEOUT_SECONDS = 10

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    body: str


class Mailer(Protocol):
    async def send_mail(self, mail: Mail) -> None:
        """Raise `UnavailableError` if the mail was not accepted."""


def compose_mail(locale: Locale, recipient: str, key: str, **values: object) -> Mail:
    """Build a mail from the texts `<key>_subject` and `<key>_body`."""
    subject = translate_text(locale, f"{key}_subject", **values)
    return Mail(recipient, subject, translate_text(locale, f"{key}_body", **values))


async def commit_and_send_mail(session: AsyncSession, mailer: Mailer, mail: Mail) -> None:
    """Commit first, so that a slow SMTP server holds no pooled connection and no row lock."""
    await send_pending_events(session)
    await session.commit()
    await mailer.send_mail(mail)


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    async def send_mail(self, mail: Mail) -> None:
        try:
            async with asyncio.timeout(SMTP_TIMEOUT_SECONDS):
                await asyncio.to_thread(self._send_message, self._build_message(mail))
        except OSError as error:
            logger.error("SMTP delivery through %s failed: %r", self._settings.smtp_host, error)
            raise UnavailableError("mail_unavailable", "The mail could not be sent.") from error

    def _build_message(self, mail: Mail) -> EmailMessage:
        message = EmailMessage()
        message["From"] = self._settings.smtp_sender
        message["To"] = mail.recipient
        # A subject can hold a name that a user typed, and a header cannot hold a line break.
        message["Subject"] = " ".join(mail.subject.split())
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=self._settings.public_url.host)
        message.set_content(mail.body)
        return message

    def _send_message(self, message: EmailMessage) -> None:
        settings = self._settings
        with self._open_connection() as connection:
            if settings.smtp_security == "starttls":
                connection.starttls(context=ssl.create_default_context())
            if settings.smtp_username:
                connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            connection.send_message(message)

    def _open_connection(self) -> smtplib.SMTP:
        host, port = self._settings.smtp_host, self._settings.smtp_port
        if self._settings.smtp_security == "tls":
            context = ssl.create_default_context()
            return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=context)
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)
