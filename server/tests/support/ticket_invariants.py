"""What holds for every ticket, stated independently of the server's transition table."""

from decimal import Decimal

FINAL_STATUSES = {"closed", "cancelled"}
ASSIGNED_STATUSES = {"dispatched", "accepted", "in_repair"}
# A returned repair goes back to dispatch if its engineer has been deactivated.
RETURNED_STATUSES = {"in_repair", "submitted"}
# Maps an event type to the statuses that it can follow and those that it can lead to.
TRANSITIONS_BY_EVENT_TYPE = {
    "created": ({None}, {"submitted"}),
    "dispatched": ({"submitted"}, {"dispatched"}),
    "accepted": ({"dispatched"}, {"accepted"}),
    "started": ({"accepted"}, {"in_repair"}),
    "transferred": (ASSIGNED_STATUSES, {"dispatched"}),
    "unassigned": (ASSIGNED_STATUSES, {"submitted"}),
    "draft_saved": ({"in_repair"}, {"in_repair"}),
    "held": ({"in_repair"}, {"in_repair"}),
    "resumed": ({"in_repair"}, {"in_repair"}),
    "repaired": ({"in_repair"}, {"repaired"}),
    "approved": ({"awaiting_approval"}, {"repaired"}),
    "rejected": ({"awaiting_approval"}, RETURNED_STATUSES),
    "sent_back": ({"repaired"}, RETURNED_STATUSES),
    "signed_off": ({"repaired"}, {"closed"}),
    "cancelled": ({"submitted", "dispatched", "accepted"}, {"cancelled"}),
}


def assert_status_matches_timeline(ticket):
    possible_statuses = {None}
    for event in ticket["events"]:
        possible_statuses = replay_event(possible_statuses, event)
    assert ticket["status"] in possible_statuses, (ticket["status"], possible_statuses)


def replay_event(possible_statuses, event):
    if event["type"] == "commented":
        is_returned_by_failed_check = event["pmTaskId"] and possible_statuses == {"repaired"}
        return RETURNED_STATUSES if is_returned_by_failed_check else possible_statuses
    source_statuses, target_statuses = TRANSITIONS_BY_EVENT_TYPE[event["type"]]
    assert possible_statuses & source_statuses, (event["type"], possible_statuses)
    repair = event["repair"]
    if repair and Decimal(repair["totalCost"]) > Decimal(repair["approvalCostLimit"]):
        return {"awaiting_approval"}
    return target_statuses
