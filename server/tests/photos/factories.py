from io import BytesIO

from PIL import Image

from tests.factories import create_id
from tests.support import read_json


def encode_image(size=(64, 48), image_format="JPEG", mode="RGB", color="teal", **save_options):
    buffer = BytesIO()
    Image.new(mode, size, color).save(buffer, image_format, **save_options)
    return buffer.getvalue()


async def request_upload(caller, order, content=None, idempotency_key=None, **fields):
    file = ("photo.jpg", encode_image() if content is None else content, "image/jpeg")
    return await caller.request(
        "POST",
        f"/orders/{order['id']}/photos",
        idempotency_key,
        data={"id": create_id()} | fields,
        files={"file": file},
    )


async def upload_photo(caller, order, content=None, **options):
    return read_json(await request_upload(caller, order, content, **options))


async def download_image(caller, photo, **params):
    response = await caller.get(f"/files/{photo['fileId']}", **params)
    assert response.is_success, response.text
    return Image.open(BytesIO(response.content))


async def list_photos(caller, order):
    return read_json(await caller.get(f"/orders/{order['id']}/photos"))


def build_photo_url(photo):
    return f"/orders/{photo['orderId']}/photos/{photo['id']}"
