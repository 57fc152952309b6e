from factory import LazyAttribute, LazyFunction, SelfAttribute, SubFactory, Trait

from tests.support.factories import AssetFactory, EngineerFactory, ModelFactory
from wardfix.common.clock import get_current_time
from wardfix.maintenance.models import PmPlan, PmTask, PmTaskStatus
from wardfix.settings.queries import get_today


class PmPlanFactory(ModelFactory):
    """A bare plan row, without its open task."""

    class Meta:
        model = PmPlan

    class Params:
        asset = SubFactory(AssetFactory)
        author = SubFactory(EngineerFactory)

    asset_id = SelfAttribute("asset.id")
    created_by = SelfAttribute("author.id")
    interval_days = 30
    checklist = LazyFunction(lambda: ["Alarms sound", "Battery lasts 60 minutes"])
    next_due = LazyFunction(get_today)


class PmTaskFactory(ModelFactory):
    """The open task of `plan`, or with `is_done=True` a finished one whose checks all passed."""

    class Meta:
        model = PmTask

    class Params:
        plan = SubFactory(PmPlanFactory)
        is_done = Trait(
            status=PmTaskStatus.DONE,
            results=LazyAttribute(lambda task: [True] * len(task.checklist)),
            done_at=LazyFunction(get_current_time),
            done_by=SelfAttribute("plan.created_by"),
        )

    plan_id = SelfAttribute("plan.id")
    asset_id = SelfAttribute("plan.asset_id")
    due_date = SelfAttribute("plan.next_due")
    assignee_id = SelfAttribute("plan.assignee_id")
    checklist = SelfAttribute("plan.checklist")
