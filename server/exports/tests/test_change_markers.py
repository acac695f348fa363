from datetime import date

from exports.ledger import claims
from exports.ledger.reconciliation import reconcile_week
from exports.ledger.scopes import list_week_scopes, load_export_scope
from exports.models import ChangeMarker
from exports.periods import Period
from exports.services.exports import request_export
from exports.services.integrations import load_integration
from exports.tests.helpers import (
    advance_and_reload,
    correct_shift,
    create_shift,
    export_week,
    get_day,
    read_hours,
    run_export,
)


def list_weeks_read_by_fourth_week(company):
    scope = load_export_scope(company, load_integration(company, "payroll"), Period(get_day(21), get_day(27)))
    return [(week.week_start, week.user_ids) for week in list_week_scopes(scope)]


def test_exported_history_is_read_only_where_it_changed(admin, company, worker, foreman, project):
    entries = [create_shift(user, project, day_index) for user in (worker, foreman) for day_index in (0, 7, 14)]
    run_export(admin, 0, 20)

    correct_shift(admin, entries[1], minutes=500)

    assert list_weeks_read_by_fourth_week(company) == [(get_day(7), {worker.id}), (get_day(21), None)]


def test_gap_after_a_mistyped_year_is_read_from_the_first_entry(admin, company, worker, project):
    create_shift(worker, project, day_index=14)
    day = date(2006, 10, 5)

    advance_and_reload(request_export(actor=admin, target="payroll", period_start=day, period_end=day))

    assert list_weeks_read_by_fourth_week(company) == [(get_day(14), None), (get_day(21), None)]


def test_export_deletes_only_the_markers_of_its_target(admin, worker, project):
    correct_shift(admin, create_shift(worker, project), minutes=500)

    export_week(admin)

    assert set(ChangeMarker.objects.values_list("target", flat=True)) == {"pm"}


def test_marker_of_a_held_week_is_deleted_once_the_week_is_exported(admin, worker, project):
    entry = create_shift(worker, project, status="closed")
    export_week(admin)
    correct_shift(admin, entry, minutes=500)

    export_week(admin, 1)

    assert not ChangeMarker.objects.filter(target="payroll").exists()


def test_correction_during_a_build_is_in_the_next_file(admin, worker, project, monkeypatch):
    entry = create_shift(worker, project)

    def reconcile_then_correct(scope, week):
        balance = reconcile_week(scope, week)
        correct_shift(admin, entry, minutes=540)
        return balance

    with monkeypatch.context() as patch:
        patch.setattr(claims, "reconcile_week", reconcile_then_correct)
        export_week(admin)

    assert read_hours(export_week(admin, 1)) == ["2026-10-05 Adjustment 1.00 0.00 0.00"]
