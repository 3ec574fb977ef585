"""Has `converter` verify and re-encode an uploaded image."""

import asyncio
import subprocess
import sys
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import BinaryIO

from fixlane.core.errors import InvalidFieldError
from fixlane.photos.limits import (
    INVALID_IMAGE_EXIT_STATUS,
    MAX_PIXEL_COUNT,
    MAX_SIDE_LENGTH,
    TOO_MANY_PIXELS_EXIT_STATUS,
)

CONVERSION_TIMEOUT_SECONDS = 60

# Each thread waits for one converter process, so the thread count bounds their total memory.
_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="images")


@dataclass(frozen=True)
class ProcessedImage:
    content: bytes
    thumbnail_content: bytes
    width: int
    height: int


async def process_image(file: BinaryIO) -> ProcessedImage:
    return await asyncio.get_running_loop().run_in_executor(_executor, _process_image, file)


def _process_image(file: BinaryIO) -> ProcessedImage:
    """Decoding takes over 100 MB, which a separate process returns to the system when it exits."""
    with TemporaryDirectory() as directory:
        paths = Path(directory, "full"), Path(directory, "thumbnail")
        result = subprocess.run(
            # `-P` keeps the working directory off the module path.
            [sys.executable, "-P", "-m", "fixlane.photos.converter", *paths],
            stdin=file,
            stdout=subprocess.PIPE,
            timeout=CONVERSION_TIMEOUT_SECONDS,
        )
        _check_exit_status(result)
        width, height = map(int, result.stdout.split())
        return ProcessedImage(paths[0].read_bytes(), paths[1].read_bytes(), width, height)


def _check_exit_status(result: subprocess.CompletedProcess[bytes]) -> None:
    if result.returncode == TOO_MANY_PIXELS_EXIT_STATUS:
        detail = f"file has more than {MAX_PIXEL_COUNT} pixels, or {MAX_SIDE_LENGTH} on one side."
        raise InvalidFieldError("file", "too_many_pixels", detail)
    if result.returncode == INVALID_IMAGE_EXIT_STATUS:
        raise InvalidFieldError("file", "invalid_image", "file is not a valid JPEG or PNG image.")
    result.check_returncode()
