from uuid import UUID

from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.utils.translation import gettext as _

from accounts.authentication import get_actor
from backoffice.decorators import office_view
from backoffice.nail_reports.forms import IssueFilterForm, ReportFilterForm, ResolutionForm
from backoffice.pagination import get_page
from backoffice.responses import complete_action
from common.pdf import create_pdf_response
from nail_reports.models import NailIssue, NailReport
from nail_reports.services.issue_uploads import resolve_issue_with_upload
from nail_reports.services.pdf import get_report_photos, render_report_pdf


@office_view
def list_reports(request: HttpRequest) -> HttpResponse:
    actor = get_actor(request)
    filter_form = ReportFilterForm(request.GET, actor=actor)
    filters = {name: value for name, value in filter_form.get_values().items() if value}
    reports = NailReport.objects.filter_by_user_access(actor).filter(**filters)
    page = get_page(request, reports.select_details().order_by("-updated_at", "-id"))
    return render(request, "nail_reports/index.html", {"filter_form": filter_form, "page": page})


@office_view
def list_issues(request: HttpRequest) -> HttpResponse:
    actor = get_actor(request)
    filter_form = IssueFilterForm(request.GET, actor=actor)
    values = filter_form.get_values()
    status = values["status"] or NailIssue.Status.OPEN
    issues = NailIssue.objects.filter_by_user_access(actor).filter_by_status(status)
    if values["project"]:
        issues = issues.filter(project=values["project"])
    page = get_page(request, issues.select_details().order_by("-opened_at", "-id"))
    return render(request, "nail_reports/issues.html", {"filter_form": filter_form, "status": status, "page": page})


@office_view
def show_report(request: HttpRequest, report_id: UUID) -> HttpResponse:
    report = NailReport.objects.select_details().get_for_user(get_actor(request), report_id)
    return render(request, "nail_reports/detail.html", {"report": report, "photos_by_id": get_report_photos(report)})


@office_view
def download_pdf(request: HttpRequest, report_id: UUID) -> HttpResponse:
    return create_pdf_response(render_report_pdf(actor=get_actor(request), report_id=report_id))


@office_view
def resolve_issue(request: HttpRequest, issue_id: UUID) -> HttpResponse:
    actor = get_actor(request)
    issue = NailIssue.objects.select_details().get_for_user(actor, issue_id)
    form = ResolutionForm(request.POST or None, request.FILES or None)
    if form.is_valid():
        with form.capture_service_errors():
            resolve_issue_with_upload(actor=actor, issue_id=issue_id, **form.cleaned_data)
            return complete_action(request, _("Issue resolved"))
    return render(request, "nail_reports/resolution_dialog.html", {"form": form, "issue": issue})
