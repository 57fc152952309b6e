"""Create the tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "departments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("is_equipment_dept", sa.Boolean(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_departments")),
    )
    op.create_index(
        "uq_departments_name", "departments", [sa.literal_column("lower(name)")], unique=True
    )
    op.create_table(
        "monthly_totals",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("month_index", sa.Integer(), nullable=True),
        sa.Column("department_id", sa.Uuid(), nullable=True),
        sa.Column("engineer_id", sa.Uuid(), nullable=True),
        sa.Column(
            "fault_category",
            sa.Enum(
                "electrical",
                "mechanical",
                "software",
                "consumable",
                "user_error",
                "other",
                name="faultcategory",
            ),
            nullable=True,
        ),
        sa.Column("accept_bucket", sa.Integer(), nullable=True),
        sa.Column("repair_bucket", sa.Integer(), nullable=True),
        sa.Column("ticket_count", sa.Integer(), nullable=False),
        sa.Column("total_cost", sa.Numeric(), nullable=False),
        sa.Column("labor_hours", sa.Numeric(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_monthly_totals")),
    )
    op.create_index(
        op.f("ix_monthly_totals_start_date"), "monthly_totals", ["start_date"], unique=False
    )
    op.create_index(
        "uq_monthly_totals_month",
        "monthly_totals",
        ["start_date"],
        unique=True,
        postgresql_where=sa.text("month_index IS NOT NULL"),
    )
    op.create_table(
        "outbox_mails",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("setup_code_nonce", sa.LargeBinary(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("failed_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_mails")),
    )
    op.create_index(
        op.f("ix_outbox_mails_next_attempt_at"),
        "outbox_mails",
        ["next_attempt_at"],
        unique=False,
        postgresql_where=sa.text("sent_at IS NULL AND failed_at IS NULL"),
    )
    op.create_table(
        "pm_digests",
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.PrimaryKeyConstraint("local_date", name=op.f("pk_pm_digests")),
    )
    op.create_table(
        "settings",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("hospital_name", sa.Text(), nullable=False),
        sa.Column("approval_cost_limit", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("urgent_accept_timeout_minutes", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "approval_cost_limit >= 0", name=op.f("ck_settings_approval_cost_limit")
        ),
        sa.CheckConstraint("id = 1", name=op.f("ck_settings_single_row")),
        sa.CheckConstraint(
            "urgent_accept_timeout_minutes >= 1", name=op.f("ck_settings_urgent_accept_timeout")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_settings")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_name", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("department_id", sa.Uuid(), nullable=False),
        sa.Column("roles", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("extension", sa.Text(), nullable=True),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("created_by_id", sa.Uuid(), nullable=True),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "lower(name || ' ' || account_name || ' ' || coalesce(email, ''))", persisted=True
            ),
            nullable=False,
        ),
        sa.CheckConstraint(
            "roles <@ ARRAY['dept_user', 'admin', 'engineer', 'approver']",
            name=op.f("ck_users_known_roles"),
        ),
        sa.ForeignKeyConstraint(
            ["created_by_id"], ["users.id"], name=op.f("fk_users_created_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["department_id"], ["departments.id"], name=op.f("fk_users_department_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
    )
    op.create_index(
        op.f("ix_users_department_id"),
        "users",
        ["department_id"],
        unique=False,
        postgresql_include=["id", "roles", "active"],
    )
    op.create_index(
        "ix_users_name", "users", [sa.literal_column("lower(name)"), "id"], unique=False
    )
    op.create_index(
        op.f("ix_users_roles"), "users", ["roles"], unique=False, postgresql_using="gin"
    )
    op.create_index(
        op.f("ix_users_search_text"),
        "users",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_index(
        "uq_users_account_name", "users", [sa.literal_column("lower(account_name)")], unique=True
    )
    op.create_table(
        "access_tokens",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_access_tokens_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_access_tokens")),
    )
    op.create_index(op.f("ix_access_tokens_user_id"), "access_tokens", ["user_id"], unique=False)
    op.create_table(
        "asset_imports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum("queued", "running", "succeeded", "failed", name="assetimportstatus"),
            nullable=False,
        ),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=True),
        sa.Column("options", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("result", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.CheckConstraint(
            "content IS NOT NULL OR status IN ('succeeded', 'failed')",
            name=op.f("ck_asset_imports_content"),
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("fk_asset_imports_created_by")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_asset_imports")),
    )
    op.create_table(
        "assets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("asset_no", sa.Text(), nullable=False),
        sa.Column("barcode", sa.Text(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("model", sa.Text(), nullable=True),
        sa.Column("serial_no", sa.Text(), nullable=True),
        sa.Column("manufacturer", sa.Text(), nullable=True),
        sa.Column(
            "asset_category",
            sa.Enum(
                "infusion",
                "monitoring",
                "respiratory",
                "resuscitation",
                "imaging",
                "laboratory",
                "surgical",
                "furniture",
                "other",
                name="assetcategory",
            ),
            nullable=False,
        ),
        sa.Column("department_id", sa.Uuid(), nullable=False),
        sa.Column("location", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "in_use", "idle", "under_repair", "out_of_service", "scrapped", name="assetstatus"
            ),
            nullable=False,
        ),
        sa.Column("purchase_date", sa.Date(), nullable=True),
        sa.Column("price", sa.Numeric(precision=16, scale=2), nullable=True),
        sa.Column("warranty_end", sa.Date(), nullable=True),
        sa.Column("is_high_risk", sa.Boolean(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "lower(name || ' ' || asset_no || ' ' || coalesce(model, '') || ' ' || coalesce(serial_no, '') || ' ' || coalesce(location, ''))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.CheckConstraint("price >= 0", name=op.f("ck_assets_price")),
        sa.ForeignKeyConstraint(["created_by"], ["users.id"], name=op.f("fk_assets_created_by")),
        sa.ForeignKeyConstraint(
            ["department_id"], ["departments.id"], name=op.f("fk_assets_department_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_assets")),
    )
    op.create_index(
        op.f("ix_assets_asset_no"),
        "assets",
        ["asset_no"],
        unique=False,
        postgresql_include=["id", "status", "search_text"],
    )
    op.create_index(
        "ix_assets_bigrams",
        "assets",
        [sa.literal_column("extract_bigrams(search_text)")],
        unique=False,
        postgresql_using="gin",
    )
    op.create_index(
        op.f("ix_assets_department_id_name_asset_no"),
        "assets",
        ["department_id", "name", "asset_no"],
        unique=False,
        postgresql_include=["id"],
    )
    op.create_index(
        op.f("ix_assets_department_id_status_name_asset_no"),
        "assets",
        ["department_id", "status", "name", "asset_no"],
        unique=False,
    )
    op.create_index(
        "ix_assets_high_risk",
        "assets",
        ["id"],
        unique=False,
        postgresql_where=sa.text("is_high_risk"),
    )
    op.create_index(
        op.f("ix_assets_id"), "assets", ["id"], unique=False, postgresql_include=["search_text"]
    )
    op.create_index(
        op.f("ix_assets_model_name_asset_category"),
        "assets",
        ["model", "name", "asset_category"],
        unique=False,
        postgresql_where=sa.text("status <> 'scrapped'"),
    )
    op.create_index(op.f("ix_assets_name_asset_no"), "assets", ["name", "asset_no"], unique=False)
    op.create_index(
        op.f("ix_assets_search_text"),
        "assets",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_index(
        "ix_assets_serial_no", "assets", [sa.literal_column("lower(serial_no)")], unique=False
    )
    op.create_index(
        op.f("ix_assets_status_name_asset_no"),
        "assets",
        ["status", "name", "asset_no"],
        unique=False,
    )
    op.create_table(
        "pm_plan_batches",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_count", sa.Integer(), nullable=False),
        sa.Column("skipped_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("fk_pm_plan_batches_created_by")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pm_plan_batches")),
    )
    op.create_table(
        "setup_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("issued_by_id", sa.Uuid(), nullable=True),
        sa.Column("nonce", sa.LargeBinary(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("remaining_attempt_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["issued_by_id"], ["users.id"], name=op.f("fk_setup_codes_issued_by_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_setup_codes_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_setup_codes")),
    )
    op.create_index(op.f("ix_setup_codes_user_id"), "setup_codes", ["user_id"], unique=False)
    op.create_table(
        "asset_codes",
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("asset_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["asset_id"], ["assets.id"], name=op.f("fk_asset_codes_asset_id")),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_asset_codes")),
    )
    op.create_index(op.f("ix_asset_codes_asset_id"), "asset_codes", ["asset_id"], unique=False)
    op.create_index(
        "ix_asset_codes_unpadded_code",
        "asset_codes",
        [sa.literal_column("ltrim(code, '0')")],
        unique=False,
    )
    op.create_table(
        "asset_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("asset_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column(
            "type",
            sa.Enum(
                "created",
                "edited",
                "status_changed",
                "transferred",
                "document_added",
                "document_removed",
                name="asseteventtype",
            ),
            nullable=False,
        ),
        sa.Column("changes", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_asset_events_actor_id")),
        sa.ForeignKeyConstraint(["asset_id"], ["assets.id"], name=op.f("fk_asset_events_asset_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_asset_events")),
    )
    op.create_index(
        op.f("ix_asset_events_asset_id_at"), "asset_events", ["asset_id", "at"], unique=False
    )
    op.create_table(
        "asset_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.Enum("transfer", "scrap", name="assetrequesttype"), nullable=False),
        sa.Column("asset_id", sa.Uuid(), nullable=False),
        sa.Column("from_dept_id", sa.Uuid(), nullable=False),
        sa.Column("to_dept_id", sa.Uuid(), nullable=True),
        sa.Column("requester_id", sa.Uuid(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("pending", "approved", "rejected", "withdrawn", name="assetrequeststatus"),
            nullable=False,
        ),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("approver_id", sa.Uuid(), nullable=True),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("decision_note", sa.Text(), nullable=True),
        sa.Column("action_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "(type = 'transfer') = (to_dept_id IS NOT NULL)",
            name=op.f("ck_asset_requests_transfer_target"),
        ),
        sa.CheckConstraint(
            "to_dept_id <> from_dept_id", name=op.f("ck_asset_requests_different_departments")
        ),
        sa.ForeignKeyConstraint(
            ["approver_id"], ["users.id"], name=op.f("fk_asset_requests_approver_id")
        ),
        sa.ForeignKeyConstraint(
            ["asset_id"], ["assets.id"], name=op.f("fk_asset_requests_asset_id")
        ),
        sa.ForeignKeyConstraint(
            ["from_dept_id"], ["departments.id"], name=op.f("fk_asset_requests_from_dept_id")
        ),
        sa.ForeignKeyConstraint(
            ["requester_id"], ["users.id"], name=op.f("fk_asset_requests_requester_id")
        ),
        sa.ForeignKeyConstraint(
            ["to_dept_id"], ["departments.id"], name=op.f("fk_asset_requests_to_dept_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_asset_requests")),
    )
    op.create_index(
        "ix_asset_requests_pending",
        "asset_requests",
        ["at", "id"],
        unique=False,
        postgresql_include=["type", "from_dept_id", "requester_id"],
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(
        op.f("ix_asset_requests_requester_id_at_id"),
        "asset_requests",
        ["requester_id", "at", "id"],
        unique=False,
    )
    op.create_index(
        "uq_asset_requests_pending_asset",
        "asset_requests",
        ["asset_id"],
        unique=True,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_table(
        "pm_plans",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("asset_id", sa.Uuid(), nullable=False),
        sa.Column("interval_days", sa.Integer(), nullable=False),
        sa.Column("checklist", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("next_due", sa.Date(), nullable=False),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.CheckConstraint("interval_days >= 1", name=op.f("ck_pm_plans_interval_days")),
        sa.ForeignKeyConstraint(["asset_id"], ["assets.id"], name=op.f("fk_pm_plans_asset_id")),
        sa.ForeignKeyConstraint(
            ["assignee_id"], ["users.id"], name=op.f("fk_pm_plans_assignee_id")
        ),
        sa.ForeignKeyConstraint(["created_by"], ["users.id"], name=op.f("fk_pm_plans_created_by")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pm_plans")),
    )
    op.create_index(op.f("ix_pm_plans_asset_id"), "pm_plans", ["asset_id"], unique=False)
    op.create_index(op.f("ix_pm_plans_assignee_id"), "pm_plans", ["assignee_id"], unique=False)
    op.create_index(
        "ix_pm_plans_paused",
        "pm_plans",
        ["asset_id"],
        unique=False,
        postgresql_where=sa.text("NOT active"),
    )
    op.create_table(
        "tickets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "ticket_number", sa.Integer(), sa.Identity(always=False, start=1001), nullable=False
        ),
        sa.Column("asset_id", sa.Uuid(), nullable=False),
        sa.Column("asset_model", sa.Text(), nullable=True),
        sa.Column("department_id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("urgency", sa.Enum("normal", "urgent", name="urgency"), nullable=False),
        sa.Column("contact_extension", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "submitted",
                "dispatched",
                "accepted",
                "in_repair",
                "awaiting_approval",
                "repaired",
                "closed",
                "cancelled",
                name="ticketstatus",
            ),
            nullable=False,
        ),
        sa.Column(
            "previous_asset_status",
            sa.Enum(
                "in_use", "idle", "under_repair", "out_of_service", "scrapped", name="assetstatus"
            ),
            nullable=False,
        ),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.Column("hold_reason", sa.Text(), nullable=True),
        sa.Column(
            "return_type", sa.Enum("rejected", "sent_back", name="returntype"), nullable=True
        ),
        sa.Column("return_reason", sa.Text(), nullable=True),
        sa.Column(
            "fault_category",
            sa.Enum(
                "electrical",
                "mechanical",
                "software",
                "consumable",
                "user_error",
                "other",
                name="faultcategory",
            ),
            nullable=True,
        ),
        sa.Column("work_done", sa.Text(), nullable=True),
        sa.Column("labor_hours", sa.Numeric(precision=16, scale=2), nullable=True),
        sa.Column("total_cost", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column(
            "repair_outcome",
            sa.Enum("fixed", "no_fault_found", "beyond_repair", name="repairoutcome"),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("status_changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("status_changed_by", sa.Uuid(), nullable=True),
        sa.Column("escalated_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("accepted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("work_started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("repaired_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("asset_year_cost", sa.Numeric(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "(status = 'closed') = (closed_at IS NOT NULL)", name=op.f("ck_tickets_closed_at")
        ),
        sa.CheckConstraint(
            "hold_reason IS NULL OR status = 'in_repair'", name=op.f("ck_tickets_hold_reason")
        ),
        sa.CheckConstraint(
            "status IN ('submitted', 'cancelled') OR assignee_id IS NOT NULL",
            name=op.f("ck_tickets_assignee"),
        ),
        sa.CheckConstraint(
            "status NOT IN ('awaiting_approval', 'repaired', 'closed') OR num_nulls(fault_category, work_done, labor_hours, repair_outcome) = 0",
            name=op.f("ck_tickets_complete_repair_record"),
        ),
        sa.CheckConstraint("total_cost >= 0 AND labor_hours >= 0", name=op.f("ck_tickets_amounts")),
        sa.ForeignKeyConstraint(["asset_id"], ["assets.id"], name=op.f("fk_tickets_asset_id")),
        sa.ForeignKeyConstraint(["assignee_id"], ["users.id"], name=op.f("fk_tickets_assignee_id")),
        sa.ForeignKeyConstraint(
            ["department_id"], ["departments.id"], name=op.f("fk_tickets_department_id")
        ),
        sa.ForeignKeyConstraint(["reporter_id"], ["users.id"], name=op.f("fk_tickets_reporter_id")),
        sa.ForeignKeyConstraint(
            ["status_changed_by"], ["users.id"], name=op.f("fk_tickets_status_changed_by")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tickets")),
        sa.UniqueConstraint("ticket_number", name=op.f("uq_tickets_ticket_number")),
    )
    op.create_index(
        "ix_tickets_accept_duration",
        "tickets",
        [sa.literal_column("(accepted_at - created_at)"), "closed_at"],
        unique=False,
        postgresql_include=["accepted_at", "created_at"],
        postgresql_where=sa.text("status = 'closed'"),
    )
    op.create_index(
        op.f("ix_tickets_asset_id_created_at"),
        "tickets",
        ["asset_id", "created_at"],
        unique=False,
        postgresql_include=["id", "ticket_number", "department_id", "status"],
    )
    op.create_index(
        "ix_tickets_asset_repairs",
        "tickets",
        ["asset_id", "closed_at"],
        unique=False,
        postgresql_include=["id", "total_cost"],
        postgresql_where=sa.text("status = 'closed'"),
    )
    op.create_index(
        "ix_tickets_asset_year_cost",
        "tickets",
        ["asset_year_cost", "closed_at"],
        unique=False,
        postgresql_include=["asset_id"],
        postgresql_where=sa.text("status = 'closed'"),
    )
    op.create_index(
        op.f("ix_tickets_created_at_ticket_number"),
        "tickets",
        ["created_at", "ticket_number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_tickets_department_id_asset_id"),
        "tickets",
        ["department_id", "asset_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_tickets_department_id_created_at_ticket_number"),
        "tickets",
        ["department_id", "created_at", "ticket_number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_tickets_department_id_status_created_at_ticket_number"),
        "tickets",
        ["department_id", "status", "created_at", "ticket_number"],
        unique=False,
    )
    op.create_index(
        "ix_tickets_department_statistics",
        "tickets",
        ["department_id", "closed_at"],
        unique=False,
        postgresql_include=[
            "asset_id",
            "assignee_id",
            "created_at",
            "accepted_at",
            "repaired_at",
            "fault_category",
            "total_cost",
            "labor_hours",
        ],
        postgresql_where=sa.text("status = 'closed'"),
    )
    op.create_index(
        "ix_tickets_model_repairs",
        "tickets",
        ["asset_model", "closed_at"],
        unique=False,
        postgresql_include=["id"],
        postgresql_where=sa.text("status = 'closed'"),
    )
    op.create_index(
        "ix_tickets_open_assignee",
        "tickets",
        ["assignee_id"],
        unique=False,
        postgresql_include=["status", "urgency", "department_id"],
        postgresql_where=sa.text("status NOT IN ('closed', 'cancelled')"),
    )
    op.create_index(
        "ix_tickets_open_changed_at",
        "tickets",
        ["status_changed_at"],
        unique=False,
        postgresql_where=sa.text("status NOT IN ('closed', 'cancelled')"),
    )
    op.create_index(
        "ix_tickets_open_created_at",
        "tickets",
        ["created_at", "ticket_number"],
        unique=False,
        postgresql_where=sa.text("status NOT IN ('closed', 'cancelled')"),
    )
    op.create_index(
        "ix_tickets_open_priority",
        "tickets",
        ["status", sa.literal_column("(urgency <> 'urgent')"), "created_at", "ticket_number"],
        unique=False,
        postgresql_where=sa.text("status NOT IN ('closed', 'cancelled')"),
    )
    op.create_index(
        "ix_tickets_repair_duration",
        "tickets",
        [sa.literal_column("(repaired_at - created_at)"), "closed_at"],
        unique=False,
        postgresql_include=["repaired_at", "created_at"],
        postgresql_where=sa.text("status = 'closed'"),
    )
    op.create_index(
        "ix_tickets_statistics",
        "tickets",
        ["closed_at"],
        unique=False,
        postgresql_include=[
            "department_id",
            "asset_id",
            "assignee_id",
            "created_at",
            "accepted_at",
            "repaired_at",
            "fault_category",
            "total_cost",
            "labor_hours",
        ],
        postgresql_where=sa.text("status = 'closed'"),
    )
    op.create_index(
        op.f("ix_tickets_status_created_at_ticket_number"),
        "tickets",
        ["status", "created_at", "ticket_number"],
        unique=False,
    )
    op.create_index(
        "uq_tickets_open_asset",
        "tickets",
        ["asset_id"],
        unique=True,
        postgresql_where=sa.text("status NOT IN ('closed', 'cancelled')"),
    )
    op.create_table(
        "parts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("ticket_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("qty", sa.Integer(), nullable=False),
        sa.Column("unit_cost", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.CheckConstraint("qty >= 1", name=op.f("ck_parts_qty")),
        sa.CheckConstraint("unit_cost >= 0", name=op.f("ck_parts_unit_cost")),
        sa.ForeignKeyConstraint(["ticket_id"], ["tickets.id"], name=op.f("fk_parts_ticket_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_parts")),
    )
    op.create_index(op.f("ix_parts_ticket_id"), "parts", ["ticket_id"], unique=False)
    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "owner_type", sa.Enum("ticket", "asset_doc", "scrap", name="ownertype"), nullable=False
        ),
        sa.Column("ticket_id", sa.Uuid(), nullable=True),
        sa.Column("asset_id", sa.Uuid(), nullable=True),
        sa.Column("scrap_request_id", sa.Uuid(), nullable=True),
        sa.Column("photo_type", sa.Enum("fault", "repair", name="phototype"), nullable=True),
        sa.Column(
            "doc_type",
            sa.Enum(
                "purchase_approval",
                "contract",
                "installation_acceptance",
                "purchase_archive",
                "invoice",
                "other",
                name="doctype",
            ),
            nullable=True,
        ),
        sa.Column("contract_no", sa.Text(), nullable=True),
        sa.Column(
            "contract_key",
            sa.Text(),
            sa.Computed(
                "CASE WHEN doc_type = 'contract' THEN coalesce('numbered:' || lower(contract_no), 'unnumbered:' || asset_id::text) END",
                persisted=True,
            ),
            nullable=True,
        ),
        sa.Column("is_thumbnail_pending", sa.Boolean(), nullable=False),
        sa.Column("uploaded_by", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(owner_type = 'asset_doc') = (doc_type IS NOT NULL)", name=op.f("ck_photos_doc_type")
        ),
        sa.CheckConstraint(
            "(owner_type = 'ticket') = (photo_type IS NOT NULL)", name=op.f("ck_photos_photo_type")
        ),
        sa.CheckConstraint(
            "(owner_type = 'ticket') = (ticket_id IS NOT NULL) AND (owner_type = 'asset_doc') = (asset_id IS NOT NULL) AND (owner_type = 'scrap') = (scrap_request_id IS NOT NULL)",
            name=op.f("ck_photos_owner"),
        ),
        sa.ForeignKeyConstraint(["asset_id"], ["assets.id"], name=op.f("fk_photos_asset_id")),
        sa.ForeignKeyConstraint(
            ["scrap_request_id"], ["asset_requests.id"], name=op.f("fk_photos_scrap_request_id")
        ),
        sa.ForeignKeyConstraint(["ticket_id"], ["tickets.id"], name=op.f("fk_photos_ticket_id")),
        sa.ForeignKeyConstraint(["uploaded_by"], ["users.id"], name=op.f("fk_photos_uploaded_by")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photos")),
    )
    op.create_index(op.f("ix_photos_asset_id"), "photos", ["asset_id"], unique=False)
    op.create_index(
        op.f("ix_photos_contract_key_asset_id"),
        "photos",
        ["contract_key", "asset_id"],
        unique=False,
        postgresql_where=sa.text("contract_key IS NOT NULL"),
    )
    op.create_index(
        "ix_photos_contract_no",
        "photos",
        [sa.literal_column("lower(contract_no)").label("lowered_contract_no")],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"lowered_contract_no": "gin_trgm_ops"},
    )
    op.create_index(
        "ix_photos_pending_thumbnail",
        "photos",
        ["at"],
        unique=False,
        postgresql_where=sa.text("is_thumbnail_pending"),
    )
    op.create_index(
        op.f("ix_photos_scrap_request_id"), "photos", ["scrap_request_id"], unique=False
    )
    op.create_index(op.f("ix_photos_ticket_id"), "photos", ["ticket_id"], unique=False)
    op.create_table(
        "pm_tasks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("plan_id", sa.Uuid(), nullable=False),
        sa.Column("asset_id", sa.Uuid(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.Column("checklist", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("results", postgresql.ARRAY(sa.Boolean()), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("status", sa.Enum("due", "done", name="pmtaskstatus"), nullable=False),
        sa.Column("done_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("done_by", sa.Uuid(), nullable=True),
        sa.Column("close_request_id", sa.Uuid(), nullable=True),
        sa.Column("ticket_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "(status = 'done') = (done_at IS NOT NULL)", name=op.f("ck_pm_tasks_done_at")
        ),
        sa.CheckConstraint(
            "cardinality(results) = cardinality(checklist)", name=op.f("ck_pm_tasks_result_count")
        ),
        sa.ForeignKeyConstraint(["asset_id"], ["assets.id"], name=op.f("fk_pm_tasks_asset_id")),
        sa.ForeignKeyConstraint(
            ["assignee_id"], ["users.id"], name=op.f("fk_pm_tasks_assignee_id")
        ),
        sa.ForeignKeyConstraint(["done_by"], ["users.id"], name=op.f("fk_pm_tasks_done_by")),
        sa.ForeignKeyConstraint(["plan_id"], ["pm_plans.id"], name=op.f("fk_pm_tasks_plan_id")),
        sa.ForeignKeyConstraint(["ticket_id"], ["tickets.id"], name=op.f("fk_pm_tasks_ticket_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pm_tasks")),
    )
    op.create_index(
        op.f("ix_pm_tasks_asset_id_done_at_id"),
        "pm_tasks",
        ["asset_id", "done_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'done'"),
    )
    op.create_index(
        op.f("ix_pm_tasks_asset_id_due_date"),
        "pm_tasks",
        ["asset_id", "due_date"],
        unique=False,
        postgresql_include=["done_at"],
    )
    op.create_index(
        "ix_pm_tasks_done",
        "pm_tasks",
        ["done_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'done'"),
    )
    op.create_index(
        "ix_pm_tasks_open",
        "pm_tasks",
        ["due_date", "id"],
        unique=False,
        postgresql_include=["assignee_id"],
        postgresql_where=sa.text("status = 'due'"),
    )
    op.create_index(op.f("ix_pm_tasks_plan_id"), "pm_tasks", ["plan_id"], unique=False)
    op.create_index(
        "ix_pm_tasks_statistics",
        "pm_tasks",
        ["due_date"],
        unique=False,
        postgresql_include=["asset_id", "done_at"],
    )
    op.create_index(
        "uq_pm_tasks_open_plan",
        "pm_tasks",
        ["plan_id"],
        unique=True,
        postgresql_where=sa.text("status = 'due'"),
    )
    op.create_table(
        "ticket_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("ticket_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "created",
                "dispatched",
                "accepted",
                "started",
                "transferred",
                "draft_saved",
                "held",
                "resumed",
                "repaired",
                "approved",
                "rejected",
                "signed_off",
                "sent_back",
                "cancelled",
                "commented",
                "unassigned",
                name="ticketeventtype",
            ),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.Column("details", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_ticket_events_actor_id")),
        sa.ForeignKeyConstraint(
            ["assignee_id"], ["users.id"], name=op.f("fk_ticket_events_assignee_id")
        ),
        sa.ForeignKeyConstraint(
            ["ticket_id"], ["tickets.id"], name=op.f("fk_ticket_events_ticket_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ticket_events")),
    )
    op.create_index(
        op.f("ix_ticket_events_ticket_id_sequence_number"),
        "ticket_events",
        ["ticket_id", "sequence_number"],
        unique=False,
    )
    op.create_table(
        "ticket_participants",
        sa.Column("ticket_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["ticket_id"], ["tickets.id"], name=op.f("fk_ticket_participants_ticket_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_ticket_participants_user_id")
        ),
        sa.PrimaryKeyConstraint("ticket_id", "user_id", name=op.f("pk_ticket_participants")),
    )
    op.create_index(
        op.f("ix_ticket_participants_user_id_closed_at_ticket_id"),
        "ticket_participants",
        ["user_id", "closed_at", "ticket_id"],
        unique=False,
    )
