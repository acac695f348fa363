"""Rules for the text that users type."""

import re

from common.errors import InvalidFieldError

MAX_REASON_LENGTH = 1000
CONTROL_CHARACTERS = re.compile(r"[\x00-\x1f\x7f-\x9f\u2028\u2029\ufffe\uffff]+")


def require_text(field: str, text: str) -> None:
    if not text.strip():
        raise InvalidFieldError(field, "blank", f"{field} is blank")


def convert_to_single_line(text: str) -> str:
    """Make `text` safe for an email header or one cell of a file."""
    return CONTROL_CHARACTERS.sub(" ", text).strip()
