from uuid import uuid4

from tests.support.client import create_client
from tests.support.factories import DepartmentFactory, UserFactory


def test_any_user_lists_departments_with_active_member_counts(nurse, ward):
    UserFactory(department=ward, active=False)
    DepartmentFactory(name="ambulance")

    items = create_client(nurse).get("/departments").json["items"]

    assert [(item["name"], item["memberCount"]) for item in items] == [
        ("ambulance", 0),
        ("Cardiology", 1),
    ]


def test_search_results_are_paged(nurse):
    for name in ("ICU", "Radiology"):
        DepartmentFactory(name=name)
    client = create_client(nurse)
    cursor = client.get("/departments?q=OLOGY&limit=1").json["nextCursor"]

    items = client.get(f"/departments?q=OLOGY&cursor={cursor}").json["items"]

    assert [item["name"] for item in items] == ["Radiology"]


def test_repeated_creation_returns_the_same_department(admin):
    body = {"id": str(uuid4()), "name": "ICU"}
    create_client(admin).post("/departments", json=body)

    response = create_client(admin).post("/departments", json=body)

    assert response.status_code == 201
    assert response.json == {**body, "isEquipmentDept": False, "memberCount": 0}


def test_duplicate_name_is_a_field_error(admin, ward):
    client = create_client(admin)
    body = {"name": ward.name.upper()}

    create_response = client.post("/departments", json=body)
    update_response = client.patch(f"/departments/{admin.department_id}", json=body)

    assert list(create_response.json["fieldErrors"]) == ["name"]
    assert list(update_response.json["fieldErrors"]) == ["name"]


def test_update_applies_to_the_members(admin, nurse, ward):
    body = {"name": "Workshop", "isEquipmentDept": True}

    create_client(admin).patch(f"/departments/{ward.id}", json=body)

    profile = create_client(nurse).get("/me").json
    assert (profile["departmentName"], profile["isEquipmentStaff"]) == ("Workshop", True)


def test_department_of_an_administrator_stays_an_equipment_department(admin):
    response = create_client(admin).patch(
        f"/departments/{admin.department_id}", json={"isEquipmentDept": False}
    )

    assert (response.status_code, response.json["code"]) == (409, "department_has_equipment_roles")


def test_unknown_department_is_not_found(admin):
    assert create_client(admin).patch(f"/departments/{uuid4()}", json={}).status_code == 404


def test_only_administrators_change_departments(engineer, ward):
    client = create_client(engineer)

    assert client.post("/departments", json={"name": "ICU"}).status_code == 403
    assert client.patch(f"/departments/{ward.id}", json={"name": "ICU"}).status_code == 403
