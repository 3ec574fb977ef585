"""The token in a link's URL: the link's id and its HMAC, so the database holds no secret."""

import hmac
import re
from base64 import urlsafe_b64decode, urlsafe_b64encode
from uuid import UUID

from fixlane.auth.hashing import compute_keyed_hash
from fixlane.core.settings import Settings

PAGE_PATH = "/track"

_SIGNATURE_BYTE_COUNT = 16
_TOKEN_PATTERN = re.compile(r"[A-Za-z0-9_-]{43}")


def encode_link_token(settings: Settings, link_id: UUID) -> str:
    signature = bytes.fromhex(compute_keyed_hash(settings, "client-link", str(link_id)))
    token = urlsafe_b64encode(link_id.bytes + signature[:_SIGNATURE_BYTE_COUNT])
    return token.decode().rstrip("=")


def decode_link_token(settings: Settings, token: str) -> UUID | None:
    """Return the link's id, or None if `token` was not issued by this server."""
    if not _TOKEN_PATTERN.fullmatch(token):
        return None
    link_id = UUID(bytes=urlsafe_b64decode(f"{token}=")[:-_SIGNATURE_BYTE_COUNT])
    return link_id if hmac.compare_digest(token, encode_link_token(settings, link_id)) else None


def build_link_url(settings: Settings, link_id: UUID) -> str:
    base_url = str(settings.public_url).rstrip("/")
    return f"{base_url}{PAGE_PATH}/{encode_link_token(settings, link_id)}"
