"""The rows of "Needs you": the oldest few records of each kind that wait for a decision."""

from collections.abc import Callable
from datetime import timedelta
from typing import Any, NamedTuple

from django.urls import reverse
from django.utils.translation import gettext as _
from django.utils.translation import ngettext, pgettext

from accounts.models import User
from accounts.querysets import CompanyQuerySet
from accounts.roles import Role
from backoffice.people.filters import CONDITIONS_BY_STATUS
from backoffice.review.labels import describe_item_type, describe_rejection_reason
from backoffice.templatetags.office import format_weekday_date
from backoffice.timesheets.labels import FLAG_LABELS
from nail_reports.formatting import format_item_title
from nail_reports.models import NailIssue
from sync.models import SyncItem
from tickets.models import Ticket
from timekeeping.models import BLOCKING_FLAGS, CorrectionRequest, TimeEntry
from timekeeping.services.timesheets import count_users_awaiting_approval

MAX_ITEMS_PER_KIND = 2


class ActionItem(NamedTuple):
    icon: str
    tone: str
    title: str
    details: list[str]
    url: str
    action: str


class OverflowLink(NamedTuple):
    label: str
    record_count: int
    url: str


def list_action_items(actor: User) -> tuple[list[ActionItem], list[OverflowLink]]:
    """Return the rows, and a link to each list that has more records than its rows."""
    entries = TimeEntry.objects.filter_needing_review().select_labels().order_by("in_at")
    rejections = SyncItem.objects.filter_unresolved().select_related("worker").order_by("created_at")
    requests = CorrectionRequest.objects.filter_unresolved().select_related("user").order_by("created_at")
    tickets = Ticket.objects.filter(status=Ticket.Status.SIGNED).select_related("project").order_by("date", "number")
    issues = NailIssue.objects.filter_by_status(NailIssue.Status.OPEN).select_details().order_by("opened_at", "id")
    kinds: list[tuple[CompanyQuerySet[Any], Callable[[Any], ActionItem], str, str]] = [
        (entries, _describe_entry, _("Flagged entries"), reverse("review:index")),
        (rejections, _describe_rejection, pgettext("review list", "Not accepted"), reverse("review:rejections")),
        (requests, _describe_request, _("Reported problems"), reverse("review:requests")),
        (tickets, _describe_ticket, _("Signed tickets"), reverse("tickets:index", query={"status": "signed"})),
        (issues, _describe_issue, _("Open issues"), reverse("nail_reports:issues")),
    ]
    if actor.has_role(Role.ADMIN):
        users = User.objects.filter(CONDITIONS_BY_STATUS["duplicate_face"]).order_by("first_name", "last_name")
        url = reverse("people:index", query={"status": "duplicate_face"})
        kinds.append((users, _describe_duplicate_face, _("Duplicate faces"), url))

    items, links = _list_approval_items(actor), []
    for records, describe_record, label, url in kinds:
        company_records = records.filter_by_user_access(actor)
        items += [describe_record(record) for record in company_records[:MAX_ITEMS_PER_KIND]]
        if (record_count := company_records.count()) > MAX_ITEMS_PER_KIND:
            links.append(OverflowLink(label, record_count, url))
    return items, links


def _list_approval_items(actor: User) -> list[ActionItem]:
    """Return one row for the previous week, or none once its closed entries are approved."""
    week_start = actor.get_company().get_current_week_start() - timedelta(weeks=1)
    user_count = count_users_awaiting_approval(actor=actor, week_start=week_start)
    if user_count == 0:
        return []
    summary = ngettext("%(count)d timesheet is not approved", "%(count)d timesheets are not approved", user_count)
    item = ActionItem(
        icon="calendar-week",
        tone="primary",
        title=_("Approve last week's hours for payroll"),
        details=[summary % {"count": user_count}],
        url=reverse("timesheets:index", query={"week": week_start}),
        action=_("Open last week"),
    )
    return [item]


def _describe_entry(entry: TimeEntry) -> ActionItem:
    labels = [FLAG_LABELS[flag] for flag in entry.flags if flag in BLOCKING_FLAGS]
    return ActionItem(
        icon=labels[0].icon,
        tone="warning",
        title=f"{entry.user.full_name}: {', '.join(str(label.title) for label in labels)}",
        details=[entry.project.name, format_weekday_date(entry.in_at)],
        url=reverse("timesheets:entry", args=[entry.id]),
        action=_("Set the time") if entry.is_provisional else pgettext("verb", "Review"),
    )


def _describe_rejection(item: SyncItem) -> ActionItem:
    return ActionItem(
        icon="circle-exclamation",
        tone="danger",
        title=_("A record from %(name)s was not accepted") % {"name": (item.worker or item.user).full_name},
        details=[describe_item_type(item), describe_rejection_reason(item)],
        url=reverse("review:rejections"),
        action=_("Decide"),
    )


def _describe_request(correction_request: CorrectionRequest) -> ActionItem:
    return ActionItem(
        icon="comment",
        tone="primary",
        title=_("%(name)s reported a problem") % {"name": correction_request.user.full_name},
        details=[correction_request.message],
        url=reverse("review:requests"),
        action=pgettext("verb", "Answer"),
    )


def _describe_ticket(ticket: Ticket) -> ActionItem:
    return ActionItem(
        icon="file-signature",
        tone="primary",
        title=_("Ticket %(number)s is signed") % {"number": ticket.number},
        details=[ticket.project.name, ticket.description],
        url=reverse("tickets:detail", args=[ticket.id]),
        action=_("Price and approve"),
    )


def _describe_issue(issue: NailIssue) -> ActionItem:
    return ActionItem(
        icon="hammer",
        tone="danger",
        title=_("Nailing failed: %(item)s") % {"item": format_item_title(issue.item)},
        details=[issue.project.name, issue.item.report.location],
        url=reverse("nail_reports:detail", args=[issue.item.report_id]),
        action=_("Open report"),
    )


def _describe_duplicate_face(user: User) -> ActionItem:
    return ActionItem(
        icon="flag",
        tone="danger",
        title=_("The face of %(name)s looks like a colleague's") % {"name": user.full_name},
        details=[_("One person may be clocking in for both")],
        url=reverse("people:detail", args=[user.id]),
        action=pgettext("verb", "Review"),
    )
