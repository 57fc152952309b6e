import pytest

from tests.support.accounts import NEW_PASSWORD, PASSWORD, sign_in
from tests.support.client import create_client
from tests.support.database import count_rows
from wardfix.accounts.models import User
from wardfix.common.database import db

HOSPITAL_OPTIONS = {
    "--hospital-name": "St Anne's",
    "--time-zone": "Europe/London",
    "--currency": "GBP",
    "--account-name": "m.chen",
    "--password": PASSWORD,
}


@pytest.fixture
def empty_database(settings):
    db.session.delete(settings)
    db.session.commit()


def run_command(app, name, options, standard_input=None):
    arguments = [name, *(f"{option}={value}" for option, value in options.items())]
    with app.app_context():
        return app.test_cli_runner().invoke(args=arguments, input=standard_input)


def reset_password(app, account_name):
    options = {"--account-name": account_name, "--password": NEW_PASSWORD}
    return run_command(app, "reset-password", options)


@pytest.mark.usefixtures("empty_database")
def test_initialization_creates_an_administrator_who_can_sign_in(app):
    run_command(app, "init-hospital", HOSPITAL_OPTIONS)

    profile = sign_in("m.chen", PASSWORD).json["user"]

    assert (profile["roles"], profile["isEquipmentStaff"]) == (["admin"], True)
    assert profile["settings"]["hospitalName"] == "St Anne's"


@pytest.mark.usefixtures("empty_database")
def test_initialization_prompts_until_each_value_is_valid(app):
    answers = ["St Anne's", "London", "Europe/London", "GBP", "m.chen", PASSWORD, PASSWORD]

    run_command(app, "init-hospital", {}, "\n".join(answers))

    assert sign_in("m.chen", PASSWORD).json["user"]["settings"]["timeZone"] == "Europe/London"


@pytest.mark.usefixtures("empty_database")
@pytest.mark.parametrize("option", ["--time-zone", "--currency", "--password"])
def test_initialization_names_an_invalid_option(app, option):
    result = run_command(app, "init-hospital", {**HOSPITAL_OPTIONS, option: "invalid"})

    assert f"Invalid value for '{option}'" in result.output
    assert count_rows(User) == 0


def test_second_initialization_is_refused(app):
    result = run_command(app, "init-hospital", HOSPITAL_OPTIONS)

    assert "already initialized" in result.output
    assert count_rows(User) == 0


def test_password_reset_lets_the_user_sign_in(app, admin):
    reset_password(app, admin.account_name)

    assert sign_in(admin.account_name, NEW_PASSWORD).status_code == 200


def test_password_reset_revokes_existing_tokens(app, admin):
    client = create_client(admin)

    reset_password(app, admin.account_name)

    assert client.get("/me").status_code == 401


def test_password_reset_names_an_unknown_account(app):
    result = reset_password(app, "nobody")

    assert result.exit_code == 1
    assert "'nobody'" in result.output
