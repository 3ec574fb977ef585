"""Verifies an uploaded image and has `converter` re-encode it."""

import asyncio
import subprocess
import sys
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import BinaryIO

from PIL import Image

from fixlane.core.errors import InvalidFieldError
from fixlane.photos import converter

MAX_FILE_BYTES = 10 * 1024 * 1024
MAX_PIXEL_COUNT = 16_000_000
# Resampling allocates memory per row and column, whatever the pixel count.
MAX_SIDE_LENGTH = 20_000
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
    _check_header(file)
    with TemporaryDirectory() as directory:
        paths = Path(directory, "full"), Path(directory, "thumbnail")
        result = subprocess.run(
            # `-P` keeps the working directory off the module path.
            [sys.executable, "-P", "-m", converter.__name__, *paths],
            stdin=file,
            stdout=subprocess.PIPE,
            timeout=CONVERSION_TIMEOUT_SECONDS,
        )
        if result.returncode == converter.INVALID_IMAGE_EXIT_STATUS:
            raise _create_invalid_image_error()
        result.check_returncode()
        width, height = map(int, result.stdout.split())
        return ProcessedImage(paths[0].read_bytes(), paths[1].read_bytes(), width, height)


def _check_header(file: BinaryIO) -> None:
    try:
        # `open` reads only the header.
        with Image.open(file, formats=converter.FORMATS) as image:
            if image.width * image.height > MAX_PIXEL_COUNT or max(image.size) > MAX_SIDE_LENGTH:
                raise Image.DecompressionBombError
    except Image.DecompressionBombError:
        detail = f"file has more than {MAX_PIXEL_COUNT} pixels, or {MAX_SIDE_LENGTH} on one side."
        raise InvalidFieldError("file", "too_many_pixels", detail) from None
    except converter.DECODING_ERRORS:
        raise _create_invalid_image_error() from None


def _create_invalid_image_error() -> InvalidFieldError:
    return InvalidFieldError("file", "invalid_image", "file is not a valid JPEG or PNG image.")
