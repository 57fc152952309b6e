import re
from functools import cache

from tests.support.client import create_client
from tests.support.database import list_queued_mails
from tests.support.factories import UserFactory
from wardfix.accounts.passwords import hash_password
from wardfix.notifications.smtp import render_body

PASSWORD = "correct-password"
NEW_PASSWORD = "replacement-password"


@cache
def get_password_hash():
    return hash_password(PASSWORD)


def create_user_with_password(**values):
    return UserFactory(password_hash=get_password_hash(), **values)


def sign_in(account_name, password, **request_options):
    body = {"accountName": account_name, "password": password}
    return create_client().post("/auth/login", json=body, **request_options)


def set_password(account_name, setup_code, password=NEW_PASSWORD):
    body = {"accountName": account_name, "setupCode": setup_code, "password": password}
    return create_client().post("/auth/password", json=body)


def request_password_reset(account_name):
    return create_client().post("/auth/password-reset", json={"accountName": account_name})


def change_password(client, current_password=PASSWORD, password=NEW_PASSWORD):
    body = {"currentPassword": current_password, "password": password}
    return client.put("/me/password", json=body)


def get_mailed_code(user):
    return re.search(r"Code: (\S+)", render_body(list_queued_mails(user)[-1]))[1]
