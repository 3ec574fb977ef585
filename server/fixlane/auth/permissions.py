"""The one table of what each role may do. Actions that are absent here are open to every role."""

from enum import StrEnum

from fixlane.models.companies import Role


class Permission(StrEnum):
    VIEW_ALL_ORDERS = "orders.viewAll"
    ASSIGN_ORDERS = "orders.assign"
    EDIT_ALL_TIME_ENTRIES = "timeEntries.editAll"
    EDIT_APPOINTMENTS = "appointments.edit"
    EDIT_CLIENTS = "clients.edit"
    EDIT_CALLS = "calls.edit"
    EDIT_QUOTES = "quotes.edit"
    EDIT_PRODUCTS = "products.edit"
    COUNT_STOCK = "counts.edit"
    CREATE_SALES = "sales.create"
    VIEW_ALL_SALES = "sales.viewAll"
    VIEW_RECEIVABLES = "receivables.view"
    EDIT_FINANCE = "finance.edit"
    EDIT_GOALS = "goals.edit"
    VIEW_CONSOLIDATED = "stores.consolidate"
    MANAGE_ALL_DEVICES = "devices.manageAll"
    MANAGE_COMPANY = "company.manage"


ROLE_PERMISSIONS: dict[Role, frozenset[Permission]] = {
    Role.OWNER: frozenset(Permission),
    Role.MANAGER: frozenset(Permission)
    - {Permission.MANAGE_ALL_DEVICES, Permission.MANAGE_COMPANY},
    Role.ATTENDANT: frozenset(
        {
            Permission.VIEW_ALL_ORDERS,
            Permission.ASSIGN_ORDERS,
            Permission.EDIT_APPOINTMENTS,
            Permission.EDIT_CLIENTS,
            Permission.EDIT_CALLS,
            Permission.EDIT_QUOTES,
            Permission.CREATE_SALES,
            Permission.VIEW_RECEIVABLES,
        }
    ),
    Role.TECHNICIAN: frozenset({Permission.COUNT_STOCK}),
}
