from typing import Any

from django.core.signing import BadSignature, Signer
from rest_framework import pagination
from rest_framework.request import Request
from rest_framework.response import Response

from common.errors import InvalidFieldError


class CursorPagination(pagination.CursorPagination):
    """Pages in the order of the view's `ordering` attribute, which must end with a unique field."""

    page_size = 50
    page_size_query_param = "pageSize"
    max_page_size = 200

    def get_ordering(self, request: Any, queryset: Any, view: Any) -> tuple[str, ...]:
        return tuple(view.ordering)

    def decode_cursor(self, request: Request) -> pagination.Cursor | None:
        """Accept only a cursor that this list issued, because DRF filters by its position without validating it."""
        self.signer = Signer(salt=f"cursor:{request.path}")
        signed_cursor = request.query_params.get(self.cursor_query_param)
        try:
            return pagination.Cursor(*self.signer.unsign_object(signed_cursor)) if signed_cursor else None
        except BadSignature:
            raise InvalidFieldError("cursor", "invalid", f"cursor was not issued by path={request.path}") from None

    def encode_cursor(self, cursor: pagination.Cursor) -> str:
        return self.signer.sign_object(cursor)

    def get_paginated_response(self, data: Any) -> Response:
        return Response({"results": data, "nextCursor": self.get_next_link()})

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        return {
            "type": "object",
            "required": ["results", "nextCursor"],
            "properties": {"results": schema, "nextCursor": {"type": "string", "nullable": True}},
        }
