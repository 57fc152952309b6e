from wardfix.common.database import db
from wardfix.common.task_queue import celery
from wardfix.tickets.escalation import escalate_overdue_tickets

ESCALATION_INTERVAL_SECONDS = 60


@celery.task
def run_escalation() -> None:
    escalate_overdue_tickets()
    db.session.commit()


celery.add_periodic_task(ESCALATION_INTERVAL_SECONDS, run_escalation.s())
