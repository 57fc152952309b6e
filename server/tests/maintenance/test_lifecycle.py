from sqlalchemy import select

from tests.support.database import count_rows, reload_record
from tests.support.factories import EngineerFactory
from tests.support.maintenance_factories import PmTaskFactory
from wardfix.common.database import db
from wardfix.maintenance.lifecycle import end_asset_plans, unassign_engineer
from wardfix.maintenance.models import PmPlan, PmTask


def test_ending_plans_deletes_only_the_open_tasks_of_the_asset(asset, task):
    finished_task = PmTaskFactory(is_done=True, plan__asset=asset)
    other_task = PmTaskFactory()

    end_asset_plans(asset)

    assert set(db.session.scalars(select(PmTask.id))) == {finished_task.id, other_task.id}
    assert db.session.scalars(select(PmPlan.id).where(PmPlan.active)).all() == [other_task.plan_id]


def test_unassigning_clears_only_the_plans_and_open_tasks_of_the_engineer(engineer):
    open_task = PmTaskFactory(plan__assignee_id=engineer.id)
    finished_task = PmTaskFactory(plan__assignee_id=engineer.id, is_done=True)
    other_task = PmTaskFactory(plan__assignee_id=EngineerFactory().id)

    unassign_engineer(engineer)

    assert count_rows(PmPlan, PmPlan.assignee_id == engineer.id) == 0
    assert reload_record(open_task).assignee_id is None
    assert reload_record(finished_task).assignee_id == engineer.id
    assert reload_record(other_task).assignee_id is not None
