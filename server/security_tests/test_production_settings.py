import os
import secrets
import subprocess
import sys

from django.conf import settings


def test_the_deployment_checks_pass_with_only_the_required_variables():
    environment = {
        "SECRET_KEY": secrets.token_urlsafe(50),
        "ALLOWED_HOSTS": "time.example.com",
        **{name: os.environ[name] for name in ("FIELD_ENCRYPTION_KEY", "DATABASE_URL", "REDIS_URL", "EMAIL_URL")},
    }
    command = [sys.executable, "manage.py", "check", "--deploy", "--fail-level", "WARNING"]

    result = subprocess.run(command, cwd=settings.BASE_DIR, env=environment, capture_output=True, text=True)

    assert result.returncode == 0, result.stderr
