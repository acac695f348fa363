from datetime import date

import factory

from accounts.models import Company, OvertimeRule, PayRate, User


class CompanyFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Company
        skip_postgeneration_save = True

    name = "Test Build Co"
    time_zone = "America/Chicago"
    overtime_rule = factory.RelatedFactory("accounts.tests.factories.OvertimeRuleFactory", "company")


class UserFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = User

    company = factory.SubFactory(CompanyFactory)
    email = factory.Sequence(lambda index: f"user{index}@example.com")
    first_name = "Sam"
    last_name = factory.Sequence(lambda index: f"Carter {index}")


class OvertimeRuleFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = OvertimeRule

    effective_from = date(2020, 1, 6)


class PayRateFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = PayRate

    user = factory.SubFactory(UserFactory)
    company = factory.SelfAttribute("user.company")
    effective_from = date(2020, 1, 6)
    hourly_rate_cents = 3000
