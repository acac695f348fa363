import signal
import socket
import subprocess

from common.tests.polling import wait_until


class RedisServer:
    """A private Redis process that a test can stop or freeze."""

    def __init__(self, port):
        self._port = port
        self.url = f"redis://127.0.0.1:{port}/0"

    def start_process(self):
        command = ["redis-server", "--bind", "127.0.0.1", "--port", str(self._port), "--save", ""]
        self._process = subprocess.Popen(command, stdout=subprocess.DEVNULL)
        wait_until(self._is_listening)

    def freeze_process(self):
        self._process.send_signal(signal.SIGSTOP)

    def resume_process(self):
        self._process.send_signal(signal.SIGCONT)

    def kill_process(self):
        self._process.kill()
        self._process.wait()

    def _is_listening(self):
        with socket.socket() as probe:
            return probe.connect_ex(("127.0.0.1", self._port)) == 0
