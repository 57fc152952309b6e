"""`flask init-hospital` and `flask reset-password`."""

from collections.abc import Callable
from typing import Any

import click
from flask import Blueprint
from marshmallow import ValidationError, fields

from wardfix.accounts.locks import lock_administration, lock_user
from wardfix.accounts.models import Department, Role, User
from wardfix.accounts.password_operations import replace_password
from wardfix.accounts.passwords import hash_password
from wardfix.accounts.queries import build_active_account_filter
from wardfix.accounts.schemas import Password
from wardfix.common.database import db
from wardfix.common.fields import OptionalText, Text
from wardfix.settings.models import SETTINGS_ROW_ID, HospitalSettings
from wardfix.settings.schemas import validate_currency, validate_time_zone

EQUIPMENT_DEPARTMENT_NAME = "Equipment Department"

blueprint = Blueprint("account_commands", __name__, cli_group=None)


def create_option_callback(field: fields.Field[Any]) -> Callable[..., Any]:
    """Return a Click callback that validates an option as the API validates `field`."""

    def load_value(_context: click.Context, _parameter: click.Parameter, value: str | None) -> Any:
        try:
            return field.deserialize(value)
        except ValidationError as error:
            raise click.BadParameter(" ".join(error.messages)) from error

    return load_value


password_option = click.password_option(callback=create_option_callback(Password()))


@blueprint.cli.command("init-hospital")
@click.option("--hospital-name", prompt=True, callback=create_option_callback(Text()))
@click.option(
    "--time-zone",
    prompt="Time zone (such as Europe/London)",
    callback=create_option_callback(Text(validate=validate_time_zone)),
    help="IANA time zone.",
)
@click.option(
    "--currency",
    prompt="Currency (such as USD)",
    callback=create_option_callback(Text(validate=validate_currency)),
    help="ISO 4217 currency code.",
)
@click.option(
    "--account-name",
    prompt="Administrator's account name",
    callback=create_option_callback(Text()),
)
@click.option(
    "--name",
    callback=create_option_callback(OptionalText()),
    help="The administrator's full name. Defaults to the account name.",
)
@password_option
def initialize_hospital(
    account_name: str, name: str | None, password: str, **settings_values: str
) -> None:
    """Create the settings, the equipment department and the first administrator."""
    lock_administration()
    if db.session.get(HospitalSettings, SETTINGS_ROW_ID) is not None:
        raise click.ClickException(
            "The hospital is already initialized. To recover an account, run flask reset-password."
        )
    administrator = User(
        account_name=account_name,
        name=name or account_name,
        department=Department(name=EQUIPMENT_DEPARTMENT_NAME, is_equipment_dept=True),
        roles=[Role.ADMIN],
        password_hash=hash_password(password),
    )
    db.session.add_all([HospitalSettings(**settings_values), administrator])
    db.session.commit()
    click.echo(f"Initialized the hospital. Sign in to the app as {account_name}.")


@blueprint.cli.command("reset-password")
@click.option("--account-name", prompt=True, callback=create_option_callback(Text()))
@password_option
def reset_password(account_name: str, password: str) -> None:
    """Set a user's password and revoke their access tokens."""
    user = lock_user(build_active_account_filter(account_name))
    if user is None:
        raise click.ClickException(f"No active user has account name {account_name!r}.")
    replace_password(user, password)
    db.session.commit()
    click.echo(f"Changed the password of {user.account_name}.")
