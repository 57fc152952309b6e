from io import BytesIO
from pathlib import Path

from openpyxl import Workbook
from sqlalchemy import select

from wardfix.assets.models import Asset
from wardfix.common.database import db
from wardfix.inventory.tasks import run_asset_import

SAMPLE_DIRECTORY = Path(__file__).parent / "files"
HEADER = "Asset number,Name,Department"
TITLES = HEADER.split(",")


def read_sample(file_name):
    return (SAMPLE_DIRECTORY / file_name).read_bytes()


def build_csv(*lines):
    return "\n".join(lines).encode()


def build_column_csv(title, *values):
    """Return a file of valid rows, with one further column that holds `values`."""
    rows = (f'EQ-{index},Pump,Cardiology,"{value}"' for index, value in enumerate(values))
    return build_csv(f"{HEADER},{title}", *rows)


def build_workbook(**rows_by_sheet_name):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for sheet_name, rows in rows_by_sheet_name.items():
        sheet = workbook.create_sheet(sheet_name)
        for row in rows:
            sheet.append(row)
    return workbook


def save_workbook(workbook):
    file = BytesIO()
    workbook.save(file)
    return file.getvalue()


def build_xlsx(*rows):
    return save_workbook(build_workbook(Assets=rows))


def upload_file(client, content, **options):
    return client.post("/asset-imports", data={"file": (BytesIO(content), "assets"), **options})


def get_job(client, import_id):
    return client.get(f"/asset-imports/{import_id}").json


def import_file(client, content, **options):
    """Upload `content`, run its job as the worker does, and return the finished job."""
    response = upload_file(client, content, **{"createDepartments": True, **options})
    assert response.status_code == 202, response.json
    run_asset_import(response.json["id"])
    return get_job(client, response.json["id"])


def list_row_errors(job):
    return [(error["rowNumber"], error["code"]) for error in job["rowErrors"]]


def get_counts(job):
    return job["createdCount"], job["updatedCount"], job["unchangedCount"]


def list_asset_values(column):
    return db.session.scalars(select(column).order_by(Asset.asset_no)).all()
