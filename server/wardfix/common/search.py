from sqlalchemy import ColumnElement, Index, SQLColumnExpression, and_, func, true


def create_search_index() -> Index:
    """Return a trigram index on a table's `search_text`, which serves `build_search_filter`."""
    operator_classes = {"search_text": "gin_trgm_ops"}
    return Index(None, "search_text", postgresql_using="gin", postgresql_ops=operator_classes)


def build_search_filter(lowered_text: SQLColumnExpression[str], query: str) -> ColumnElement[bool]:
    """Match rows whose `lowered_text` contains every word of `query`, in any letter case."""
    patterns = [f"%{escape_like_pattern(word)}%" for word in query.split()]
    return and_(true(), *(lowered_text.like(func.lower(pattern)) for pattern in patterns))


def escape_like_pattern(text: str) -> str:
    return text.replace("\\", "\\\\").replace("%", "\\%").replace("_", "\\_")
