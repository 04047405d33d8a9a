import socket
import subprocess
import sys
import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress

import httpx2
import redis

TIMEOUT_SECONDS = 60


def wait_until(condition):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        assert time.monotonic() < deadline, f"The condition was false for {TIMEOUT_SECONDS} s"
        time.sleep(0.05)


def run_concurrently(functions):
    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(lambda function: function(), functions))


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


class Processes:
    """Starts the server's real processes with the test's environment."""

    def __init__(self, exit_stack, directory):
        self._exit_stack = exit_stack
        self._directory = directory
        self._output_path = directory / "processes.log"
        self._output_file = exit_stack.enter_context(self._output_path.open("a"))

    def start_api(self):
        """Return a client. Its requests wait in the socket's backlog until the API is up."""
        with socket.create_server(("127.0.0.1", 0)) as listener:
            arguments = f"uvicorn --factory taplet.app:create_app --fd {listener.fileno()}"
            self._start_process(
                [sys.executable, "-m", *arguments.split()], pass_fds=[listener.fileno()]
            )
            base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        client = httpx2.Client(base_url=base_url, timeout=TIMEOUT_SECONDS, trust_env=False)
        return self._exit_stack.enter_context(client)

    def start_worker(self):
        # The solo pool runs tasks in this one process, so killing it interrupts the task.
        return self._start_celery("worker", "--pool=solo", "--without-mingle")

    def start_scheduler(self):
        return self._start_celery("beat")

    def start_redis(self, port):
        process = self._start_process(["redis-server", "--bind", "127.0.0.1", "--port", str(port)])
        wait_until(lambda: _is_redis_ready(port))
        return process

    def read_output(self):
        return self._output_path.read_text()

    def _start_celery(self, *arguments):
        return self._start_process(
            [sys.executable, "-m", "celery", "-A", "taplet.worker", *arguments]
        )

    def _start_process(self, command, **options):
        process = subprocess.Popen(
            command, cwd=self._directory, stdout=self._output_file, **options
        )
        self._exit_stack.callback(kill_process, process)
        return process


def kill_process(process):
    process.kill()
    process.wait()


def _is_redis_ready(port):
    with suppress(redis.ConnectionError), redis.from_url(f"redis://127.0.0.1:{port}") as client:
        return client.ping()
