from sqlalchemy import ColumnElement, SQLColumnExpression, and_, func, true


def build_search_filter(lowered_text: SQLColumnExpression[str], query: str) -> ColumnElement[bool]:
    """Match rows whose `lowered_text` contains every word of `query`, in any letter case."""
    patterns = [f"%{escape_like_pattern(word)}%" for word in query.split()]
    return and_(true(), *(lowered_text.like(func.lower(pattern)) for pattern in patterns))


def escape_like_pattern(text: str) -> str:
    return text.replace("\\", "\\\\").replace("%", "\\%").replace("_", "\\_")
