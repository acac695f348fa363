from enum import StrEnum, auto


class ErrorCode(StrEnum):
    MISSING_EMPLOYEE_NUMBER = auto()
    INVALID_ADP_FILE_NUMBER = auto()
    INVALID_PAYCHEX_WORKER_ID = auto()
    DUPLICATE_FILE_NUMBER = auto()
    DUPLICATE_NAME = auto()
    MISSING_NAME = auto()
    INVOICE_NUMBER_TOO_LONG = auto()
    TOO_MANY_ROWS = auto()
    INTERNAL_ERROR = auto()

    FILE_TOO_LARGE = auto()
    MAIL_UNAVAILABLE = auto()
    MAIL_REFUSED = auto()
    WEBHOOK_NOT_PUBLIC = auto()
    WEBHOOK_UNREACHABLE = auto()
    WEBHOOK_CERTIFICATE = auto()
    WEBHOOK_REDIRECT = auto()
    WEBHOOK_GONE = auto()
    WEBHOOK_STATUS = auto()


class ExportError(Exception):
    """A failed build or delivery. `exports.messages` puts `code` and `parameters` into the reader's language."""

    def __init__(self, code: ErrorCode, **parameters: int | list[str]) -> None:
        super().__init__(f"code={code} parameters={parameters}")
        self.code = code
        self.parameters = parameters
