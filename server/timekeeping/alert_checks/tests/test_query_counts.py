from datetime import timedelta

import pytest

from accounts.models import User
from alerts.models import Alert
from timekeeping.alert_checks import handle_auto_close, handle_punch
from timekeeping.models import TimeEntry


@pytest.fixture(params=[10, 1000])
def workers(request, company, project):
    workers = User.objects.bulk_create(User(company=company) for _ in range(request.param))
    project.assigned_users.set(workers)
    return workers


@pytest.fixture
def entries(company, project, workers, parse_time):
    """39 hours per worker, from Monday to Wednesday."""
    return TimeEntry.objects.bulk_create(
        TimeEntry(company=company, project=project, user=user, in_at=in_at, out_at=in_at + timedelta(hours=13))
        for user in workers
        for in_at in (parse_time(f"10-0{day} 06:00") for day in (5, 6, 7))
    )


@pytest.mark.usefixtures("entries")
def test_the_periodic_check_has_a_constant_query_count(workers, run_checks, django_assert_num_queries):
    with django_assert_num_queries(18):
        run_checks("10-08 07:10")

    assert Alert.objects.count() == 2 * len(workers)


def test_auto_close_alerts_have_a_constant_query_count(entries, django_assert_num_queries):
    with django_assert_num_queries(2):
        handle_auto_close(entries=entries)


def test_a_punch_runs_no_alert_query(create_entry, django_assert_num_queries):
    entry = create_entry("10-05 07:00")

    with django_assert_num_queries(0):
        handle_punch(entry=entry)
