from datetime import timedelta
from uuid import uuid4

import pytest
from django.utils import timezone

from common.tests.concurrency import run_concurrently
from nail_reports.models import NailIssue, NailReport
from nail_reports.tests.factories import create_draft_report, create_submitted_report
from nail_reports.tests.phone import build_item
from photos.tests.factories import PhotoFactory
from projects.tests.factories import ProjectFactory
from sync.models import SyncItem
from sync.services.review import apply_rejected_item


def test_submission_opens_one_issue_per_failed_item(phone, photo_id):
    failed_items = [build_item(result="fail", photoIds=[photo_id]) for _ in range(2)]

    phone.submit_report(items=[build_item(), *failed_items])

    assert {str(issue.id) for issue in NailIssue.objects.all()} == {item["id"] for item in failed_items}


def test_author_can_pass_spacing_wider_than_specified(phone):
    assert phone.submit_report(items=[build_item(observedSpacingIn=4.0625)]) == "synced"
    assert phone.get_report()["items"][0]["observedSpacingIn"] == 4.0625


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"items": [build_item(result="fail")]}, "failed_item_photo_required"),
        ({"location": "  "}, "nail_location_required"),
        ({"items": []}, "nail_item_required"),
        ({"items": [build_item(fastener="")]}, "nail_fastener_required"),
        ({"items": [build_item(specSpacingIn=None)]}, "nail_spacing_required"),
        ({"items": [build_item(observedSpacingIn=None)]}, "nail_spacing_required"),
        ({"items": [build_item(result=None)]}, "nail_result_required"),
        ({"items": [build_item()] * 2}, "nail_item_exists"),
        ({"items": [build_item(observedSpacingIn=0)]}, "invalid_input"),
        ({"items": [build_item(observedSpacingIn=97)]}, "invalid_input"),
        ({"items": [build_item(assembly="ceiling")]}, "invalid_input"),
        ({"items": [build_item() for _ in range(101)]}, "invalid_input"),
        ({"location": "x" * 121}, "invalid_input"),
    ],
)
def test_invalid_report_is_rejected(phone, fields, expected_code):
    assert phone.submit_report(**fields) == expected_code
    assert not NailReport.objects.exists()


def test_rejected_submission_leaves_draft_unchanged(phone):
    phone.save_draft()
    draft = phone.get_report()

    phone.submit_report(items=[])

    assert phone.get_report() == draft


def test_photo_of_another_project_is_rejected(phone, company):
    photo = PhotoFactory(project__company=company)

    assert phone.submit_report(items=[build_item(photoIds=[photo.id])]) == "photo_not_found"


def test_worker_cannot_submit(create_phone, worker):
    assert create_phone(worker).submit_report() == "access_denied"


def test_closed_project_accepts_report(phone, project):
    project.closed_at = timezone.now()
    project.save()

    assert phone.submit_report(isOffline=True) == "synced"


def test_pm_applies_report_of_foreman_who_was_unassigned(phone, project, foreman, pm):
    project.assigned_users.remove(foreman)
    assert phone.submit_report() == "access_denied"

    apply_rejected_item(actor=pm, rejection_id=SyncItem.objects.get().id, reason="Written before the transfer")

    assert NailReport.objects.get(status="submitted").author == foreman


@pytest.mark.parametrize(("clock_offset_hours", "expected_offset_hours"), [(-5, -5), (5, 0)])
def test_offline_report_keeps_device_time_unless_in_future(
    phone, time_machine, clock_offset_hours, expected_offset_hours
):
    now = timezone.now().replace(microsecond=0)
    time_machine.move_to(now, tick=False)

    phone.submit_report(isOffline=True, deviceCreatedAt=now + timedelta(hours=clock_offset_hours))

    assert NailReport.objects.get().submitted_at == now + timedelta(hours=expected_offset_hours)


def test_replayed_submission_keeps_its_number(phone):
    item_id = uuid4()

    outcomes = [phone.submit_report(id=item_id) for _ in range(2)]

    assert (outcomes, phone.get_report()["number"]) == (["synced", "synced"], 1)


def test_numbers_ignore_drafts_and_other_projects(project, foreman, pm):
    create_draft_report(project, foreman)
    create_submitted_report(ProjectFactory(company=project.company), pm)

    assert create_submitted_report(project, foreman).number == 1


@pytest.mark.django_db(transaction=True)
def test_concurrent_submissions_get_consecutive_numbers(project, foreman):
    reports = run_concurrently([lambda: create_submitted_report(project, foreman)] * 6)

    assert sorted(report.number for report in reports) == [1, 2, 3, 4, 5, 6]
