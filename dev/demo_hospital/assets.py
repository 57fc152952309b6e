"""The demo hospital's assets."""

from datetime import datetime, timedelta
from decimal import Decimal
from itertools import cycle, islice
from random import Random

from demo_hospital.catalog import DEPARTMENT_INVENTORIES, DEVICE_MODELS
from demo_hospital.people import get_department, get_user
from wardfix.assets.models import Asset, AssetEvent, AssetEventType, AssetStatus
from wardfix.common.database import db
from wardfix.settings.queries import get_day_start, get_today

# The README's walkthrough scans this pump, so it stays in use with nothing open on it.
WALKTHROUGH_BARCODE = "690123"
WALKTHROUGH_ASSET_NO = "EQ-00872"
IDLE_PROBABILITY = 0.08
ADMIN_ACCOUNT_NAME = "m.chen"
REGISTRATION_DELAY = timedelta(days=6, hours=10, minutes=20)


def seed_assets(random: Random) -> None:
    asset_count = sum(inventory.asset_count for inventory in DEPARTMENT_INVENTORIES.values())
    numbers = iter(random.sample(range(101, 2400, 2), asset_count))
    assets = []
    for department_name, inventory in DEPARTMENT_INVENTORIES.items():
        department = get_department(department_name)
        for device_name in islice(cycle(inventory.device_names), inventory.asset_count):
            asset = build_asset(random, device_name, next(numbers))
            asset.department_id = department.id
            asset.location = f"{inventory.location_prefix} {random.randint(1, 14)}"
            assets.append(asset)

    walkthrough_pump = assets[0]
    walkthrough_pump.asset_no = WALKTHROUGH_ASSET_NO
    walkthrough_pump.barcode = WALKTHROUGH_BARCODE
    walkthrough_pump.status = AssetStatus.IN_USE

    db.session.add_all(assets)
    db.session.flush()
    seed_creation_events(assets)


def seed_creation_events(assets: list[Asset]) -> None:
    admin = get_user(ADMIN_ACCOUNT_NAME)
    db.session.add_all(
        AssetEvent(
            asset_id=asset.id,
            actor_id=admin.id,
            type=AssetEventType.CREATED,
            at=get_registration_time(asset),
        )
        for asset in assets
    )


def get_registration_time(asset: Asset) -> datetime:
    assert asset.purchase_date is not None
    return get_day_start(asset.purchase_date) + REGISTRATION_DELAY


def build_asset(random: Random, device_name: str, number: int) -> Asset:
    device = DEVICE_MODELS[device_name]
    purchase_date = get_today() - timedelta(days=random.randint(400, 4000))
    return Asset(
        asset_no=f"EQ-{number:05}",
        barcode=f"71{number:04}",
        name=device_name,
        model=device.model,
        manufacturer=device.manufacturer,
        serial_no=f"{device.manufacturer[:2].upper()}{purchase_date:%y}{number:05}",
        asset_category=device.category,
        status=AssetStatus.IDLE if random.random() < IDLE_PROBABILITY else AssetStatus.IN_USE,
        purchase_date=purchase_date,
        price=Decimal(device.price),
        warranty_end=purchase_date + timedelta(days=3 * 365),
        is_high_risk=device.is_high_risk,
    )
