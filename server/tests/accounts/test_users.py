from functools import partial
from uuid import uuid4

import pytest

from tests.support.accounts import set_password
from tests.support.client import create_client, run_concurrently
from tests.support.database import capture_statements, count_rows
from tests.support.factories import TicketFactory, UserFactory
from wardfix.accounts.models import Role, User
from wardfix.notifications.models import OutboxMail
from wardfix.tickets.models import TicketStatus


@pytest.fixture
def client(admin):
    return create_client(admin)


@pytest.fixture
def user_body(ward):
    return {
        "accountName": "g.okafor",
        "name": "Grace Okafor",
        "departmentId": ward.id,
        "roles": ["dept_user"],
    }


def list_user_names(client, **query):
    return [user["name"] for user in client.get("/users", query_string=query).json["items"]]


def test_user_without_email_sets_a_password_with_the_displayed_code(client, user_body):
    created_user = client.post("/users", json={**user_body, "email": ""}).json

    set_password("g.okafor", created_user["setupCode"])

    assert created_user["hasPassword"] is False
    assert client.get(f"/users/{created_user['id']}").json["hasPassword"] is True


def test_code_of_a_user_with_email_is_mailed_and_not_displayed(client, user_body):
    response = client.post("/users", json={**user_body, "email": "grace@hospital.example"})

    assert "setupCode" not in response.json
    assert count_rows(OutboxMail, OutboxMail.recipient == "grace@hospital.example") == 1


def test_code_is_displayed_without_a_mail_server(app, monkeypatch, client, user_body):
    monkeypatch.setitem(app.config, "MAIL_SERVER", None)

    response = client.post("/users", json={**user_body, "email": "grace@hospital.example"})

    assert "setupCode" in response.json
    assert count_rows(OutboxMail) == 0


def test_repeated_creation_returns_the_same_user_and_code(client, user_body):
    body = {**user_body, "id": uuid4()}
    first_response = client.post("/users", json=body)

    response = client.post("/users", json=body)

    assert (response.status_code, response.json) == (201, first_response.json)


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("accountName", "TAKEN"),
        ("name", " "),
        ("departmentId", "00000000-0000-0000-0000-000000000000"),
        ("roles", []),
        ("roles", ["owner"]),
        ("roles", ["admin"]),
        ("roles", ["engineer"]),
        ("email", "not-an-address"),
        ("email", "grace@hospital.example\nBcc: other@hospital.example"),
    ],
)
def test_invalid_value_is_a_field_error(client, user_body, nurse, field, value):
    UserFactory(account_name="taken")

    create_response = client.post("/users", json={**user_body, field: value})
    update_response = client.patch(f"/users/{nurse.id}", json={field: value})

    for response in (create_response, update_response):
        assert [path.split(".")[0] for path in response.json["fieldErrors"]] == [field]


def test_concurrent_creations_of_one_account_name_create_one_user(admin, user_body):
    responses = run_concurrently(
        [partial(create_client(admin).post, "/users", json=user_body) for _ in range(3)]
    )

    assert sorted(response.status_code for response in responses) == [201, 422, 422]


def test_only_administrators_manage_users(engineer, nurse, user_body):
    client = create_client(engineer)

    responses = [
        client.get("/users"),
        client.post("/users", json=user_body),
        client.get(f"/users/{nurse.id}"),
        client.patch(f"/users/{engineer.id}", json={"roles": ["admin"]}),
        client.post(f"/users/{nurse.id}/setup-code"),
    ]

    assert {response.status_code for response in responses} == {403}


def test_unknown_user_is_not_found(client):
    assert client.patch(f"/users/{uuid4()}", json={}).status_code == 404


def test_update_accepts_the_unchanged_account_name(client, nurse):
    body = {"accountName": nurse.account_name, "name": "Grace Reyes"}

    assert client.patch(f"/users/{nurse.id}", json=body).json["name"] == "Grace Reyes"


