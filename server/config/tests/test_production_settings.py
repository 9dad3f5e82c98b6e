import secrets
import subprocess
import sys

import pytest
from django.conf import settings

ENVIRONMENT = {
    "SECRET_KEY": secrets.token_urlsafe(50),
    "ALLOWED_HOSTS": "api.example.com",
    "DATABASE_URL": "postgres://127.0.0.1/notuur",
    "REDIS_URL": "redis://127.0.0.1",
    "MEDIA_ROOT": "/var/lib/notuur",
    "EMAIL_HOST": "127.0.0.1",
    "DEFAULT_FROM_EMAIL": "inloggen@example.com",
}


def run_command(*arguments, environment=ENVIRONMENT):
    """Runs manage.py without DJANGO_SETTINGS_MODULE, so with the default settings."""
    return subprocess.run(
        [sys.executable, "manage.py", *arguments],
        cwd=settings.BASE_DIR,
        env=environment,
        capture_output=True,
        text=True,
    )


def test_deployment_checks_pass():
    result = run_command("check", "--deploy", "--fail-level", "WARNING")

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize("name", ENVIRONMENT)
def test_refuses_to_start_without_a_variable(name):
    result = run_command("check", environment=ENVIRONMENT | {name: ""})

    assert f"Set the {name} environment variable." in result.stderr


def test_refuses_a_short_secret_key():
    result = run_command("check", environment=ENVIRONMENT | {"SECRET_KEY": "secret"})

    assert "SECRET_KEY needs at least 50 characters." in result.stderr


def test_imports_nothing_from_dev():
    script = "import sys, config.asgi, config.urls; assert 'dev' not in sys.modules"

    result = run_command("shell", "--command", script)

    assert result.returncode == 0, result.stderr
