"""The server's processes, started with production settings on the test's database."""

import os
import signal
import socket
import subprocess
import sys

from django.conf import settings

from common.models import Heartbeat
from common.tasks import record_heartbeat
from common.tests.polling import wait_until
from config.celery import TASK_INTERVALS_S, app

# Reached only by a failing test. It includes the start of a process on an overloaded machine.
TIMEOUT_S = 120


class PythonProcess:
    def __init__(self, arguments, environment, inherited_descriptors=()):
        self._command = [sys.executable, "-m", *arguments]
        self._options = {"env": environment, "cwd": settings.BASE_DIR, "pass_fds": inherited_descriptors}
        self.start_process()

    def start_process(self):
        self._process = subprocess.Popen(self._command, start_new_session=True, **self._options)

    def kill_process(self):
        """Send SIGKILL to the process and its children."""
        if self._process.poll() is None:
            os.killpg(self._process.pid, signal.SIGKILL)
            self._process.wait()


class ServerProcess(PythonProcess):
    """The test owns `listener`, so a restart keeps the port, and a request waits in the backlog until uvicorn is up."""

    def __init__(self, environment, listener: socket.socket):
        self.address = "{}:{}".format(*listener.getsockname())
        arguments = ["uvicorn", "config.asgi:application", "--lifespan", "off", "--fd", str(listener.fileno())]
        super().__init__(arguments, environment, [listener.fileno()])


class WorkerProcess(PythonProcess):
    def __init__(self, environment):
        self._broker_url = environment["REDIS_URL"]
        super().__init__(["celery", "--app", "config", "worker", "--concurrency", "1", "--without-mingle"], environment)

    def publish_periodic_tasks(self):
        """Publish each scheduled task without waiting for beat's intervals, with the heartbeat last."""
        task_names = [name for name in TASK_INTERVALS_S if name != record_heartbeat.name]
        with app.connection_for_write(self._broker_url) as connection:
            for task_name in [*task_names, record_heartbeat.name]:
                app.send_task(task_name, connection=connection)

    def run_periodic_tasks(self):
        """Return after each scheduled task has run. With a concurrency of 1, tasks run in order."""
        Heartbeat.objects.all().delete()
        self.publish_periodic_tasks()
        wait_until(Heartbeat.objects.exists, TIMEOUT_S)
