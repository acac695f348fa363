import pytest

from backoffice.tests.helpers import get_text, get_toast
from common.tests.helpers import count_queries
from timekeeping.models import TimeEntry
from timekeeping.tests.helpers import MONDAY, create_entry, parse_local_time

URL = "/office/timesheets/entries/"
SPRING_FORWARD_DATE = "2026-03-08"
FALL_BACK_DATE = "2025-11-02"


@pytest.fixture
def submit_editor(pm_browser, worker, project):
    def post_form(entry=None, breaks=(), **fields):
        data = {"person": worker.id, "project": project.id, "version": 1, "edit_reason": "Paper timesheet"}
        data |= {"in_date": MONDAY, "in_time": "07:00", "out_time": "15:30", **fields}
        data |= {"breaks-TOTAL_FORMS": len(breaks), "breaks-INITIAL_FORMS": 0}
        for index, (start, end) in enumerate(breaks):
            data |= {f"breaks-{index}-type": "meal", f"breaks-{index}-start": start, f"breaks-{index}-end": end}
        return pm_browser.post(f"{URL}{entry.id}/edit/" if entry else f"{URL}add/", data)

    return post_form


@pytest.fixture
def entry(worker, project):
    return create_entry(worker, project)


def test_adds_an_entry_with_a_meal(submit_editor):
    response = submit_editor(breaks=[("12:00", "12:30")])

    assert get_toast(response) == "Added 8 h 00 m for Ana Reyes"
    assert TimeEntry.objects.get().in_at == parse_local_time("07:00")


def test_break_of_an_overnight_shift_can_be_after_midnight(submit_editor):
    response = submit_editor(
        in_date="2026-10-04", in_time="22:00", out_date=MONDAY, out_time="06:00", breaks=[("23:45", "00:15")]
    )

    assert get_toast(response) == "Added 7 h 30 m for Ana Reyes"


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"edit_reason": "  "}, {"edit_reason": ["This field is required."]}),
        ({"out_time": "03:30"}, {"out_time": ["This must be later than the start."]}),
        ({"out_time": "23:00"}, {"out_time": ["This time has not happened yet."]}),
        ({"in_date": "0001-01-01"}, {"in_date": ["Enter a valid date."]}),
    ],
)
def test_invalid_value_is_reported_beside_its_field(submit_editor, fields, expected_errors):
    assert submit_editor(**fields).context["form"].errors == expected_errors


def test_overlap_is_refused(submit_editor, entry):
    assert "This overlaps other hours of this person." in get_text(submit_editor())


def test_break_error_is_shown_on_its_row_after_a_blank_row(submit_editor):
    form = submit_editor(breaks=[("", ""), ("15:00", "16:00")]).context["form"]

    assert [list(break_form.errors) for break_form in form.break_forms] == [[], ["end"]]


def test_break_without_a_start_is_not_dropped(submit_editor):
    assert list(submit_editor(breaks=[("", "12:30")]).context["form"].break_forms[0].errors) == ["start"]


@pytest.mark.parametrize("fields", [{"in_time": "02:30"}, {"in_time": "00:00", "breaks": [("02:15", "03:15")]}])
def test_time_that_daylight_saving_skips_is_refused(submit_editor, fields):
    assert "Clocks skipped this time" in get_text(submit_editor(in_date=SPRING_FORWARD_DATE, **fields))
    assert not TimeEntry.objects.exists()


@pytest.mark.parametrize("fields", [{"in_time": "01:30"}, {"in_time": "00:00", "breaks": [("00:45", "01:15")]}])
def test_time_that_daylight_saving_repeats_asks_which_one(submit_editor, fields):
    assert "The first time (CDT) The second time (CST)" in get_text(submit_editor(in_date=FALL_BACK_DATE, **fields))
    assert not TimeEntry.objects.exists()


@pytest.mark.parametrize(("fold", "expected_minutes"), [(0, 300), (1, 240)])
def test_selected_occurrence_of_a_repeated_time_is_saved(submit_editor, fold, expected_minutes):
    submit_editor(in_date=FALL_BACK_DATE, in_time="01:30", in_time_fold=fold, out_time="05:30")

    assert TimeEntry.objects.get().worked_minutes == expected_minutes


def test_editor_preselects_the_stored_occurrence_of_a_repeated_time(pm_browser, submit_editor):
    submit_editor(in_date=FALL_BACK_DATE, in_time="01:30", in_time_fold=1)

    form = pm_browser.get(f"{URL}{TimeEntry.objects.get().id}/edit/").context["form"]

    assert [(field.name, field.value()) for field in form.list_visible_fold_fields()] == [("in_time_fold", 1)]


def test_open_entry_can_stay_open(submit_editor, worker, project):
    submit_editor(create_entry(worker, project, end=None), in_time="06:30", out_time="")

    assert TimeEntry.objects.filter_open().get().in_at == parse_local_time("06:30")


def test_history_shows_an_edit_with_its_reason_as_text(pm_browser, submit_editor, entry):
    submit_editor(entry, edit_reason="<b>Stayed late</b>")

    text = get_text(pm_browser.get(f"{URL}{entry.id}/"))

    assert "Edited by Priya Nair Oct 5, 2026, 6:00 PM <b>Stayed late</b>" in text
    assert "Clock-out Mon, Oct 5, 3:30 PM (was Mon, Oct 5, 3:00 PM) Hours 8 h 30 m (was 8 h 00 m)" in text


def test_concurrent_edit_shows_the_current_values_and_keeps_the_input(submit_editor, entry):
    submit_editor(entry, out_time="16:00")

    response = submit_editor(entry, out_time="17:00")

    assert TimeEntry.objects.get().out_at == parse_local_time("16:00")
    assert "4:00 PM Hours 9 h 00 m" in get_text(response)
    assert 'value="17:00"' in response.text
    assert 'name="version" value="2"' in response.text


def test_voids_an_entry(pm_browser, entry):
    response = pm_browser.post(f"{URL}{entry.id}/void/", {"version": 1, "edit_reason": "Duplicate"})

    assert get_toast(response) == "Voided 8 h 00 m for Ana Reyes"
    assert not TimeEntry.objects.filter_counted().exists()


def test_approval_of_an_outdated_version_is_refused(pm_browser, submit_editor, entry):
    submit_editor(entry)

    response = pm_browser.post(f"{URL}{entry.id}/approve/1/")

    assert (response.status_code, response.text) == (409, "This entry has just changed. Check it and try again.")


def test_pm_cannot_add_their_own_time(submit_editor, pm):
    assert "Someone else must change or approve your own time." in get_text(submit_editor(person=pm.id))


def test_entry_page_query_count_is_constant(pm_browser, submit_editor, entry):
    submit_editor(entry)
    expected_count = count_queries(pm_browser, f"{URL}{entry.id}/")

    for version in (2, 3, 4):
        submit_editor(entry, version=version)

    assert count_queries(pm_browser, f"{URL}{entry.id}/") == expected_count
