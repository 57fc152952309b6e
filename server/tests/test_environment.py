import subprocess
import sys

import pytest

from tests.support.processes import HOST, SERVER_DIRECTORY, WAIT_TIMEOUT_SECONDS
from wardfix import create_app
from wardfix.environment import ConfigurationError


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "change-me"),
        ("DATABASE_URL", "sqlite://"),
        ("REDIS_URL", "localhost"),
        ("MAIL_PORT", "smtp"),
        ("TRUSTED_PROXY_COUNT", "-1"),
    ],
)
def test_invalid_variable_is_refused_by_name(environment, name, value):
    with pytest.raises(ConfigurationError, match=name):
        create_app({**environment, name: value})


@pytest.mark.parametrize(
    "command",
    [
        "flask --app wardfix db upgrade",
        f"gunicorn --bind={HOST}:0 --log-level=warning",
        "celery -A wardfix.worker worker",
    ],
)
def test_missing_variable_ends_the_command_with_one_line(environment, command):
    result = subprocess.run(
        [sys.executable, "-m", *command.split()],
        cwd=SERVER_DIRECTORY,
        env={**environment, "SECRET_KEY": ""},
        capture_output=True,
        text=True,
        timeout=WAIT_TIMEOUT_SECONDS,
    )

    assert (result.returncode, result.stderr) == (1, "Environment variable not set: SECRET_KEY\n")
