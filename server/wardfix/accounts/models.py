from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, Text, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from wardfix.common.database import Base, UuidPrimaryKey
from wardfix.common.search import create_search_index


class Role(StrEnum):
    DEPT_USER = "dept_user"
    ADMIN = "admin"
    ENGINEER = "engineer"
    APPROVER = "approver"


EQUIPMENT_STAFF_ROLES = (Role.ADMIN, Role.ENGINEER)


class Department(Base):
    __tablename__ = "departments"
    __table_args__ = (Index("uq_departments_name", text("lower(name)"), unique=True),)

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    is_equipment_dept: Mapped[bool] = mapped_column(default=False)
    # No foreign key: it would make `departments` and `users` depend on each other.
    created_by_id: Mapped[UUID | None]


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        Index("uq_users_account_name", text("lower(account_name)"), unique=True),
        Index("ix_users_name", text("lower(name)"), "id"),
        Index(None, "department_id", postgresql_include=["id", "roles", "active"]),
        Index(None, "roles", postgresql_using="gin"),
        create_search_index(),
        CheckConstraint(
            "roles <@ ARRAY['dept_user', 'admin', 'engineer', 'approver']", name="known_roles"
        ),
    )

    id: Mapped[UuidPrimaryKey]
    account_name: Mapped[str]
    name: Mapped[str]
    department_id: Mapped[UUID] = mapped_column(ForeignKey("departments.id"))
    roles: Mapped[list[str]] = mapped_column(ARRAY(Text))
    active: Mapped[bool] = mapped_column(default=True)
    email: Mapped[str | None]
    extension: Mapped[str | None]
    password_hash: Mapped[str | None]
    created_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    search_text: Mapped[str] = mapped_column(
        Computed(
            "lower(name || ' ' || account_name || ' ' || coalesce(email, ''))", persisted=True
        ),
        deferred=True,
    )

    department: Mapped[Department] = relationship(
        foreign_keys=[department_id], lazy="joined", innerjoin=True
    )

    @property
    def department_name(self) -> str:
        return self.department.name

    @property
    def is_equipment_staff(self) -> bool:
        return self.department.is_equipment_dept

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None

    def has_role(self, *roles: Role) -> bool:
        """Return whether the user holds at least one of `roles`."""
        return any(role in self.roles for role in roles)


class AccessToken(Base):
    """An issued token, keyed by its `jti` claim. Deleting the row revokes the token."""

    __tablename__ = "access_tokens"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    expires_at: Mapped[datetime]


class SetupCode(Base):
    """A one-time code. The code is not stored: it is an HMAC of `nonce` under SECRET_KEY."""

    __tablename__ = "setup_codes"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    issued_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    nonce: Mapped[bytes]
    expires_at: Mapped[datetime]
    remaining_attempt_count: Mapped[int]
