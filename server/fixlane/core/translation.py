"""Texts of mails and web pages, read from `locales/<locale>/<feature>.toml`."""

import tomllib
from enum import StrEnum
from functools import cache
from importlib.resources import files
from typing import Annotated

from fastapi import Depends, Request


class Locale(StrEnum):
    ENGLISH = "en"
    BRAZILIAN_PORTUGUESE = "pt-BR"


@cache
def load_catalog(locale: Locale, feature: str) -> dict[str, str]:
    path = files("fixlane") / "locales" / locale / f"{feature}.toml"
    return tomllib.loads(path.read_text(encoding="utf-8"))


def translate_text(locale: Locale, key: str, **values: object) -> str:
    """`key` is `<feature>.<name>`. `values` fill the text's `{placeholders}`."""
    feature, name = key.split(".")
    return load_catalog(locale, feature)[name].format(**values)


async def get_request_locale(request: Request) -> Locale:
    is_portuguese = request.headers.get("Accept-Language", "").lower().startswith("pt")
    return Locale.BRAZILIAN_PORTUGUESE if is_portuguese else Locale.ENGLISH


RequestLocale = Annotated[Locale, Depends(get_request_locale)]
