"""Errors that service functions raise. The API and the web platform turn them into responses."""

MAX_DETAIL_LENGTH = 1000


class ServiceError(Exception):
    """A refusal with a stable `code` and a technical `detail`.

    `fields` maps the camelCase path of each invalid input, such as `breaks.0.start`, to a stable code.
    """

    status_code = 500

    def __init__(self, code: str, detail: str, fields: dict[str, str] | None = None) -> None:
        super().__init__(detail)
        self.code = code
        # A detail can quote the input, with characters that PostgreSQL and UTF-8 refuse.
        self.detail = detail.replace("\0", "\\0").encode(errors="backslashreplace").decode()[:MAX_DETAIL_LENGTH]
        self.fields = fields or {}


class InvalidInputError(ServiceError):
    status_code = 400


class InvalidFieldError(InvalidInputError):
    def __init__(self, field: str, code: str, detail: str) -> None:
        super().__init__(code, detail, {field: code})


class AccessDeniedError(ServiceError):
    status_code = 403


class NotFoundError(ServiceError):
    status_code = 404


class ConflictError(ServiceError):
    status_code = 409


class RateLimitError(ServiceError):
    status_code = 429


class UnavailableError(ServiceError):
    status_code = 503
