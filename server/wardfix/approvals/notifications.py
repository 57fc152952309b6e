"""The live event and the mail that follow a change to a transfer or scrap request."""

from sqlalchemy import or_, select

from wardfix.accounts.models import Department, Role, User
from wardfix.accounts.queries import list_equipment_staff
from wardfix.approvals.models import AssetRequest
from wardfix.approvals.permissions import (
    can_see_request,
    get_informed_target_id,
    list_approvers,
    list_viewer_department_ids,
)
from wardfix.assets.models import Asset
from wardfix.common.database import db
from wardfix.notifications.live_events import publish_event
from wardfix.notifications.outbox import enqueue_mail


def notify_request_opened(requester: User, request: AssetRequest, asset: Asset) -> None:
    publish_request_change(request)
    summary = f"{requester.name} asks to {describe_request(request, asset)}."
    paragraphs = [summary, f"Reason: {request.reason}"]
    if approvers := list_approvers(request):
        enqueue_request_mail(approvers, request, asset, "needs your approval", paragraphs)
        return

    administrators = list_equipment_staff(Role.ADMIN)
    paragraphs.append(
        "Nobody can decide this request. Give the Approver role to someone other than the"
        " requester, in the asset's department or the equipment department."
    )
    enqueue_request_mail(list(administrators), request, asset, "has no approver", paragraphs)


def notify_request_resolved(actor: User, request: AssetRequest, asset: Asset) -> None:
    publish_request_change(request)
    candidates = db.session.scalars(
        select(User).where(
            User.id != actor.id,
            or_(
                User.id == request.requester_id,
                User.department_id == get_informed_target_id(request),
            ),
        )
    )
    recipients = [user for user in candidates if can_see_request(user, request)]
    outcome = f"{request.status} by {actor.name}" if request.approver_id else request.status
    paragraphs = [f"The request to {describe_request(request, asset)} was {outcome}."]
    if request.decision_note:
        paragraphs.append(f"Comment: {request.decision_note}")
    enqueue_request_mail(recipients, request, asset, request.status, paragraphs)


def publish_request_change(request: AssetRequest) -> None:
    payload = {"requestId": str(request.id), "type": request.type.value}
    publish_event("approval_changed", payload, list_viewer_department_ids(request))


def describe_request(request: AssetRequest, asset: Asset) -> str:
    source = db.session.get_one(Department, request.from_dept_id)
    description = f"{request.type} {asset.name} ({asset.asset_no}) from {source.name}"
    if request.to_dept_id is None:
        return description
    return f"{description} to {db.session.get_one(Department, request.to_dept_id).name}"


def enqueue_request_mail(
    recipients: list[User],
    request: AssetRequest,
    asset: Asset,
    status_text: str,
    paragraphs: list[str],
) -> None:
    subject = f"{request.type.title()} request {status_text}: {asset.name} ({asset.asset_no})"
    link = f"Open in Wardfix: wardfix://{request.type}-requests/{request.id}"
    enqueue_mail(recipients, subject, "\n\n".join([*paragraphs, link]))
