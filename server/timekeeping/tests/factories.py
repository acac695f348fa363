import factory

from accounts.tests.factories import UserFactory
from projects.tests.factories import ProjectFactory
from timekeeping.models import TimeEntry


class TimeEntryFactory(factory.django.DjangoModelFactory):
    """Needs `in_at`; without `out_at` the entry is open."""

    class Meta:
        model = TimeEntry

    user = factory.SubFactory(UserFactory)
    company = factory.SelfAttribute("user.company")
    project = factory.SubFactory(ProjectFactory, company=factory.SelfAttribute("..company"))
    out_at = None
    status = factory.LazyAttribute(lambda entry: TimeEntry.Status.CLOSED if entry.out_at else TimeEntry.Status.OPEN)
