import re
from pathlib import Path
from string import Formatter

import pytest

import fixlane
from fixlane.core.translation import Locale, load_catalog

PACKAGE_DIRECTORY = Path(fixlane.__file__).parent
FEATURES = sorted({path.stem for path in PACKAGE_DIRECTORY.glob("locales/*/*.toml")})

TEXT_KEY = re.compile(r"""\b(?:t\(|translate_text\(\s*[\w.]+,)\s*["'](\w+\.\w+)["']\s*[,)]""")
MAIL_KEY = re.compile(r"""\bcompose_mail\(\s*[\w.]+,\s*[\w.]+,\s*"(\w+\.\w+)\"""")


def read_placeholders(locale, feature):
    return {
        name: {field for _, field, _, _ in Formatter().parse(text) if field}
        for name, text in load_catalog(locale, feature).items()
    }


def find_literal_keys():
    paths = [*PACKAGE_DIRECTORY.rglob("*.py"), *PACKAGE_DIRECTORY.rglob("*.html")]
    source = "\n".join(path.read_text(encoding="utf-8") for path in paths)
    mail_keys = {
        f"{key}_{part}" for key in MAIL_KEY.findall(source) for part in ("subject", "body")
    }
    return set(TEXT_KEY.findall(source)) | mail_keys


@pytest.mark.parametrize("feature", FEATURES)
@pytest.mark.parametrize("locale", [locale for locale in Locale if locale != Locale.ENGLISH])
def test_catalog_has_english_keys_and_placeholders(locale, feature):
    assert read_placeholders(locale, feature) == read_placeholders(Locale.ENGLISH, feature)


def test_every_key_in_source_is_defined():
    defined_keys = {
        f"{feature}.{name}"
        for feature in FEATURES
        for name in load_catalog(Locale.ENGLISH, feature)
    }

    assert find_literal_keys() - defined_keys == set()


def test_key_search_covers_templates_and_mails():
    assert {"web.sign_out", "auth.reset_body"} <= find_literal_keys()
