import re

import pytest

from backoffice.tests.helpers import get_text
from timekeeping.tests.helpers import create_entry, parse_local_time

pytestmark = pytest.mark.parametrize("path", ["/office/", "/office/timesheets/"])

LAST_THURSDAY = "2026-10-01"
LAST_FRIDAY = "2026-10-02"


def test_unapproved_entry_links_to_last_week(pm_browser, worker, project, path):
    create_entry(worker, project, day=LAST_FRIDAY)

    response = pm_browser.get(path)

    assert re.search(r'href="[^"]*\?week=2026-09-28"[^>]*>Open last week', response.text)


def test_each_user_counts_once(pm_browser, worker, foreman, project, path):
    create_entry(worker, project, day=LAST_THURSDAY)
    create_entry(worker, project, day=LAST_FRIDAY)
    create_entry(foreman, project, day=LAST_FRIDAY)

    assert "2 timesheets" in get_text(pm_browser.get(path))


@pytest.mark.parametrize("fields", [{"status": "approved"}, {"voided_at": parse_local_time("08:00")}])
def test_approved_or_voided_entry_needs_no_reminder(pm_browser, worker, project, path, fields):
    create_entry(worker, project, day=LAST_FRIDAY, **fields)

    assert "Open last week" not in get_text(pm_browser.get(path))
