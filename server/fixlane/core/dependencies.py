"""Route dependencies on the objects that `create_app` stores in the application state."""

from typing import Annotated

from fastapi import Depends
from starlette.requests import HTTPConnection

from fixlane.core.mail import Mailer
from fixlane.core.settings import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


async def get_mailer(connection: HTTPConnection) -> Mailer:
    mailer: Mailer = connection.app.state.mailer
    return mailer


AppSettings = Annotated[Settings, Depends(get_settings)]
AppMailer = Annotated[Mailer, Depends(get_mailer)]
