import pytest
import schemathesis
from django.conf import settings

from backoffice.conftest import create_office_client  # noqa: F401
from exports.tests.fake_resolver import install_fake_resolver
from security_tests.records import TODAY, Records
from timekeeping.tests.helpers import parse_local_time


@pytest.fixture
def records(db, time_machine, monkeypatch):
    # Generated input can name any host as a webhook.
    install_fake_resolver(monkeypatch)
    time_machine.move_to(parse_local_time("18:00", TODAY))
    return Records()


@pytest.fixture(scope="session")
def api_schema():
    # Otherwise a third of the invalid requests would only lack the token.
    config = schemathesis.Config.from_dict({"generation": {"with-security-parameters": False}})
    return schemathesis.openapi.from_path(settings.BASE_DIR / "openapi.yaml", config=config)


@pytest.fixture(scope="session")
def api_operations(api_schema):
    """Key the schema's operations by their names in the access matrix."""
    operations = [result.ok() for result in api_schema.get_all_operations()]
    return {operation.label.replace("{id}", "{pk}"): operation for operation in operations}
