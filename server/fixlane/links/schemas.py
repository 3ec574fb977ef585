from datetime import datetime

from fixlane.core.schema import Schema
from fixlane.models.links import ReadyMailStatus


class ClientLinkRead(Schema):
    url: str
    created_at: datetime
    # None while the order is open.
    expires_at: datetime | None


class ClientLinkState(Schema):
    link: ClientLinkRead | None


class ReadyMailRead(Schema):
    recipient: str
    status: ReadyMailStatus
    requested_at: datetime
    attempt_count: int
    sent_at: datetime | None


class ReadyMailState(Schema):
    mail: ReadyMailRead | None
