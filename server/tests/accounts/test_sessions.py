from tests.support.client import create_client
from tests.support.database import capture_statements
from tests.support.factories import UserFactory
from wardfix.accounts.passwords import hash_password

PASSWORD = "correct-password"


def sign_in(account_name, password):
    body = {"accountName": account_name, "password": password}
    return create_client().post("/auth/login", json=body)


def test_sign_in_ignores_the_letter_case_of_the_account_name():
    user = UserFactory(account_name="g.okafor", password_hash=hash_password(PASSWORD))

    response = sign_in("G.Okafor", PASSWORD)

    assert response.json["user"]["id"] == str(user.id)


def test_wrong_password_and_unknown_account_get_the_same_reply():
    UserFactory(account_name="g.okafor", password_hash=hash_password(PASSWORD))

    wrong_password = sign_in("g.okafor", "wrong-password")
    unknown_account = sign_in("nobody", PASSWORD)

    assert wrong_password.status_code == unknown_account.status_code == 401
    assert wrong_password.json == unknown_account.json


def test_sign_out_revokes_the_token(nurse):
    client = create_client(nurse)

    client.post("/auth/logout")

    assert client.get("/me").status_code == 401


def test_malformed_token_is_unauthorized():
    response = create_client().get("/me", headers={"Authorization": "Bearer not-a-token"})

    assert response.status_code == 401


def test_profile_and_settings_load_in_one_statement(nurse):
    client = create_client(nurse)

    with capture_statements() as statements:
        response = client.get("/me")

    assert response.json["settings"]["approvalCostLimit"] == "5000.00"
    assert len(statements) == 1
