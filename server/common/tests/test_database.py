from datetime import UTC, datetime

import pytest
from django.db import IntegrityError, transaction

from accounts.models import Company
from common.database import copy_records


def test_an_iterator_returns_the_stored_instant_in_utc(company):
    Company.objects.update(created_at=datetime.fromisoformat("2026-11-01T01:30:00.000450-07:00"))

    [created_at] = Company.objects.values_list("created_at", flat=True).iterator()

    assert (created_at.isoformat(), created_at.tzinfo) == ("2026-11-01T08:30:00.000450+00:00", UTC)


def test_a_failed_copy_raises_djangos_exception(company):
    with pytest.raises(IntegrityError), transaction.atomic():
        copy_records([company])
