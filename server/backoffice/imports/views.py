"""The steps that both import pages share. The browser sends the file for the preview and again for the import."""

from collections.abc import Callable
from typing import Any

from django.core.files import File
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.utils.http import content_disposition_header

from backoffice.errors import describe_error
from backoffice.imports.error_messages import FILE_ERROR_MESSAGES, ROW_ERROR_MESSAGES
from backoffice.imports.forms import ImportForm
from onboarding.imports.columns import TableSchema
from onboarding.imports.errors import InvalidFileError, RowError
from onboarding.imports.files.tables import MAX_FILE_MEGABYTES, MAX_ROW_COUNT
from onboarding.imports.files.template_files import create_csv_template, create_xlsx_template
from onboarding.imports.plans import Action, ImportPlan, InvalidRowsError

MAX_DISPLAYED_ROW_COUNT = 200
# Changes to existing records need the closest look, so they come first.
ACTION_ORDER = [Action.UPDATE, Action.SKIP, Action.CREATE, Action.UNCHANGED]


def handle_import_request(
    request: HttpRequest, template_name: str, handle_upload: Callable[[HttpRequest, File, bool], HttpResponse]
) -> HttpResponse:
    """Render the page, or pass the request and the form's values to `handle_upload` and render any file errors."""
    if request.method != "POST":
        context = {
            "form": ImportForm(),
            "max_megabytes": MAX_FILE_MEGABYTES,
            "max_row_count": MAX_ROW_COUNT,
            "size_error": FILE_ERROR_MESSAGES["file_too_large"] % {"limit": MAX_FILE_MEGABYTES},
        }
        return render(request, template_name, context)

    form = ImportForm(request.POST, request.FILES)
    if not form.is_valid():
        return render(request, "imports/file_error.html", {"message": form.errors["file"][0]})
    try:
        return handle_upload(request, form.cleaned_data["file"], form.cleaned_data["is_confirmed"])
    except InvalidFileError as error:
        parameters = {
            name: f"{value:,}" if isinstance(value, int) else value for name, value in error.parameters.items()
        }
        return render(request, "imports/file_error.html", {"message": FILE_ERROR_MESSAGES[error.code] % parameters})
    except InvalidRowsError as error:
        return _render_row_errors(request, error.row_errors)


def get_preview_context(plan: ImportPlan[Any]) -> dict[str, Any]:
    rows = sorted(plan.rows, key=lambda row: ACTION_ORDER.index(row.action))
    return {"plan": plan, "rows": rows[:MAX_DISPLAYED_ROW_COUNT], "total_count": len(rows)}


def create_template_response(schema: TableSchema, language: str, file_name: str) -> HttpResponse:
    create_template = create_xlsx_template if file_name.endswith(".xlsx") else create_csv_template
    content = create_template(schema.template_headers_by_language[language])
    headers = {"Content-Disposition": content_disposition_header(as_attachment=True, filename=file_name)}
    return HttpResponse(content, content_type="application/octet-stream", headers=headers)


def _render_row_errors(request: HttpRequest, errors: list[RowError]) -> HttpResponse:
    context = {
        "rows": [(error, _describe_row_error(error)) for error in errors[:MAX_DISPLAYED_ROW_COUNT]],
        "total_count": len(errors),
        "invalid_row_count": len({error.row_number for error in errors}),
    }
    return render(request, "imports/row_errors.html", context)


def _describe_row_error(error: RowError) -> str:
    message = ROW_ERROR_MESSAGES.get(error.code)
    return message % error.parameters if message else describe_error(error.code)
