from typing import Any

from rest_framework.pagination import Cursor
from rest_framework.request import Request

from common.pagination import CursorPagination


class ListPagination(CursorPagination):
    """Pages a list that was sorted in memory. The cursor holds an offset."""

    def paginate_queryset(self, queryset: Any, request: Request, view: Any = None) -> list[Any]:
        cursor = self.decode_cursor(request)
        start = cursor.offset if cursor else 0
        self.end = start + (self.get_page_size(request) or self.page_size)
        self.has_next = self.end < len(queryset)
        return queryset[start : self.end]

    def get_next_link(self) -> str | None:
        return self.encode_cursor(Cursor(offset=self.end, reverse=False, position=None)) if self.has_next else None
