from django.utils import timezone

from analytics.services.punctuality import filter_arrivals, filter_late_arrivals
from analytics.tests.helpers import create_punched_entry
from projects.tests.factories import ProjectFactory
from timekeeping.tests.helpers import TUESDAY, create_entry


def test_each_day_has_one_arrival_per_worker(period, worker, project):
    monday_entry = create_punched_entry(worker, project, "07:00", "11:00")
    create_punched_entry(worker, project, "20:00", "21:00")
    tuesday_entry = create_punched_entry(worker, project, end=None, day=TUESDAY)

    assert set(filter_arrivals(period)) == {monday_entry, tuesday_entry}


def test_coming_from_another_project_is_not_an_arrival(period, company, worker, project):
    create_punched_entry(worker, ProjectFactory(company=company), "07:00", "11:00")
    create_punched_entry(worker, project, "11:00", "15:00")

    assert not filter_arrivals(period)


def test_an_entry_without_a_clock_in_is_not_an_arrival(period, worker, project):
    create_entry(worker, project)

    assert not filter_arrivals(period)


def test_a_voided_entry_is_not_an_arrival(period, worker, project):
    create_punched_entry(worker, project, voided_at=timezone.now())

    assert not filter_arrivals(period)


def test_late_arrivals_are_listed_newest_first(period, worker, foreman, project):
    monday_entry = create_punched_entry(worker, project, "07:20", late_minutes=20)
    tuesday_entry = create_punched_entry(worker, project, "07:10", day=TUESDAY, late_minutes=10)
    create_punched_entry(foreman, project)

    assert list(filter_late_arrivals(period)) == [tuesday_entry, monday_entry]
