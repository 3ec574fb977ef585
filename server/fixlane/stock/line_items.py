"""The lines of an order, a quote or a sale: services, and parts from the catalog."""

from collections.abc import Iterable, Sequence
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator
from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.auth.context import AuthContext
from fixlane.core.errors import InvalidFieldError
from fixlane.core.money import MAX_CENTS, PricedLine, calculate_total
from fixlane.core.schema import PositiveQuantity, Schema, ShortText, SignedCents
from fixlane.models.orders import ItemKind
from fixlane.stock.queries import check_referenced_products

MAX_ITEM_COUNT = 200


class LineItem(Schema):
    id: UUID
    kind: ItemKind
    product_id: UUID | None = None
    description: ShortText
    qty: PositiveQuantity
    # Negative only on a service line that carries a discount.
    unit_price_cents: SignedCents

    @model_validator(mode="after")
    def check_kind(self) -> Self:
        is_part = self.kind == ItemKind.PART
        if is_part != (self.product_id is not None):
            raise ValueError("productId is required for a part and not allowed for a service")
        if is_part and self.unit_price_cents < 0:
            raise ValueError("unitPriceCents of a part cannot be negative")
        return self


LineItems = Annotated[list[LineItem], Field(max_length=MAX_ITEM_COUNT)]


async def check_item_products(
    session: AsyncSession, context: AuthContext, items: Sequence[LineItem]
) -> None:
    product_ids_by_field = {
        f"items.{index}.productId": item.product_id
        for index, item in enumerate(items)
        if item.product_id is not None
    }
    await check_referenced_products(session, context, product_ids_by_field)


def calculate_valid_total(lines: Iterable[PricedLine]) -> int:
    total_cents = calculate_total(lines)
    if not 0 <= total_cents <= MAX_CENTS:
        detail = f"items add up to {total_cents} cents, outside 0 to {MAX_CENTS}."
        raise InvalidFieldError("items", "total_out_of_range", detail)
    return total_cents
