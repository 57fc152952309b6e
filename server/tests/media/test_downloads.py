from uuid import UUID

import pytest

from tests.support.client import create_client
from tests.support.images import create_image, download_image, upload_document
from wardfix.media.storage import get_original_path, get_thumbnail_path
from wardfix.media.tasks import generate_pending_thumbnails, generate_thumbnail


@pytest.fixture
def client(admin):
    return create_client(admin)


@pytest.fixture
def photo(client, asset):
    return upload_document(client, asset, create_image((800, 600))).json


@pytest.mark.parametrize("url_field", ["url", "thumbnailUrl"])
def test_download_needs_a_token(photo, url_field):
    assert create_client().get(photo[url_field]).status_code == 401


@pytest.mark.parametrize("url_field", ["url", "thumbnailUrl"])
def test_another_department_cannot_download_a_document(other_ward_nurse, photo, url_field):
    assert create_client(other_ward_nurse).get(photo[url_field]).status_code == 404


def test_download_is_cached_privately_for_one_token(client, photo):
    with client.get(photo["url"]) as response:
        assert response.headers["Cache-Control"] == "private, max-age=86400"
        assert "Authorization" in response.vary


def test_missing_file_is_not_found(client, photo):
    get_original_path(UUID(photo["id"])).unlink()

    assert client.get(photo["url"]).status_code == 404


def test_uncached_original_is_served_until_the_thumbnail_exists(client, photo):
    with client.get(photo["thumbnailUrl"]) as response:
        assert response.data == get_original_path(UUID(photo["id"])).read_bytes()
        assert response.cache_control.max_age == 0


def test_task_generates_the_thumbnail(client, photo):
    generate_thumbnail(photo["id"])

    assert download_image(client, photo["thumbnailUrl"]).size == (400, 300)


def test_task_ignores_a_deleted_photo(client, photo):
    client.delete(photo["url"])

    generate_thumbnail(photo["id"])

    assert not get_thumbnail_path(UUID(photo["id"])).exists()


def test_catch_up_continues_after_a_missing_original(client, asset, photo):
    get_original_path(UUID(photo["id"])).unlink()
    later_photo = upload_document(client, asset, create_image((600, 800))).json

    generate_pending_thumbnails()

    assert download_image(client, later_photo["thumbnailUrl"]).size == (300, 400)
