from collections.abc import Sequence
from typing import Any

from django.core.paginator import Page, Paginator
from django.db.models import QuerySet
from django.http import HttpRequest

PAGE_SIZE = 50


def get_page(request: HttpRequest, rows: QuerySet[Any, Any] | Sequence[Any], page_size: int = PAGE_SIZE) -> Page:
    """Return the page that the query parameter `page` names; an invalid number gives the first or last page."""
    return Paginator(rows, page_size).get_page(request.GET.get("page"))
