"""Creates transfer and scrap requests and acts on them, through the HTTP API."""

from tests.support.client import create_client
from tests.support.factories import DepartmentFactory

REQUEST_TYPES = ["transfer", "scrap"]


def build_request_body(request_type, asset, **fields):
    body = {"assetId": asset.id, "reason": "No longer needed here.", **fields}
    if request_type == "transfer" and "toDeptId" not in body:
        body["toDeptId"] = DepartmentFactory().id
    return body


def post_request(user, request_type, asset, **fields):
    body = build_request_body(request_type, asset, **fields)
    return create_client(user).post(f"/{request_type}-requests", json=body)


def create_request(user, request_type, asset, **fields):
    """Return the JSON of a new pending request."""
    response = post_request(user, request_type, asset, **fields)
    assert response.status_code == 201, response.json
    return response.json


def get_request_path(request):
    return f"/{request['type']}-requests/{request['id']}"


def get_request(user, request):
    return create_client(user).get(get_request_path(request))


def post_request_action(user, request, action, **fields):
    path = f"{get_request_path(request)}/actions"
    return create_client(user).post(path, json={"type": action, **fields})


def list_approvals(user, **query):
    response = create_client(user).get("/approvals", query_string=query)
    assert response.status_code == 200, response.json
    return response.json["items"]
