"""Loads the typical faults of each demo device."""

import tomllib
from collections.abc import Sequence
from decimal import Decimal
from pathlib import Path
from typing import Any, NamedTuple

from wardfix.tickets.models import RepairOutcome


class Fault(NamedTuple):
    description: str
    category: str
    work_done: str
    labor_hours: Decimal
    parts: Sequence[dict[str, Any]] = ()
    outcome: str = RepairOutcome.FIXED


def load_faults() -> dict[str, list[Fault]]:
    with Path(__file__).with_suffix(".toml").open("rb") as file:
        tables_by_device = tomllib.load(file, parse_float=Decimal)
    return {
        device_name: [Fault(**table) for table in tables]
        for device_name, tables in tables_by_device.items()
    }


FAULTS = load_faults()
