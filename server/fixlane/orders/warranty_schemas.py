from datetime import date, datetime
from typing import Self
from uuid import UUID

from pydantic import model_validator

from fixlane.clients.schemas import ClientRead, EquipmentRead
from fixlane.core.schema import Schema, ShortText
from fixlane.models.orders import OrderStatus


class EquipmentHistoryQuery(Schema):
    equipment_id: UUID | None = None
    serial: ShortText | None = None

    @model_validator(mode="after")
    def check_identifier(self) -> Self:
        if (self.equipment_id is None) == (self.serial is None):
            raise ValueError("exactly one of equipmentId and serial is required")
        return self


class EquipmentMatch(EquipmentRead):
    client: ClientRead


class EarlierRepair(Schema):
    id: UUID
    number: int
    store_id: UUID
    equipment_id: UUID
    fault: str
    status: OrderStatus
    status_changed_at: datetime
    total_cents: int
    warranty_order_id: UUID | None
    warranty_until: date | None
    created_at: datetime


class EquipmentHistory(Schema):
    equipment: list[EquipmentMatch]
    repairs: list[EarlierRepair]
    # The latest delivered repair whose warranty covers today.
    covering_repair: EarlierRepair | None
