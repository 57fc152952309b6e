"""The demo hospital's asset documents, contracts and fault photos."""

from datetime import datetime, timedelta
from random import Random
from typing import Any, NamedTuple
from uuid import uuid4

from PIL import Image
from sqlalchemy import select

from demo_hospital.assets import ADMIN_ACCOUNT_NAME, WALKTHROUGH_BARCODE, get_registration_time
from demo_hospital.documents_drawing import (
    FormPage,
    draw_device_photo,
    draw_form,
    draw_screen_close_up,
)
from demo_hospital.people import get_user
from wardfix.assets.history import serialize_changes
from wardfix.assets.models import Asset, AssetEvent, AssetEventType
from wardfix.common.database import db
from wardfix.media.images import JPEG_QUALITY
from wardfix.media.models import DocType, OwnerType, Photo, PhotoType
from wardfix.media.operations import describe_document
from wardfix.media.storage import get_original_path
from wardfix.settings.queries import get_day_start, get_settings, get_today
from wardfix.tickets.models import IS_TICKET_OPEN, Ticket


class Contract(NamedTuple):
    contract_no: str | None
    device_name: str
    asset_count: int
    age_days: int


CONTRACTS = (
    Contract("SC-0412", "Infusion pump", 3, 310),
    Contract("SC-0437", "Ventilator", 3, 205),
    Contract("SC-0461", "Ultrasound scanner", 2, 96),
    Contract("SC-0478", "Defibrillator", 2, 34),
    Contract(None, "Blood gas analyser", 1, 150),
)

FORM_PAGES = {
    DocType.PURCHASE_APPROVAL: FormPage(
        "Purchase approval",
        "The capital equipment committee has reviewed the department's request and three "
        "quotations. The purchase is approved from this year's replacement budget.",
        "APPROVED",
    ),
    DocType.CONTRACT: FormPage(
        "Service contract",
        "The supplier services the device above twice a year and attends a breakdown within two "
        "working days. Labour and travel are included. Parts are charged at list price less 15%. "
        "The contract runs for 36 months, and either party may end it with 90 days' notice.",
        "SIGNED",
    ),
    DocType.INSTALLATION_ACCEPTANCE: FormPage(
        "Installation acceptance",
        "The device arrived complete and undamaged. It passed the electrical safety and function "
        "tests, and the department's staff have been trained to use it.",
        "ACCEPTED",
    ),
    DocType.PURCHASE_ARCHIVE: FormPage(
        "Purchase file",
        "The paper file holds the tender notice, three quotations, the evaluation sheet, the "
        "purchase order and the delivery note. Keep it for ten years after disposal.",
        "FILED",
    ),
    DocType.INVOICE: FormPage(
        "Invoice",
        "The price includes delivery, installation and a warranty of 36 months. Payment is due "
        "within 30 days. Please quote the serial number with your payment.",
        "PAID",
    ),
    DocType.OTHER: FormPage(
        "Calibration certificate",
        "The device was measured against traceable reference instruments. Every reading was "
        "within the manufacturer's tolerance.",
        "PASSED",
    ),
}
SUPPLIER_DOC_TYPES = (DocType.CONTRACT, DocType.INVOICE, DocType.OTHER)
PURCHASE_DOC_TYPES = (DocType.PURCHASE_APPROVAL, DocType.INVOICE, DocType.INSTALLATION_ACCEPTANCE)

DOC_TYPES_BY_DEVICE = {
    "Infusion pump": PURCHASE_DOC_TYPES,
    "Ventilator": (*PURCHASE_DOC_TYPES, DocType.PURCHASE_ARCHIVE, DocType.OTHER),
    "Defibrillator": (DocType.INVOICE, DocType.OTHER),
    "Anaesthesia machine": (DocType.INVOICE, DocType.PURCHASE_ARCHIVE),
}

