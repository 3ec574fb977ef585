"""Assembles the server."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.staticfiles import StaticFiles

from fixlane.api import create_api
from fixlane.core.database import create_engine, create_session_factory
from fixlane.core.error_handlers import register_error_handlers
from fixlane.core.mail import Mailer, SmtpMailer
from fixlane.core.settings import Settings, load_settings
from fixlane.links.pages import router as link_pages_router
from fixlane.web.data_pages import router as data_pages_router

PAGE_ROUTERS = (data_pages_router, link_pages_router)


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    yield
    await app.state.engine.dispose()


def create_app(settings: Settings, mailer: Mailer) -> FastAPI:
    app = create_api(manage_lifespan)
    app.state.settings = settings
    app.state.mailer = mailer
    app.state.engine = create_engine(settings)
    app.state.session_factory = create_session_factory(app.state.engine)
    for router in PAGE_ROUTERS:
        app.include_router(router, include_in_schema=False)
    app.mount("/static", StaticFiles(packages=[("fixlane.web", "static")]))
    register_error_handlers(app)
    return app


def create_app_from_environment() -> FastAPI:
    settings = load_settings(Settings)
    return create_app(settings, SmtpMailer(settings))
