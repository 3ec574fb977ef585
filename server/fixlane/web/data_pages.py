"""The owner's import and export pages."""

from dataclasses import dataclass, replace
from http import HTTPStatus
from typing import Annotated, Literal
from uuid import UUID

from fastapi import Depends, Form, Request, Response, UploadFile
from fastapi.responses import StreamingResponse

from fixlane.auth.queries import get_account, list_user_stores
from fixlane.core.clock import get_current_time, get_local_date
from fixlane.core.database import Session
from fixlane.core.translation import RequestLocale, translate_text
from fixlane.exports.service import ExportKind, encode_header, open_export
from fixlane.imports import uploads
from fixlane.imports.columns import COLUMNS, ImportKind
from fixlane.imports.errors import InvalidFileError
from fixlane.imports.limits import MAX_FILE_BYTES
from fixlane.imports.messages import translate_file_error
from fixlane.imports.numbers import DecimalSeparator
from fixlane.imports.report import ImportReport
from fixlane.imports.service import ImportFile, apply_import, preview_import
from fixlane.web.rendering import SECURITY_HEADERS, render_page
from fixlane.web.routing import create_form_router
from fixlane.web.session import OwnerContext

_MAX_FILE_NAME_LENGTH = 200

router = create_form_router("/data")


@dataclass(frozen=True)
class ImportForm:
    """What the owner submitted, to show again."""

    store_id: UUID | None = None
    decimal_separator: DecimalSeparator = DecimalSeparator.AUTO
    file_name: str = ""


@dataclass
class ImportPage:
    request: Request
    session: Session
    context: OwnerContext
    locale: RequestLocale
    kind: ImportKind

    async def render_step(
        self,
        step: str,
        form: ImportForm | None = None,
        status_code: int = HTTPStatus.OK,
        **values: object,
    ) -> Response:
        account = await get_account(self.session, self.context.user_id)
        return render_page(
            self.request,
            self.locale,
            f"data/import_{step}.html",
            status_code,
            kind=self.kind,
            columns=COLUMNS[self.kind],
            stores=account.stores,
            currency=account.company.currency,
            form=form or ImportForm(),
            **values,
        )

    async def render_file_error(
        self, error: InvalidFileError, form: ImportForm | None = None
    ) -> Response:
        message = translate_file_error(error, self.locale)
        return await self.render_step(
            "form", form, HTTPStatus.UNPROCESSABLE_ENTITY, file_error=message
        )

    async def render_row_errors(self, report: ImportReport, form: ImportForm) -> Response:
        return await self.render_step(
            "errors", form, HTTPStatus.UNPROCESSABLE_ENTITY, report=report
        )


CurrentImportPage = Annotated[ImportPage, Depends()]


@router.get("")
async def show_data_page(
    request: Request, session: Session, context: OwnerContext, locale: RequestLocale
) -> Response:
    stores = await list_user_stores(session, context.user_id)
    return render_page(request, locale, "data/index.html", stores=stores)


@router.get("/import/{kind}")
async def show_import_form(page: CurrentImportPage) -> Response:
    return await page.render_step("form")


@router.get("/import/{kind}/template")
async def download_import_template(page: CurrentImportPage) -> Response:
    header = encode_header([column.field for column in COLUMNS[page.kind]], page.locale)
    file_stem = translate_text(page.locale, f"exports.file_{page.kind}")
    return Response(header, headers=_build_download_headers(file_stem))


@router.post("/import/{kind}")
async def preview_upload(
    page: CurrentImportPage,
    file: UploadFile,
    store_id: Annotated[UUID, Form()],
    decimal_separator: Annotated[DecimalSeparator, Form()] = DecimalSeparator.AUTO,
) -> Response:
    context = replace(page.context, store_selection=str(store_id))
    import_file = ImportFile(page.kind, await file.read(MAX_FILE_BYTES + 1), decimal_separator)
    file_name = "".join(filter(str.isprintable, file.filename or ""))[:_MAX_FILE_NAME_LENGTH]
    form = ImportForm(store_id, decimal_separator, file_name)
    try:
        report = await preview_import(page.session, context, import_file)
    except InvalidFileError as error:
        return await page.render_file_error(error, form)
    if report.invalid_count:
        return await page.render_row_errors(report, form)
    upload_id = None
    if report.has_changes:
        upload_id = await uploads.save_upload(page.session, context, import_file, file_name)
    return await page.render_step("preview", form, report=report, upload_id=upload_id)


@router.post("/import/{kind}/confirm")
async def confirm_upload(page: CurrentImportPage, upload_id: Annotated[UUID, Form()]) -> Response:
    upload = await uploads.find_upload(page.session, page.context, page.kind, upload_id)
    if upload is None:
        return await page.render_file_error(InvalidFileError("upload_expired"))
    context = replace(page.context, store_selection=str(upload.store_id))
    import_file = uploads.get_upload_file(upload)
    form = ImportForm(upload.store_id, import_file.decimal_separator, upload.file_name)
    try:
        report = await apply_import(page.session, context, import_file)
    except InvalidFileError as error:
        return await page.render_file_error(error, form)
    await uploads.delete_upload(page.session, upload.id)
    # A product that was added after the preview can make a row invalid.
    if report.invalid_count:
        return await page.render_row_errors(report, form)
    return await page.render_step("result", form, report=report)


@router.get("/export")
async def download_export(
    request: Request,
    session: Session,
    context: OwnerContext,
    locale: RequestLocale,
    kind: ExportKind,
    store_id: UUID | Literal["all"] = "all",
) -> Response:
    context = replace(context, store_selection=str(store_id))
    chunks = await open_export(session, request.app.state.session_factory, context, kind, locale)
    today = get_local_date(get_current_time(), context.stores[0].time_zone)
    file_name = translate_text(locale, f"exports.file_{kind}")
    return StreamingResponse(chunks, headers=_build_download_headers(f"{file_name}-{today}"))


def _build_download_headers(file_stem: str) -> dict[str, str]:
    return SECURITY_HEADERS | {
        "Content-Type": "text/csv; charset=utf-8",
        "Content-Disposition": f'attachment; filename="{file_stem}.csv"',
    }
