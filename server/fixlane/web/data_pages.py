"""The owner's import and export pages."""

from fixlane.web.routing import create_form_router

router = create_form_router("/data")
