from accounts.tests.factories import PayRateFactory, UserFactory
from nail_reports.tests.factories import create_open_issue, create_resolved_issue
from projects.tests.factories import CostCodeFactory
from tickets.tests.factories import create_ticket
from timekeeping.models import Punch
from timekeeping.tests.helpers import create_entry


def create_punched_entry(*args, **fields):
    entry = create_entry(*args, **fields)
    times = dict.fromkeys(["punched_at", "device_created_at", "received_at"], entry.in_at)
    Punch.objects.create(
        company=entry.company, entry=entry, recorded_by=entry.user, type=Punch.Type.CLOCK_IN, face_score=0.9, **times
    )
    return entry


def create_project_activity(project, author):
    """Add a new worker's late shift, two reports with issues and photos, and an approved ticket, all dated today."""
    company, today = project.company, project.company.get_today()
    worker = PayRateFactory(user=UserFactory(company=company)).user
    create_punched_entry(worker, project, day=today, late_minutes=10, cost_code=CostCodeFactory(company=company))
    create_open_issue(project, author)
    create_resolved_issue(project, author)
    create_ticket(project, "approved", date=today)
