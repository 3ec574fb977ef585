"""Hashes of passwords, codes and tokens. None of them is stored in clear text."""

import asyncio
import hmac
from concurrent.futures import ThreadPoolExecutor

from pwdlib import PasswordHash

from fixlane.core.settings import Settings

_password_hash = PasswordHash.recommended()

# Argon2 takes 64 MB and tens of milliseconds per call. One thread keeps it off the event loop
# and bounds the worker's memory.
_argon2_executor = ThreadPoolExecutor(max_workers=1)


async def hash_password(password: str) -> str:
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(_argon2_executor, _password_hash.hash, password)


async def verify_password(password: str, password_hash: str | None) -> bool:
    """A `password_hash` of None, for an unknown user, takes the same time and never matches."""
    if password_hash is None:
        await hash_password(password)
        return False
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(
        _argon2_executor, _password_hash.verify, password, password_hash
    )


def compute_keyed_hash(settings: Settings, purpose: str, value: str) -> str:
    """HMAC `value`. Different `purpose` strings give unrelated hashes of the same value."""
    key = settings.jwt_secret.get_secret_value().encode()
    return hmac.new(key, f"{purpose}:{value}".encode(), "sha256").hexdigest()
