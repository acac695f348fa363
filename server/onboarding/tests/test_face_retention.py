from datetime import timedelta

import pytest
from django.utils import timezone

from faces.models import FaceProfile
from faces.tests.factories import FaceProfileFactory
from onboarding.tasks import delete_expired_face_profiles
from timekeeping.tests.factories import TimeEntryFactory


@pytest.mark.parametrize(
    ("enrollment_age_days", "punch_age_days", "is_kept"), [(400, 366, False), (400, 364, True), (364, 400, True)]
)
def test_template_expires_after_a_year_without_use(worker, enrollment_age_days, punch_age_days, is_kept):
    FaceProfileFactory(user=worker, enrolled_at=timezone.now() - timedelta(days=enrollment_age_days))
    in_at = timezone.now() - timedelta(days=punch_age_days)
    TimeEntryFactory(user=worker, in_at=in_at, out_at=in_at + timedelta(hours=8))

    delete_expired_face_profiles()

    assert FaceProfile.objects.exists() is is_kept


def test_expiry_is_logged(worker):
    FaceProfileFactory(user=worker, enrolled_at=timezone.now() - timedelta(days=366))

    delete_expired_face_profiles()

    assert worker.face_profile_deletions.get().reason == "retention"
