from datetime import timedelta

from django.contrib.sessions.models import Session
from django.utils import timezone

from backoffice.tasks import delete_expired_sessions


def test_cleanup_deletes_only_expired_sessions(db):
    Session.objects.create(session_key="expired", expire_date=timezone.now() - timedelta(hours=1))
    Session.objects.create(session_key="current", expire_date=timezone.now() + timedelta(hours=1))

    delete_expired_sessions()

    assert Session.objects.get().session_key == "current"
