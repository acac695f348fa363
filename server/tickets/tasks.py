from celery import shared_task

from tickets.services import documents


@shared_task
def send_signer_copies() -> None:
    documents.send_signer_copies()
