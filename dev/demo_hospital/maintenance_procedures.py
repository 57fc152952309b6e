"""The demo hospital's maintenance checklists by device name. They are not clinical guidance."""

from typing import NamedTuple


class Procedure(NamedTuple):
    interval_days: int
    device_checks: list[str]

    @property
    def checklist(self) -> list[str]:
        return ["Casing and cables intact", *self.device_checks, "Leakage current in range"]


PROCEDURES = {
    "Infusion pump": Procedure(
        180, ["Flow rate within 5%", "Occlusion alarm sounds", "Air-in-line alarm sounds"]
    ),
    "Syringe pump": Procedure(180, ["Syringe size recognised", "Occlusion alarm sounds"]),
    "Patient monitor": Procedure(180, ["Alarms sound", "Battery lasts 60 minutes"]),
    "Ventilator": Procedure(
        90, ["Circuit leak test passes", "Tidal volume within 10%", "Oxygen sensor calibrated"]
    ),
    "Anaesthesia machine": Procedure(
        90, ["Low-pressure leak test passes", "Vaporiser output in range", "Oxygen alarm sounds"]
    ),
    "Defibrillator": Procedure(
        30, ["Self-test passes", "Delivers 200 J within 15%", "Pads sealed and in date"]
    ),
    "Electrosurgical unit": Procedure(
        180, ["Output power in range", "Return electrode alarm sounds", "Foot switch works"]
    ),
    "Centrifuge": Procedure(180, ["Lid lock holds", "Rotor free of cracks", "Speed within 2%"]),
    "Blood gas analyser": Procedure(90, ["Sample path clean", "Quality controls in range"]),
    "Mobile X-ray": Procedure(365, ["Brakes hold", "Light field aligned", "Tube voltage in range"]),
    "Electric bed": Procedure(365, ["Brakes hold", "Side rails latch", "CPR release works"]),
}
