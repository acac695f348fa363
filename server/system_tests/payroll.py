from common.tests.polling import wait_until
from exports.models import Export
from exports.tests.helpers import FIRST_MONDAY, create_shift, read_hours
from system_tests.processes import TIMEOUT_S
from timekeeping.calendar import get_week_end


def create_due_export(admin, worker, project):
    """Create an approved 8-hour shift and a payroll export of its week, with no broker message."""
    create_shift(worker, project)
    week_start = admin.company.get_week_start(FIRST_MONDAY)
    period = {"period_start": week_start, "period_end": get_week_end(week_start)}
    Export.objects.create(company=admin.company, requested_by=admin, target="payroll", **period)


def process_due_export(celery_worker):
    """Return the only export once `celery_worker` has finished with it."""
    celery_worker.publish_periodic_tasks()
    wait_until(Export.objects.exclude(status=Export.Status.QUEUED).exists, TIMEOUT_S)
    return Export.objects.get()


def assert_shift_is_exported_once(export):
    (hours,) = read_hours(export)
    assert hours.endswith(" 8.00 0.00 0.00")
