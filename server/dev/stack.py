"""Runs the server on loopback with PostgreSQL, Redis, a Celery worker and an SMTP receiver.

`python -m dev.stack [--port PORT]` prints one line of JSON when it is ready. On SIGTERM or SIGINT
it stops its processes and deletes its database, Redis keys and files.
"""

import argparse
import json
import os
import secrets
import signal
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from datetime import timedelta
from pathlib import Path
from tempfile import TemporaryDirectory

import django
import redis
import requests
from aiosmtpd.controller import Controller
from django.core.management import call_command
from django.utils import timezone

from config import celery_app
from dev.database import create_database_if_missing, drop_database
from dev.smtp import DirectoryHandler

HOST = "127.0.0.1"
START_TIMEOUT_SECONDS = 120
STOP_TIMEOUT_SECONDS = 10


@dataclass(frozen=True)
class Server:
    url: str
    process: subprocess.Popen[bytes]


@dataclass(frozen=True)
class Stack:
    servers: list[Server]
    mail_directory: Path
    # The variables with which manage.py addresses this stack.
    environment: dict[str, str]

    def create_pro_token(self) -> str:
        """Returns the bearer token of a new Pro account."""
        # Models can be imported only after run_stack has set Django up.
        from accounts.models import Account
        from accounts.sessions import create_session, issue_token

        account = Account.objects.create(
            email=f"{secrets.token_hex(8)}@example.com",
            pro_until=timezone.now() + timedelta(days=1),
        )
        return issue_token(create_session(account))


def find_free_port() -> int:
    with socket.create_server((HOST, 0)) as listener:
        return int(listener.getsockname()[1])


def wait_until(condition: Callable[[], object], description: str) -> None:
    deadline = time.monotonic() + START_TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"{description} did not start in {START_TIMEOUT_SECONDS} s.")
        time.sleep(0.1)


def is_healthy(server: Server) -> bool:
    if server.process.poll() is not None:
        raise RuntimeError(f"The server for {server.url} exited.")
    try:
        return requests.get(f"{server.url}/health", timeout=START_TIMEOUT_SECONDS).ok
    except requests.ConnectionError:
        return False


@contextmanager
def run_module(arguments: str) -> Iterator[subprocess.Popen[bytes]]:
    # Standard output is reserved for the stack's own JSON line.
    process = subprocess.Popen([sys.executable, "-m", *arguments.split()], stdout=sys.stderr)
    try:
        yield process
    finally:
        process.terminate()
        try:
            process.wait(STOP_TIMEOUT_SECONDS)
        except subprocess.TimeoutExpired:
            process.kill()


@contextmanager
def run_server(port: int) -> Iterator[Server]:
    options = f"--host {HOST} --port {port} --lifespan off --log-level warning"
    with run_module(f"uvicorn config.asgi:application {options}") as process:
        yield Server(f"http://{HOST}:{port}", process)


def delete_redis_keys(client: redis.Redis, prefix: str) -> None:
    for key in client.scan_iter(f"{prefix}*"):
        client.delete(key)


@contextmanager
def run_stack(ports: list[int]) -> Iterator[Stack]:
    """Starts a server process per port, and configures Django in this process for the stack."""
    signal.signal(signal.SIGTERM, lambda *_: sys.exit(0))
    with ExitStack() as cleanup:
        directory = Path(cleanup.enter_context(TemporaryDirectory(prefix="notuur-stack-")))
        mail_directory = directory / "mail"
        mail_directory.mkdir()
        smtp = Controller(DirectoryHandler(mail_directory), hostname=HOST, port=find_free_port())
        smtp.start()
        cleanup.callback(smtp.stop)

        name = f"notuur_stack_{secrets.token_hex(4)}"
        environment = {
            "DJANGO_SETTINGS_MODULE": "dev.settings.stack",
            "STACK_NAME": name,
            "STACK_MEDIA_ROOT": str(directory / "media"),
            "STACK_SMTP_PORT": str(smtp.port),
        }
        os.environ.update(environment)
        django.setup()

        redis_client = redis.Redis.from_url(celery_app.conf.broker_url)
        redis_client.ping()
        cleanup.callback(delete_redis_keys, redis_client, name)
        create_database_if_missing()
        cleanup.callback(drop_database)
        call_command("migrate", verbosity=0)

        worker_options = "--pool threads --concurrency 2 --without-mingle --without-gossip"
        cleanup.enter_context(run_module(f"celery -q -A config worker {worker_options}"))
        servers = [cleanup.enter_context(run_server(port)) for port in ports]
        wait_until(lambda: all(map(is_healthy, servers)), "The server")
        wait_until(lambda: celery_app.control.ping(limit=1), "The Celery worker")
        yield Stack(servers, mail_directory, environment)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--port", type=int, help="default: a free port")
    signal.signal(signal.SIGINT, lambda *_: sys.exit(0))

    with run_stack([parser.parse_args().port or find_free_port()]) as stack:
        addresses = {
            "serverUrl": stack.servers[0].url,
            "proToken": stack.create_pro_token(),
            "mailDirectory": str(stack.mail_directory),
            "manageCommand": [sys.executable, str(Path("manage.py").resolve())],
            "environment": stack.environment,
        }
        print(json.dumps(addresses), flush=True)
        signal.pause()


if __name__ == "__main__":
    main()
