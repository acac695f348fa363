from celery import shared_task

from accounts.services import sign_in, users


@shared_task
def send_pending_invitations() -> None:
    users.send_pending_invitations()


@shared_task
def delete_expired_codes() -> None:
    sign_in.delete_expired_codes()
