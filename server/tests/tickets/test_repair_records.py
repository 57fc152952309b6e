from decimal import Decimal

import pytest
from sqlalchemy import select

from tests.support.database import count_rows
from tests.support.factories import EngineerFactory
from tests.support.tickets import apply_action, build_repair, fetch_ticket, post_action
from wardfix.approvals.models import AssetRequest
from wardfix.common.database import db

FUSE = {"name": "Fuse", "qty": 3, "unitCost": "0.10"}


@pytest.fixture
def ticket(ticket_driver):
    return ticket_driver.create_ticket("in_repair")


def test_total_cost_is_exact(ticket, engineer):
    parts = [FUSE, {"name": "Seal", "qty": 2, "unitCost": "19,99"}]

    ticket = apply_action(engineer, ticket, "record", repair=build_repair(parts=parts))

    assert ticket["totalCost"] == "40.28"


def test_one_cent_over_the_limit_needs_approval(ticket, engineer):
    ticket = apply_action(engineer, ticket, "record", repair=build_repair("5000.01"))

    assert ticket["status"] == "awaiting_approval"


@pytest.mark.parametrize(
    ("overrides", "field_path"),
    [
        ({"faultCategory": None}, "repair.faultCategory"),
        ({"workDone": " "}, "repair.workDone"),
        ({"laborHours": None}, "repair.laborHours"),
        ({"laborHours": "-1"}, "repair.laborHours"),
        ({"parts": [{**FUSE, "qty": 0}]}, "repair.parts.0.qty"),
        ({"parts": [{**FUSE, "qty": 1.5}]}, "repair.parts.0.qty"),
        ({"parts": [{**FUSE, "unitCost": "0.125"}]}, "repair.parts.0.unitCost"),
        ({"parts": [{**FUSE, "qty": 99999, "unitCost": "999999999"}] * 2}, "repair.parts"),
        ({"parts": [FUSE] * 101}, "repair.parts"),
    ],
)
def test_invalid_record_names_the_field_and_keeps_the_draft(
    ticket, engineer, overrides, field_path
):
    ticket = apply_action(engineer, ticket, "save_draft", repair={"parts": [FUSE]})

    response = post_action(engineer, ticket, "record", repair=build_repair(**overrides))

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, [field_path])
    assert fetch_ticket(engineer, ticket) == ticket


@pytest.mark.parametrize("action", ["record", "save_draft"])
def test_action_needs_a_repair(ticket, engineer, action):
    assert list(post_action(engineer, ticket, action).json["fieldErrors"]) == ["repair"]


def test_draft_keeps_the_fields_that_it_omits(ticket, engineer):
    ticket = apply_action(engineer, ticket, "save_draft", repair={"parts": [FUSE]})

    ticket = apply_action(engineer, ticket, "save_draft", repair={"workDone": "Opened it."})

    assert (ticket["workDone"], ticket["totalCost"]) == ("Opened it.", "0.30")


def test_draft_clears_a_null_field(ticket, engineer):
    ticket = apply_action(engineer, ticket, "save_draft", repair=build_repair())

    ticket = apply_action(engineer, ticket, "save_draft", repair={"laborHours": None})

    assert ticket["laborHours"] is None


def test_draft_that_changes_only_a_part_name_changes_the_version(ticket, engineer):
    ticket = apply_action(engineer, ticket, "save_draft", repair={"parts": [FUSE]})
    repair = {"parts": [{**FUSE, "name": "Slow fuse"}]}

    updated_ticket = apply_action(engineer, ticket, "save_draft", repair=repair)

    assert updated_ticket["version"] == ticket["version"] + 1


def test_submit_names_what_the_draft_lacks(ticket, engineer):
    ticket = apply_action(engineer, ticket, "save_draft", repair={"workDone": "Opened it."})

    response = post_action(engineer, ticket, "submit")

    assert set(response.json["fieldErrors"]) == {"repair.faultCategory", "repair.laborHours"}


