from alerts.tests.conftest import late_rule  # noqa: F401
