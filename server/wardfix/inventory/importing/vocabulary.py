"""The words that inventories use for columns, statuses and kinds of device."""

import re
import unicodedata
from collections.abc import Mapping
from functools import lru_cache
from typing import TypeVar

from wardfix.assets.models import AssetCategory, AssetStatus
from wardfix.inventory.importing.types import ImportField

ValueT = TypeVar("ValueT")

# Where several columns match one field, the title listed first wins.
COLUMN_TITLES = {
    ImportField.ASSET_NO: (
        "asset no, asset tag, asset tag no, asset id, asset code, inventory no, inventory id,"
        " inventory code, equipment no, equipment id, equipment code, control no, device id,"
        " device no, tag no, tag, 资产编号, 设备编号"
    ),
    ImportField.NAME: (
        "asset name, equipment name, device name, name, equipment, device, item name,"
        " asset description, equipment description, device description, item description,"
        " description, designation, 资产名称, 设备名称, 名称"
    ),
    ImportField.DEPARTMENT: (
        "department, department name, owning department, dept, dept name, ward, 使用科室, 科室"
    ),
    ImportField.STATUS: (
        "status, asset status, equipment status, device status, operational status,"
        " current status, state, 使用状态, 状态"
    ),
    ImportField.ASSET_CATEGORY: (
        "category, asset category, equipment category, device category, asset type,"
        " equipment type, device type, 类别"
    ),
    ImportField.MANUFACTURER: "manufacturer, manufacturer name, make, brand, mfr, mfg, 生产厂家",
    ImportField.MODEL: "model, model no, model name, 规格型号, 型号",
    ImportField.SERIAL_NO: "serial no, serial, sn, 序列号",
    ImportField.BARCODE: "barcode, barcode no, 条码, 条形码",
    ImportField.LOCATION: "location, room, room no, 存放地点",
    ImportField.PURCHASE_DATE: (
        "purchase date, date of purchase, date purchased, purchased, purchased on,"
        " acquisition date, date acquired, acquired, 购置日期"
    ),
    ImportField.PRICE: (
        "purchase price, price, purchase cost, acquisition cost, original cost, cost, unit price,"
        " unit cost, 价格, 原值"
    ),
    ImportField.WARRANTY_END: (
        "warranty end, warranty ends, warranty end date, warranty expiry, warranty expiry date,"
        " warranty expires, warranty expiration, warranty expiration date, warranty until,"
        " warranty exp, warranty exp date"
    ),
    ImportField.IS_HIGH_RISK: "high risk, is high risk, life support",
}

STATUS_TERMS = {
    AssetStatus.IN_USE: (
        "in use, in service, active, operational, operating, working, deployed, 在用"
    ),
    AssetStatus.IDLE: "idle, spare, standby, in storage, stored, in stock, not in use, 闲置",
    AssetStatus.UNDER_REPAIR: "under repair, in repair, awaiting repair, 维修中",
    AssetStatus.OUT_OF_SERVICE: (
        "out of service, out of order, broken, faulty, not working, not ready, 停用"
    ),
    AssetStatus.SCRAPPED: (
        "scrapped, disposed, disposed of, retired, decommissioned, condemned, written off, 报废"
    ),
}

TOTAL_LABEL_PATTERN = re.compile(
    r"((sub[- ]?|grand )?totals?|(sub-?)?totals? (for|of) .+|合计|总计|小计):?", re.IGNORECASE
)
# Matches "Cardiology total", but also an asset's name such as "Bilirubin total".
GROUP_TOTAL_LABEL_PATTERN = re.compile(r".+ totals?:?", re.IGNORECASE)
BOOLEAN_TERMS = {True: "yes, y, true, 1, x, 是", False: "no, n, false, 0, 否"}

# The first match wins, so "Defibrillator monitor" is not filed under monitoring.
CATEGORY_PATTERNS = {
    AssetCategory.OTHER: r"^other$|\b(computer|printer|barcode)",
    AssetCategory.RESUSCITATION: r"\b(defib|aed\b|resus|crash (cart|trolley)|pacemaker)|除颤",
    AssetCategory.INFUSION: r"\b(infus|syringe|(iv|pca|feeding|volumetric) pump)|输液|注射泵",
    AssetCategory.RESPIRATORY: (
        r"\b(ventilat|respirat|ana?esthe|cpap|bipap|nebuli[sz]|oxygen|humidifier|spirometer)"
        r"|呼吸机|麻醉"
    ),
    AssetCategory.IMAGING: (
        r"\b(imaging|x ?ray|ultrasound|ct\b|mri\b|c arm|mammogra|fluorosc|radiogra|echocardio)|超声"
    ),
    AssetCategory.MONITORING: (
        r"\b(monitor|e[cke]g\b|electrocardio|oximeter|vital signs|blood pressure|sphygmo"
        r"|thermometer|telemetry|capnogra)|监护|心电"
    ),
    AssetCategory.SURGICAL: (
        r"surgical|\b(operating|diathermy|endoscop|laparoscop|autoclave|sterili[sz]er)|手术"
    ),
    AssetCategory.LABORATORY: (
        r"\b(lab\b|laboratory|centrifuge|analy[sz]er|microscope|pipette|pcr\b)|离心机|分析仪"
    ),
    AssetCategory.FURNITURE: (
        r"\b(furniture|bed|cot|stretcher|trolley|(wheel)?chair|couch|table|hoist)s?\b|病床"
    ),
}


def split_words(text: str) -> list[str]:
    """Return the words of `text` in lower case, without accents or punctuation."""
    decomposed_text = unicodedata.normalize("NFKD", text).casefold()
    return re.findall(r"[^\W_]+|#", re.sub("[\u0300-\u036f]", "", decomposed_text))


@lru_cache(maxsize=1024)
def normalize_term(text: str) -> str:
    """Make spellings such as "Asset_Number", "assetNo" and "ASSET #" equal."""
    return re.sub("(number|num|nr|#)$", "no", "".join(split_words(text)))


def index_terms(terms_by_value: Mapping[ValueT, str]) -> dict[str, ValueT]:
    return {
        normalize_term(term): value
        for value, terms in terms_by_value.items()
        for term in terms.split(",")
    }


FIELDS_BY_TITLE = index_terms(COLUMN_TITLES)
STATUSES_BY_TERM = index_terms(STATUS_TERMS)
BOOLEANS_BY_TERM = index_terms(BOOLEAN_TERMS)


@lru_cache(maxsize=1024)
def find_category(text: str) -> AssetCategory | None:
    """Return the category that `text`, a category or device name, suggests."""
    words = " ".join(split_words(text))
    for category, pattern in CATEGORY_PATTERNS.items():
        if re.search(pattern, words):
            return category
    return None