def test_record_replaces_the_whole_draft(ticket, engineer):
    draft = build_repair(repairOutcome="beyond_repair")
    ticket = apply_action(engineer, ticket, "save_draft", repair=draft)
    repair = {"faultCategory": "software", "workDone": "Restarted it.", "laborHours": "0"}

    ticket = apply_action(engineer, ticket, "record", repair=repair)

    assert (ticket["parts"], ticket["totalCost"], ticket["repairOutcome"]) == ([], "0.00", "fixed")


def test_transfer_keeps_the_draft(ticket, engineer):
    ticket = apply_action(engineer, ticket, "save_draft", repair={"parts": [FUSE]})

    ticket = apply_action(engineer, ticket, "transfer", assigneeId=EngineerFactory().id, note="Ill")

    assert [part["name"] for part in ticket["parts"]] == ["Fuse"]


def test_rejected_repair_is_marked_and_keeps_its_record(ticket_driver, ward_approver):
    ticket = ticket_driver.create_ticket("awaiting_approval")

    rejected_ticket = apply_action(ward_approver, ticket, "reject", note="Get a quote.")

    assert rejected_ticket["returnType"] == "rejected"
    assert rejected_ticket["returnReason"] == "Get a quote."
    assert rejected_ticket["parts"] == ticket["parts"]


def test_record_after_a_send_back_counts_parts_once(ticket_driver, nurse, engineer):
    ticket = apply_action(nurse, ticket_driver.create_ticket("repaired"), "sendback", note="Loose.")

    ticket = apply_action(engineer, ticket, "record", repair=build_repair("120"))

    assert (len(ticket["parts"]), ticket["totalCost"]) == (1, "120.00")


def test_sent_back_mark_lasts_until_the_next_record(ticket_driver, nurse, engineer):
    ticket = apply_action(nurse, ticket_driver.create_ticket("repaired"), "sendback", note="Loose.")
    assert (ticket["returnType"], ticket["returnReason"]) == ("sent_back", "Loose.")

    ticket = apply_action(engineer, ticket, "submit")

    assert (ticket["returnType"], ticket["returnReason"]) == (None, None)


def test_timeline_keeps_each_record_with_its_limit(ticket_driver, ward_approver, settings):
    ticket = ticket_driver.create_ticket("awaiting_approval", repair=build_repair("5200"))
    ticket = apply_action(ward_approver, ticket, "reject", note="Get a quote.")
    settings.approval_cost_limit = Decimal(4000)
    db.session.commit()

    ticket = ticket_driver.advance_ticket(ticket, "repaired", build_repair("3900"))

    assert [
        (event["repair"]["parts"][0]["unitCost"], event["repair"]["approvalCostLimit"])
        for event in ticket["events"]
        if event["repair"]
    ] == [("5200.00", "5000.00"), ("3900.00", "4000.00")]


def test_signoff_with_no_fault_found_returns_the_asset_to_use(ticket_driver):
    repair = build_repair(repairOutcome="no_fault_found")

    ticket = ticket_driver.create_ticket("closed", repair=repair)

    assert ticket["asset"]["status"] == "in_use"
    assert count_rows(AssetRequest) == 0


def test_signoff_beyond_repair_leaves_the_asset_out_of_service(ticket_driver):
    repair = build_repair(repairOutcome="beyond_repair")

    ticket = ticket_driver.create_ticket("closed", repair=repair)

    assert ticket["asset"]["status"] == "out_of_service"


def test_signoff_beyond_repair_requests_scrapping_in_the_engineers_name(ticket_driver, engineer):
    repair = build_repair(repairOutcome="beyond_repair", workDone="Motor burnt out.")

    ticket_driver.create_ticket("closed", repair=repair)

    request = db.session.scalars(select(AssetRequest)).one()
    assert (request.type, request.status, request.requester_id) == ("scrap", "pending", engineer.id)
    assert "Motor burnt out." in request.reason
