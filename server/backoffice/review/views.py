from collections import defaultdict
from collections.abc import Callable
from datetime import date
from typing import Any
from uuid import UUID

from django.core.paginator import Page
from django.db.models import Q, QuerySet
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.utils.translation import gettext as _

from accounts.authentication import get_actor
from accounts.models import User
from backoffice.decorators import office_view
from backoffice.pagination import get_page
from backoffice.responses import complete_action
from backoffice.review import labels
from backoffice.review.forms import AnswerForm, DecisionFilterForm, DecisionForm, FlaggedEntryFilterForm
from sync.models import SyncItem
from sync.services import review
from sync.services.shifts import PUNCH_ITEM_TYPES
from timekeeping.calendar import get_day_bounds, get_local_date
from timekeeping.models import CorrectionRequest, TimeEntry
from timekeeping.services.entry_queries import filter_entries
from timekeeping.services.worker_requests import resolve_correction_request
from timekeeping.worked_time import MAX_ENTRY_DURATION

PAGE_SIZE = 20

# A user's id and a date.
UserDay = tuple[UUID, date]


@office_view
def list_flagged_entries(request: HttpRequest) -> HttpResponse:
    actor = get_actor(request)
    form = FlaggedEntryFilterForm(request.GET, actor=actor)
    ids = {name: record and record.id for name, record in form.get_values().items()}
    entries = filter_entries(actor=actor, needs_review=True, user_id=ids["person"], project_id=ids["project"])
    entries = entries.select_labels().prefetch_related("punches__recorded_by").order_by("in_at", "id")
    return _render_list(request, "review/entries.html", {"form": form, "page": get_page(request, entries, PAGE_SIZE)})


@office_view
def list_rejected_items(request: HttpRequest) -> HttpResponse:
    actor = get_actor(request)
    form = DecisionFilterForm(request.GET, actor=actor)
    items = SyncItem.objects.filter_by_user_access(actor).filter_rejections().select_related("worker", "project")
    page = _get_decision_page(request, form, items, person_field="worker")
    user_days = [(item.worker_id, get_local_date(actor.get_company(), item.occurred_at)) for item in page]
    entries_by_user_day = _load_day_entries(actor, user_days)
    rows = [
        {**_describe_item(item), "day_entries": entries_by_user_day[user_day]}
        for item, user_day in zip(page, user_days, strict=True)
    ]
    return _render_list(request, "review/rejections.html", {"form": form, "page": page, "rows": rows})


@office_view
def list_correction_requests(request: HttpRequest) -> HttpResponse:
    actor = get_actor(request)
    form = DecisionFilterForm(request.GET, actor=actor)
    page = _get_decision_page(
        request, form, CorrectionRequest.objects.filter_by_user_access(actor), person_field="user"
    )
    entries_by_user_day = _load_day_entries(actor, [(record.user_id, record.date) for record in page])
    rows = [(record, entries_by_user_day[record.user_id, record.date]) for record in page]
    return _render_list(request, "review/requests.html", {"form": form, "page": page, "rows": rows})


@office_view
def apply_item(request: HttpRequest, rejection_id: UUID) -> HttpResponse:
    message = _("Accepted for %(name)s")
    return _decide_item(request, rejection_id, review.apply_rejected_item, "review/apply_dialog.html", message)


@office_view
def dismiss_item(request: HttpRequest, rejection_id: UUID) -> HttpResponse:
    message = _("Dismissed for %(name)s")
    return _decide_item(request, rejection_id, review.dismiss_rejected_item, "review/dismiss_dialog.html", message)


@office_view
def answer_request(request: HttpRequest, request_id: UUID) -> HttpResponse:
    actor = get_actor(request)
    correction_request = CorrectionRequest.objects.select_related("user").get_for_user(actor, request_id)
    form = AnswerForm(request.POST or None)
    if form.is_valid():
        with form.capture_service_errors():
            resolve_correction_request(actor=actor, request_id=request_id, **form.cleaned_data)
            return complete_action(request, _("Answer sent to %(name)s") % {"name": correction_request.user.full_name})
    return render(request, "review/answer_dialog.html", {"form": form, "correction_request": correction_request})


def _decide_item(
    request: HttpRequest, rejection_id: UUID, save_decision: Callable[..., SyncItem], template_name: str, message: str
) -> HttpResponse:
    actor = get_actor(request)
    item = SyncItem.objects.filter_rejections().get_for_user(actor, rejection_id)
    form = DecisionForm(request.POST or None)
    if form.is_valid():
        with form.capture_service_errors():
            save_decision(actor=actor, rejection_id=rejection_id, **form.cleaned_data)
            return complete_action(request, message % {"name": (item.worker or item.user).full_name})
    return render(request, template_name, {"form": form, **_describe_item(item)})


def _describe_item(item: SyncItem) -> dict[str, Any]:
    return {
        "item": item,
        "type_label": labels.describe_item_type(item),
        "reason": labels.describe_rejection_reason(item),
        "content": labels.describe_item_content(item),
        "is_punch": item.type in PUNCH_ITEM_TYPES,
    }


def _render_list(request: HttpRequest, template_name: str, context: dict[str, Any]) -> HttpResponse:
    return render(request, template_name, {**context, "counts": review.count_review_items(actor=get_actor(request))})


def _get_decision_page(
    request: HttpRequest, form: DecisionFilterForm, records: QuerySet[Any], person_field: str
) -> Page:
    """Return undecided records oldest first, or decided ones latest first."""
    filters = form.get_values()
    if filters["person"]:
        records = records.filter(**{person_field: filters["person"]})
    records = records.filter(resolved_at__isnull=not filters["state"]).select_related("user", "resolved_by")
    return get_page(request, records.order_by("-resolved_at", "created_at", "id"), PAGE_SIZE)


def _load_day_entries(actor: User, user_days: list[UserDay]) -> dict[UserDay, list[TimeEntry]]:
    """Return the entries that start or end on each of `user_days`, in one query."""
    company = actor.get_company()
    condition = Q(pk__in=[])
    for user_id, day in user_days:
        start, end = get_day_bounds(company.zone_info, day)
        condition |= Q(user_id=user_id, in_at__gt=start - MAX_ENTRY_DURATION, in_at__lt=end)

    entries_by_user_day = defaultdict(list)
    for entry in filter_entries(actor=actor).filter(condition).select_labels().order_by("in_at"):
        for day in {get_local_date(company, instant) for instant in (entry.in_at, entry.out_at or entry.in_at)}:
            entries_by_user_day[entry.user_id, day].append(entry)
    return entries_by_user_day
