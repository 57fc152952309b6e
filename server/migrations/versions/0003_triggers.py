"""Create the triggers that keep asset codes unique and history rows unedited."""

from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.execute("""
        CREATE FUNCTION sync_asset_codes() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            IF TG_OP = 'UPDATE' THEN
                DELETE FROM asset_codes WHERE asset_id = NEW.id;
            END IF;
            INSERT INTO asset_codes (code, asset_id)
            SELECT DISTINCT normalize_asset_code(code), NEW.id
            FROM unnest(ARRAY[NEW.asset_no, NEW.barcode]) AS code
            WHERE code IS NOT NULL;
            RETURN NULL;
        END $$
    """)
    op.execute("""
        CREATE TRIGGER sync_asset_codes AFTER INSERT OR UPDATE OF asset_no, barcode ON assets
        FOR EACH ROW EXECUTE FUNCTION sync_asset_codes()
    """)
    op.execute("""
        CREATE FUNCTION refuse_update() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            RAISE integrity_constraint_violation
            USING MESSAGE = 'Rows of ' || TG_TABLE_NAME || ' cannot be updated.';
        END $$
    """)
    for table_name in ("ticket_events", "asset_events"):
        op.execute(f"""
            CREATE TRIGGER refuse_update BEFORE UPDATE ON {table_name}
            FOR EACH ROW EXECUTE FUNCTION refuse_update()
        """)
