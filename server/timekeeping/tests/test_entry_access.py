import pytest
from django.utils import timezone

from projects.tests.factories import ProjectFactory
from timekeeping.tests.helpers import create_entry, format_local_time


@pytest.fixture
def list_entry_ids(create_api_client):
    def send_request(actor, **query):
        return [entry["id"] for entry in create_api_client(actor).get("/time-entries", query).json()["results"]]

    return send_request


def test_a_worker_lists_only_their_own_entries(list_entry_ids, worker, foreman, project):
    own_entry = create_entry(worker, project)
    create_entry(foreman, project)

    assert list_entry_ids(worker) == [str(own_entry.id)]


def test_a_foreman_lists_crew_time_only_on_their_projects(list_entry_ids, company, worker, foreman, project):
    crew_entry = create_entry(worker, project)
    create_entry(worker, ProjectFactory(company=company), "15:00", "17:00")

    assert list_entry_ids(foreman) == [str(crew_entry.id)]


def test_a_pm_lists_every_entry_newest_first(list_entry_ids, pm, worker, foreman, project):
    earlier_entry, later_entry = create_entry(foreman, project, "06:30"), create_entry(worker, project)

    assert list_entry_ids(pm) == [str(later_entry.id), str(earlier_entry.id)]


def test_another_company_lists_no_entries(list_entry_ids, worker, project, other_company_admin):
    create_entry(worker, project)

    assert list_entry_ids(other_company_admin) == []


def test_a_period_selects_the_entries_that_overlap_it(list_entry_ids, worker, project):
    create_entry(worker, project, "05:00", "07:00")
    overlapping_entry = create_entry(worker, project, "07:00", "12:00")
    create_entry(worker, project, "12:00", None)

    period = {"from": format_local_time("08:00"), "to": format_local_time("12:00")}

    assert list_entry_ids(worker, **period) == [str(overlapping_entry.id)]


def test_voided_entries_are_listed_only_on_request(list_entry_ids, worker, project):
    entry = create_entry(worker, project, voided_at=timezone.now())

    assert (list_entry_ids(worker), list_entry_ids(worker, includeVoided="true")) == ([], [str(entry.id)])


def test_the_review_filter_selects_closed_unapproved_entries_with_a_blocking_flag(list_entry_ids, pm, worker, project):
    flagged_entry = create_entry(worker, project, "05:00", "06:00", flags=["mock_location"])
    create_entry(worker, project, "06:00", "07:00", flags=["late_sync"])
    create_entry(worker, project, "07:00", "08:00", flags=["mock_location"], status="approved")
    create_entry(worker, project, "08:00", None, flags=["mock_location"])

    assert list_entry_ids(pm, needsReview="true") == [str(flagged_entry.id)]
