"""The routers of the account and company pages."""

from fixlane.web import (
    company_pages,
    data_pages,
    device_pages,
    invitation_pages,
    password_pages,
    sign_in_pages,
    sign_up_pages,
    store_pages,
    team_pages,
)

WEB_ROUTERS = (
    sign_in_pages.router,
    sign_up_pages.router,
    password_pages.router,
    invitation_pages.router,
    company_pages.router,
    store_pages.router,
    team_pages.router,
    device_pages.router,
    data_pages.router,
)
