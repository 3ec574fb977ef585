"""A submitted form: parses its fields, and keeps them with their errors to show it again."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from http import HTTPStatus
from typing import Annotated, Any, TypeVar, get_origin

from fastapi import Depends, Request, Response
from pydantic import ValidationError
from pydantic.alias_generators import to_snake
from pydantic_core import ErrorDetails
from sqlmodel.ext.asyncio.session import AsyncSession
from starlette.datastructures import ImmutableMultiDict

from fixlane.core.database import Session
from fixlane.core.errors import NotFoundError, Problem, ProblemError
from fixlane.core.schema import Schema
from fixlane.core.translation import Locale, RequestLocale, load_catalog, translate_text
from fixlane.web.rendering import render_page

SchemaT = TypeVar("SchemaT", bound=Schema)


@dataclass
class Form:
    request: Request
    session: AsyncSession
    locale: Locale
    values: ImmutableMultiDict[str, Any]
    field_errors: dict[str, str] = field(default_factory=dict)
    error: str | None = None
    status_code: int = HTTPStatus.OK

    def set_initial_values(self, **values: object) -> None:
        """Fill a form that is shown for the first time. A submitted one keeps what was typed."""
        if self.request.method == "GET":
            self.values = ImmutableMultiDict(
                (name, str(item))
                for name, value in values.items()
                for item in (value if isinstance(value, list) else [value])
                if item is not None
            )

    def parse_fields(self, schema: type[SchemaT], **fixed_values: object) -> SchemaT:
        """`fixed_values` are the fields of `schema` that do not come from the form."""
        submitted_values = {
            name: self.values.getlist(name)
            if get_origin(info.annotation) is list
            else self.values.get(name, "")
            for name, info in schema.model_fields.items()
        }
        return schema.model_validate(submitted_values | fixed_values)

    @asynccontextmanager
    async def capture_errors(self) -> AsyncIterator[None]:
        """Roll back on a refusal, record it in the form, and continue after the block."""
        try:
            yield
        except NotFoundError:
            raise
        except ProblemError as error:
            await self.session.rollback()
            self.add_problem(error.problem)
        except ValidationError as error:
            await self.session.rollback()
            self.status_code = HTTPStatus.UNPROCESSABLE_ENTITY
            for issue in error.errors():
                self._add_validation_issue(issue)

    def add_problem(self, problem: Problem) -> None:
        self.status_code = problem.status
        text = self._translate_code(problem.code)
        if problem.errors:
            self.field_errors[to_snake(problem.errors[0].field)] = text
        else:
            self.error = text

    def render_page(self, template_name: str, **values: object) -> Response:
        return render_page(
            self.request, self.locale, template_name, self.status_code, form=self, **values
        )

    def _add_validation_issue(self, issue: ErrorDetails) -> None:
        name = to_snake(str(issue["loc"][0]))
        if not str(issue["input"]).strip():
            code = "required"
        elif name in ("email", "code"):
            code = f"malformed_{name}"
        else:
            code = issue["type"]
        self.field_errors[name] = self._translate_code(code, **issue.get("ctx", {}))

    def _translate_code(self, code: str, **values: object) -> str:
        name = code if code in load_catalog(self.locale, "forms") else "invalid"
        return translate_text(self.locale, f"forms.{name}", **values)


async def get_form(request: Request, session: Session, locale: RequestLocale) -> Form:
    return Form(request, session, locale, await request.form())


PageForm = Annotated[Form, Depends(get_form)]
