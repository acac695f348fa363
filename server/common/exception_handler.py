import logging
from typing import Any

from botocore.exceptions import BotoCoreError, ClientError
from django.core.exceptions import SuspiciousOperation
from django.db import InterfaceError, OperationalError
from django.http import Http404
from rest_framework.exceptions import APIException, ValidationError
from rest_framework.response import Response
from rest_framework.views import exception_handler

from common.errors import InvalidInputError, NotFoundError, ServiceError, UnavailableError
from common.validation import convert_validation_error

logger = logging.getLogger(__name__)


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    """Render every expected failure as `{code, detail, fields?}`; `None` lets Django answer 500."""
    match exception:
        case ServiceError():
            return _create_response(exception)
        case ValidationError():
            return _create_response(convert_validation_error(exception))
        case Http404():
            return _create_response(NotFoundError("not_found", str(exception)))
        case SuspiciousOperation():
            return _create_response(InvalidInputError("invalid_input", str(exception)))
        case OperationalError() | InterfaceError():
            logger.exception("Database request failed")
            return _create_response(UnavailableError("database_unavailable", "PostgreSQL did not answer"))
        case OSError() | BotoCoreError() | ClientError():
            logger.exception("File storage request failed")
            return _create_response(UnavailableError("storage_unavailable", "The file could not be read or stored"))
        case APIException():
            # DRF's handler sets the status and the WWW-Authenticate and Retry-After headers.
            response = exception_handler(exception, context)
            assert response is not None
            response.data = {"code": exception.get_codes(), "detail": str(exception.detail)}
            return response
    return None


def _create_response(error: ServiceError) -> Response:
    body: dict[str, object] = {"code": error.code, "detail": error.detail}
    if error.fields:
        body["fields"] = error.fields
    return Response(body, status=error.status_code)
