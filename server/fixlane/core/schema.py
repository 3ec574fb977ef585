"""The base class and the field types of request and response bodies, with their limits."""

from datetime import UTC, date, datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    EmailStr,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

from fixlane.core.money import MAX_CENTS

SCHEMA_CONFIG = ConfigDict(
    alias_generator=to_camel, validate_by_name=True, from_attributes=True, extra="forbid"
)


def _strip_trailing_zeros(value: Decimal) -> Decimal:
    """`decimal_places` ignores zeros, so it accepts 0e-99999, which PostgreSQL cannot store."""
    return Decimal(f"{value.normalize():f}")


# PostgreSQL cannot store a NUL character in text.
_NO_NUL = r"^[^\x00]*$"

ShortText = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=200, pattern=_NO_NUL)
]
OptionalShortText = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=200, pattern=_NO_NUL)
]
LongText = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=2000, pattern=_NO_NUL)
]
DocumentText = Annotated[str, StringConstraints(max_length=20_000, pattern=_NO_NUL)]
Email = Annotated[EmailStr, Field(max_length=254), AfterValidator(str.lower)]

Cents = Annotated[int, Field(ge=0, le=MAX_CENTS, strict=True)]
PositiveCents = Annotated[int, Field(gt=0, le=MAX_CENTS, strict=True)]
SignedCents = Annotated[int, Field(ge=-MAX_CENTS, le=MAX_CENTS, strict=True)]

JsonDecimal = Annotated[
    Decimal,
    PlainSerializer(float, return_type=float, when_used="json"),
    WithJsonSchema({"type": "number"}),
]
_QUANTITY_LIMIT = 1_000_000
# `WithJsonSchema` replaces the generated schema, so it has to state the bounds again.
_QUANTITY_SCHEMA = {"type": "number", "exclusiveMaximum": _QUANTITY_LIMIT}
Quantity = Annotated[
    JsonDecimal,
    Field(ge=0, lt=_QUANTITY_LIMIT, decimal_places=3),
    AfterValidator(_strip_trailing_zeros),
    WithJsonSchema(_QUANTITY_SCHEMA | {"minimum": 0}),
]
PositiveQuantity = Annotated[
    JsonDecimal,
    Field(gt=0, lt=_QUANTITY_LIMIT, decimal_places=3),
    AfterValidator(_strip_trailing_zeros),
    WithJsonSchema(_QUANTITY_SCHEMA | {"exclusiveMinimum": 0}),
]
Percentage = Annotated[
    Decimal, Field(ge=0, le=100, decimal_places=2), AfterValidator(_strip_trailing_zeros)
]

Instant = Annotated[
    AwareDatetime, Field(ge=datetime(2000, 1, 1, tzinfo=UTC), lt=datetime(2100, 1, 1, tzinfo=UTC))
]
CalendarDate = Annotated[date, Field(ge=date(2000, 1, 1), lt=date(2100, 1, 1))]


class Schema(BaseModel):
    """A JSON body: camelCase on the wire, snake_case in Python."""

    model_config = SCHEMA_CONFIG


class QueuedWrite(Schema):
    """A body that the phone may send long after the user acted."""

    occurred_at: Instant | None = None


class NamedReference(Schema):
    id: UUID
    name: str
