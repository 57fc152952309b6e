import json
from datetime import UTC, datetime
from uuid import UUID

import flask_migrate
import pytest
from redis import Redis
from sqlalchemy import text

from tests.support.client import IsolatedClient
from tests.support.factories import AssetFactory, DepartmentFactory, UserFactory
from tests.support.processes import wait_until
from tests.support.services import REDIS_URL, create_temporary_database
from tests.support.tickets import TicketDriver
from wardfix import create_app
from wardfix.accounts.models import Role
from wardfix.assets.search import is_common_search
from wardfix.common.database import Base, db
from wardfix.settings.models import HospitalSettings


@pytest.fixture(scope="session")
def environment(tmp_path_factory):
    with create_temporary_database() as database_url:
        yield {
            "DATABASE_URL": database_url,
            "REDIS_URL": REDIS_URL,
            "SECRET_KEY": "test-secret-key-of-at-least-32-characters",
            "MEDIA_DIRECTORY": str(tmp_path_factory.mktemp("media")),
            "MAIL_SERVER": "127.0.0.1",
        }


@pytest.fixture(scope="session")
def app(environment):
    app = create_app(environment)
    app.testing = True
    app.test_client_class = IsolatedClient
    with app.app_context():
        flask_migrate.upgrade()
    return app


@pytest.fixture(autouse=True)
def settings(app):
    """Run each test in an application context, on a database that holds only the settings."""
    with app.app_context():
        delete_all_rows()
        settings = HospitalSettings(hospital_name="Test Hospital", currency="USD", time_zone="UTC")
        db.session.add(settings)
        db.session.commit()
        yield settings


def delete_all_rows():
    # Foreign keys are checked at the end of a statement, so one statement needs no table order.
    deletions = ", ".join(
        f"deleted_{name} AS (DELETE FROM {name})" for name in Base.metadata.tables
    )
    db.session.execute(text(f"WITH {deletions} SELECT 1"))


@pytest.fixture
def equipment_department():
    return DepartmentFactory(name="Equipment Department", is_equipment_dept=True)


@pytest.fixture
def ward():
    return DepartmentFactory(name="Cardiology")


@pytest.fixture
def nurse(ward):
    return UserFactory(department=ward)


@pytest.fixture
def ward_approver(ward):
    return UserFactory(department=ward, roles=[Role.APPROVER])


@pytest.fixture
def other_ward_nurse():
    return UserFactory()


@pytest.fixture
def admin(equipment_department):
    return UserFactory(department=equipment_department, roles=[Role.ADMIN])


@pytest.fixture
def engineer(equipment_department):
    return UserFactory(department=equipment_department, roles=[Role.ENGINEER])


@pytest.fixture
def ticket_driver(nurse, admin, engineer):
    return TicketDriver(nurse, admin, engineer)


@pytest.fixture
def equipment_approver(equipment_department):
    return UserFactory(department=equipment_department, roles=[Role.APPROVER])


@pytest.fixture
def asset(ward):
    return AssetFactory(department=ward)


@pytest.fixture(params=["rare", "common"])
def search_term(request):
    """A word of the default asset name. Searches choose their query plan by its frequency."""
    if request.param == "common":
        # The lowest ids are the sample that `is_common_search` reads.
        for index in range(10):
            AssetFactory(id=UUID(int=index))
    assert is_common_search("pump") == (request.param == "common")
    return "pump"


@pytest.fixture
def receive_event(app):
    """Yield a function that returns the next event published to the hub's Redis channel."""
    with Redis.from_url(app.config["REDIS_URL"]) as redis, redis.pubsub() as subscription:
        subscription.subscribe(app.extensions["event_publisher"].channel)
        # The first message confirms the subscription.
        wait_until(subscription.get_message)
        yield lambda: json.loads(wait_until(subscription.get_message)["data"])


@pytest.fixture
def fixed_date(time_machine):
    """For a test that would fail if the date changed while it runs."""
    time_machine.move_to(datetime(2026, 3, 10, 12, tzinfo=UTC))
