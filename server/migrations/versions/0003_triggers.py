"""Create the triggers that maintain asset codes and yearly costs, and keep history unedited."""

from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.execute("""
        CREATE FUNCTION list_asset_codes(asset_no text, barcode text) RETURNS SETOF text
        LANGUAGE sql IMMUTABLE AS $$
            SELECT normalize_asset_code(asset_no)
            UNION ALL
            SELECT normalize_asset_code(barcode)
            WHERE normalize_asset_code(barcode) <> normalize_asset_code(asset_no)
        $$
    """)
    op.execute("""
        CREATE FUNCTION sync_asset_codes() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            IF TG_OP = 'INSERT' THEN
                INSERT INTO asset_codes (code, asset_id)
                SELECT code, id FROM new_assets, list_asset_codes(asset_no, barcode) AS code;
            ELSE
                DELETE FROM asset_codes WHERE asset_id = NEW.id;
                INSERT INTO asset_codes (code, asset_id)
                SELECT code, NEW.id FROM list_asset_codes(NEW.asset_no, NEW.barcode) AS code;
            END IF;
            RETURN NULL;
        END $$
    """)
    op.execute("""
        CREATE TRIGGER insert_asset_codes AFTER INSERT ON assets
        REFERENCING NEW TABLE AS new_assets
        FOR EACH STATEMENT EXECUTE FUNCTION sync_asset_codes()
    """)
    op.execute("""
        CREATE TRIGGER update_asset_codes AFTER UPDATE OF asset_no, barcode ON assets
        FOR EACH ROW WHEN ((OLD.asset_no, OLD.barcode) IS DISTINCT FROM (NEW.asset_no, NEW.barcode))
        EXECUTE FUNCTION sync_asset_codes()
    """)
    op.execute("""
        CREATE FUNCTION set_asset_year_cost() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            SELECT NEW.total_cost + coalesce(sum(total_cost), 0) INTO NEW.asset_year_cost
            FROM tickets
            WHERE asset_id = NEW.asset_id AND status = 'closed'
                AND closed_at >= NEW.closed_at - interval '367 days';
            RETURN NEW;
        END $$
    """)
    op.execute("""
        CREATE TRIGGER set_asset_year_cost BEFORE INSERT OR UPDATE ON tickets
        FOR EACH ROW WHEN (NEW.status = 'closed' AND NEW.asset_year_cost IS NULL)
        EXECUTE FUNCTION set_asset_year_cost()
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
