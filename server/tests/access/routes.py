"""Who may call each route. The roles come from the product's rules, not from `ROLE_PERMISSIONS`."""

import json
from dataclasses import KW_ONLY, dataclass
from datetime import timedelta

from fixlane.core.clock import get_current_time, get_local_date
from fixlane.models.companies import Role
from tests.access import bodies
from tests.access.scenario import PLACEHOLDER

NOBODY = frozenset()
OWNER = frozenset({Role.OWNER})
MANAGERS = OWNER | {Role.MANAGER}
OFFICE = MANAGERS | {Role.ATTENDANT}
STOCK_COUNTERS = MANAGERS | {Role.TECHNICIAN}
EVERYONE = frozenset(Role)

TODAY = get_local_date(get_current_time(), "America/New_York")
PERIOD = f"dateFrom={TODAY}&dateTo={TODAY + timedelta(days=1)}"
SLOT = "startAt=2025-06-02T09:00:00Z&endAt=2025-06-02T10:00:00Z"


@dataclass
class Route:
    # The method and the URL, with the placeholders of `Scenario`.
    request_line: str
    # The roles that may call the route on their own records.
    roles: frozenset[Role]
    body: dict | None = None
    _: KW_ONLY
    # The roles that also reach a colleague's records. The default is all of `roles`.
    supervisors: frozenset[Role] = EVERYONE
    is_upload: bool = False
    # The company's stores share the catalog, so its reads ignore `X-Store-Id`.
    is_catalog_read: bool = False

    def __post_init__(self):
        self.method, self.url = self.request_line.split()
        self.supervisors &= self.roles
        placeholders = PLACEHOLDER.findall(self.url + json.dumps(self.body))
        self.record_names = set(placeholders) - {"new_id"}


def normalize_request_line(request_line):
    return PLACEHOLDER.sub("{}", request_line.partition("?")[0])


PUBLIC_ROUTES = [
    "GET /health",
    "POST /auth/login",
    "POST /auth/resend",
    "POST /auth/verify",
    "POST /auth/refresh",
    "POST /auth/password-reset",
    "POST /auth/password-reset/verify",
]

# These ignore `X-Store-Id`.
ACCOUNT_ROUTES = [
    Route("POST /auth/logout", EVERYONE),
    Route("POST /auth/unlock", EVERYONE, bodies.UNLOCK),
    Route("POST /auth/password", EVERYONE, bodies.PASSWORD_CHANGE),
    Route("GET /me", EVERYONE, supervisors=NOBODY),
    Route("GET /stores", EVERYONE, supervisors=NOBODY),
    Route("GET /devices", EVERYONE, supervisors=OWNER),
    Route("DELETE /devices/{device}", EVERYONE, supervisors=OWNER),
    Route("GET /notifications", EVERYONE, supervisors=NOBODY),
    Route("GET /notifications/unread-count", EVERYONE, supervisors=NOBODY),
    Route("POST /notifications/read", EVERYONE, {}),
    Route("GET /notifications/{notification}", EVERYONE, supervisors=NOBODY),
]

_CLIENT_AND_STOCK_ROUTES = [
    Route("GET /members", EVERYONE),
    Route("GET /clients", EVERYONE),
    Route("POST /clients", EVERYONE, bodies.CLIENT),
    Route("GET /clients/duplicates?phone=5550100", EVERYONE),
    Route("GET /clients/{client}", EVERYONE),
    Route("PATCH /clients/{client}", OFFICE, bodies.CLIENT_EDIT),
    Route("POST /clients/{client}/equipment", EVERYONE, bodies.EQUIPMENT),
    Route("PATCH /clients/{client}/equipment/{equipment}", OFFICE, bodies.EQUIPMENT_EDIT),
    Route("GET /equipment-history?equipmentId={equipment}", EVERYONE),
    Route("GET /products", EVERYONE, is_catalog_read=True),
    Route("POST /products", MANAGERS, bodies.PRODUCT),
    Route("GET /products/{product}", EVERYONE, is_catalog_read=True),
    Route("PATCH /products/{product}", MANAGERS, bodies.PRODUCT_EDIT),
    Route("GET /products/{product}/movements", EVERYONE),
    Route("POST /stock-movements", MANAGERS, bodies.RECEIPT),
    Route("GET /count-sessions", STOCK_COUNTERS),
    Route("POST /count-sessions", STOCK_COUNTERS, bodies.COUNT),
    Route("GET /count-sessions/{count}", STOCK_COUNTERS),
    Route("GET /services", EVERYONE, is_catalog_read=True),
    Route("POST /services", MANAGERS, bodies.SERVICE),
    Route("PATCH /services/{service}", MANAGERS, bodies.SERVICE_EDIT),
    Route("DELETE /services/{service}", MANAGERS),
]


def _build_assigned_route(request_line, body=None, **options):
    """A technician reaches only assigned records. The other roles reach the whole store's."""
    return Route(request_line, EVERYONE, body, supervisors=OFFICE, **options)


