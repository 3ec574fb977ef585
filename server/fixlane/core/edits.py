"""Field-level optimistic concurrency: edits to different fields of one record merge."""

from collections.abc import Mapping
from typing import Generic, Self, TypeVar

from pydantic import model_validator
from pydantic.alias_generators import to_camel

from fixlane.core.errors import ConflictError
from fixlane.core.schema import QueuedWrite, Schema

ChangesT = TypeVar("ChangesT", bound=Mapping[str, object])


class Edit(QueuedWrite, Generic[ChangesT]):
    """New values, and the old value that the user saw for each of them."""

    changes: ChangesT
    expected: ChangesT

    @model_validator(mode="after")
    def check_expected_fields(self) -> Self:
        if missing_fields := self.changes.keys() - self.expected.keys():
            raise ValueError(f"expected has no value for {_format_fields(missing_fields)}")
        return self


def resolve_changes(edit: Edit[ChangesT], current: Schema) -> dict[str, object]:
    """Return the changes that differ from `current`. Raise if one overwrites an unseen value."""
    changes = {name: new for name, new in edit.changes.items() if new != getattr(current, name)}
    if conflicts := {name for name in changes if edit.expected[name] != getattr(current, name)}:
        detail = f"The stored value differs from expected for {_format_fields(conflicts)}."
        raise ConflictError("edit_conflict", detail, current)
    return changes


def _format_fields(names: set[str]) -> str:
    return ", ".join(sorted(to_camel(name) for name in names))
