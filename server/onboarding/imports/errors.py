from dataclasses import dataclass, field
from typing import Any

from common.errors import InvalidInputError


class InvalidFileError(InvalidInputError):
    """A file that cannot be read as a table. `parameters` holds the values that the user's message names."""

    def __init__(self, code: str, detail: str, **parameters: Any) -> None:
        super().__init__(code, detail, {"file": code})
        self.parameters = parameters


@dataclass(frozen=True)
class RowError:
    """An invalid row. `header` and `value` are the cell's as the file spells them, or empty if there is no one cell."""

    row_number: int
    code: str
    header: str = ""
    value: str = ""
    parameters: dict[str, Any] = field(default_factory=dict)
