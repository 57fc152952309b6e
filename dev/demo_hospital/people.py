"""The demo hospital's settings, departments and staff."""

import json
import os
from pathlib import Path

from sqlalchemy import select

from wardfix.accounts.models import Department, Role, User
from wardfix.accounts.passwords import hash_password
from wardfix.common.database import db
from wardfix.settings.models import HospitalSettings

TEST_LOGINS_PATH = Path(__file__).parent.parent / "test-logins.json"
EQUIPMENT_DEPARTMENT_NAME = "Equipment Department"
FIRST_EXTENSION = 4411

EQUIPMENT_STAFF = {
    "Mei Chen": [Role.ADMIN, Role.APPROVER],
    "Ruth Adeyemi": [Role.APPROVER, Role.DEPT_USER],
    "Daniel Reyes": [Role.ENGINEER],
    "Priya Nair": [Role.ENGINEER],
    "Tom Becker": [Role.ENGINEER],
    "Yusuf Demir": [Role.ENGINEER, Role.ADMIN],
}

# Each clinical department's member of staff and its head.
CLINICAL_STAFF = {
    "Cardiology": ("Grace Okafor", "Hanna Lindqvist"),
    "ICU": ("Samuel Ortiz", "Amira Haddad"),
    "Emergency": ("Lucy Whitfield", "Kenji Mori"),
    "Theatres": ("Ines Carvalho", "Owen Gallagher"),
    "Maternity": ("Fatima Rahman", "Clara Novak"),
    "Paediatrics": ("Ben Sutherland", "Noor Malik"),
    "Radiology": ("Elena Petrova", "Victor Mensah"),
    "Laboratory": ("Jonas Weber", "Aiko Tanaka"),
    "Oncology": ("Maya Goldberg", "Luca Ferrari"),
}


def seed_people() -> None:
    db.session.add(
        HospitalSettings(
            hospital_name="Riverside General Hospital",
            currency="USD",
            time_zone=os.environ.get("DEMO_TIME_ZONE", "America/New_York"),
        )
    )
    equipment_department = Department(name=EQUIPMENT_DEPARTMENT_NAME, is_equipment_dept=True)
    members = [(name, equipment_department, roles) for name, roles in EQUIPMENT_STAFF.items()]
    for department_name, (member_name, head_name) in CLINICAL_STAFF.items():
        department = Department(name=department_name)
        members.append((member_name, department, [Role.DEPT_USER]))
        members.append((head_name, department, [Role.DEPT_USER, Role.APPROVER]))

    password_hash = hash_password(json.loads(TEST_LOGINS_PATH.read_text())["password"])
    for extension, (name, department, roles) in enumerate(members, start=FIRST_EXTENSION):
        given_name, family_name = name.lower().split()
        account_name = f"{given_name[0]}.{family_name}"
        db.session.add(
            User(
                account_name=account_name,
                name=name,
                department=department,
                roles=roles,
                email=f"{account_name}@riverside.example",
                extension=str(extension),
                password_hash=password_hash,
            )
        )
    db.session.flush()


def get_user(account_name: str) -> User:
    return db.session.scalars(select(User).where(User.account_name == account_name)).one()


def get_department(name: str) -> Department:
    return db.session.scalars(select(Department).where(Department.name == name)).one()
