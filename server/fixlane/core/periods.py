"""Calendar months and date ranges."""

from calendar import monthrange
from datetime import date
from typing import Annotated

from pydantic import StringConstraints

Month = Annotated[str, StringConstraints(pattern=r"^20[0-9]{2}-(0[1-9]|1[0-2])$")]


def parse_month(month: str) -> date:
    """Return the first day of `month`, given as YYYY-MM."""
    return date.fromisoformat(f"{month}-01")


def format_month(day: date) -> str:
    return f"{day:%Y-%m}"


def get_month_end(day: date) -> date:
    return day.replace(day=monthrange(day.year, day.month)[1])


def add_months(day: date, month_count: int) -> date:
    """Keep the day of the month, or use the last day of a shorter month."""
    year, month_index = divmod(day.year * 12 + day.month - 1 + month_count, 12)
    month_end = get_month_end(date(year, month_index + 1, 1))
    return month_end.replace(day=min(day.day, month_end.day))