def test_new_department_and_roles_apply_to_an_existing_token(client, nurse, equipment_department):
    nurse_client = create_client(nurse)
    body = {"departmentId": equipment_department.id, "roles": ["admin"]}

    response = client.patch(f"/users/{nurse.id}", json=body)

    assert response.json["departmentName"] == equipment_department.name
    assert nurse_client.get("/users").status_code == 200


def test_engineer_cannot_move_to_a_clinical_department(client, engineer, ward):
    response = client.patch(f"/users/{engineer.id}", json={"departmentId": ward.id})

    assert response.json["code"] == "role_requires_equipment_department"


def test_tokens_stay_revoked_after_reactivation(client, nurse):
    nurse_client = create_client(nurse)

    client.patch(f"/users/{nurse.id}", json={"active": False})
    client.patch(f"/users/{nurse.id}", json={"active": True})

    assert nurse_client.get("/me").status_code == 401


@pytest.mark.parametrize(
    ("changes", "expected_status"),
    [
        ({"active": False}, "submitted"),
        ({"roles": ["approver"]}, "submitted"),
        ({"roles": ["approver", "engineer"]}, "dispatched"),
    ],
)
def test_tickets_return_to_dispatch_when_their_engineer_is_removed(
    client, engineer, changes, expected_status
):
    ticket = TicketFactory(status=TicketStatus.DISPATCHED, assignee=engineer)

    client.patch(f"/users/{engineer.id}", json=changes)

    assert client.get(f"/tickets/{ticket.id}").json["status"] == expected_status


def test_deactivation_unassigns_maintenance_tasks(client, engineer, asset):
    plan = {"intervalDays": 30, "checklist": ["Test the alarm"], "nextDue": "2030-01-01"}
    client.post("/pm-plans", json={**plan, "assetId": asset.id, "assigneeId": engineer.id})

    client.patch(f"/users/{engineer.id}", json={"active": False})

    [task] = client.get("/pm-tasks?status=due").json["items"]
    assert task["assigneeId"] is None


@pytest.mark.parametrize("changes", [{"active": False}, {"roles": ["engineer"]}])
def test_last_active_administrator_cannot_be_removed(client, admin, changes):
    UserFactory(department=admin.department, roles=[Role.ADMIN], active=False)

    response = client.patch(f"/users/{admin.id}", json=changes)

    assert (response.status_code, response.json["code"]) == (409, "last_administrator")
    assert client.get("/users").status_code == 200


def test_concurrent_deactivations_keep_one_administrator(equipment_department):
    admins = UserFactory.create_batch(6, department=equipment_department, roles=[Role.ADMIN])

    run_concurrently(
        [
            partial(create_client(admin).patch, f"/users/{admin.id}", json={"active": False})
            for admin in admins
        ]
    )

    assert count_rows(User, User.active) == 1


@pytest.mark.parametrize("query", ["okafor GRACE", "n.4411"])
def test_search_matches_name_and_account_name(client, query):
    UserFactory(name="Grace Okafor", account_name="n.4411")

    assert list_user_names(client, q=query) == ["Grace Okafor"]


def test_list_filters_by_department(client, nurse):
    assert list_user_names(client, departmentId=nurse.department_id) == [nurse.name]


def test_list_filters_by_active_state(client):
    inactive_user = UserFactory(active=False)

    assert list_user_names(client, active="false") == [inactive_user.name]


def test_list_is_paged_by_name_in_any_letter_case(client, admin):
    for name in ("Carla", "bea", "Ada"):
        UserFactory(name=name)

    cursor = client.get("/users?limit=2").json["nextCursor"]

    assert list_user_names(client, cursor=cursor) == ["Carla", admin.name]


@pytest.mark.parametrize("path", ["/users", "/departments"])
def test_list_costs_two_statements(client, path):
    UserFactory.create_batch(5)

    with capture_statements() as statements:
        response = client.get(path)

    assert (len(response.json["items"]), len(statements)) == (6, 2)
