import pytest

from alerts.models import AlertType
from alerts.services import create_default_rules


@pytest.fixture
def late_rule(company):
    create_default_rules(company=company)
    return company.alert_rules.get(type=AlertType.LATE_CLOCK_IN)


@pytest.fixture
def pm_client(create_api_client, pm):
    return create_api_client(pm)
