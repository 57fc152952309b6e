"""A state machine that applies any user's actions to one asset, in any order."""

from functools import partial
from uuid import uuid4

from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)

from tests.properties import asset_invariants
from tests.support.asset_requests import REQUEST_TYPES, get_request_path
from tests.support.client import create_client
from tests.support.factories import AssetFactory, DepartmentFactory, UserFactory
from tests.support.maintenance_factories import PmPlanFactory, PmTaskFactory
from tests.support.ticket_invariants import FINAL_STATUSES, assert_status_matches_timeline
from tests.support.tickets import build_repair, build_report
from wardfix.accounts.models import Role
from wardfix.tickets.transitions import Action

# Maps a user's name to their department and roles. Several roles make a self-review possible.
USER_DEFINITIONS = {
    "nurse": ("ward", [Role.DEPT_USER]),
    "ward_head": ("ward", [Role.DEPT_USER, Role.APPROVER]),
    "other_ward_head": ("other_ward", [Role.DEPT_USER, Role.APPROVER]),
    "admin": ("equipment", [Role.ADMIN, Role.APPROVER]),
    "engineer": ("equipment", [Role.ENGINEER]),
    "chief_engineer": ("equipment", list(Role)),
}
USER_NAMES = st.sampled_from(list(USER_DEFINITIONS))
ENGINEER_NAMES = ["engineer", "chief_engineer"]
REPAIRS = st.builds(
    build_repair,
    unit_cost=st.sampled_from(["5000.00", "5000.01"]),
    repairOutcome=st.sampled_from(["beyond_repair", "fixed", "no_fault_found"]),
)
FORWARD_ACTIONS_BY_STATUS = {
    "submitted": "dispatch",
    "dispatched": "accept",
    "accepted": "start",
    "in_repair": "record",
    "awaiting_approval": "approve",
    "repaired": "signoff",
}


