from timekeeping.tests.conftest import freeze_time_on_monday_evening  # noqa: F401
