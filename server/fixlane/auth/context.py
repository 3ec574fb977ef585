"""Who is calling, and which stores the request covers."""

from dataclasses import dataclass
from functools import cached_property
from uuid import UUID

from sqlalchemy import ColumnElement, exists
from sqlmodel import and_, col, or_

from fixlane.auth.permissions import ROLE_PERMISSIONS, Permission
from fixlane.core.errors import ForbiddenError, NotFoundError, ProblemError
from fixlane.models.companies import Role, Store, StoreMembership, User

CONSOLIDATED_VIEW = "all"

# Joins `User` to each `Store` that the user may access.
USER_HAS_STORE_ACCESS: ColumnElement[bool] = and_(
    col(Store.company_id) == User.company_id,
    or_(
        col(User.role) == Role.OWNER,
        exists().where(
            col(StoreMembership.user_id) == User.id, col(StoreMembership.store_id) == Store.id
        ),
    ),
)


@dataclass(frozen=True)
class StoreScope:
    id: UUID
    time_zone: str


@dataclass(frozen=True)
class AuthContext:
    user_id: UUID
    company_id: UUID
    role: Role
    accessible_stores: tuple[StoreScope, ...]
    # The `X-Store-Id` header: a store id, `all`, or None on account routes.
    store_selection: str | None
    # None when the command line acts as the user.
    device_id: UUID | None = None

    @cached_property
    def stores(self) -> tuple[StoreScope, ...]:
        """The stores that reads cover: the selected one, or all in the consolidated view."""
        if self.store_selection is None:
            raise ProblemError("store_required", "The X-Store-Id header is required.")
        if self.store_selection == CONSOLIDATED_VIEW:
            self.require_permission(Permission.VIEW_CONSOLIDATED)
            return self.accessible_stores
        for store in self.accessible_stores:
            if str(store.id) == self.store_selection.lower():
                return (store,)
        raise NotFoundError("Store", self.store_selection)

    @property
    def store_ids(self) -> list[UUID]:
        return [store.id for store in self.stores]

    @property
    def accessible_store_ids(self) -> list[UUID]:
        return [store.id for store in self.accessible_stores]

    def require_single_store(self) -> StoreScope:
        """Return the store that a write goes to. The consolidated view is read-only."""
        if self.store_selection == CONSOLIDATED_VIEW:
            raise ForbiddenError("consolidated_read_only", "X-Store-Id: all accepts only GET.")
        return self.stores[0]

    def has_permission(self, permission: Permission) -> bool:
        return permission in ROLE_PERMISSIONS[self.role]

    def require_permission(self, permission: Permission) -> None:
        if not self.has_permission(permission):
            raise ForbiddenError("not_permitted", f"Role {self.role} lacks {permission}.")