_FIELD_WORK_ROUTES = [
    Route("POST /orders", EVERYONE, bodies.ORDER),
    _build_assigned_route("GET /orders"),
    _build_assigned_route("GET /orders/count"),
    _build_assigned_route("GET /orders/{order}"),
    _build_assigned_route("PATCH /orders/{order}", bodies.ORDER_EDIT),
    _build_assigned_route("POST /orders/{order}/status", bodies.STATUS),
    _build_assigned_route("GET /orders/{order}/activity"),
    _build_assigned_route("POST /orders/{order}/items", bodies.ITEM),
    _build_assigned_route("PATCH /orders/{order}/items/{item}", bodies.ITEM_EDIT),
    _build_assigned_route("DELETE /orders/{order}/items/{item}"),
    _build_assigned_route("PUT /orders/{order}/report", bodies.REPORT),
    _build_assigned_route("POST /orders/{reported_order}/report/lock", bodies.REPORT_LOCK),
    _build_assigned_route("GET /orders/{order}/photos"),
    _build_assigned_route("POST /orders/{order}/photos", bodies.NEW_RECORD, is_upload=True),
    _build_assigned_route("PATCH /orders/{order}/photos/{photo}", bodies.PHOTO_EDIT),
    _build_assigned_route("DELETE /orders/{order}/photos/{photo}"),
    _build_assigned_route("GET /files/{file}"),
    _build_assigned_route("GET /orders/{order}/link"),
    _build_assigned_route("POST /orders/{order}/link"),
    _build_assigned_route("DELETE /orders/{order}/link"),
    _build_assigned_route("GET /orders/{ready_order}/ready-mail"),
    _build_assigned_route("POST /orders/{ready_order}/ready-mail"),
    _build_assigned_route("POST /signatures", bodies.SIGNATURE),
    _build_assigned_route("GET /orders/{order}/signatures"),
    _build_assigned_route("GET /appointments/{appointment}/signatures"),
    _build_assigned_route("GET /orders/{order}/time-entries"),
    _build_assigned_route("POST /time-entries", bodies.TIME_ENTRY),
    _build_assigned_route("POST /time-entries/start", bodies.STOPWATCH_START),
    Route("GET /time-entries/running", EVERYONE, supervisors=NOBODY),
    Route(
        "POST /time-entries/{stopwatch}/stop", EVERYONE, bodies.STOPWATCH_STOP, supervisors=MANAGERS
    ),
    Route(
        "PATCH /time-entries/{time_entry}", EVERYONE, bodies.TIME_ENTRY_EDIT, supervisors=MANAGERS
    ),
    Route("DELETE /time-entries/{time_entry}", EVERYONE, supervisors=MANAGERS),
    Route("POST /appointments", OFFICE, bodies.APPOINTMENT),
    Route("POST /appointments/{appointment}/cancel", OFFICE),
    _build_assigned_route("GET /appointments"),
    _build_assigned_route("GET /appointments/overlaps?userId={user}&" + SLOT),
    _build_assigned_route("GET /appointments/{appointment}"),
    _build_assigned_route("PATCH /appointments/{appointment}", bodies.APPOINTMENT_EDIT),
    _build_assigned_route("POST /appointments/{appointment}/check-in", {}),
    _build_assigned_route("POST /appointments/{visit}/check-out", bodies.CHECK_OUT),
]

_FRONT_DESK_ROUTES = [
    Route("GET /calls", OFFICE),
    Route("POST /calls", OFFICE, bodies.CALL),
    Route("GET /calls/{call}", OFFICE),
    Route("POST /calls/{call}/contacts", OFFICE, bodies.CONTACT),
    Route("POST /calls/{call}/close", OFFICE),
    Route("GET /quotes", EVERYONE),
    Route("POST /quotes", OFFICE, bodies.QUOTE),
    _build_assigned_route("GET /quotes/{quote}"),
    Route("PATCH /quotes/{quote}", OFFICE, bodies.QUOTE_EDIT),
    Route("POST /quotes/{quote}/send", OFFICE),
    Route("POST /quotes/{sent_quote}/approve", OFFICE),
    Route("POST /quotes/{sent_quote}/refuse", OFFICE),
    Route("POST /quotes/{approved_quote}/order", OFFICE, bodies.ORDER),
    Route("POST /quotes/{approved_order_quote}/apply", OFFICE),
    Route("GET /quotes/{quote}/link", OFFICE),
    Route("POST /quotes/{quote}/link", OFFICE),
    Route("DELETE /quotes/{quote}/link", OFFICE),
]

_MONEY_ROUTES = [
    Route("GET /finance-entries", OFFICE),
    Route("GET /finance-entries/totals", OFFICE),
    Route("GET /finance-entries/calendar?month=2090-03", OFFICE),
    Route("POST /finance-entries", MANAGERS, bodies.ENTRY),
    Route("GET /finance-entries/{receivable}", OFFICE),
    Route("POST /finance-entries/{receivable}/void", MANAGERS, bodies.CORRECTION),
    Route("POST /finance-entries/{receivable}/settlements", MANAGERS, bodies.SETTLEMENT),
    Route(
        "POST /finance-entries/{payable}/settlements/{settlement}/reversal",
        MANAGERS,
        bodies.CORRECTION,
    ),
    Route("POST /orders/{order}/deposits", MANAGERS, bodies.SETTLEMENT),
    Route("GET /orders/{order}/payments", OFFICE),
    Route("GET /sales", EVERYONE, supervisors=MANAGERS),
    Route("POST /sales", OFFICE, bodies.SALE),
    Route("GET /sales/{sale}", EVERYONE, supervisors=MANAGERS),
    Route("POST /sales/{sale}/void", MANAGERS, bodies.CORRECTION),
    Route("GET /dashboard", EVERYONE, supervisors=OFFICE),
    Route(f"GET /reports/sales?{PERIOD}", OFFICE, supervisors=MANAGERS),
    Route(f"GET /reports/commission?month={TODAY:%Y-%m}", EVERYONE, supervisors=NOBODY),
    Route("GET /goals?month=2025-06", EVERYONE, supervisors=MANAGERS),
    Route("POST /goals", MANAGERS, bodies.GOAL),
    Route("DELETE /goals/{goal}", MANAGERS),
]

STORE_ROUTES = _CLIENT_AND_STOCK_ROUTES + _FIELD_WORK_ROUTES + _FRONT_DESK_ROUTES + _MONEY_ROUTES
ROUTES = ACCOUNT_ROUTES + STORE_ROUTES
