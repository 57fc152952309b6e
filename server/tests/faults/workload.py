"""Concurrent clients that take tickets from report to sign-off, and retry as the app does."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from dataclasses import dataclass, field
from threading import Event
from uuid import uuid4

import requests

from tests.faults.deployment import ADMIN_ACCOUNT_NAME
from tests.support.accounts import PASSWORD
from tests.support.images import create_image
from tests.support.processes import wait_until
from tests.support.remote_clients import REQUEST_TIMEOUT_SECONDS
from tests.support.tickets import build_repair

CLIENT_COUNT = 3


@dataclass(frozen=True)
class Account:
    id: str
    email: str
    department_id: str
    access_token: str


@dataclass
class AcknowledgedTicket:
    """What the server has acknowledged about one ticket, and the mail that it therefore owes."""

    id: str
    version: int = 1
    event_ids: list[str] = field(default_factory=list)
    photo_ids: list[str] = field(default_factory=list)
    mail_recipients: list[str] = field(default_factory=list)


class Workload:
    def __init__(self, server_url):
        self.server_url = server_url
        self.tickets = []
        # One entry for each attempt: its status code, or None without a reply.
        self.status_codes = []
        self.futures = []
        self.stop_event = Event()

        credentials = {"accountName": ADMIN_ACCOUNT_NAME, "password": PASSWORD}
        session = self.send_request("POST", "/auth/login", None, json=credentials).json()
        self.admin = self.add_email(session, session["accessToken"])
        ward = self.create_record(self.admin, "/departments", name=f"Ward {uuid4()}")
        self.nurse = self.create_account(ward["id"], "dept_user")
        self.engineer = self.create_account(self.admin.department_id, "engineer")

    def create_account(self, department_id, role):
        name = f"{role}-{uuid4()}"
        user = self.create_record(
            self.admin,
            "/users",
            accountName=name,
            name=name,
            departmentId=department_id,
            roles=[role],
        )
        body = {"accountName": name, "setupCode": user["setupCode"], "password": PASSWORD}
        session = self.send_request("POST", "/auth/password", None, json=body).json()
        return self.add_email(session, self.admin.access_token)

    def add_email(self, session, admin_token):
        user = session["user"]
        email = f"{user['accountName']}@hospital.example"
        self.send_request("PATCH", f"/users/{user['id']}", admin_token, json={"email": email})
        return Account(user["id"], email, user["departmentId"], session["accessToken"])

    def send_request(self, method, path, access_token, **options):
        """Retry after a lost connection or a 503. Any other failure fails the test."""
        headers = {"Authorization": f"Bearer {access_token}"} if access_token else {}

        def attempt_request():
            try:
                response = requests.request(
                    method,
                    self.server_url + path,
                    headers=headers,
                    timeout=REQUEST_TIMEOUT_SECONDS,
                    **options,
                )
            except requests.RequestException:
                self.status_codes.append(None)
                return None
            self.status_codes.append(response.status_code)
            assert response.ok or response.status_code == 503, (method, path, response.text)
            return response if response.ok else None

        return wait_until(attempt_request)

    def fetch_resource(self, path, **query):
        return self.send_request("GET", path, self.nurse.access_token, params=query)

    def create_record(self, account, path, **fields):
        body = {"id": str(uuid4()), **fields}
        return self.send_request("POST", path, account.access_token, json=body).json()

    def report_new_asset(self):
        asset = self.create_record(
            self.admin,
            "/assets",
            assetNo=str(uuid4()),
            name="Infusion pump",
            departmentId=self.nurse.department_id,
        )
        report = {"assetId": asset["id"], "description": "Display is blank.", "urgency": "normal"}
        ticket_id = self.create_record(self.nurse, "/tickets", **report)["id"]
        ticket = AcknowledgedTicket(ticket_id, mail_recipients=[self.admin.email])
        self.tickets.append(ticket)
        return ticket

    def add_event(self, account, ticket, resource, **fields):
        event_id = str(uuid4())
        self.create_record(account, f"/tickets/{ticket.id}/{resource}", id=event_id, **fields)
        ticket.event_ids.append(event_id)

    def apply_action(self, account, ticket, action, mail_recipient=None, **fields):
        self.add_event(account, ticket, "actions", type=action, version=ticket.version, **fields)
        ticket.version += 1
        if mail_recipient:
            ticket.mail_recipients.append(mail_recipient.email)

    def upload_photo(self, account, ticket, photo_type):
        photo_id = str(uuid4())
        form = {
            "id": photo_id,
            "ownerType": "ticket",
            "ownerId": ticket.id,
            "photoType": photo_type,
        }
        files = {"file": ("photo.jpg", create_image())}
        self.send_request("POST", "/media", account.access_token, data=form, files=files)
        ticket.photo_ids.append(photo_id)

    def generate_writes(self):
        """Yield after each write, so that a client can stop with a ticket in any status."""
        nurse, admin, engineer = self.nurse, self.admin, self.engineer
        while True:
            yield (ticket := self.report_new_asset())
            yield self.upload_photo(nurse, ticket, "fault")
            yield self.apply_action(
                admin, ticket, "dispatch", mail_recipient=engineer, assigneeId=engineer.id
            )
            yield self.apply_action(engineer, ticket, "accept")
            yield self.apply_action(engineer, ticket, "start")
            yield self.add_event(nurse, ticket, "comments", note="Any news?")
            yield self.upload_photo(engineer, ticket, "repair")
            yield self.apply_action(
                engineer, ticket, "record", mail_recipient=nurse, repair=build_repair()
            )
            yield self.apply_action(nurse, ticket, "signoff")

    def run_client(self):
        writes = self.generate_writes()
        while not self.stop_event.is_set():
            next(writes)

    @contextmanager
    def run_clients(self):
        with ThreadPoolExecutor(CLIENT_COUNT) as executor:
            self.futures = [executor.submit(self.run_client) for _ in range(CLIENT_COUNT)]
            try:
                yield
            finally:
                self.stop_event.set()
        self.raise_client_errors()

    def raise_client_errors(self):
        for future in self.futures:
            if future.done():
                future.result()

    def wait_for_attempts(self, attempt_count):
        expected_count = len(self.status_codes) + attempt_count

        def has_reached_count():
            self.raise_client_errors()
            return len(self.status_codes) >= expected_count

        wait_until(has_reached_count)
