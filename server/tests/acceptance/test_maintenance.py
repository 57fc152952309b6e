from datetime import UTC, datetime

from tests.support.client import create_client


def test_closing_a_task_schedules_the_next_one_an_interval_later(
    admin, engineer, asset, time_machine
):
    time_machine.move_to(datetime(2026, 6, 1, 9, tzinfo=UTC))
    plan = {
        "assetId": asset.id,
        "intervalDays": 30,
        "checklist": ["Alarms"],
        "nextDue": "2026-06-01",
    }
    create_client(admin).post("/pm-plans", json=plan)
    client = create_client(engineer)
    [task] = client.get("/pm-tasks?status=due").json["items"]

    response = client.post(f"/pm-tasks/{task['id']}/close", json={"results": [True]})

    [next_task] = client.get("/pm-tasks?status=due").json["items"]
    assert response.status_code == 200
    assert next_task["id"] != task["id"]
    assert next_task["dueDate"] == "2026-07-01"
