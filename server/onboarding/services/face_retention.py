from datetime import timedelta

from django.db.models import Exists, OuterRef
from django.utils import timezone

from accounts.models import User
from faces.models import FaceProfileDeletion
from faces.services import delete_face_profile
from timekeeping.models import TimeEntry

TEMPLATE_RETENTION_PERIOD = timedelta(days=365)


def delete_expired_face_profiles() -> None:
    """Delete each template whose user has neither enrolled nor punched within the retention period."""
    cutoff = timezone.now() - TEMPLATE_RETENTION_PERIOD
    has_recent_entry = Exists(TimeEntry.objects.filter(user=OuterRef("id"), in_at__gte=cutoff))
    for user in User.objects.filter(~has_recent_entry, face_profile__enrolled_at__lt=cutoff):
        delete_face_profile(user=user, reason=FaceProfileDeletion.Reason.RETENTION, deleted_by=None)
