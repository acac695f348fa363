import factory

from accounts.tests.factories import CompanyFactory
from projects.models import CostCode, Project


class ProjectFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Project
        skip_postgeneration_save = True

    company = factory.SubFactory(CompanyFactory)
    name = "Oak Street Apartments"
    code = factory.Sequence(lambda index: f"P-{index}")
    site_lat = 32.77670
    site_lng = -96.79700
    time_zone = factory.SelfAttribute("company.time_zone")

    @factory.post_generation
    def assigned_users(self, create, users):
        self.assigned_users.set(users or [])


class CostCodeFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = CostCode

    company = factory.SubFactory(CompanyFactory)
    code = factory.Sequence(lambda index: f"06-{100 + index}")
    name = "Wall framing"
