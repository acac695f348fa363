from collections import Counter
from datetime import date, timedelta
from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.utils.translation import ngettext
from django.views.decorators.http import require_POST

from accounts.authentication import get_actor
from accounts.models import Company, User
from backoffice.decorators import office_view
from backoffice.pagination import get_page
from backoffice.responses import complete_action
from backoffice.timesheets.filter_forms import STATUS_FILTERS, SelectionForm, TimesheetFilterForm, WeekForm
from timekeeping.calendar import get_local_date, get_week_bounds, get_week_end
from timekeeping.classification import sum_minutes
from timekeeping.models import TimeEntry
from timekeeping.services import timesheets
from timekeeping.services.approval import ApprovalResult, approve_entries
from timekeeping.services.entry_queries import filter_entries


@office_view
def show_timesheets(request: HttpRequest) -> HttpResponse:
    actor = get_actor(request)
    form = TimesheetFilterForm(request.GET, actor=actor)
    week_start = form.get_week_start(actor.get_company())
    users = _filter_users(actor, week_start, form.cleaned_data)
    status_counts = Counter(users.values_list("timesheet_status", flat=True))
    if status_name := form.cleaned_data.get("status"):
        users = users.filter(timesheet_status=STATUS_FILTERS[status_name])

    page = get_page(request, users.order_by("timesheet_status", "first_name", "last_name", "id"))
    rows = timesheets.build_timesheets(actor=actor, users=list(page), week_start=week_start)
    totals = sum_minutes(rows)
    context = {
        **_get_week_context(actor.get_company(), week_start),
        "form": form,
        "page": page,
        "timesheets": rows,
        "statuses": timesheets.TimesheetStatus.__members__,
        "status_counts": {name: status_counts[status] for name, status in STATUS_FILTERS.items()},
        "totals": totals,
        "day_totals": [sum_minutes(days) for days in zip(*(row.days for row in rows), strict=True)],
        "has_double_time": totals.double_time_minutes > 0,
    }
    if week_start == actor.get_company().get_current_week_start():
        context["last_week_unapproved_count"] = timesheets.count_users_awaiting_approval(
            actor=actor, week_start=week_start - timedelta(weeks=1)
        )
    return render(request, "timesheets/index.html", context)


@office_view
def show_time_card(request: HttpRequest, user_id: UUID) -> HttpResponse:
    actor = get_actor(request)
    company = actor.get_company()
    user = User.objects.get_for_user(actor, user_id)
    week_start = WeekForm(request.GET).get_week_start(company)
    [timesheet] = timesheets.build_timesheets(actor=actor, users=[user], week_start=week_start)

    start, end = get_week_bounds(company.zone_info, week_start)
    entries = filter_entries(actor=actor, user_id=user.id, start=start, end=end, include_voided=True)
    entries_by_date: dict[date, list[TimeEntry]] = {day.date: [] for day in timesheet.days}
    for entry in entries.select_labels().order_by("in_at"):
        entries_by_date[timesheet.get_day(get_local_date(company, entry.in_at)).date].append(entry)

    context = {
        **_get_week_context(company, week_start),
        "timesheet": timesheet,
        "days": [(day, entries_by_date[day.date]) for day in timesheet.days],
    }
    return render(request, "timesheets/time_card.html", context)


@office_view
@require_POST
def approve_selected_entries(request: HttpRequest) -> HttpResponse:
    entry_ids = SelectionForm(request.POST).require_valid_data()["entry_ids"]
    result = approve_entries(actor=get_actor(request), ids=entry_ids)
    return complete_action(request, _describe_approval(result))


@office_view
@require_POST
def approve_filtered_timesheets(request: HttpRequest) -> HttpResponse:
    """Approve each ready timesheet that matches the query string, on every page."""
    actor = get_actor(request)
    form = TimesheetFilterForm(request.GET, actor=actor)
    filters = form.require_valid_data()
    week_start = form.get_week_start(actor.get_company())
    users = _filter_users(actor, week_start, filters)
    ready_users = users.filter(timesheet_status=timesheets.TimesheetStatus.READY)
    entry_ids = timesheets.list_unapproved_entry_ids(actor=actor, users=ready_users, week_start=week_start)
    return complete_action(request, _describe_approval(approve_entries(actor=actor, ids=entry_ids)))


def _filter_users(actor: User, week_start: date, filters: dict[str, Any]) -> QuerySet[Any]:
    """Return the users who match the project and the search text, annotated with `timesheet_status`."""
    project = filters.get("project")
    users = timesheets.filter_timesheet_users(
        actor=actor, week_start=week_start, project_id=project and project.id, search=filters.get("search", "")
    )
    return timesheets.annotate_timesheet_status(users, actor.get_company(), week_start)


def _get_week_context(company: Company, week_start: date) -> dict[str, Any]:
    today, week_end = company.get_today(), get_week_end(week_start)
    return {
        "today": today,
        "week_start": week_start,
        "week_end": week_end,
        "previous_week_start": week_start - timedelta(weeks=1),
        "next_week_start": week_start + timedelta(weeks=1),
        "is_current_week": week_start <= today <= week_end,
        "default_day": today if week_start <= today <= week_end else week_start,
    }


def _describe_approval(result: ApprovalResult) -> str:
    count = len(result.approved_ids)
    message = ngettext("Approved %(count)s entry.", "Approved %(count)s entries.", count) % {"count": count}
    if count := len(result.skipped):
        skipped_message = ngettext(
            "%(count)s was skipped, because it is open, flagged, voided or your own.",
            "%(count)s were skipped, because they are open, flagged, voided or your own.",
            count,
        )
        return f"{message} {skipped_message % {'count': count}}"
    return message
