"""Let a finished asset import keep its file."""

from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    constraint_name = op.f("ck_asset_imports_content")
    op.drop_constraint(constraint_name, "asset_imports")
    op.create_check_constraint(
        constraint_name, "asset_imports", "content IS NOT NULL OR status IN ('succeeded', 'failed')"
    )
