import factory
from django.utils import timezone

from accounts.tests.factories import UserFactory
from alerts.models import Alert, AlertType
from projects.tests.factories import ProjectFactory


class AlertFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Alert

    user = factory.SubFactory(UserFactory)
    company = factory.SelfAttribute("user.company")
    project = factory.SubFactory(ProjectFactory, company=factory.SelfAttribute("..company"))
    type = AlertType.OUTSIDE_FENCE_ATTEMPT
    parameters = {"distance_m": 400}
    deduplication_key = factory.Sequence(str)
    occurred_at = factory.LazyFunction(timezone.now)
