"""Assembles the server."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.staticfiles import StaticFiles

from fixlane.api import create_api
from fixlane.core.database import create_engine, create_session_factory
from fixlane.core.database_errors import translate_connect_errors
from fixlane.core.error_handlers import register_error_handlers
from fixlane.core.mail import Mailer, SmtpMailer
from fixlane.core.request_logging import RequestLoggingMiddleware
from fixlane.core.settings import Settings, load_settings
from fixlane.jobs.scheduler import list_jobs, run_scheduler
from fixlane.links.pages import router as link_pages_router
from fixlane.web.body_limit import BodyLimitMiddleware
from fixlane.web.error_pages import register_error_pages
from fixlane.web.pages import WEB_ROUTERS

PAGE_ROUTERS = (*WEB_ROUTERS, link_pages_router)


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    jobs = list_jobs(app.state.session_factory, app.state.settings, app.state.mailer)
    async with run_scheduler(app.state.engine.url, jobs):
        yield
    await app.state.engine.dispose()


def create_app(settings: Settings, mailer: Mailer) -> FastAPI:
    app = create_api(manage_lifespan)
    app.state.settings = settings
    app.state.mailer = mailer
    app.state.engine = create_engine(settings)
    translate_connect_errors(app.state.engine)
    app.state.session_factory = create_session_factory(app.state.engine)
    app.state.read_session_factory = create_session_factory(
        app.state.engine.execution_options(isolation_level="AUTOCOMMIT")
    )
    for router in PAGE_ROUTERS:
        app.include_router(router, include_in_schema=False)
    app.mount("/static", StaticFiles(packages=[("fixlane.web", "static")]))
    register_error_handlers(app)
    register_error_pages(app)
    app.add_middleware(BodyLimitMiddleware)
    # The middleware that is added last runs first.
    app.add_middleware(RequestLoggingMiddleware)
    return app


def create_app_from_environment() -> FastAPI:
    settings = load_settings(Settings)
    app = create_app(settings, SmtpMailer(settings))
    # Otherwise each full garbage collection pauses the requests to traverse every imported object.
    gc.freeze()
    return app
