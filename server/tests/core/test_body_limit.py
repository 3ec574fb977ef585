import pytest

from tests.factories import create_id
from tests.support import read_problem

MEGABYTE = 1024 * 1024


async def test_declared_oversized_body_is_refused(http):
    response = await http.post("/auth/refresh", content=b" " * (MEGABYTE + 1))

    assert read_problem(response) == (413, "body_too_large")


async def test_streamed_body_is_refused_at_limit(http):
    sent_chunks = []

    async def generate_chunks():
        for index in range(50):
            sent_chunks.append(index)
            yield b" " * MEGABYTE

    response = await http.post("/auth/refresh", content=generate_chunks())

    assert (read_problem(response), len(sent_chunks)) == ((413, "body_too_large"), 2)


@pytest.mark.parametrize(("megabytes", "expected_status"), [(10, 401), (11, 413)])
async def test_photo_upload_has_larger_limit(http, megabytes, expected_status):
    files = {"file": ("photo.jpg", b"x" * megabytes * MEGABYTE)}

    response = await http.post(f"/orders/{create_id()}/photos", files=files)

    assert response.status_code == expected_status


async def test_browser_gets_error_page(http):
    response = await http.post(
        "/sign-in", content=b" " * (MEGABYTE + 1), headers={"Accept": "text/html"}
    )

    assert "That is too large" in response.text
