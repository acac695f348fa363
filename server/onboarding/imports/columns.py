import re
import unicodedata
from collections.abc import Callable, Collection, Sequence
from dataclasses import dataclass
from functools import cached_property
from typing import Any


def normalize_text(text: str) -> str:
    """Return a comparison key that ignores case, accents, spacing and punctuation."""
    return re.sub(r"[\W_]", "", unicodedata.normalize("NFKD", text.replace("#", "number")).casefold())


@dataclass(frozen=True)
class Column:
    key: str
    # Every header that names the column, in English and Spanish.
    headers: Sequence[str]
    # Converts a non-empty cell, or raises `InvalidInputError`.
    parse_cell: Callable[[str], Any] = str
    max_length: int = 60


@dataclass(frozen=True)
class TableSchema:
    columns: Sequence[Column]
    # The header row is the first that has every key of any one of these sets.
    required_key_sets: Sequence[set[str]]
    template_headers_by_language: dict[str, Sequence[str]]

    @cached_property
    def columns_by_header(self) -> dict[str, Column]:
        return {normalize_text(header): column for column in self.columns for header in column.headers}

    def find_column(self, header: str) -> Column | None:
        return self.columns_by_header.get(normalize_text(header))

    def is_header_row(self, cells: Collection[str]) -> bool:
        keys = {column.key for cell in cells if cell and (column := self.find_column(cell))}
        return any(required_keys <= keys for required_keys in self.required_key_sets)
