"""Adds images to tickets, assets and scrap requests, and removes a wrong document."""

from uuid import UUID, uuid4

from sqlalchemy import ColumnElement
from werkzeug.datastructures import FileStorage

from wardfix.accounts.models import Role, User
from wardfix.accounts.permissions import require_role
from wardfix.approvals.models import AssetRequestStatus, AssetRequestType
from wardfix.approvals.notifications import publish_request_change
from wardfix.approvals.permissions import get_visible_request
from wardfix.assets.access import lock_visible_asset
from wardfix.assets.history import record_asset_event
from wardfix.assets.models import AssetEventType
from wardfix.common.database import db, run_after_commit
from wardfix.common.errors import ConflictError, ForbiddenError
from wardfix.common.idempotency import find_repeated_record
from wardfix.common.task_queue import enqueue_task
from wardfix.media.images import normalize_upload
from wardfix.media.models import DocType, OwnerType, Photo, PhotoType
from wardfix.media.queries import count_photos, get_visible_photo
from wardfix.media.storage import delete_photo_files, get_original_path, write_file_atomically
from wardfix.media.tasks import generate_thumbnail
from wardfix.tickets.access import lock_visible_ticket
from wardfix.tickets.models import TicketStatus
from wardfix.tickets.timeline import publish_ticket_change

MAX_PHOTO_COUNT = 6


def upload_photo(
    actor: User,
    file: FileStorage,
    owner_type: OwnerType,
    owner_id: UUID,
    *,
    photo_type: PhotoType = PhotoType.FAULT,
    doc_type: DocType | None = None,
    contract_no: str | None = None,
    request_id: UUID | None = None,
) -> Photo:
    if repeated_photo := find_repeated_record(Photo, request_id, Photo.uploaded_by, actor.id):
        if repeated_photo.owner_id != owner_id:
            raise ConflictError("id_conflict", f"id {request_id} belongs to another ownerId.")
        return repeated_photo

    # Decoding is slow, so it precedes the lock on the owner's row.
    content = normalize_upload(file.read())
    photo = Photo(
        id=request_id or uuid4(),
        owner_type=owner_type,
        doc_type=doc_type,
        contract_no=contract_no,
        uploaded_by=actor.id,
    )
    match owner_type:
        case OwnerType.TICKET:
            attach_to_ticket(actor, photo, owner_id, photo_type)
        case OwnerType.ASSET_DOC:
            attach_to_asset(actor, photo, owner_id)
        case OwnerType.SCRAP:
            attach_to_scrap_request(actor, photo, owner_id)

    db.session.add(photo)
    write_file_atomically(get_original_path(photo.id), content)
    enqueue_task(generate_thumbnail, str(photo.id))
    return photo


def attach_to_ticket(actor: User, photo: Photo, ticket_id: UUID, photo_type: PhotoType) -> None:
    ticket = lock_visible_ticket(actor, ticket_id)
    if photo_type == PhotoType.FAULT and actor.id != ticket.reporter_id:
        raise ForbiddenError("forbidden", "photoType fault requires the ticket's reporter.")
    if photo_type == PhotoType.REPAIR and actor.id != ticket.assignee_id:
        raise ForbiddenError("forbidden", "photoType repair requires the ticket's assignee.")
    if ticket.status in (TicketStatus.CLOSED, TicketStatus.CANCELLED):
        raise ConflictError("invalid_transition", f"Ticket {ticket_id} has status {ticket.status}.")
    require_photo_capacity(Photo.ticket_id == ticket_id, Photo.photo_type == photo_type)

    photo.ticket_id = ticket_id
    photo.photo_type = photo_type
    publish_ticket_change(ticket)


def attach_to_asset(actor: User, photo: Photo, asset_id: UUID) -> None:
    asset = lock_visible_asset(actor, asset_id)
    require_role(actor, Role.ADMIN)

    photo.asset_id = asset_id
    changes = {name: (None, value) for name, value in describe_document(photo).items()}
    record_asset_event(actor, asset, AssetEventType.DOCUMENT_ADDED, changes)


def attach_to_scrap_request(actor: User, photo: Photo, scrap_request_id: UUID) -> None:
    request = get_visible_request(actor, AssetRequestType.SCRAP, scrap_request_id)
    # The row lock serializes this upload with the request's decision and with other uploads.
    db.session.refresh(request, with_for_update={"key_share": True})
    if actor.id != request.requester_id:
        raise ForbiddenError("forbidden", "ownerType scrap requires the requester.")
    if request.status != AssetRequestStatus.PENDING:
        message = f"Scrap request {scrap_request_id} has status {request.status}."
        raise ConflictError("invalid_transition", message)
    require_photo_capacity(Photo.scrap_request_id == scrap_request_id)

    photo.scrap_request_id = scrap_request_id
    publish_request_change(request)


def require_photo_capacity(*conditions: ColumnElement[bool]) -> None:
    if count_photos(*conditions) >= MAX_PHOTO_COUNT:
        message = f"ownerId has reached the limit of {MAX_PHOTO_COUNT} photos of this type."
        raise ConflictError("photo_limit_reached", message)


def delete_document(actor: User, photo_id: UUID) -> None:
    asset_id = get_visible_photo(actor, photo_id).asset_id
    require_role(actor, Role.ADMIN)
    if asset_id is None:
        raise ForbiddenError("forbidden", "Only a photo with ownerType asset_doc can be deleted.")
    asset = lock_visible_asset(actor, asset_id)
    # Read again under the lock, because a concurrent request may have deleted the row.
    photo = get_visible_photo(actor, photo_id)

    db.session.delete(photo)
    changes = {name: (value, None) for name, value in describe_document(photo).items()}
    record_asset_event(actor, asset, AssetEventType.DOCUMENT_REMOVED, changes)
    run_after_commit(lambda: delete_photo_files(photo_id))


def describe_document(photo: Photo) -> dict[str, str]:
    values = {"doc_type": photo.doc_type, "contract_no": photo.contract_no}
    return {name: value for name, value in values.items() if value}
