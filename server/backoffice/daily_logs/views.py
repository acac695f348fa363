from datetime import timedelta

from django.http import HttpRequest, HttpResponse
from django.shortcuts import render

from accounts.authentication import get_actor
from analytics.services.daily_logs import build_daily_log
from backoffice.daily_logs.forms import DailyLogForm
from backoffice.decorators import office_view


@office_view
def show_daily_log(request: HttpRequest) -> HttpResponse:
    actor = get_actor(request)
    today = actor.get_company().get_today()
    filter_form = DailyLogForm({"date": today, **request.GET.dict()}, actor=actor)
    values = filter_form.get_values()
    if values["project"] is None:
        return render(request, "daily_logs/index.html")

    day = values["date"] or today
    context = {
        "filter_form": filter_form,
        "project": values["project"],
        "log": build_daily_log(actor=actor, project_id=values["project"].id, day=day),
        "day": day,
        "previous_day": day - timedelta(days=1),
        "next_day": day + timedelta(days=1) if day < today else None,
    }
    return render(request, "daily_logs/index.html", context)
