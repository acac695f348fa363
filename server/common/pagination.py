from typing import Any
from urllib.parse import parse_qs, urlsplit

from rest_framework import pagination
from rest_framework.response import Response


class CursorPagination(pagination.CursorPagination):
    """Pages in the order of the view's `ordering` attribute, which must end with a unique field."""

    page_size = 50
    page_size_query_param = "pageSize"
    max_page_size = 200
    # Rows that tie on the first ordering field are paged by offset, and a whole company can share one clock-in time.
    offset_cutoff = 100_000

    def get_ordering(self, request: Any, queryset: Any, view: Any) -> tuple[str, ...]:
        return tuple(view.ordering)

    def get_paginated_response(self, data: Any) -> Response:
        next_link = self.get_next_link()
        next_cursor = parse_qs(urlsplit(next_link).query)["cursor"][0] if next_link else None
        return Response({"results": data, "nextCursor": next_cursor})

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        return {
            "type": "object",
            "required": ["results", "nextCursor"],
            "properties": {"results": schema, "nextCursor": {"type": "string", "nullable": True}},
        }
