from decimal import Decimal

import pytest

from common.tests.pdf_reader import read_pages, read_text
from nail_reports.formatting import format_spacing
from nail_reports.models import MAX_ITEM_NOTE_LENGTH, MAX_LOCATION_LENGTH, MAX_NOTES_LENGTH
from nail_reports.tests.factories import (
    ItemContentFactory,
    create_draft_report,
    create_open_issue,
    create_resolved_issue,
    create_submitted_report,
)


@pytest.fixture
def download_pdf(create_api_client, foreman):
    return lambda report: create_api_client(foreman).get(f"/nail-reports/{report.id}/pdf")


def test_pdf_identifies_report(download_pdf, project, foreman):
    text = read_text(download_pdf(create_submitted_report(project, foreman, notes="Sheet <S2.1>")).content)

    for expected_text in [project.company.name, project.name, "Nail report 1", "grid C4", "Frank Doyle", "<S2.1>"]:
        assert expected_text in text


def test_file_name_has_project_code_and_number(download_pdf, project, foreman):
    project.code = 'OAK/"2"'
    project.save()

    response = download_pdf(create_submitted_report(project, foreman))

    assert response["Content-Disposition"] == 'attachment; filename="oak2-nail-report-1.pdf"'


def test_pdf_lists_all_of_60_items(download_pdf, project, foreman):
    report = create_submitted_report(project, foreman, items=ItemContentFactory.build_batch(60))

    assert read_text(download_pdf(report).content).count("8d common 6 in 6 in Pass") == 60


def test_pdf_holds_tallest_allowed_texts(download_pdf, project, foreman):
    lengths = [MAX_LOCATION_LENGTH, MAX_NOTES_LENGTH, MAX_ITEM_NOTE_LENGTH]
    location, notes, item_note = ("§\n" * (length // 2) for length in lengths)
    report = create_submitted_report(
        project, foreman, location=location, notes=notes, items=[ItemContentFactory(note=item_note)]
    )

    assert read_text(download_pdf(report).content).count("§") == sum(lengths) // 2


def test_pdf_embeds_photo_of_failed_item(download_pdf, project, foreman):
    content = download_pdf(create_open_issue(project, foreman).item.report).content

    assert sum(len(page.images) for page in read_pages(content)) == 1


def test_pdf_marks_photo_that_has_not_uploaded(download_pdf, project, foreman, photo_id):
    report = create_submitted_report(project, foreman, items=[ItemContentFactory(photo_ids=[project.photos.get().id])])

    assert "still uploading" in read_text(download_pdf(report).content)


def test_pdf_shows_correction(download_pdf, project, foreman):
    issue = create_resolved_issue(project, foreman, note="Added nails")

    assert "Added nails Frank Doyle" in read_text(download_pdf(issue.item.report).content)


def test_pdf_is_in_language_of_reader(download_pdf, project, foreman):
    foreman.language = "es"
    foreman.save()

    text = read_text(download_pdf(create_submitted_report(project, foreman)).content)

    assert "Reporte de clavado 1" in text
    assert "Página 1 de 1" in text


def test_draft_has_no_pdf(download_pdf, project, foreman):
    assert download_pdf(create_draft_report(project, foreman)).json()["code"] == "nail_report_not_submitted"


@pytest.mark.parametrize(
    ("spacing_in", "expected_text"),
    [("6.0000", "6 in"), ("10", "10 in"), ("5.5", "5-1/2 in"), ("0.375", "3/8 in"), ("5.3000", "5.3 in")],
)
def test_spacing_prints_as_on_tape_measure(spacing_in, expected_text):
    assert format_spacing(Decimal(spacing_in)) == expected_text
