"""Gives a clinical department a record of every type, through the HTTP API where it can."""

from tests.support.asset_requests import create_request
from tests.support.client import create_client
from tests.support.factories import AssetFactory, UserFactory
from tests.support.images import upload_document, upload_image
from tests.support.maintenance_factories import PmPlanFactory, PmTaskFactory


def create_ward_records(ticket_driver):
    """Fill the reporter's department. Return its ids by the API parameter name that takes them."""
    nurse, admin = ticket_driver.reporter, ticket_driver.admin
    assets = AssetFactory.create_batch(
        5, department=nurse.department, model="Volumat", is_high_risk=True
    )
    tickets = [
        ticket_driver.create_ticket(status, asset)
        for status, asset in zip(["closed", "awaiting_approval", "in_repair"], assets, strict=False)
    ]
    transfer = create_request(nurse, "transfer", assets[3], toDeptId=admin.department_id)
    scrap = create_request(nurse, "scrap", assets[4])
    uploads = [
        upload_image(create_client(nurse), "ticket", tickets[2]["id"]),
        upload_image(create_client(nurse), "scrap", scrap["id"]),
        # Every department's document has this number, so the contract spans departments.
        upload_document(create_client(admin), assets[0], docType="contract", contractNo="C-100"),
    ]
    plan = PmPlanFactory(asset=assets[0], author=ticket_driver.engineer)
    tasks = [PmTaskFactory(plan=plan), PmTaskFactory(plan=plan, is_done=True)]

    asset_ids = [str(asset.id) for asset in assets]
    ticket_ids = [ticket["id"] for ticket in tickets]
    return {
        **dict.fromkeys(["asset_id", "assetId"], asset_ids),
        **dict.fromkeys(["ticket_id", "ticketId"], ticket_ids),
        **dict.fromkeys(["plan_id", "planId"], (str(plan.id),)),
        **dict.fromkeys(["department_id", "departmentId"], (str(nurse.department_id),)),
        **dict.fromkeys(["code", "q"], (assets[0].asset_no,)),
        "asset_request_id": [transfer["id"], scrap["id"]],
        "photo_id": [upload.json["id"] for upload in uploads],
        "ownerId": [upload.json["ownerId"] for upload in uploads],
        "task_id": [str(task.id) for task in tasks],
        "user_id": [str(UserFactory(department=nurse.department).id)],
    }
