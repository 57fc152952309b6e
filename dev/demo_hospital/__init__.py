"""A fictional hospital for development, end-to-end tests and screenshots."""
