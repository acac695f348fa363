from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.models import User
from accounts.tests.factories import CompanyFactory, UserFactory
from analytics.caching import get_or_calculate

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def freeze_clock(time_machine):
    time_machine.move_to(timezone.now(), tick=False)


def create_company(user_count):
    company = CompanyFactory()
    User.objects.bulk_create(UserFactory.build_batch(user_count, company=company))
    return company


def get_total(company, current_total):
    return get_or_calculate(company, "total", 1, lambda: current_total)


def test_a_company_under_100_people_is_not_cached():
    company = create_company(99)
    get_total(company, 1)

    assert get_total(company, 2) == 2


@pytest.mark.parametrize(("elapsed_s", "expected"), [(1, 1), (3, 2)])
def test_a_company_of_200_people_is_cached_for_two_seconds(time_machine, elapsed_s, expected):
    company = create_company(200)
    get_total(company, 1)

    time_machine.shift(timedelta(seconds=elapsed_s))

    assert get_total(company, 2) == expected


def test_companies_do_not_share_a_cached_value():
    get_total(create_company(100), 1)

    assert get_total(create_company(100), 2) == 2