class AssetLifecycle(RuleBasedStateMachine):
    def __init__(self):
        super().__init__()
        self.departments = {
            name: DepartmentFactory(is_equipment_dept=name == "equipment")
            for name in ("ward", "other_ward", "equipment")
        }
        self.users = {
            name: UserFactory(name=name, department=self.departments[department_name], roles=roles)
            for name, (department_name, roles) in USER_DEFINITIONS.items()
        }
        self.clients = {name: create_client(user) for name, user in self.users.items()}
        self.active_engineer_ids = [str(self.users[name].id) for name in ENGINEER_NAMES]
        self.asset = AssetFactory(department=self.departments["ward"])
        self.asset_path = f"/assets/{self.asset.id}"
        engineer = self.users["engineer"]
        PmTaskFactory(
            plan=PmPlanFactory(asset=self.asset, author=engineer, assignee_id=engineer.id)
        )
        self.ticket_paths = []
        self.request_paths = []
        self.resend_last_write = None

    def fetch_json(self, path, user_name="admin"):
        return self.clients[user_name].get(path).json

    def list_open_tasks(self):
        return self.fetch_json(f"/pm-tasks?assetId={self.asset.id}")["items"]

    def send_write(self, user_name, path, method="POST", **fields):
        body = {"id": uuid4(), **fields}
        send_request = partial(self.clients[user_name].open, path, method=method, json=body)
        response = send_request()
        assert response.status_code < 500
        if response.status_code < 300:
            self.resend_last_write = send_request
        return response

    def send_action(self, user_name, path, action, **fields):
        """Post `action`, and assert that exactly the `availableActions` pass the guards."""
        is_available = action in self.fetch_json(path, user_name).get("availableActions", [])
        response = self.send_write(user_name, f"{path}/actions", type=action, note="Note", **fields)
        # A 422 is an available action without an engineer to take over or a complete draft.
        assert (response.status_code in (200, 422)) == is_available, response.json

    def send_ticket_action(self, user_name, ticket, action, repair):
        candidate_ids = [
            engineer_id
            for engineer_id in self.active_engineer_ids
            if engineer_id != ticket["assigneeId"]
        ]
        self.send_action(
            user_name,
            self.ticket_paths[-1],
            action,
            version=ticket["version"],
            assigneeId=next(iter(candidate_ids), self.users["engineer"].id),
            repair=repair,
        )

    @rule(user_name=USER_NAMES)
    def report_fault(self, user_name):
        response = self.send_write(user_name, "/tickets", **build_report(self.asset))
        if response.status_code == 201:
            self.ticket_paths.append(f"/tickets/{response.json['id']}")

    @rule(step_count=st.integers(1, 6), repair=REPAIRS)
    def advance_repair(self, step_count, repair):
        """Follow the usual path, because arbitrary actions seldom reach the late statuses."""
        self.report_fault("admin")
        for _ in range(step_count if self.ticket_paths else 0):
            ticket = self.fetch_json(self.ticket_paths[-1])
            if ticket["status"] in FINAL_STATUSES:
                return
            action = FORWARD_ACTIONS_BY_STATUS[ticket["status"]]
            user_name = "admin" if action in ticket["availableActions"] else ticket["assigneeName"]
            self.send_ticket_action(user_name, ticket, action, repair)

    @precondition(lambda self: self.ticket_paths)
    @rule(repair=REPAIRS, data=st.data())
    def apply_available_ticket_action(self, repair, data):
        path = self.ticket_paths[-1]
        choices = [
            (user_name, action)
            for user_name in self.users
            for action in self.fetch_json(path, user_name).get("availableActions", [])
        ]
        ticket = self.fetch_json(path)
        assert bool(choices) == (ticket["status"] not in FINAL_STATUSES)
        if choices:
            user_name, action = data.draw(st.sampled_from(choices))
            self.send_ticket_action(user_name, ticket, action, repair)

    @rule(step_count=st.integers(2, 4), repair=REPAIRS, data=st.data())
    def interrupt_repair(self, step_count, repair, data):
        self.advance_repair(step_count, repair)
        if self.ticket_paths:
            self.apply_available_ticket_action(repair, data)

    @precondition(lambda self: self.ticket_paths)
    @rule(user_name=USER_NAMES, action=st.sampled_from(Action), repair=REPAIRS)
    def attempt_ticket_action(self, user_name, action, repair):
        self.send_ticket_action(user_name, self.fetch_json(self.ticket_paths[-1]), action, repair)

    @rule(user_name=USER_NAMES, request_type=st.sampled_from(REQUEST_TYPES))
    def create_request(self, user_name, request_type):
        fields = {"assetId": self.asset.id, "reason": "No longer needed here."}
        if request_type == "transfer":
            is_in_ward = "id" in self.fetch_json(self.asset_path, "nurse")
            fields["toDeptId"] = self.departments["other_ward" if is_in_ward else "ward"].id
        response = self.send_write(user_name, f"/{request_type}-requests", **fields)
        if response.status_code == 201:
            self.request_paths.append(get_request_path(response.json))

    @precondition(lambda self: self.request_paths)
    @rule(
        user_names=st.lists(USER_NAMES, min_size=3, max_size=3, unique=True),
        action=st.sampled_from(["approve", "reject", "withdraw"]),
    )
    def attempt_request_action(self, user_names, action):
        for user_name in user_names:
            self.send_action(user_name, self.request_paths[-1], action)

    @rule(request_type=st.sampled_from(REQUEST_TYPES))
    def create_and_approve_request(self, request_type):
        self.create_request("admin", request_type)
        if self.request_paths:
            self.attempt_request_action(["ward_head", "other_ward_head"], "approve")

    @rule(user_name=USER_NAMES, status=st.sampled_from(["idle", "in_use"]))
    def set_asset_status(self, user_name, status):
        version = self.fetch_json(self.asset_path)["version"]
        self.send_write(user_name, self.asset_path, "PATCH", version=version, status=status)

    @rule(user_name=st.sampled_from(ENGINEER_NAMES), has_passed=st.booleans())
    def close_maintenance_task(self, user_name, has_passed):
        for task in self.list_open_tasks():
            path = f"/pm-tasks/{task['id']}/close"
            response = self.send_write(user_name, path, results=[True, has_passed], note="Note")
            ticket_id = response.json.get("ticketId")
            assert bool(ticket_id) == (response.status_code == 200 and not has_passed)
            if ticket_id and f"/tickets/{ticket_id}" not in self.ticket_paths:
                self.ticket_paths.append(f"/tickets/{ticket_id}")

    @rule(user_name=st.sampled_from(ENGINEER_NAMES))
    def toggle_engineer_activation(self, user_name):
        user = self.users[user_name]
        is_activation = str(user.id) not in self.active_engineer_ids
        response = self.clients["admin"].patch(f"/users/{user.id}", json={"active": is_activation})
        assert response.status_code == 200
        if is_activation:
            self.active_engineer_ids.append(str(user.id))
            self.clients[user_name] = create_client(user)
        else:
            self.active_engineer_ids.remove(str(user.id))
            self.resend_last_write = None  # Its token may have been revoked.

    @precondition(lambda self: self.resend_last_write)
    @rule()
    def repeat_last_write(self):
        paths = [self.asset_path, *self.ticket_paths[-1:], *self.request_paths[-1:]]
        expected_records = list(map(self.fetch_json, paths))

        assert self.resend_last_write().status_code in (200, 201)
        assert list(map(self.fetch_json, paths)) == expected_records

    @invariant()
    def assert_invariants(self):
        asset = self.fetch_json(self.asset_path)
        # Signing off an asset as beyond repair opens a scrap request.
        pending_request = asset["pendingRequest"]
        if pending_request and get_request_path(pending_request) not in self.request_paths:
            self.request_paths.append(get_request_path(pending_request))
        tickets = list(map(self.fetch_json, self.ticket_paths))
        requests = list(map(self.fetch_json, self.request_paths))

        asset_invariants.assert_asset_status(asset, tickets, requests)
        asset_invariants.assert_asset_department(asset, requests, str(self.departments["ward"].id))
        asset_invariants.assert_pending_requests(asset, requests)
        asset_invariants.assert_history_ends_at_status(asset)
        asset_invariants.assert_open_tasks(asset, self.list_open_tasks(), self.active_engineer_ids)
        assert all(request["approverId"] != request["requesterId"] for request in requests)
        for ticket in tickets:
            assert_status_matches_timeline(ticket)
            asset_invariants.assert_assignee_is_active(ticket, self.active_engineer_ids)
            asset_invariants.assert_cost_matches_parts(ticket)
            asset_invariants.assert_no_self_review(ticket)


def test_any_sequence_of_actions_keeps_the_invariants():
    run_state_machine_as_test(AssetLifecycle)
