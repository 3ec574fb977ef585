"""A valid request body for each route of `routes.ROUTES` that takes one."""

from tests.access.scenario import REPORT_TEXT
from tests.auth.factories import NEW_PASSWORD
from tests.support import PASSWORD


def build_edit(name, old_value, new_value):
    return {"changes": {name: new_value}, "expected": {name: old_value}}


NEW_RECORD = {"id": "{new_id}"}
UNLOCK = {"password": PASSWORD}
PASSWORD_CHANGE = {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD}

CLIENT = NEW_RECORD | {"name": "Omar Reyes"}
CLIENT_EDIT = build_edit("address", None, "12 Mill Road")
EQUIPMENT = NEW_RECORD | {"type": "Dryer"}
EQUIPMENT_EDIT = build_edit("serial", None, "SN-1")

PRODUCT = NEW_RECORD | {"sku": "{new_id}", "name": "Door seal", "priceCents": 1500}
PRODUCT_EDIT = build_edit("priceCents", 3000, 3500)
RECEIPT = NEW_RECORD | {"productId": "{product}", "kind": "receipt", "qty": 1}
COUNT = NEW_RECORD | {"lines": [{"productId": "{product}", "counted": 4}]}
SERVICE = NEW_RECORD | {"name": "Cleaning", "priceCents": 2000}
SERVICE_EDIT = build_edit("priceCents", 5000, 5500)

ITEM = NEW_RECORD | {"kind": "service", "description": "Labor", "qty": 1, "unitPriceCents": 5000}
ITEM_EDIT = build_edit("qty", 1, 2)
ORDER = NEW_RECORD | {"clientId": "{client}", "equipment": EQUIPMENT, "fault": "Does not spin"}
ORDER_EDIT = build_edit("priority", "normal", "high")
STATUS = {"status": "in_repair", "expectedStatus": "open"}
REPORT = {"text": REPORT_TEXT, "expectedText": ""}
REPORT_LOCK = {"expectedText": REPORT_TEXT}
PHOTO_EDIT = build_edit("caption", None, "Before")
SIGNATURE = NEW_RECORD | {
    "kind": "intake",
    "orderId": "{order}",
    "totalCents": 3000,
    "signerName": "Helen Park",
    "width": 300,
    "height": 100,
    "strokes": [[[10, 80], [40, 20]]],
}

STOPWATCH_START = NEW_RECORD | {"orderId": "{order}", "startedAt": "2025-06-02T09:00:00Z"}
STOPWATCH_STOP = {"endedAt": "2025-06-02T10:00:00Z"}
TIME_ENTRY = NEW_RECORD | {"orderId": "{order}", "minutes": 30}
TIME_ENTRY_EDIT = build_edit("minutes", 30, 20)

APPOINTMENT = NEW_RECORD | {
    "userId": "{user}",
    "clientId": "{client}",
    "startAt": "2025-06-02T09:00:00Z",
    "endAt": "2025-06-02T10:00:00Z",
}
APPOINTMENT_EDIT = build_edit("endAt", "2025-06-02T10:00:00Z", "2025-06-02T11:00:00Z")
CHECK_OUT = {"outcome": "done"}

CALL = NEW_RECORD | {"clientId": "{client}", "subject": "Noisy dryer", "channel": "phone"}
CONTACT = NEW_RECORD | {"channel": "email", "note": "Sent the opening hours."}
QUOTE = NEW_RECORD | {"clientId": "{client}", "validUntil": "2099-12-31"}
QUOTE_EDIT = build_edit("discountCents", 0, 100)

ENTRY = NEW_RECORD | {
    "kind": "receivable",
    "clientId": "{client}",
    "description": "Maintenance plan",
    "amountCents": 20000,
    "dueDate": "2090-03-10",
}
SETTLEMENT = NEW_RECORD | {"amountCents": 100, "at": "2025-01-10", "method": "cash"}
CORRECTION = {"reason": "Entered by mistake"}
SALE = NEW_RECORD | {"clientId": "{client}", "items": [ITEM]}
GOAL = NEW_RECORD | {"userId": "{user}", "month": "2025-07", "targetCents": 100000}
