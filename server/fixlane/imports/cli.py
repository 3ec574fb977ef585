"""Commands that import files. Each command of this app is a top-level `fixlane` command."""

import asyncio
from pathlib import Path
from typing import Annotated

import typer
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.auth.context import AuthContext, StoreScope
from fixlane.auth.queries import list_user_stores
from fixlane.core.database import create_engine, create_session_factory
from fixlane.core.database_errors import DatabaseUnreachableError, translate_connect_errors
from fixlane.core.errors import ProblemError
from fixlane.core.events import send_pending_events
from fixlane.core.settings import DatabaseSettings, load_settings
from fixlane.core.translation import Locale
from fixlane.imports.columns import ImportKind
from fixlane.imports.errors import InvalidFileError
from fixlane.imports.limits import MAX_FILE_BYTES
from fixlane.imports.messages import translate_file_error
from fixlane.imports.numbers import DecimalSeparator
from fixlane.imports.report import ImportReport
from fixlane.imports.service import ImportFile, apply_import, preview_import
from fixlane.models.companies import User

cli = typer.Typer()


@cli.command("import")
def import_file(
    kind: ImportKind,
    path: Annotated[Path, typer.Argument(exists=True, dir_okay=False, help="A CSV or XLSX file.")],
    user: Annotated[str, typer.Option(help="The email of the user to act as.")],
    store: Annotated[
        str | None, typer.Option(help="The store's name or id, if the user has several.")
    ] = None,
    decimal_separator: Annotated[
        DecimalSeparator, typer.Option(help="How to read a number such as 1.234.")
    ] = DecimalSeparator.AUTO,
    preview: Annotated[bool, typer.Option("--preview", help="Check, and write nothing.")] = False,
) -> None:
    """Import clients, or products with opening balances. One invalid row stops the whole file."""
    settings = load_settings(DatabaseSettings)
    with path.open("rb") as stream:
        file = ImportFile(kind, stream.read(MAX_FILE_BYTES + 1), decimal_separator)
    try:
        report = asyncio.run(_run_import(settings, user, store, file, preview))
    except InvalidFileError as error:
        raise SystemExit(translate_file_error(error, Locale.ENGLISH)) from None
    except DatabaseUnreachableError as error:
        raise SystemExit(str(error)) from None
    except ProblemError as error:
        raise SystemExit(error.problem.detail) from None
    if report.invalid_count:
        raise SystemExit("\n".join(_describe_errors(report)))
    typer.echo("\n".join(_describe_result(kind, report, preview)))


async def _run_import(
    settings: DatabaseSettings, email: str, store: str | None, file: ImportFile, is_preview: bool
) -> ImportReport:
    engine = create_engine(settings)
    translate_connect_errors(engine)
    try:
        async with create_session_factory(engine).begin() as session:
            context = await _load_context(session, email, store)
            report = await (preview_import if is_preview else apply_import)(session, context, file)
            await send_pending_events(session)
            return report
    finally:
        await engine.dispose()


async def _load_context(session: AsyncSession, email: str, store_option: str | None) -> AuthContext:
    statement = select(User).where(User.email == email.lower(), User.is_active)
    user = (await session.exec(statement)).first()
    if user is None:
        raise ProblemError("unknown_user", f"--user {email} is not an active user.")
    stores = await list_user_stores(session, user.id)
    matches = [store for store in stores if store_option in (None, store.name, str(store.id))]
    if len(matches) != 1:
        choices = "".join(f"\n  {store.id}  {store.name}" for store in stores)
        raise ProblemError("unknown_store", f"--store must name one store of {email}:{choices}")
    return AuthContext(
        user_id=user.id,
        company_id=user.company_id,
        role=user.role,
        accessible_stores=tuple(StoreScope(store.id, store.time_zone) for store in stores),
        store_selection=str(matches[0].id),
    )


def _describe_errors(report: ImportReport) -> list[str]:
    lines = []
    for error in report.errors:
        location = ", ".join(filter(None, [f"Line {error.line_number}", error.column_name]))
        lines.append(f"{location}: {error.translate_message(Locale.ENGLISH)}")
    if report.unlisted_invalid_count:
        lines.append(f"Invalid rows not listed: {report.unlisted_invalid_count}")
    return [*lines, f"Nothing was imported. Invalid rows: {report.invalid_count}"]


def _describe_result(kind: ImportKind, report: ImportReport, is_preview: bool) -> list[str]:
    lines = [f"New {kind}: {report.new_count}", f"Already stored: {report.existing_count}"]
    if kind is ImportKind.PRODUCTS:
        lines.append(f"Opening balances: {report.opening_balance_count}")
    if report.repeated_count:
        lines.append(f"Repeated rows skipped: {report.repeated_count}")
    if report.sheet_name:
        lines.append(f"Sheet: {report.sheet_name}")
    if report.ignored_column_names:
        lines.append(f"Ignored columns: {', '.join(report.ignored_column_names)}")
    return [*lines, "Preview only. Nothing was imported." if is_preview else "Import complete."]
