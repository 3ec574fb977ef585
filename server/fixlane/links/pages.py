"""The pages that a client opens from a link."""

from fastapi import APIRouter

from fixlane.web.routing import PageRoute

router = APIRouter(route_class=PageRoute)
