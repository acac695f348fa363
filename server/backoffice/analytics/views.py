from uuid import UUID

from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.template.defaultfilters import floatformat
from django.urls import reverse

from accounts.authentication import get_actor
from analytics.periods import DAY_COUNTS, DEFAULT_DAY_COUNT, ProjectPeriod, get_period
from analytics.services.field_records import filter_billed_tickets
from analytics.services.hours import list_worker_hours
from analytics.services.punctuality import filter_late_arrivals
from analytics.services.summary import summarize_project
from backoffice.analytics.charts import build_week_chart
from backoffice.analytics.forms import DayCountForm, SummaryForm, WorkerHoursForm
from backoffice.decorators import office_view
from backoffice.pagination import get_page
from tickets.services.pricing import price_tickets
from timekeeping.classification import sum_minutes


@office_view
def show_summary(request: HttpRequest) -> HttpResponse:
    actor = get_actor(request)
    filter_form = SummaryForm(request.GET, actor=actor)
    values = filter_form.get_values()
    project, day_count = values["project"], values["days"] or DEFAULT_DAY_COUNT
    if project is None:
        return render(request, "analytics/index.html")

    summary = summarize_project(actor=actor, period=get_period(actor=actor, project_id=project.id, day_count=day_count))
    hours_url = reverse("analytics:hours", args=[project.id], query={"days": day_count})
    context = {
        "filter_form": filter_form,
        "day_counts": DAY_COUNTS,
        "period": summary.period,
        "summary": summary,
        "hours_url": hours_url,
        "chart": build_week_chart(summary.weeks, lambda week: f"{hours_url}&week={week.start_date}"),
        "max_cents": max(summary.labor_cost_cents or 0, summary.billed_cents, 1),
        "overtime_share": _format_ratio(summary.overtime_share),
        "on_time_rate": _format_ratio(summary.on_time_rate),
    }
    return render(request, "analytics/index.html", context)


@office_view
def list_hours(request: HttpRequest, project_id: UUID) -> HttpResponse:
    period = _parse_period(request, project_id)
    filters = WorkerHoursForm(request.GET, actor=get_actor(request)).get_values()
    week, cost_code = filters["week"], filters["cost_code"]
    rows = list_worker_hours(period, week=week, cost_code_id=cost_code and cost_code.id, subset=filters["subset"])
    context = {
        **filters,
        "period": period,
        "dates": period.intersect_week(week) if week else period,
        "page": get_page(request, rows),
        "totals": sum_minutes(rows),
    }
    return render(request, "analytics/hours.html", context)


@office_view
def list_late_arrivals(request: HttpRequest, project_id: UUID) -> HttpResponse:
    period = _parse_period(request, project_id)
    page = get_page(request, filter_late_arrivals(period))
    return render(request, "analytics/late_arrivals.html", {"period": period, "page": page})


@office_view
def list_billed_tickets(request: HttpRequest, project_id: UUID) -> HttpResponse:
    period = _parse_period(request, project_id)
    page = get_page(request, filter_billed_tickets(period).select_details().order_by("-number"))
    context = {"period": period, "page": page, "priced_tickets": price_tickets(actor=get_actor(request), tickets=page)}
    return render(request, "analytics/billed_tickets.html", context)


def _parse_period(request: HttpRequest, project_id: UUID) -> ProjectPeriod:
    day_count = DayCountForm(request.GET).get_values()["days"] or DEFAULT_DAY_COUNT
    return get_period(actor=get_actor(request), project_id=project_id, day_count=day_count)


def _format_ratio(ratio: float | None) -> str:
    return "\N{EN DASH}" if ratio is None else f"{floatformat(ratio * 100, 1).removesuffix('.0')}%"
