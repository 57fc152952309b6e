from functools import partial
from uuid import uuid4

import pytest

from tests.support.asset_requests import create_request
from tests.support.client import create_client, run_concurrently
from tests.support.database import count_rows, reload_record
from tests.support.factories import TicketFactory
from tests.support.images import download_image, upload_image
from wardfix.media.models import Photo
from wardfix.tickets.models import TicketStatus


@pytest.fixture
def ticket(asset, nurse, engineer):
    return TicketFactory(
        asset=asset, reporter=nurse, assignee=engineer, status=TicketStatus.IN_REPAIR
    )


@pytest.fixture
def scrap_request_id(nurse, asset):
    return create_request(nurse, "scrap", asset)["id"]


def test_reporter_adds_a_fault_photo_by_default(nurse, ticket):
    response = upload_image(create_client(nurse), "ticket", ticket.id)

    assert response.status_code == 201
    assert (response.json["ownerId"], response.json["photoType"]) == (str(ticket.id), "fault")


def test_upload_leaves_the_ticket_version_unchanged(engineer, ticket):
    response = upload_image(create_client(engineer), "ticket", ticket.id, photoType="repair")

    assert (response.status_code, reload_record(ticket).version) == (201, 1)


@pytest.mark.parametrize(
    ("user_fixture", "photo_type", "expected_status_code"),
    [
        ("engineer", "fault", 403),
        ("admin", "fault", 403),
        ("nurse", "repair", 403),
        ("admin", "repair", 403),
        ("other_ward_nurse", "fault", 404),
    ],
)
def test_other_users_cannot_add_ticket_photos(
    request, ticket, user_fixture, photo_type, expected_status_code
):
    client = create_client(request.getfixturevalue(user_fixture))

    response = upload_image(client, "ticket", ticket.id, photoType=photo_type)

    assert response.status_code == expected_status_code


@pytest.mark.parametrize("state", [{"is_closed": True}, {"status": TicketStatus.CANCELLED}])
def test_finished_ticket_takes_no_photos(nurse, asset, state):
    ticket = TicketFactory(asset=asset, reporter=nurse, **state)

    response = upload_image(create_client(nurse), "ticket", ticket.id)

    assert (response.status_code, response.json["code"]) == (409, "invalid_transition")


def test_concurrent_uploads_stop_at_six_photos(nurse, ticket):
    requests = [partial(upload_image, create_client(nurse), "ticket", ticket.id) for _ in range(9)]

    error_codes = [response.json.get("code") for response in run_concurrently(requests)]

    assert error_codes.count("photo_limit_reached") == 3
    assert count_rows(Photo) == 6


def test_fault_photos_do_not_count_against_repair_photos(nurse, engineer, ticket):
    for _ in range(6):
        upload_image(create_client(nurse), "ticket", ticket.id)

    response = upload_image(create_client(engineer), "ticket", ticket.id, photoType="repair")

    assert (response.status_code, count_rows(Photo)) == (201, 7)


def test_repeated_upload_stores_one_photo(nurse, ticket):
    photo_id = str(uuid4())
    requests = [
        partial(upload_image, create_client(nurse), "ticket", ticket.id, id=photo_id)
        for _ in range(4)
    ]

    responses = run_concurrently(requests)

    assert {(item.status_code, item.json["id"]) for item in responses} == {(201, photo_id)}
    assert count_rows(Photo) == 1


def test_another_user_cannot_overwrite_a_photo_by_its_id(nurse, engineer, ticket):
    photo_id = upload_image(create_client(nurse), "ticket", ticket.id).json["id"]

    response = upload_image(
        create_client(engineer), "ticket", ticket.id, id=photo_id, photoType="repair"
    )

    assert response.json["code"] == "id_conflict"


def test_document_field_on_a_ticket_photo_is_refused(nurse, ticket):
    response = upload_image(create_client(nurse), "ticket", ticket.id, docType="invoice")

    assert list(response.json["fieldErrors"]) == ["docType"]


def test_ticket_photo_is_visible_only_with_its_ticket(nurse, admin, other_ward_nurse, ticket):
    url = upload_image(create_client(nurse), "ticket", ticket.id).json["url"]

    assert download_image(create_client(admin), url).format == "JPEG"
    assert create_client(other_ward_nurse).get(url).status_code == 404


def test_scrap_photo_is_visible_only_with_its_request(
    nurse, ward_approver, other_ward_nurse, scrap_request_id
):
    url = upload_image(create_client(nurse), "scrap", scrap_request_id).json["url"]

    assert download_image(create_client(ward_approver), url).format == "JPEG"
    assert create_client(other_ward_nurse).get(url).status_code == 404


def test_only_the_requester_adds_scrap_photos(admin, scrap_request_id):
    assert upload_image(create_client(admin), "scrap", scrap_request_id).status_code == 403


def test_scrap_request_takes_at_most_six_photos(nurse, scrap_request_id):
    client = create_client(nurse)

    status_codes = [upload_image(client, "scrap", scrap_request_id).status_code for _ in range(7)]

    assert status_codes == [201] * 6 + [409]


def test_withdrawn_scrap_request_takes_no_photos(nurse, scrap_request_id):
    client = create_client(nurse)
    client.post(f"/scrap-requests/{scrap_request_id}/actions", json={"type": "withdraw"})

    assert upload_image(client, "scrap", scrap_request_id).json["code"] == "invalid_transition"


@pytest.mark.parametrize("owner_type", ["ticket", "scrap"])
def test_unknown_owner_is_not_found(nurse, owner_type):
    assert upload_image(create_client(nurse), owner_type, uuid4()).status_code == 404
