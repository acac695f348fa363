from unittest.mock import patch

import pytest

from common.notifications import Topic
from timekeeping.models import CorrectionRequest
from timekeeping.services.blocked_punches import request_help
from timekeeping.tasks import expire_help_requests
from timekeeping.tests.helpers import MONDAY, TUESDAY, create_entry, parse_local_time


@pytest.fixture(autouse=True)
def help_request(worker, project):
    attempt = {"punch_type": "clock_in", "cause": "no_fix", "first_attempt_at": parse_local_time("06:57")}
    return request_help(actor=worker, project_id=project.id, **attempt)


@pytest.fixture
def run_expiry(time_machine):
    def run_task(time_of_day, day=MONDAY):
        time_machine.move_to(parse_local_time(time_of_day, day), tick=False)
        expire_help_requests()
        return [request.message for request in CorrectionRequest.objects.filter(date=MONDAY)]

    return run_task


def test_a_help_request_stays_with_the_foreman_for_fourteen_hours(run_expiry):
    assert run_expiry("20:56") == []


def test_an_unanswered_help_request_goes_to_review_once(run_expiry):
    run_expiry("20:57")

    assert run_expiry("21:30") == [
        "I could not clock in at Oak Street Apartments (6:57 AM). I asked my foreman, but that time was not recorded."
    ]


def test_the_correction_request_is_published_to_its_worker(run_expiry, worker):
    with patch("timekeeping.services.blocked_punches.publish_to_scopes") as publish_to_scopes:
        run_expiry("20:57")

    publish_to_scopes.assert_called_once_with(Topic.TIME_ENTRIES, {worker.company_id, worker.id})


def test_the_correction_request_is_in_the_language_of_the_worker(run_expiry, worker):
    worker.language = "es"
    worker.save()

    assert run_expiry("20:57")[0].startswith("No pude marcar entrada en Oak Street Apartments (6:57 AM).")


def test_an_answered_help_request_does_not_go_to_review(run_expiry, worker, project):
    create_entry(worker, project)

    assert run_expiry("20:57") == []


def test_the_wait_before_a_later_clock_in_by_the_worker_goes_to_review(run_expiry, worker, project):
    create_entry(worker, project, "07:40")

    assert len(run_expiry("20:57")) == 1


def test_a_later_time_that_the_foreman_recorded_does_not_go_to_review(run_expiry, worker, project):
    create_entry(worker, project, "07:40", flags=["recorded_by_foreman"])

    assert run_expiry("20:57") == []


def test_the_shift_of_the_next_day_does_not_answer_a_help_request(run_expiry, worker, project):
    create_entry(worker, project, day=TUESDAY)

    assert len(run_expiry("18:00", TUESDAY)) == 1
