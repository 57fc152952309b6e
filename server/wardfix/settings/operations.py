from typing import Any

from wardfix.accounts.models import Role, User
from wardfix.accounts.permissions import require_role
from wardfix.settings.models import HospitalSettings
from wardfix.settings.queries import get_settings


def update_settings(actor: User, **changes: Any) -> HospitalSettings:
    require_role(actor, Role.ADMIN)
    settings = get_settings()
    for name, value in changes.items():
        setattr(settings, name, value)
    return settings
