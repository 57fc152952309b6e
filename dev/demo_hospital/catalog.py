"""The device models that the demo hospital owns. Manufacturers and models are fictional."""

from typing import NamedTuple

from wardfix.assets.models import AssetCategory


class DeviceModel(NamedTuple):
    model: str
    manufacturer: str
    category: AssetCategory
    price: int
    is_high_risk: bool = False


DEVICE_MODELS = {
    "Infusion pump": DeviceModel("VP-700", "Veltra", AssetCategory.INFUSION, 3900, True),
    "Syringe pump": DeviceModel("SP-220", "Veltra", AssetCategory.INFUSION, 2400),
    "Patient monitor": DeviceModel("Vista M12", "Corvana", AssetCategory.MONITORING, 8600),
    "ECG machine": DeviceModel("Trace 12", "Corvana", AssetCategory.MONITORING, 5200),
    "Fetal monitor": DeviceModel("FM-30", "Corvana", AssetCategory.MONITORING, 7400),
    "Ventilator": DeviceModel("Aero V8", "Halden", AssetCategory.RESPIRATORY, 38000, True),
    "Anaesthesia machine": DeviceModel("AW-5", "Halden", AssetCategory.RESPIRATORY, 62000, True),
    "Suction unit": DeviceModel("Vac 40", "Halden", AssetCategory.OTHER, 1300),
    "Defibrillator": DeviceModel("Pulse D3", "Corvana", AssetCategory.RESUSCITATION, 12450, True),
    "Ultrasound scanner": DeviceModel("Echo S9", "Lumara", AssetCategory.IMAGING, 54000),
    "Mobile X-ray": DeviceModel("XR-Go", "Lumara", AssetCategory.IMAGING, 96000),
    "Centrifuge": DeviceModel("Spin 24", "Brandt Labs", AssetCategory.LABORATORY, 6100),
    "Blood gas analyser": DeviceModel("BG-90", "Brandt Labs", AssetCategory.LABORATORY, 21000),
    "Surgical light": DeviceModel("Halo 600", "Ostrava", AssetCategory.SURGICAL, 18000),
    "Electrosurgical unit": DeviceModel("ES-300", "Ostrava", AssetCategory.SURGICAL, 14500, True),
    "Electric bed": DeviceModel("Care 4", "Norrbed", AssetCategory.FURNITURE, 4700),
}

WARD_DEVICES = ["Infusion pump", "Syringe pump", "Patient monitor", "Electric bed", "Suction unit"]


class DepartmentInventory(NamedTuple):
    asset_count: int
    location_prefix: str
    device_names: list[str]


DEPARTMENT_INVENTORIES = {
    "Cardiology": DepartmentInventory(42, "Room", [*WARD_DEVICES, "ECG machine", "Defibrillator"]),
    "ICU": DepartmentInventory(54, "Bed", [*WARD_DEVICES, "Ventilator", "Defibrillator"]),
    "Emergency": DepartmentInventory(44, "Bay", [*WARD_DEVICES, "ECG machine", "Defibrillator"]),
    "Theatres": DepartmentInventory(
        32, "Theatre", ["Surgical light", "Electrosurgical unit", "Anaesthesia machine"]
    ),
    "Maternity": DepartmentInventory(
        30, "Room", [*WARD_DEVICES, "Fetal monitor", "Ultrasound scanner"]
    ),
    "Paediatrics": DepartmentInventory(28, "Room", WARD_DEVICES),
    "Radiology": DepartmentInventory(16, "Suite", ["Ultrasound scanner", "Mobile X-ray"]),
    "Laboratory": DepartmentInventory(18, "Bench", ["Centrifuge", "Blood gas analyser"]),
    "Oncology": DepartmentInventory(30, "Room", WARD_DEVICES),
    "Equipment Department": DepartmentInventory(6, "Shelf", ["Infusion pump", "Patient monitor"]),
}
