from datetime import UTC, date, datetime, timedelta

from tests.support.client import run_concurrently
from tests.support.database import list_queued_mails
from tests.support.factories import AssetFactory, EngineerFactory
from tests.support.maintenance_factories import PmTaskFactory
from wardfix.common.database import db
from wardfix.maintenance.tasks import send_daily_digests


def test_mail_lists_own_and_unassigned_due_tasks(engineer, ward):
    asset = AssetFactory(asset_no="EQ-1", department=ward, location="Room 4")
    PmTaskFactory(plan__asset=asset)
    PmTaskFactory(plan__asset=asset, due_date=date(2026, 3, 9), assignee_id=engineer.id)

    send_daily_digests()

    [mail] = list_queued_mails(engineer)
    assert mail.subject == "2 maintenance tasks due"
    assert (
        "- Infusion pump (EQ-1, Cardiology, Room 4): 1 day late\n"
        "- Infusion pump (EQ-1, Cardiology, Room 4): due today, unassigned\n"
    ) in mail.body
    assert "wardfix://maintenance" in mail.body


def test_engineer_without_due_tasks_gets_no_mail(engineer):
    PmTaskFactory(due_date=date(2026, 3, 11), assignee_id=engineer.id)
    PmTaskFactory(assignee_id=EngineerFactory().id)

    send_daily_digests()

    assert list_queued_mails(engineer) == []


def test_repeated_runs_on_one_day_queue_one_mail(engineer, task):
    run_concurrently([send_daily_digests] * 3)
    send_daily_digests()

    assert len(list_queued_mails(engineer)) == 1


def test_next_day_queues_another_mail(engineer, task, time_machine):
    send_daily_digests()
    time_machine.shift(timedelta(days=1))
    send_daily_digests()

    assert len(list_queued_mails(engineer)) == 2


def test_mail_is_queued_from_seven_in_the_hospital_time_zone(
    engineer, task, settings, time_machine
):
    settings.time_zone = "America/Los_Angeles"
    db.session.commit()

    send_daily_digests()
    assert list_queued_mails(engineer) == []

    time_machine.move_to(datetime(2026, 3, 10, 14, tzinfo=UTC))
    send_daily_digests()
    assert len(list_queued_mails(engineer)) == 1


def test_long_list_is_truncated_with_a_count(engineer, asset):
    PmTaskFactory.create_batch(52, plan__asset=asset, plan__author=engineer)

    send_daily_digests()

    [mail] = list_queued_mails(engineer)
    assert mail.body.count(asset.asset_no) == 50
    assert "…and 2 more." in mail.body
