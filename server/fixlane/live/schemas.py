from typing import Annotated, Literal
from uuid import UUID

from pydantic import StringConstraints

from fixlane.core.schema import Schema


class LiveCredentials(Schema):
    """The client's first message. A URL would leave the token in access logs."""

    access_token: Annotated[str, StringConstraints(max_length=2000)]
    store_id: UUID | Literal["all"]
