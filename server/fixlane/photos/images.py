"""Verifies an uploaded image and re-encodes it as upright JPEG files without metadata."""

import asyncio
import struct
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from dataclasses import dataclass
from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageOps

from fixlane.core.errors import InvalidFieldError

MAX_FILE_BYTES = 10 * 1024 * 1024
MAX_PIXEL_COUNT = 16_000_000
# Resampling allocates memory per row and column, whatever the pixel count.
MAX_SIDE_LENGTH = 20_000
STORED_SIDE_LENGTH = 2560
THUMBNAIL_SIDE_LENGTH = 480
JPEG_QUALITY = 85

# Processing one image takes up to about 200 MB, so the thread count bounds the total.
_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="images")

# Pillow's parsers raise all of these on malformed pixel data or EXIF.
_DECODING_ERRORS = (
    AttributeError,
    LookupError,
    OSError,
    SyntaxError,
    TypeError,
    ValueError,
    struct.error,
)


@dataclass(frozen=True)
class ProcessedImage:
    content: bytes
    thumbnail_content: bytes
    width: int
    height: int


async def process_image(file: BinaryIO) -> ProcessedImage:
    return await asyncio.get_running_loop().run_in_executor(_executor, _process_image, file)


def _process_image(file: BinaryIO) -> ProcessedImage:
    try:
        image = _decode_image(file)
    except Image.DecompressionBombError:
        detail = f"file has more than {MAX_PIXEL_COUNT} pixels, or {MAX_SIDE_LENGTH} on one side."
        raise InvalidFieldError("file", "too_many_pixels", detail) from None
    except _DECODING_ERRORS:
        detail = "file is not a valid JPEG or PNG image."
        raise InvalidFieldError("file", "invalid_image", detail) from None
    thumbnail = _scale_down(image, THUMBNAIL_SIDE_LENGTH)
    return ProcessedImage(_encode_jpeg(image), _encode_jpeg(thumbnail), image.width, image.height)


def _decode_image(file: BinaryIO) -> Image.Image:
    """Return a new RGB image that has the pixels of `file` and none of its metadata."""
    # `open` reads only the header.
    with Image.open(file, formats=("JPEG", "PNG")) as source:
        if source.width * source.height > MAX_PIXEL_COUNT or max(source.size) > MAX_SIDE_LENGTH:
            raise Image.DecompressionBombError
        pixels = _scale_down(source, STORED_SIDE_LENGTH)
    # `resize` copies the EXIF block, so the rotation can run on the smaller image.
    # A malformed block is discarded with the other metadata, so it does not refuse the photo.
    with suppress(*_DECODING_ERRORS):
        ImageOps.exif_transpose(pixels, in_place=True)
    if pixels.mode == "I;16":
        # `convert` clips 16-bit samples instead of scaling them.
        pixels = pixels.point(lambda sample: sample / 257)
    pixels = pixels.convert("RGBA")
    image = Image.new("RGB", pixels.size, "white")
    image.paste(pixels, mask=pixels)
    return image


def _scale_down(image: Image.Image, side_length: int) -> Image.Image:
    """`Image.thumbnail` would round the short side of a very narrow image to zero."""
    scale = min(1, side_length / max(image.size))
    return image.resize((max(1, round(image.width * scale)), max(1, round(image.height * scale))))


def _encode_jpeg(image: Image.Image) -> bytes:
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=JPEG_QUALITY)
    return buffer.getvalue()
