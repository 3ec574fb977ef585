"""Barcode comparison. The app has the same rule; `rule-cases.json` tests both."""

import re

_GTIN = re.compile(r"[0-9]{8}|[0-9]{12,14}")
_GTIN_KEY_LENGTH = 14


def normalize_barcode(barcode: str) -> str:
    """Return the key by which `barcode` is compared.

    A GTIN (EAN-8, UPC-A, EAN-13 or GTIN-14, with a valid check digit) is padded with zeros to 14
    digits, so a UPC-A equals its EAN-13 form. Any other code is its own key.
    """
    if _GTIN.fullmatch(barcode) and _has_valid_check_digit(barcode):
        return barcode.zfill(_GTIN_KEY_LENGTH)
    return barcode


def _has_valid_check_digit(digits: str) -> bool:
    """The GS1 checksum: from the right, the digits have the weights 1, 3, 1, 3 and so on."""
    checksum = sum(
        int(digit) * (3 if index % 2 else 1) for index, digit in enumerate(reversed(digits))
    )
    return checksum % 10 == 0
