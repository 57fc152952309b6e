import pytest

from tests.support.client import create_client


@pytest.fixture
def client(admin):
    return create_client(admin)
