"""Create the extension and functions that tables and indexes depend on."""

from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    # iOS and Android report one GTIN with 12, 13 or 14 digits, so those forms are padded alike.
    op.execute("""
        CREATE FUNCTION normalize_asset_code(code text) RETURNS text
        LANGUAGE sql IMMUTABLE PARALLEL SAFE
        RETURN CASE WHEN code ~ '^[0-9]{12,14}$' THEN lpad(code, 14, '0') ELSE lower(code) END
    """)
    op.execute("""
        CREATE FUNCTION extract_bigrams(value text) RETURNS text[]
        LANGUAGE sql IMMUTABLE PARALLEL SAFE
        RETURN ARRAY(SELECT substr(value, generate_series(1, length(value) - 1), 2))
    """)
