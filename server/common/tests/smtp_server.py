import socket
from contextlib import ExitStack, contextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

REFUSED_ADDRESS = "unknown@example.com"


class RecordingHandler:
    def __init__(self):
        self.messages = []

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        if address == REFUSED_ADDRESS:
            return "550 No such user"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@contextmanager
def reserve_smtp_server(settings):
    """Point Django at a closed loopback port, and yield a function that listens there and returns the inbox."""
    reserved_socket = socket.socket()
    reserved_socket.bind(("127.0.0.1", 0))
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_HOST, settings.EMAIL_PORT = reserved_socket.getsockname()
    controller = Controller(RecordingHandler(), hostname=settings.EMAIL_HOST, port=settings.EMAIL_PORT)

    def start_server():
        reserved_socket.close()
        controller.start()
        cleanup.callback(controller.stop)
        return controller.handler.messages

    with reserved_socket, ExitStack() as cleanup:
        yield start_server
