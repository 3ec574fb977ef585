from urllib.parse import urlsplit

from sqlmodel import update

from tests.support import read_json


async def share_link(caller, resource, record):
    """Return the path of the page of `record`. `resource` is `orders` or `quotes`."""
    link = read_json(await caller.post(f"/{resource}/{record['id']}/link"))
    return urlsplit(link["url"]).path


async def update_record(app, model, record_id, **values):
    async with app.state.session_factory.begin() as session:
        await session.exec(update(model).where(model.id == record_id).values(**values))
