from django.http import HttpRequest, HttpResponse
from django.shortcuts import render

from backoffice.decorators import office_view


@office_view
def show_today(request: HttpRequest) -> HttpResponse:
    return render(request, "today/index.html")
