import pytest

from nail_reports.models import NailIssue, NailReport
from nail_reports.tests.sync_client import build_item
from projects.tests.factories import ProjectFactory
from sync.models import SyncItem


def test_draft_keeps_incomplete_items(sync_client):
    item = build_item(fastener="", observedSpacingIn=None, result=None)

    sync_client.save_draft(location="", items=[item])

    report = sync_client.get_report()
    assert (report["status"], report["number"], report["items"]) == ("draft", None, [item | {"resolution": None}])


def test_saving_again_replaces_items_in_order(sync_client):
    first_item, second_item, third_item = build_item(), build_item(), build_item()
    sync_client.save_draft(items=[first_item, second_item])

    sync_client.save_draft(items=[third_item, first_item])

    assert [item["id"] for item in sync_client.get_report()["items"]] == [third_item["id"], first_item["id"]]


def test_failed_item_in_draft_opens_no_issue(sync_client):
    assert sync_client.save_draft(items=[build_item(result="fail")]) == "synced"
    assert not NailIssue.objects.exists()


def test_author_deletes_draft(sync_client):
    sync_client.save_draft()

    assert sync_client.send_report("nail_report_delete") == "synced"
    assert not NailReport.objects.exists()


def test_deleting_draft_that_never_synced_succeeds(sync_client):
    assert sync_client.send_report("nail_report_delete") == "synced"


@pytest.mark.parametrize("item_type", ["nail_report_save", "nail_report_submit", "nail_report_delete"])
def test_accepted_change_supersedes_rejected_version(sync_client, item_type):
    sync_client.submit_report(location="")

    sync_client.send_report(item_type)

    assert SyncItem.objects.filter_rejections().get().resolution == "superseded"


def test_rejected_version_of_other_report_stays_unresolved(sync_client, create_sync_client, foreman):
    sync_client.submit_report(location="")

    create_sync_client(foreman).submit_report()

    assert SyncItem.objects.filter_unresolved().count() == 1


def test_only_author_changes_draft(sync_client, create_sync_client, pm):
    sync_client.save_draft()

    assert create_sync_client(pm).save_draft(reportId=sync_client.report_id) == "access_denied"


def test_other_company_cannot_replace_draft(sync_client, create_sync_client, other_company_admin):
    sync_client.save_draft()
    other_project = ProjectFactory(company=other_company_admin.company)

    other_client = create_sync_client(other_company_admin)

    assert other_client.save_draft(reportId=sync_client.report_id, projectId=other_project.id) == "not_found"
