import pytest
from django.db import ProgrammingError, connection

from common.tests.helpers import get_error
from nail_reports.models import NailItem, NailReport
from nail_reports.tests.factories import create_draft_report, create_resolved_issue, create_submitted_report
from nail_reports.tests.phone import build_item
from sync.models import SyncItem


@pytest.mark.parametrize("item_type", ["nail_report_save", "nail_report_submit", "nail_report_delete"])
def test_sync_cannot_change_submitted_report(phone, item_type):
    phone.submit_report()
    report = phone.get_report()

    assert phone.send_report(item_type, location="Roof") == "nail_report_locked"
    assert phone.get_report() == report


def test_pm_cannot_apply_rejected_change_to_submitted_report(phone, create_api_client, pm):
    phone.submit_report()
    phone.save_draft(location="Roof")
    rejection = SyncItem.objects.get(code="nail_report_locked")

    response = create_api_client(pm).post(f"/rejected-items/{rejection.id}/apply", {"reason": "Wrong location"})

    assert get_error(response) == (409, "nail_report_locked")


def test_new_report_cannot_take_item_of_submitted_report(phone, project, foreman):
    item = create_submitted_report(project, foreman).items.get()

    assert phone.save_draft(items=[build_item(id=item.id)]) == "nail_item_exists"


@pytest.mark.parametrize("method", ["POST", "PUT", "PATCH", "DELETE"])
def test_api_has_no_write_method(create_api_client, project, admin, method):
    report = create_submitted_report(project, admin)

    assert create_api_client(admin).generic(method, f"/nail-reports/{report.id}").status_code == 405


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE nail_reports_nailreport SET location = 'Roof'",
        "UPDATE nail_reports_nailreport SET status = 'draft'",
        "DELETE FROM nail_reports_nailreport",
        "UPDATE nail_reports_nailitem SET result = 'pass'",
        "DELETE FROM nail_reports_nailitem",
        "UPDATE nail_reports_nailissue SET resolution_note = ''",
        "DELETE FROM nail_reports_nailissue",
    ],
)
def test_database_refuses_change_to_locked_rows(project, foreman, statement):
    create_resolved_issue(project, foreman)

    with pytest.raises(ProgrammingError, match="Cannot"), connection.cursor() as cursor:
        cursor.execute(statement)


def test_database_refuses_new_item_in_submitted_report(project, foreman):
    report = create_submitted_report(project, foreman)

    with pytest.raises(ProgrammingError, match="status=submitted"):
        NailItem.objects.create(report=report, number=2, assembly="wall", spacing_type="edge")


def test_database_refuses_moving_item_into_submitted_report(project, foreman):
    draft = create_draft_report(project, foreman)
    create_submitted_report(project, foreman)

    with pytest.raises(ProgrammingError, match="status=submitted"):
        draft.items.update(report=NailReport.objects.get(status="submitted"), number=2)
