import pytest
from PIL import ExifTags, Image

from fixlane.photos.limits import MAX_FILE_BYTES
from tests.photos.factories import download_image, encode_image, request_upload, upload_photo
from tests.support import read_problem

CHUNK_BYTES = 1024 * 1024


@pytest.mark.parametrize(
    ("size", "expected_size"), [((64, 48), (48, 64)), ((3200, 2400), (1920, 2560))]
)
async def test_image_is_rotated_upright(technician, order, size, expected_size):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    photo = await upload_photo(technician, order, encode_image(size, exif=exif))

    assert (await download_image(technician, photo)).size == expected_size
    assert (photo["width"], photo["height"]) == expected_size


async def test_image_with_malformed_exif_is_accepted(technician, order):
    content = encode_image(image_format="PNG", exif=b"Exif\0\0not a TIFF header")

    assert (await request_upload(technician, order, content)).status_code == 201


async def test_narrow_image_has_thumbnail(technician, order):
    photo = await upload_photo(technician, order, encode_image((6000, 1)))

    assert (await download_image(technician, photo, size="thumbnail")).size == (480, 1)


async def test_16_bit_gray_keeps_brightness(technician, order):
    content = encode_image(image_format="PNG", mode="I;16", color=128 * 257)

    image = await download_image(technician, await upload_photo(technician, order, content))

    assert image.getpixel((0, 0)) == (128, 128, 128)


@pytest.mark.parametrize("size", ["full", "thumbnail"])
async def test_metadata_is_stripped(technician, order, size):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSMapDatum: "private"}
    content = encode_image(exif=exif, comment=b"private", xmp=b"private", icc_profile=b"private")
    photo = await upload_photo(technician, order, content)

    response = await technician.get(f"/files/{photo['fileId']}", size=size)

    assert (content.count(b"private"), response.content.count(b"private")) == (4, 0)


async def test_thumbnail_keeps_aspect_ratio(technician, order):
    photo = await upload_photo(technician, order, encode_image((1600, 1200)))

    assert (await download_image(technician, photo, size="thumbnail")).size == (480, 360)


async def test_image_at_pixel_limit_is_scaled_down(technician, order):
    photo = await upload_photo(technician, order, encode_image((4000, 4000)))

    assert (await download_image(technician, photo)).size == (2560, 2560)


async def test_transparent_png_becomes_jpeg_on_white(technician, order):
    content = encode_image(image_format="PNG", mode="RGBA", color=(0, 0, 0, 0))

    image = await download_image(technician, await upload_photo(technician, order, content))

    assert (image.format, image.getpixel((0, 0))) == ("JPEG", (255, 255, 255))


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [("JPEG", "L"), ("JPEG", "CMYK"), ("PNG", "1"), ("PNG", "P"), ("PNG", "LA"), ("PNG", "I;16")],
)
async def test_color_mode_is_converted_to_rgb(technician, order, image_format, mode):
    content = encode_image((6000, 8), image_format, mode, color=0)

    image = await download_image(technician, await upload_photo(technician, order, content))

    assert image.mode == "RGB"


@pytest.mark.parametrize("size", [(4001, 4000), (14000, 14000), (1, 20001)])
async def test_image_over_pixel_limit_is_refused_before_decoding(technician, order, size):
    """The pixel data is cut off, so decoding would give `invalid_image`."""
    content = encode_image(size, "PNG", "1", color=0)[:50]

    response = await request_upload(technician, order, content)

    assert read_problem(response) == (422, "too_many_pixels")


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"<svg xmlns='http://www.w3.org/2000/svg'/>", id="svg"),
        pytest.param(encode_image(image_format="GIF"), id="gif"),
        pytest.param(encode_image((800, 600))[:2000], id="truncated"),
    ],
)
async def test_invalid_image_is_refused(technician, order, content):
    assert read_problem(await request_upload(technician, order, content)) == (422, "invalid_image")


async def test_file_at_size_limit_is_accepted(technician, order):
    content = encode_image().ljust(MAX_FILE_BYTES, b"\0")

    assert (await request_upload(technician, order, content)).status_code == 201


async def test_file_one_byte_over_size_limit_is_refused(technician, order):
    content = encode_image().ljust(MAX_FILE_BYTES + 1, b"\0")

    assert read_problem(await request_upload(technician, order, content)) == (422, "file_too_large")


async def test_declared_body_over_size_limit_is_refused(technician, order):
    response = await request_upload(technician, order, bytes(MAX_FILE_BYTES + CHUNK_BYTES))

    assert response.status_code == 413


async def test_chunked_body_is_not_read_past_size_limit(http, technician, order):
    sent_chunk_count = 0

    async def stream_body():
        nonlocal sent_chunk_count
        yield b'--part\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n'
        for _ in range(50):
            sent_chunk_count += 1
            yield bytes(CHUNK_BYTES)

    headers = technician.build_headers() | {"Content-Type": "multipart/form-data; boundary=part"}
    response = await http.post(
        f"/orders/{order['id']}/photos", content=stream_body(), headers=headers
    )

    assert (response.status_code, sent_chunk_count) == (413, 11)