ALARM_TEXTS_BY_DEVICE = {
    "Ventilator": "LOW TIDAL VOLUME",
    "Defibrillator": "SELF-TEST FAILED",
    "Anaesthesia machine": "LEAK TEST FAILED",
}


def seed_documents(random: Random) -> None:
    for device_name, doc_types in DOC_TYPES_BY_DEVICE.items():
        [asset] = list_assets(device_name, asset_count=1)
        for index, doc_type in enumerate(doc_types, start=1):
            uploaded_at = get_registration_time(asset) + timedelta(minutes=2 * index)
            add_document(random, asset, doc_type, uploaded_at)

    for contract in CONTRACTS:
        uploaded_at = get_day_start(get_today()) + timedelta(days=-contract.age_days, hours=14)
        for asset in list_assets(contract.device_name, contract.asset_count):
            add_document(random, asset, DocType.CONTRACT, uploaded_at, contract.contract_no)


def seed_fault_photos() -> None:
    statement = (
        select(Ticket, Asset)
        .join(Ticket.asset)
        .where(IS_TICKET_OPEN, Asset.name.in_(ALARM_TEXTS_BY_DEVICE))
    )
    for ticket, asset in db.session.execute(statement):
        device_label = f"{asset.manufacturer} {asset.model}"
        device_photo = draw_device_photo(device_label, ALARM_TEXTS_BY_DEVICE[asset.name])
        for index, image in enumerate([device_photo, draw_screen_close_up(device_photo)], start=1):
            add_photo(
                image,
                owner_type=OwnerType.TICKET,
                ticket_id=ticket.id,
                photo_type=PhotoType.FAULT,
                uploaded_by=ticket.reporter_id,
                at=ticket.created_at + timedelta(seconds=5 * index),
            )


def list_assets(device_name: str, asset_count: int) -> list[Asset]:
    """Return the first assets named `device_name`, starting with the walkthrough pump."""
    statement = (
        select(Asset)
        .where(Asset.name == device_name)
        .order_by(Asset.barcode != WALKTHROUGH_BARCODE, Asset.asset_no)
    )
    return list(db.session.scalars(statement.limit(asset_count)))


def add_document(
    random: Random,
    asset: Asset,
    doc_type: DocType,
    uploaded_at: datetime,
    contract_no: str | None = None,
) -> None:
    is_from_supplier = doc_type in SUPPLIER_DOC_TYPES
    issuer = f"{asset.manufacturer} Medical" if is_from_supplier else get_settings().hospital_name
    rows = {
        "Reference": contract_no or str(random.randint(100_000, 999_999)),
        "Date": f"{uploaded_at:%d %B %Y}",
        "Device": f"{asset.name}, {asset.model}",
        "Serial number": str(asset.serial_no),
        "Asset number": asset.asset_no,
        "Purchase price": f"${asset.price:,.2f}",
    }
    photo = add_photo(
        draw_form(random, issuer, FORM_PAGES[doc_type], rows),
        owner_type=OwnerType.ASSET_DOC,
        asset_id=asset.id,
        doc_type=doc_type,
        contract_no=contract_no,
        uploaded_by=get_user(ADMIN_ACCOUNT_NAME).id,
        at=uploaded_at,
    )
    changes = {name: (None, value) for name, value in describe_document(photo).items()}
    db.session.add(
        AssetEvent(
            asset_id=asset.id,
            actor_id=photo.uploaded_by,
            type=AssetEventType.DOCUMENT_ADDED,
            changes=serialize_changes(changes),
            at=uploaded_at,
        )
    )


def add_photo(image: Image.Image, **values: Any) -> Photo:
    """Store `image` as a `Photo` with the column `values`. The worker generates its thumbnail."""
    photo = Photo(id=uuid4(), **values)
    path = get_original_path(photo.id)
    path.parent.mkdir(parents=True, exist_ok=True)
    image.save(path, quality=JPEG_QUALITY)
    db.session.add(photo)
    return photo
