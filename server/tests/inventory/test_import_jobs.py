from functools import partial
from uuid import uuid4

import pytest

from tests.inventory.support import (
    get_counts,
    get_job,
    list_asset_values,
    read_sample,
    upload_file,
)
from tests.support.client import create_client, run_concurrently
from tests.support.database import count_rows
from wardfix.assets.models import Asset, AssetEvent
from wardfix.common.clock import get_current_time
from wardfix.inventory import tasks
from wardfix.inventory.importing import pipeline
from wardfix.inventory.models import AssetImport


@pytest.fixture
def import_id(client):
    return upload_file(client, read_sample("clean.csv"), createDepartments=True).json["id"]


@pytest.fixture
def set_progress_hook(monkeypatch):
    """Make each row a batch, and call a hook with the result after each progress update."""
    monkeypatch.setattr(pipeline, "BATCH_ROW_COUNT", 1)
    save_progress = tasks.save_progress

    def set_hook(hook):
        def save_progress_and_call_hook(import_id, result):
            save_progress(import_id, result)
            hook(result)

        monkeypatch.setattr(tasks, "save_progress", save_progress_and_call_hook)

    return set_hook


def raise_while_saving(exception_type, result):
    if result.saved_row_count == 2:
        raise exception_type


def run_sweep(time_machine):
    time_machine.move_to(get_current_time() + 2 * tasks.SWEEP_INTERVAL)
    tasks.resume_asset_imports()


def test_only_administrators_upload(engineer):
    assert upload_file(create_client(engineer), read_sample("clean.csv")).status_code == 403


def test_only_administrators_read_a_job(engineer, import_id):
    assert create_client(engineer).get(f"/asset-imports/{import_id}").status_code == 403


def test_unknown_job_is_not_found(client):
    assert get_job(client, uuid4())["code"] == "asset_import_not_found"


@pytest.mark.parametrize(
    "mapping", ["{", "[]", "null", '{"A": "colour"}', '{"A": "name", "B": "name"}']
)
def test_invalid_column_mapping_is_refused(client, mapping):
    assert upload_file(client, b"", columnMapping=mapping).status_code == 422


def test_repeated_upload_returns_the_same_job(client, import_id):
    response = upload_file(client, read_sample("clean.csv"), id=import_id)

    assert (response.status_code, response.json["status"]) == (202, "queued")
    assert count_rows(AssetImport) == 1


def test_progress_is_visible_before_any_asset(client, import_id, set_progress_hook):
    snapshots = []

    def record_snapshot(_result):
        job = get_job(client, import_id)
        assets = client.get("/assets").json["items"]
        snapshots.append((job["status"], job["processedRowCount"], job["savedRowCount"], assets))

    set_progress_hook(record_snapshot)
    tasks.run_asset_import(import_id)

    expected_counts = [(0, 0), (1, 0), (2, 0), (3, 0), (3, 1), (3, 2), (3, 3)]
    assert snapshots == [("running", *counts, []) for counts in expected_counts]


def test_job_delivered_several_times_applies_once(client, import_id):
    run_concurrently([partial(tasks.run_asset_import, import_id)] * 4)
    tasks.run_asset_import(import_id)

    assert get_counts(get_job(client, import_id)) == (3, 0, 0)
    assert count_rows(AssetEvent) == 3


def test_concurrent_jobs_for_one_file_duplicate_nothing(client, import_id):
    other_id = upload_file(client, read_sample("clean.csv"), createDepartments=True).json["id"]
    import_ids = [import_id, other_id]

    run_concurrently([partial(tasks.run_asset_import, job_id) for job_id in import_ids])

    assert {get_counts(get_job(client, job_id)) for job_id in import_ids} == {(3, 0, 0), (0, 0, 3)}


def test_sweep_runs_a_job_whose_message_was_lost(client, import_id, time_machine):
    run_sweep(time_machine)

    assert get_job(client, import_id)["status"] == "succeeded"


def test_sweep_restarts_an_interrupted_job(client, import_id, set_progress_hook, time_machine):
    set_progress_hook(partial(raise_while_saving, SystemExit))
    with pytest.raises(SystemExit):
        tasks.run_asset_import(import_id)
    set_progress_hook(lambda _result: None)

    run_sweep(time_machine)

    assert get_counts(get_job(client, import_id)) == (3, 0, 0)


def test_job_that_stops_every_worker_fails(client, import_id, set_progress_hook):
    set_progress_hook(partial(raise_while_saving, SystemExit))
    for _ in range(tasks.MAX_ATTEMPT_COUNT):
        with pytest.raises(SystemExit):
            tasks.run_asset_import(import_id)

    tasks.run_asset_import(import_id)

    assert get_job(client, import_id)["errorCode"] == "interrupted"


def test_unexpected_exception_saves_nothing(client, import_id, set_progress_hook):
    set_progress_hook(partial(raise_while_saving, RuntimeError))

    tasks.run_asset_import(import_id)

    assert get_job(client, import_id)["errorCode"] == "internal_error"
    assert count_rows(Asset) == 0


def test_number_taken_during_the_import_saves_nothing(client, import_id, set_progress_hook, ward):
    def create_conflicting_asset(result):
        if result.saved_row_count == 1:
            client.post("/assets", json={"assetNo": "EQ-3", "name": "Bed", "departmentId": ward.id})

    set_progress_hook(create_conflicting_asset)
    tasks.run_asset_import(import_id)

    assert get_job(client, import_id)["errorCode"] == "concurrent_change"
    assert list_asset_values(Asset.name) == ["Bed"]
