"""The Wardfix API server."""

from wardfix.application import create_app

__all__ = ["create_app"]
