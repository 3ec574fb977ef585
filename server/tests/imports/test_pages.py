import re
from datetime import timedelta

import pytest
import time_machine

from fixlane.core.clock import get_current_time
from fixlane.core.translation import Locale, load_catalog
from fixlane.imports.limits import MAX_FILE_BYTES
from fixlane.imports.uploads import UPLOAD_LIFETIME
from fixlane.main import create_app
from fixlane.models.companies import Role
from tests.factories import create_product
from tests.imports.factories import build_csv, list_products, run_import
from tests.web.factories import create_browser

PRODUCTS = build_csv("SKU,Name,Barcode,Price,Balance", "A,A&B <Belt>,012345678905,12.50,3")
PORTUGUESE = {"Accept-Language": "pt-BR"}


@pytest.fixture
def browser(app, owner):
    return create_browser(app, owner)


async def upload_products(browser, store_id, content=PRODUCTS, headers=None, **fields):
    return await browser.submit_form(
        "/data/import/products",
        {"store_id": str(store_id)} | fields,
        files={"file": ("parts.csv", content)},
        headers=headers,
    )


async def confirm_import(browser, preview):
    upload_id = re.search(r'name="upload_id" value="([^"]+)"', preview.text)[1]
    return await browser.submit_form("/data/import/products/confirm", {"upload_id": upload_id})


@pytest.mark.parametrize("path", ["/data", "/data/import/clients", "/data/import/products"])
async def test_page_is_translated(browser, path):
    assert "Importar e exportar" in (await browser.get(path, headers=PORTUGUESE)).text


@pytest.mark.parametrize("feature", ["data", "imports", "exports"])
def test_both_languages_have_the_same_texts_and_placeholders(feature):
    english, portuguese = (
        {
            key: set(re.findall(r"{\w+}", text))
            for key, text in load_catalog(locale, feature).items()
        }
        for locale in Locale
    )

    assert english == portuguese


@pytest.mark.parametrize("path", ["/data", "/data/import/clients", "/data/export?kind=clients"])
async def test_page_needs_an_owner(app, manager, path):
    response = await create_browser(app, manager).get(path)

    assert response.headers["Location"] == "/sign-in"


async def test_preview_shows_escaped_rows_and_writes_nothing(browser, owner):
    preview = await upload_products(browser, owner.store_id)

    assert ("A&amp;B &lt;Belt&gt;" in preview.text, await list_products(owner)) == (True, [])


async def test_another_server_process_can_confirm_the_preview(browser, owner, settings, mailer):
    preview = await upload_products(browser, owner.store_id)
    other_app = create_app(settings, mailer)

    await confirm_import(create_browser(other_app, owner), preview)
    await other_app.state.engine.dispose()

    assert await list_products(owner) == [("A", "A&B <Belt>", "012345678905", 1250, 0, 3)]


async def test_confirmation_keeps_the_chosen_decimal_separator(browser, owner):
    content = build_csv("SKU;Name;Price", "A;Belt;1.200")
    preview = await upload_products(browser, owner.store_id, content, decimal_separator="comma")

    await confirm_import(browser, preview)

    assert (await list_products(owner))[0][3] == 120000


async def test_second_confirmation_says_that_the_preview_is_used(browser, owner):
    preview = await upload_products(browser, owner.store_id)
    await confirm_import(browser, preview)

    assert "was already imported" in (await confirm_import(browser, preview)).text


async def test_expired_preview_cannot_be_confirmed(browser, owner):
    preview = await upload_products(browser, owner.store_id)

    with time_machine.travel(get_current_time() + UPLOAD_LIFETIME + timedelta(seconds=1)):
        response = await confirm_import(browser, preview)

    assert "has expired" in response.text


async def test_another_owner_cannot_confirm_the_preview(app, browser, owner, other_company):
    preview = await upload_products(browser, owner.store_id)
    other_owner = await other_company.create_caller(Role.OWNER)

    response = await confirm_import(create_browser(app, other_owner), preview)

    assert (response.status_code, await list_products(other_owner)) == (422, [])


async def test_confirmation_checks_the_rows_again(browser, owner):
    preview = await upload_products(browser, owner.store_id)
    await create_product(owner, sku="OLD", barcode="012345678905")

    assert "already belongs to the product OLD" in (await confirm_import(browser, preview)).text


async def test_invalid_row_is_explained_and_cannot_be_confirmed(browser, owner):
    content = build_csv("Código;Nome;Preço", "A;Correia;1.234")

    response = await upload_products(browser, owner.store_id, content, PORTUGUESE)

    assert "Linha 2" in response.text
    assert "Escreva 1234 ou 1.2340" in response.text
    assert "upload_id" not in response.text


async def test_imported_file_has_nothing_to_confirm(browser, owner):
    await run_import(owner, "products", PRODUCTS)

    response = await upload_products(browser, owner.store_id)

    assert ("nothing to import" in response.text, "upload_id" in response.text) == (True, False)


async def test_file_past_the_size_limit_is_refused(browser, owner):
    response = await upload_products(browser, owner.store_id, b"a" * (MAX_FILE_BYTES + 1))

    assert "larger than 10 MB" in response.text


async def test_store_of_another_company_is_not_found(browser, other_company):
    assert (await upload_products(browser, other_company.store.id)).status_code == 404


@pytest.mark.parametrize("headers", [{}, PORTUGUESE])
async def test_filled_template_imports_with_every_column(browser, owner, headers):
    template = await browser.get("/data/import/products/template", headers=headers)
    row = (";" if headers else ",").join(["A", "Belt", "X1", "9", "1", "2"])

    await run_import(owner, "products", template.content + build_csv(row))

    assert await list_products(owner) == [("A", "Belt", "X1", 900, 1, 2)]
