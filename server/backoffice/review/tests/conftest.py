from sync.tests.conftest import create_phone, enrolled_worker, phone  # noqa: F401
from timekeeping.tests.conftest import freeze_time_on_monday_evening  # noqa: F401
