import pytest


@pytest.mark.parametrize(
    ("path", "expected_back_path"),
    [
        ("/missing", "/"),
        ("/database", "/"),
        ("/data/missing", "/data"),
        ("/sign-up/not-a-uuid", "/sign-up"),
        ("/track/token/quotes/not-a-uuid/approve", "/track/token"),
    ],
)
async def test_error_page_links_to_start_of_its_flow(http, path, expected_back_path):
    response = await http.get(path, headers={"Accept": "text/html"})

    assert f'<a class="text-link" href="{expected_back_path}">' in response.text


@pytest.mark.parametrize("path", ["/sign-in", "/sign-up", "/forgot-password"])
async def test_head_request_needs_no_csrf_token(http, path):
    assert (await http.head(path)).status_code == 200
