from datetime import date
from uuid import uuid4

import pytest

from tests.inventory.support import import_file, list_asset_values, read_sample, upload_file
from tests.support.client import create_client
from tests.support.database import count_rows
from wardfix.assets.models import Asset
from wardfix.common.clock import get_current_time
from wardfix.inventory import tasks
from wardfix.inventory.models import AssetImport


@pytest.fixture
def import_id(client):
    return import_file(client, read_sample("ambiguous-dates.csv"), dryRun=True)["id"]


def rerun_import(client, import_id, **options):
    return client.post(f"/asset-imports/{import_id}/reruns", json=options)


def run_cleanup(time_machine, delay):
    time_machine.move_to(get_current_time() + delay)
    tasks.delete_expired_import_files()


def test_rerun_imports_the_stored_file_with_new_options(client, import_id):
    response = rerun_import(client, import_id, dateOrder="dmy", createDepartments=True)

    tasks.run_asset_import(response.json["id"])

    assert list_asset_values(Asset.purchase_date) == [date(2022, 4, 3)]


def test_only_administrators_rerun(engineer, import_id):
    assert rerun_import(create_client(engineer), import_id).status_code == 403


def test_repeated_rerun_returns_the_same_job(client, import_id):
    request_id = str(uuid4())
    rerun_import(client, import_id, id=request_id)

    response = rerun_import(client, import_id, id=request_id)

    assert (response.json["id"], count_rows(AssetImport)) == (request_id, 2)


def test_cleanup_keeps_a_recent_file(client, import_id, time_machine):
    run_cleanup(time_machine, tasks.FILE_RETENTION / 2)

    assert rerun_import(client, import_id).status_code == 202


def test_cleanup_keeps_the_file_of_an_unfinished_job(client, time_machine):
    queued_id = upload_file(client, read_sample("clean.csv")).json["id"]

    run_cleanup(time_machine, 2 * tasks.FILE_RETENTION)

    assert rerun_import(client, queued_id).status_code == 202


def test_rerun_of_an_expired_file_is_refused(client, import_id, time_machine):
    run_cleanup(time_machine, 2 * tasks.FILE_RETENTION)

    response = rerun_import(client, import_id)

    assert (response.status_code, response.json["code"]) == (409, "import_file_expired")
