import pytest

from nail_reports.models import NailIssue, NailReport
from nail_reports.tests.phone import build_item
from projects.tests.factories import ProjectFactory
from sync.models import SyncItem


def test_draft_keeps_incomplete_items(phone):
    item = build_item(fastener="", observedSpacingIn=None, result=None)

    phone.save_draft(location="", items=[item])

    report = phone.get_report()
    assert (report["status"], report["number"], report["items"]) == ("draft", None, [item | {"resolution": None}])


def test_saving_again_replaces_items_in_order(phone):
    first_item, second_item, third_item = build_item(), build_item(), build_item()
    phone.save_draft(items=[first_item, second_item])

    phone.save_draft(items=[third_item, first_item])

    assert [item["id"] for item in phone.get_report()["items"]] == [third_item["id"], first_item["id"]]


def test_failed_item_in_draft_opens_no_issue(phone):
    assert phone.save_draft(items=[build_item(result="fail")]) == "synced"
    assert not NailIssue.objects.exists()


def test_author_deletes_draft(phone):
    phone.save_draft()

    assert phone.send_report("nail_report_delete") == "synced"
    assert not NailReport.objects.exists()


def test_deleting_draft_that_never_synced_succeeds(phone):
    assert phone.send_report("nail_report_delete") == "synced"


@pytest.mark.parametrize("item_type", ["nail_report_save", "nail_report_submit", "nail_report_delete"])
def test_accepted_change_supersedes_rejected_version(phone, item_type):
    phone.submit_report(location="")

    phone.send_report(item_type)

    assert SyncItem.objects.filter_rejections().get().resolution == "superseded"


def test_rejected_version_of_other_report_stays_unresolved(phone, create_phone, foreman):
    phone.submit_report(location="")

    create_phone(foreman).submit_report()

    assert SyncItem.objects.filter_unresolved().count() == 1


def test_only_author_changes_draft(phone, create_phone, pm):
    phone.save_draft()

    assert create_phone(pm).save_draft(reportId=phone.report_id) == "access_denied"


def test_other_company_cannot_replace_draft(phone, create_phone, other_company_admin):
    phone.save_draft()
    other_project = ProjectFactory(company=other_company_admin.company)

    other_client = create_phone(other_company_admin)

    assert other_client.save_draft(reportId=phone.report_id, projectId=other_project.id) == "not_found"
