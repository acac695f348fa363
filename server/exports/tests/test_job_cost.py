from accounts.services.company import update_company
from exports.tests.helpers import correct_shift, create_shift, export_week, read_rows
from projects.tests.factories import ProjectFactory
from timekeeping.services.approval import approve_entries


def export_job_cost(actor, week_index=0):
    rows = read_rows(export_week(actor, week_index, target="pm"))
    return [f"{row['Date']} {row['Project']} {row['Total hours']}" for row in rows]


def test_exporting_a_period_again_repeats_no_row(pm, worker, project):
    create_shift(worker, project)

    assert [export_job_cost(pm) for _ in range(2)] == [["2026-10-05 Oak Street Apartments 8.00"], []]


def test_time_approved_after_its_period_was_exported_is_in_the_next_file(pm, worker, project):
    entry = create_shift(worker, project, status="closed")
    assert export_job_cost(pm) == []

    approve_entries(actor=pm, ids=[entry.id])

    assert export_job_cost(pm, 1) == ["2026-10-05 Oak Street Apartments 8.00"]


def test_change_of_project_moves_the_hours(admin, company, worker, project):
    entry = create_shift(worker, project)
    export_job_cost(admin)

    correct_shift(admin, entry, project=ProjectFactory(company=company, name="Elm Street"))

    assert sorted(export_job_cost(admin, 1)) == ["2026-10-05 Elm Street 8.00", "2026-10-05 Oak Street Apartments -8.00"]


def test_payroll_export_claims_no_job_cost_minutes(admin, worker, project):
    export_job_cost(admin)
    create_shift(worker, project)

    export_week(admin)

    assert export_job_cost(admin, 1) == ["2026-10-05 Oak Street Apartments 8.00"]


def test_change_of_week_start_repeats_no_row(admin, worker, project):
    create_shift(worker, project)
    export_job_cost(admin)

    update_company(actor=admin, week_start_day=7)

    assert export_job_cost(admin) == []
