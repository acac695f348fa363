from celery import shared_task

from onboarding.services import face_retention


@shared_task
def delete_expired_face_profiles() -> None:
    face_retention.delete_expired_face_profiles()
