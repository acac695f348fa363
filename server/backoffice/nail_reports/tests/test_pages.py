import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image

from backoffice.tests.helpers import get_text, get_toast
from common.tests.helpers import count_queries
from nail_reports.tests.factories import (
    ItemContentFactory,
    create_draft_report,
    create_failed_item,
    create_open_issue,
    create_resolved_issue,
    create_submitted_report,
)
from photos.models import Photo
from photos.tests.images import encode_image
from projects.tests.factories import ProjectFactory

URL = "/office/nail-reports/"


@pytest.fixture
def issue(project, foreman):
    return create_open_issue(project, foreman)


def create_upload():
    return SimpleUploadedFile("correction.png", encode_image(Image.new("RGB", (64, 48)), "PNG"))


def post_resolution(client, issue, **fields):
    return client.post(f"{URL}issues/{issue.id}/resolve/", {"note": "Added nails", "file": create_upload(), **fields})


def test_the_list_shows_each_reports_result(pm_browser, project, foreman, issue):
    create_resolved_issue(project, foreman)
    create_submitted_report(project, foreman)
    create_draft_report(project, foreman)

    text = get_text(pm_browser.get(URL))

    for expected_text in ["1 open issue", "All corrected", "All passed", "Draft report"]:
        assert expected_text in text


def test_reports_are_filtered_by_project_and_status(pm_browser, company, pm, project):
    report = create_submitted_report(project, pm)
    create_draft_report(project, pm)
    create_submitted_report(ProjectFactory(company=company), pm)

    assert list(pm_browser.get(URL, {"project": project.id, "status": "submitted"}).context["page"]) == [report]


def test_the_issue_list_defaults_to_open_issues(pm_browser, company, pm, project, issue):
    create_resolved_issue(project, pm)
    create_open_issue(ProjectFactory(company=company), pm)

    assert list(pm_browser.get(f"{URL}issues/", {"project": project.id}).context["page"]) == [issue]


def test_a_report_shows_its_measurements_and_its_correction(pm_browser, project, foreman):
    issue = create_resolved_issue(project, foreman)

    response = pm_browser.get(f"{URL}{issue.item.report_id}/")

    assert "Fail Fastener 8d common Specified spacing 6 in Observed spacing 8 in" in get_text(response)
    assert "Resolved by Frank Doyle" in get_text(response)
    assert response.text.count("/thumbnail/") == 2


def test_an_unfinished_draft_is_readable_and_has_no_pdf(pm_browser, project, foreman):
    item = ItemContentFactory(fastener="", spec_spacing_in=None, observed_spacing_in=None, result=None)
    report = create_draft_report(project, foreman, items=[item])

    assert "1. Wall · edge" in get_text(pm_browser.get(f"{URL}{report.id}/"))
    assert pm_browser.get(f"{URL}{report.id}/pdf/").text == "A report has a PDF once it is submitted."


def test_a_submitted_report_downloads_as_a_pdf(pm_browser, issue):
    assert pm_browser.get(f"{URL}{issue.item.report_id}/pdf/").content.startswith(b"%PDF")


def test_resolving_stores_the_note_and_the_photo(pm_browser, pm, project, issue):
    assert get_toast(post_resolution(pm_browser, issue)) == "Issue resolved"

    issue.refresh_from_db()
    photo = project.photos.get(id__in=issue.resolution_photo_ids)
    assert (issue.resolved_by, issue.resolution_note) == (pm, "Added nails")
    assert Image.open(photo.original).format == "JPEG"


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"note": "  "}, "This field is required."),
        ({"file": ""}, "Choose a photo of the correction."),
        ({"file": SimpleUploadedFile("scan.jpg", b"%PDF-1.7")}, "This file is not a JPEG or PNG image"),
    ],
)
def test_a_refused_resolution_stores_nothing(pm_browser, issue, fields, expected_message):
    assert expected_message in get_text(post_resolution(pm_browser, issue, **fields))

    issue.refresh_from_db()
    assert (issue.resolved_at, Photo.objects.count()) == (None, 1)


def test_a_second_resolution_is_refused(pm_browser, project, foreman):
    issue = create_resolved_issue(project, foreman)

    assert "Someone has already resolved this issue." in get_text(post_resolution(pm_browser, issue))


@pytest.mark.parametrize("path", ["", "issues/", "issues/?status=resolved"])
def test_a_lists_query_count_is_constant(pm_browser, project, foreman, issue, path):
    create_resolved_issue(project, foreman)
    query_count = count_queries(pm_browser, URL + path)

    for create_issue in [create_open_issue, create_resolved_issue] * 2:
        create_issue(project, foreman)

    assert count_queries(pm_browser, URL + path) == query_count


def test_a_reports_query_count_is_constant(pm_browser, project, foreman, issue):
    report = create_submitted_report(project, foreman, items=[create_failed_item(project, foreman) for _ in range(4)])

    assert count_queries(pm_browser, f"{URL}{report.id}/") == count_queries(pm_browser, f"{URL}{issue.item.report_id}/")
