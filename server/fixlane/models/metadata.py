"""The metadata of every table, for Alembic."""

import importlib
import pkgutil

from sqlalchemy import MetaData
from sqlmodel import SQLModel

from fixlane import models


def load_metadata() -> MetaData:
    """Import each module of `fixlane.models`; a table registers itself on import."""
    for module in pkgutil.iter_modules(models.__path__, f"{models.__name__}."):
        importlib.import_module(module.name)
    return SQLModel.metadata
