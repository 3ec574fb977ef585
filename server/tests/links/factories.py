import re
from datetime import timedelta
from urllib.parse import parse_qsl, urlsplit

import time_machine
from sqlmodel import update

from fixlane.core.clock import get_current_time
from tests.support import read_json


async def share_link(caller, resource, record):
    """Return the path of the page of `record`. `resource` is `orders` or `quotes`."""
    link = read_json(await caller.post(f"/{resource}/{record['id']}/link"))
    return urlsplit(link["url"]).path


async def update_record(app, model, record_id, **values):
    async with app.state.session_factory.begin() as session:
        await session.exec(update(model).where(model.id == record_id).values(**values))


def advance_clock(**duration):
    return time_machine.travel(get_current_time() + timedelta(**duration))


async def find_action_url(http, page_path, action):
    """Return the target of the page's Approve or Refuse button."""
    return re.search(rf'href="([^"]+/{action}\?[^"]+)"', (await http.get(page_path)).text)[1]


async def submit_decision(http, action_url):
    """Submit the confirmation form that `action_url` opens, and follow its redirect."""
    url = urlsplit(action_url)
    return await http.post(url.path, data=dict(parse_qsl(url.query)), follow_redirects=True)
