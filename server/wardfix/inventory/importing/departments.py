"""Matches the department names of a file with the hospital's departments."""

import unicodedata
from uuid import UUID, uuid4

from sqlalchemy import select

from wardfix.accounts.models import Department
from wardfix.common.database import db


class DepartmentResolver:
    def __init__(self) -> None:
        departments = db.session.execute(select(Department.name, Department.id))
        self.ids_by_name = {normalize_name(row.name): row.id for row in departments}

    def resolve_id(self, name: str) -> UUID:
        """An unknown `name` gets the id that its department will have if the import creates it."""
        normalized_name = normalize_name(name)
        if normalized_name not in self.ids_by_name:
            self.ids_by_name[normalized_name] = uuid4()
        department_id: UUID = self.ids_by_name[normalized_name]
        return department_id


def normalize_name(name: str) -> str:
    return " ".join(unicodedata.normalize("NFKC", name).casefold().split()).rstrip(".")
