from functools import partial
from uuid import UUID

import pytest

from tests.support.client import create_client, run_concurrently
from tests.support.factories import TicketFactory
from tests.support.images import download_image, upload_document, upload_image
from wardfix.common.database import db
from wardfix.media.storage import get_original_path, get_thumbnail_path
from wardfix.media.tasks import generate_thumbnail


@pytest.fixture
def client(admin):
    return create_client(admin)


@pytest.fixture
def document(client, asset):
    return upload_document(client, asset).json


def test_only_an_administrator_uploads_documents(nurse, asset):
    assert upload_document(create_client(nurse), asset).status_code == 403


def test_document_needs_a_type(client, asset):
    assert list(upload_image(client, "asset_doc", asset.id).json["fieldErrors"]) == ["docType"]


def test_documents_are_paged_by_type_then_upload_order(client, asset):
    first_invoice, contract, second_invoice = (
        upload_document(client, asset, docType=doc_type).json
        for doc_type in ("invoice", "contract", "invoice")
    )
    path = f"/assets/{asset.id}/documents"

    first_page = client.get(path, query_string={"limit": 2}).json
    second_page = client.get(path, query_string={"cursor": first_page["nextCursor"]}).json

    assert first_page["items"] == [contract, first_invoice]
    assert second_page == {"items": [second_invoice], "nextCursor": None}


def test_asset_detail_carries_the_documents(client, asset, document):
    body = client.get(f"/assets/{asset.id}").json

    assert (body["documentCount"], body["documents"]["items"]) == (1, [document])


def test_document_follows_its_asset_to_another_department(nurse, other_ward_nurse, asset, document):
    asset.department_id = other_ward_nurse.department_id
    db.session.commit()

    assert create_client(nurse).get(document["url"]).status_code == 404
    assert download_image(create_client(other_ward_nurse), document["url"]).format == "JPEG"


def test_deletion_removes_the_document_and_its_files(client, asset, document):
    generate_thumbnail(document["id"])

    response = client.delete(document["url"])

    assert response.status_code == 204
    assert client.get(f"/assets/{asset.id}/documents").json["items"] == []
    assert not get_original_path(UUID(document["id"])).exists()
    assert not get_thumbnail_path(UUID(document["id"])).exists()


def test_upload_and_deletion_are_recorded_in_the_history(client, asset, document):
    client.delete(document["url"])

    events = client.get(f"/assets/{asset.id}/events").json["items"]

    assert [(event["type"], event["changes"]) for event in events] == [
        ("document_removed", [{"field": "docType", "oldValue": "invoice", "newValue": None}]),
        ("document_added", [{"field": "docType", "oldValue": None, "newValue": "invoice"}]),
    ]


def test_concurrent_deletions_apply_once(admin, document):
    requests = [partial(create_client(admin).delete, document["url"]) for _ in range(4)]

    status_codes = sorted(response.status_code for response in run_concurrently(requests))

    assert status_codes == [204, 404, 404, 404]


def test_only_an_administrator_deletes_documents(nurse, document):
    assert create_client(nurse).delete(document["url"]).status_code == 403


def test_ticket_photo_cannot_be_deleted(client, admin):
    photo = upload_image(client, "ticket", TicketFactory(reporter=admin).id).json

    assert client.delete(photo["url"]).status_code == 403
