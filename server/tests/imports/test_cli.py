import asyncio

import pytest
from typer.testing import CliRunner

from fixlane.cli import cli
from tests.imports.factories import build_csv, list_products


@pytest.fixture
def run_command(database_url, tmp_path):
    async def import_products(email, *options, price="12.50"):
        path = tmp_path / "products.csv"
        path.write_bytes(build_csv("SKU,Name,Price,Balance", f"A,Belt,{price},3"))
        arguments = ["import", "products", str(path), "--user", email, *options]
        # The command starts an event loop of its own.
        return await asyncio.to_thread(
            CliRunner().invoke, cli, arguments, env={"DATABASE_URL": database_url}
        )

    return import_products


async def test_command_imports_into_the_only_store_of_the_user(run_command, manager):
    result = await run_command(manager.user.email)

    assert result.exit_code == 0, result.output
    assert await list_products(manager) == [("A", "Belt", None, 1250, 0, 3)]


async def test_command_imports_into_the_named_store(run_command, owner, company):
    await run_command(owner.user.email, "--store", "Riverside")

    assert (await list_products(owner.select_store(company.second_store.id)))[0][5] == 3


async def test_command_lists_the_stores_when_it_cannot_choose(run_command, owner):
    result = await run_command(owner.user.email)

    assert (result.exit_code, "Riverside" in result.output) == (1, True)


async def test_preview_option_writes_nothing(run_command, manager):
    result = await run_command(manager.user.email, "--preview")

    assert ("New products: 1" in result.output, await list_products(manager)) == (True, [])


async def test_command_fails_with_the_line_and_the_value(run_command, manager):
    result = await run_command(manager.user.email, price="1.250")

    assert (result.exit_code, "Line 2, Price: “1.250”" in result.output) == (1, True)


async def test_command_applies_the_role_of_the_user(run_command, technician):
    result = await run_command(technician.user.email)

    assert (result.exit_code, "lacks products.edit" in result.output) == (1, True)


async def test_command_refuses_a_deactivated_user(run_command, company):
    manager = await company.create_caller("manager", is_active=False)

    result = await run_command(manager.user.email)

    assert (result.exit_code, "not an active user" in result.output) == (1, True)
