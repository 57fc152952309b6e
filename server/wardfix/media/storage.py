"""The image files under MEDIA_DIRECTORY. Paths derive from the photo's id, never from input."""

import os
from pathlib import Path
from uuid import UUID

from flask import current_app


def get_original_path(photo_id: UUID) -> Path:
    media_directory: Path = current_app.config["MEDIA_DIRECTORY"]
    return media_directory / "photos" / photo_id.hex[:2] / f"{photo_id}.jpg"


def get_thumbnail_path(photo_id: UUID) -> Path:
    return get_original_path(photo_id).with_suffix(".thumbnail.jpg")


def write_file_atomically(path: Path, content: bytes) -> None:
    """A reader never sees a partial file. The caller holds a lock on the photo's id or row."""
    path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path = path.with_suffix(".tmp")
    with temporary_path.open("wb") as file:
        file.write(content)
        file.flush()
        os.fsync(file.fileno())
    temporary_path.replace(path)


def delete_photo_files(photo_id: UUID) -> None:
    get_original_path(photo_id).unlink(missing_ok=True)
    get_thumbnail_path(photo_id).unlink(missing_ok=True)
