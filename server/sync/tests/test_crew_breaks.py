import pytest

from projects.tests.factories import ProjectFactory
from sync.models import SyncItem
from sync.services.review import apply_rejected_item
from sync.tests.phone import list_outcomes
from timekeeping.tests.helpers import TUESDAY, create_entry


@pytest.fixture
def lunch_items(foreman_phone, worker):
    return [
        foreman_phone.build_item("crew_break_start", "12:00", userId=worker.id),
        foreman_phone.build_item("crew_break_end", "12:30", userId=worker.id),
    ]


@pytest.fixture
def shift_items(foreman_phone, worker, lunch_items):
    return [
        foreman_phone.build_item("crew_clock_in", "07:00", userId=worker.id),
        *lunch_items,
        foreman_phone.build_item("crew_clock_out", "15:30", userId=worker.id),
    ]


@pytest.mark.parametrize(("break_type", "expected_minutes"), [("meal", 480), ("rest", 510)])
def test_only_a_meal_is_subtracted_from_a_crew_shift(foreman_phone, shift_items, break_type, expected_minutes):
    foreman_phone.upload_items(*(item | {"breakType": break_type} for item in shift_items))

    assert foreman_phone.get_entry().worked_minutes == expected_minutes


def test_a_crew_break_stores_who_recorded_it(foreman_phone, shift_items, foreman):
    foreman_phone.upload_items(*shift_items)

    punch = foreman_phone.get_entry().punches.get(type="break_start")
    assert (punch.recorded_by, punch.method) == (foreman, "crew_mode")


def test_a_worker_can_end_a_crew_break_on_their_own_phone(phone, foreman_phone, worker):
    phone.send_online("clock_in", "07:00")
    foreman_phone.send_online("crew_break_start", "12:00", userId=worker.id)

    phone.send_online("break_end", "12:30")
    phone.send_online("clock_out", "15:30")

    assert (phone.get_entry().worked_minutes, phone.get_entry().flags) == (480, [])


def test_a_crew_break_without_an_open_entry_goes_to_review(foreman_phone, lunch_items):
    assert list_outcomes(foreman_phone.upload_items(*lunch_items)) == ["no_open_entry", "no_open_entry"]


def test_a_foreman_cannot_start_a_break_on_another_project(foreman_phone, company, worker):
    create_entry(worker, ProjectFactory(company=company, assigned_users=[worker]), end=None)

    assert foreman_phone.send_online("crew_break_start", "12:00", userId=worker.id) == "access_denied"


def test_an_earlier_crew_shift_keeps_its_break_after_a_later_entry_arrived(phone, foreman_phone, shift_items):
    phone.send_online("clock_in", "07:00", TUESDAY)

    results = foreman_phone.upload_items(*shift_items)

    assert (set(list_outcomes(results)), foreman_phone.get_entry().worked_minutes) == ({"synced"}, 480)


def test_a_pm_applies_a_whole_crew_break_that_arrived_after_the_clock_out(phone, foreman_phone, lunch_items, pm):
    phone.send_online("clock_in", "07:00")
    phone.send_online("clock_out", "15:30")
    foreman_phone.upload_items(*lunch_items)

    apply_rejected_item(actor=pm, rejection_id=SyncItem.objects.get(type="crew_break_start").id, reason="Took lunch")

    assert phone.get_entry().worked_minutes == 480
    assert not SyncItem.objects.filter_unresolved().exists()


def test_applying_a_crew_break_leaves_the_break_of_another_day_in_review(phone, foreman_phone, lunch_items, worker, pm):
    phone.send_online("clock_in", "07:00")
    phone.send_online("clock_out", "15:30")
    foreman_phone.upload_items(*lunch_items)
    foreman_phone.send_online("crew_break_start", "12:00", TUESDAY, userId=worker.id)

    apply_rejected_item(actor=pm, rejection_id=SyncItem.objects.get(type="crew_break_end").id, reason="Took lunch")

    assert SyncItem.objects.filter_unresolved().get().code == "no_open_entry"
