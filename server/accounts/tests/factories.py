import factory

from accounts.models import Company, User


class CompanyFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Company

    name = "Test Build Co"
    time_zone = "America/Chicago"


class UserFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = User

    company = factory.SubFactory(CompanyFactory)
    email = factory.Sequence(lambda index: f"user{index}@example.com")
    first_name = "Sam"
    last_name = factory.Sequence(lambda index: f"Carter {index}")
