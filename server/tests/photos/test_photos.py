import asyncio

import pytest

from fixlane.core.errors import UnavailableError
from fixlane.idempotency.routing import IdempotentRoute
from fixlane.models.companies import Role
from fixlane.photos import service
from tests.factories import change_status, create_id, create_order
from tests.field_work import list_activity, reassign_order
from tests.photos.factories import build_photo_url, list_photos, request_upload, upload_photo
from tests.support import read_error_fields, read_json, read_problem


@pytest.fixture
def fail_next_commits(monkeypatch):
    async def raise_error(*_):
        raise UnavailableError("unavailable", "The database is unavailable.")

    return lambda: monkeypatch.setattr(IdempotentRoute, "prepare_commit", raise_error)


async def request_caption(caller, photo, caption):
    body = {"changes": {"caption": caption}, "expected": {"caption": photo["caption"]}}
    return await caller.patch(build_photo_url(photo), body)


async def test_photos_are_listed_in_capture_order(technician, order):
    await upload_photo(technician, order, caption="After", takenAt="2025-06-02T10:00:00Z")
    await upload_photo(technician, order, caption="Before", takenAt="2025-06-02T09:00:00Z")

    photos = await list_photos(technician, order)

    assert [photo["caption"] for photo in photos] == ["Before", "After"]


async def test_upload_records_activity_at_capture_time(technician, order):
    await upload_photo(technician, order, takenAt="2025-06-02T09:00:00Z")

    [row] = await list_activity(technician, order, "photo_added")

    assert row["occurredAt"] == "2025-06-02T09:00:00Z"


async def test_upload_without_file_names_field(technician, order):
    path = f"/orders/{order['id']}/photos"

    response = await technician.request("POST", path, data={"id": create_id()})

    assert read_error_fields(response) == ["file"]


async def test_upload_over_photo_limit_is_refused(technician, order, monkeypatch):
    monkeypatch.setattr(service, "MAX_PHOTO_COUNT", 1)
    await upload_photo(technician, order)

    assert read_problem(await request_upload(technician, order)) == (422, "too_many_records")


async def test_cancelled_order_accepts_photo(technician, order):
    await change_status(technician, order, "cancelled")

    assert (await request_upload(technician, order)).status_code == 201


async def test_concurrent_replays_store_one_photo(technician, order, list_stored_files):
    options = {"id": create_id(), "idempotency_key": "upload"}

    photos = await asyncio.gather(*(upload_photo(technician, order, **options) for _ in range(3)))

    assert photos == await list_photos(technician, order) * 3
    assert len(list_stored_files()) == 2


async def test_duplicate_id_stores_no_file(technician, order, list_stored_files):
    photo = await upload_photo(technician, order)
    expected_files = list_stored_files()

    response = await request_upload(technician, order, id=photo["id"])

    assert (response.status_code, list_stored_files()) == (409, expected_files)


async def test_rolled_back_upload_leaves_no_file(
    technician, order, list_stored_files, fail_next_commits
):
    fail_next_commits()

    response = await request_upload(technician, order)

    assert (response.status_code, list_stored_files()) == (503, [])


async def test_delete_removes_photo_and_files(technician, order, list_stored_files):
    photo = await upload_photo(technician, order)

    await technician.delete(build_photo_url(photo))

    assert (await list_photos(technician, order), list_stored_files()) == ([], [])


async def test_rolled_back_delete_keeps_files(
    technician, order, list_stored_files, fail_next_commits
):
    photo = await upload_photo(technician, order)
    fail_next_commits()

    response = await technician.delete(build_photo_url(photo))

    assert (response.status_code, len(list_stored_files())) == (503, 2)


@pytest.mark.parametrize("caption", ["Worn seal", None])
async def test_caption_can_be_changed_or_cleared(technician, order, caption):
    photo = await upload_photo(technician, order, caption="Seal")

    read_json(await request_caption(technician, photo, caption))

    assert (await list_photos(technician, order))[0]["caption"] == caption


async def test_stale_caption_conflicts(technician, manager, order):
    photo = await upload_photo(technician, order)
    read_json(await request_caption(manager, photo, "Seal"))

    assert read_problem(await request_caption(technician, photo, "Pump")) == (409, "edit_conflict")


async def test_file_is_private_jpeg(technician, order):
    photo = await upload_photo(technician, order)

    headers = (await technician.get(f"/files/{photo['fileId']}")).headers

    assert headers["Content-Type"] == "image/jpeg"
    assert headers["Cache-Control"].startswith("private")


async def test_file_requires_token(http, technician, order):
    photo = await upload_photo(technician, order)

    assert (await http.get(f"/files/{photo['fileId']}")).status_code == 401


async def test_other_company_cannot_read_file(other_company, technician, order):
    photo = await upload_photo(technician, order)
    other_owner = await other_company.create_caller(Role.OWNER)

    assert (await other_owner.get(f"/files/{photo['fileId']}")).status_code == 404


async def test_unassigned_technician_gets_404_on_every_route(technician, manager):
    order = await create_order(manager)
    photo = await upload_photo(manager, order)

    responses = [
        await technician.get(f"/files/{photo['fileId']}"),
        await technician.get(f"/files/{photo['fileId']}", size="thumbnail"),
        await technician.get(f"/orders/{order['id']}/photos"),
        await request_upload(technician, order),
        await request_caption(technician, photo, "Seal"),
        await technician.delete(build_photo_url(photo)),
    ]

    assert {response.status_code for response in responses} == {404}


async def test_former_technician_can_upload_and_caption(technician, manager, order):
    await reassign_order(manager, order)

    await request_caption(technician, await upload_photo(technician, order), "Seal")

    assert [photo["caption"] for photo in await list_photos(manager, order)] == ["Seal"]


async def test_former_technician_cannot_read_file(technician, manager, order):
    photo = await upload_photo(technician, order)
    await reassign_order(manager, order)

    assert (await technician.get(f"/files/{photo['fileId']}")).status_code == 404
