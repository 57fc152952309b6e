from marshmallow import fields

from wardfix.assets.models import AssetCategory
from wardfix.common.fields import Amount, CalendarDate
from wardfix.common.schemas import CamelCaseSchema, ResponseSchema, RowSchema
from wardfix.tickets.models import FaultCategory


class StatisticsQuerySchema(CamelCaseSchema):
    start_date = CalendarDate(metadata={"description": "Default: twelve calendar months in all."})
    end_date = CalendarDate(metadata={"description": "Included. Default: today."})


class TicketTotalsSchema(RowSchema):
    ticket_count = fields.Integer()
    total_cost = Amount()


class MonthCostSchema(TicketTotalsSchema):
    month = fields.String(metadata={"description": "YYYY-MM"})


class DepartmentCostSchema(TicketTotalsSchema):
    department_id = fields.UUID()
    department_name = fields.String()


class AssetCostSchema(TicketTotalsSchema):
    asset_id = fields.UUID()
    asset_no = fields.String()
    asset_name = fields.String()
    asset_category = fields.Enum(AssetCategory, by_value=True)
    is_visible = fields.Boolean(
        metadata={"description": "False once the asset has left the user's department."}
    )


class EngineerWorkloadSchema(RowSchema):
    engineer_id = fields.UUID()
    engineer_name = fields.String()
    ticket_count = fields.Integer()
    labor_hours = Amount()


class FaultCountSchema(ResponseSchema):
    fault_category = fields.Enum(FaultCategory, by_value=True)
    ticket_count = fields.Integer()


class OnTimeCountsSchema(ResponseSchema):
    task_count = fields.Integer()
    on_time_count = fields.Integer()


class StatisticsSchema(TicketTotalsSchema):
    start_date = fields.Date()
    end_date = fields.Date()
    department_name = fields.String(
        allow_none=True, metadata={"description": "The department covered; null for the hospital."}
    )
    labor_hours = Amount()
    median_accept_seconds = fields.Integer(allow_none=True)
    median_repair_seconds = fields.Integer(allow_none=True)
    cost_by_month = fields.Nested(MonthCostSchema, many=True)
    cost_by_department = fields.Nested(DepartmentCostSchema, many=True)
    workload_by_engineer = fields.Nested(EngineerWorkloadSchema, many=True)
    faults_by_category = fields.Nested(FaultCountSchema, many=True)
    costliest_assets = fields.Nested(AssetCostSchema, many=True)
    maintenance = fields.Nested(OnTimeCountsSchema)
    high_risk_maintenance = fields.Nested(OnTimeCountsSchema)
