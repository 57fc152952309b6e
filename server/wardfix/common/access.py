"""Marks the routes that need no access token. Every other route needs one."""

from collections.abc import Callable
from typing import Any, TypeVar

from flask_smorest import Blueprint

ViewT = TypeVar("ViewT", bound=Callable[..., Any])


def allow_anonymous(view: ViewT) -> ViewT:
    """Decorator for a view, placed directly below the route decorator."""
    documented_view: ViewT = Blueprint.doc(security=[])(view)
    documented_view.__dict__["is_anonymous_allowed"] = True
    return documented_view


def is_anonymous_allowed(view: Callable[..., Any]) -> bool:
    return hasattr(view, "is_anonymous_allowed")
