"""Migrates the database at DATABASE_URL, and seeds it unless it already has users."""

from random import Random

import flask_migrate
from sqlalchemy import select

from demo_hospital.asset_requests import seed_asset_requests
from demo_hospital.assets import seed_assets
from demo_hospital.documents import seed_documents, seed_fault_photos
from demo_hospital.maintenance import seed_maintenance
from demo_hospital.people import seed_people
from demo_hospital.tickets import seed_tickets
from wardfix import create_app
from wardfix.accounts.models import User
from wardfix.common.database import db

RANDOM_SEED = 690123


def seed_demo_hospital() -> None:
    if db.session.scalar(select(User.id).limit(1)):
        print("The database already has users, so it was not seeded.")
        return
    seed_people()
    seed_assets(Random(RANDOM_SEED))
    seed_documents(Random(RANDOM_SEED))
    seed_tickets(Random(RANDOM_SEED))
    seed_fault_photos()
    seed_asset_requests(Random(RANDOM_SEED))
    seed_maintenance(Random(RANDOM_SEED))
    db.session.commit()
    print("Seeded the demo hospital.")


if __name__ == "__main__":
    with create_app().app_context():
        flask_migrate.upgrade()
        seed_demo_hospital()
