from analytics.tests.conftest import freeze_time_on_thursday_evening  # noqa: F401
