from datetime import timedelta

from django.http import HttpRequest, HttpResponse
from django.shortcuts import render

from accounts.authentication import get_actor
from analytics.services.daily_logs import build_daily_log
from backoffice.daily_logs.forms import DailyLogForm
from backoffice.decorators import office_view
from backoffice.pagination import PAGE_SIZE, get_page
from tickets.services.pricing import price_tickets


@office_view
def show_daily_log(request: HttpRequest) -> HttpResponse:
    """With the query parameter `print`, the page lists the whole crew and opens the print dialog."""
    actor = get_actor(request)
    today = actor.get_company().get_today()
    filter_form = DailyLogForm({"date": today, **request.GET.dict()}, actor=actor)
    values = filter_form.get_values()
    if values["project"] is None:
        return render(request, "daily_logs/index.html")

    day = values["date"] or today
    log = build_daily_log(actor=actor, project_id=values["project"].id, day=day)
    should_print = "print" in request.GET
    context = {
        "filter_form": filter_form,
        "project": values["project"],
        "log": log,
        "should_print": should_print,
        "crew_page": get_page(request, log.crew, max(len(log.crew), PAGE_SIZE) if should_print else PAGE_SIZE),
        "priced_tickets": price_tickets(actor=actor, tickets=log.tickets),
        "day": day,
        "previous_day": day - timedelta(days=1),
        "next_day": day + timedelta(days=1) if day < today else None,
    }
    return render(request, "daily_logs/index.html", context)
