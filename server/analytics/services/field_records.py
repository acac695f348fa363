"""The photos, reports, issues and tickets behind a period's figures."""

from analytics.periods import ProjectPeriod
from nail_reports.models import NailIssue, NailIssueQuerySet, NailReport, NailReportQuerySet
from photos.models import Photo, PhotoQuerySet
from tickets.models import Ticket, TicketQuerySet


def filter_photos(period: ProjectPeriod) -> PhotoQuerySet:
    return Photo.objects.exclude_discarded().filter(
        project=period.project, taken_at__gte=period.start, taken_at__lt=period.end
    )


def filter_submitted_reports(period: ProjectPeriod) -> NailReportQuerySet:
    return NailReport.objects.filter(
        project=period.project, submitted_at__gte=period.start, submitted_at__lt=period.end
    )


def filter_open_issues(period: ProjectPeriod) -> NailIssueQuerySet:
    """Include the issues opened before the period, so that a short period cannot hide an old defect."""
    return NailIssue.objects.filter(project=period.project).filter_by_status(NailIssue.Status.OPEN)


def filter_resolved_issues(period: ProjectPeriod) -> NailIssueQuerySet:
    return NailIssue.objects.filter(project=period.project, resolved_at__gte=period.start, resolved_at__lt=period.end)


def filter_tickets(period: ProjectPeriod) -> TicketQuerySet:
    """Select by the date of the work, which is also the date of its labor cost."""
    tickets = Ticket.objects.filter(project=period.project).exclude(status=Ticket.Status.VOIDED)
    return tickets.filter(date__range=(period.start_date, period.end_date))


def filter_billed_tickets(period: ProjectPeriod) -> TicketQuerySet:
    return filter_tickets(period).filter(status=Ticket.Status.APPROVED)
