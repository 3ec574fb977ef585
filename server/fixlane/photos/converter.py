"""A program that re-encodes the image on standard input as upright JPEG files without metadata.

Usage: `python -m fixlane.photos.converter FULL_PATH THUMBNAIL_PATH`. It prints the stored size.
It imports only Pillow, so that it starts quickly.
"""

import struct
import sys
from contextlib import closing, suppress
from typing import BinaryIO

from PIL import Image, ImageOps

from fixlane.photos.limits import (
    INVALID_IMAGE_EXIT_STATUS,
    MAX_PIXEL_COUNT,
    MAX_SIDE_LENGTH,
    TOO_MANY_PIXELS_EXIT_STATUS,
)

FORMATS = ("JPEG", "PNG")
STORED_SIDE_LENGTH = 2560
THUMBNAIL_SIDE_LENGTH = 480
JPEG_QUALITY = 85
# Pillow's parsers raise all of these on malformed pixel data or EXIF.
DECODING_ERRORS = (
    AttributeError,
    LookupError,
    OSError,
    SyntaxError,
    TypeError,
    ValueError,
    struct.error,
)

_STRIP_HEIGHT = 64


def convert_image(file: BinaryIO, full_path: str, thumbnail_path: str) -> None:
    try:
        image = _decode_image(file)
    except Image.DecompressionBombError:
        sys.exit(TOO_MANY_PIXELS_EXIT_STATUS)
    except DECODING_ERRORS:
        sys.exit(INVALID_IMAGE_EXIT_STATUS)
    image.save(full_path, "JPEG", quality=JPEG_QUALITY)
    thumbnail = image.resize(_scale_size(image, THUMBNAIL_SIDE_LENGTH))
    thumbnail.save(thumbnail_path, "JPEG", quality=JPEG_QUALITY)
    print(*image.size)


def _decode_image(file: BinaryIO) -> Image.Image:
    """Return a new RGB image that has the pixels of `file` and none of its metadata."""
    with closing(Image.open(file, formats=FORMATS)) as source:
        # `open` has read only the header.
        if source.width * source.height > MAX_PIXEL_COUNT or max(source.size) > MAX_SIDE_LENGTH:
            raise Image.DecompressionBombError
        width, height = _scale_size(source, STORED_SIDE_LENGTH)
        # Converting the whole image at once would hold several copies of 64 MB.
        image = Image.new("RGB", (width, source.height))
        for top in range(0, source.height, _STRIP_HEIGHT):
            strip = source.crop((0, top, source.width, min(top + _STRIP_HEIGHT, source.height)))
            image.paste(_flatten_image(strip).resize((width, strip.height)), (0, top))
        image.info = source.info
    image = image.resize((width, height))

    # A malformed EXIF block is discarded with the other metadata, so it does not refuse the photo.
    with suppress(*DECODING_ERRORS):
        ImageOps.exif_transpose(image, in_place=True)
    image.info = {}
    return image


def _flatten_image(image: Image.Image) -> Image.Image:
    """Return `image` in RGB, on a white background."""
    if image.mode == "I;16":
        # `convert` clips 16-bit samples instead of scaling them.
        image = image.point(lambda sample: sample / 257)
    pixels = image.convert("RGBA")
    background = Image.new("RGB", image.size, "white")
    background.paste(pixels, mask=pixels)
    return background


def _scale_size(image: Image.Image, side_length: int) -> tuple[int, int]:
    """`Image.thumbnail` would round the short side of a very narrow image to zero."""
    scale = min(1, side_length / max(image.size))
    return max(1, round(image.width * scale)), max(1, round(image.height * scale))


if __name__ == "__main__":
    convert_image(sys.stdin.buffer, *sys.argv[1:])
