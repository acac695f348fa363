from uuid import UUID

from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.urls import reverse

from accounts.authentication import get_actor
from accounts.models import User
from analytics.services import company_overview
from backoffice.analytics.charts import build_week_chart
from backoffice.decorators import office_view
from backoffice.pagination import get_page
from backoffice.today.action_items import list_action_items
from backoffice.today.setup_steps import list_setup_steps
from photos.models import Photo
from tickets.models import Ticket
from tickets.services.pricing import sum_signed_tickets
from timekeeping.models import TimeEntry
from timekeeping.services.crew_status import get_crew_status

PHOTO_COUNT = 8
CLOCK_IN_COUNT = 4
CHART_WEEK_COUNT = 5


@office_view
def show_today(request: HttpRequest) -> HttpResponse:
    actor = get_actor(request)
    setup_steps = list_setup_steps(actor.get_company())
    action_items, overflow_links = list_action_items(actor)
    open_entries = TimeEntry.objects.filter_by_user_access(actor).filter_open().select_labels()
    context = {
        "setup_steps": setup_steps,
        "done_step_count": sum(step.is_done for step in setup_steps),
        "attendance": company_overview.get_company_attendance(actor=actor),
        "week": company_overview.summarize_current_week(actor=actor),
        "signed_total": sum_signed_tickets(actor=actor, tickets=Ticket.objects.all()),
        "action_items": action_items,
        "overflow_links": overflow_links,
        "project_attendance": company_overview.list_project_attendance(actor=actor),
        "latest_entries": open_entries.order_by("-in_at", "id")[:CLOCK_IN_COUNT],
        "photos": Photo.objects.filter_by_user_access(actor)
        .exclude_discarded()
        .order_by("-taken_at", "-id")[:PHOTO_COUNT],
    }
    return render(request, "today/index.html", context)


@office_view
def show_week_chart(request: HttpRequest) -> HttpResponse:
    """This reads several weeks of entries, so it loads after the page and is not part of a live refresh."""
    weeks = company_overview.list_week_hours(actor=get_actor(request), week_count=CHART_WEEK_COUNT)
    chart = build_week_chart(weeks, lambda week: reverse("timesheets:index", query={"week": week.start_date}))
    has_hours = any(week.worked_minutes for week in weeks)
    return render(request, "today/parts/week_chart.html", {"chart": chart, "has_hours": has_hours})


@office_view
def show_crew(request: HttpRequest, project_id: UUID) -> HttpResponse:
    status = get_crew_status(actor=get_actor(request), project_id=project_id)
    return render(request, "today/crew.html", {"status": status, "page": get_page(request, status.members)})


@office_view
def list_near_overtime(request: HttpRequest) -> HttpResponse:
    week = company_overview.summarize_current_week(actor=get_actor(request))
    page = get_page(request, week.near_overtime_totals)
    users_by_id = User.objects.in_bulk([user_id for user_id, _ in page])
    rows = [(users_by_id[user_id], minutes, abs(week.limit_minutes - minutes)) for user_id, minutes in page]
    return render(request, "today/near_overtime.html", {"week": week, "page": page, "rows": rows})
