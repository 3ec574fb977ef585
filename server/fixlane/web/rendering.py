"""Renders `web/templates`. A template's `t(key, **values)` returns a translated text."""

from datetime import date, datetime, timedelta
from decimal import Decimal
from functools import cache, partial
from zoneinfo import ZoneInfo

from babel import dates, numbers
from fastapi import Request
from fastapi.responses import HTMLResponse, RedirectResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from fixlane.core.translation import Locale, load_catalog, translate_text
from fixlane.web.csrf import get_csrf_token, write_csrf_cookie

SECURITY_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": (
        "default-src 'self'; script-src 'none'; base-uri 'none'; form-action 'self'; "
        "frame-ancestors 'none'"
    ),
    # The address of a client's link or an invitation is a secret.
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    "X-Robots-Tag": "noindex",
}


def render_page(
    request: Request, locale: Locale, template_name: str, status_code: int = 200, **values: object
) -> HTMLResponse:
    template = _create_environment(locale).get_template(template_name)
    html = template.render(
        values,
        request=request,
        get_csrf_token=partial(get_csrf_token, request),
        # A redirect names what was done, as in `?done=saved`. Any other value shows nothing.
        done_notice=load_catalog(locale, "notices").get(request.query_params.get("done", "")),
    )
    response = HTMLResponse(html, status_code, SECURITY_HEADERS)
    write_csrf_cookie(request, response)
    return response


def redirect_to(path: str) -> RedirectResponse:
    return RedirectResponse(path, status_code=303)


def get_babel_locale(locale: Locale) -> str:
    return locale.replace("-", "_")


def format_money(cents: int, currency: str, locale: Locale) -> str:
    """`cents` is in the currency's minor unit, which is not always a hundredth."""
    amount = Decimal(cents).scaleb(-numbers.get_currency_precision(currency))
    return numbers.format_currency(amount, currency, locale=get_babel_locale(locale))


def format_number(value: Decimal | int, locale: Locale) -> str:
    return numbers.format_decimal(value, locale=get_babel_locale(locale))


def format_date(value: date, time_zone: str | None = None, *, locale: Locale) -> str:
    """Format a calendar date, or the date of an instant in `time_zone`."""
    if isinstance(value, datetime):
        value = value.astimezone(ZoneInfo(time_zone or "UTC"))
    return dates.format_date(value, "medium", get_babel_locale(locale))


def format_datetime(instant: datetime, time_zone: str, locale: Locale) -> str:
    time = dates.format_time(instant, "short", ZoneInfo(time_zone), get_babel_locale(locale))
    return f"{format_date(instant, time_zone, locale=locale)}, {time}"


def format_relative_time(offset: timedelta, locale: Locale) -> str:
    return dates.format_timedelta(
        offset, "minute", add_direction=True, locale=get_babel_locale(locale)
    )


@cache
def _create_environment(locale: Locale) -> Environment:
    environment = Environment(
        loader=PackageLoader("fixlane.web"),
        autoescape=True,
        undefined=StrictUndefined,
        trim_blocks=True,
        lstrip_blocks=True,
    )
    environment.globals.update(locale=locale, t=partial(translate_text, locale))
    environment.filters.update(
        money=partial(format_money, locale=locale),
        number=partial(format_number, locale=locale),
        date=partial(format_date, locale=locale),
        relative_time=partial(format_relative_time, locale=locale),
        datetime=partial(format_datetime, locale=locale),
    )
    return environment
