import pytest
from django.utils import timezone
from rest_framework.test import APIClient

from accounts.models import Account
from config.tests.helpers import create_client, create_pro_account


@pytest.fixture(autouse=True)
def media_root(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"
    return settings.MEDIA_ROOT


@pytest.fixture
def clock(time_machine):
    """A clock that starts at the current time and moves with `clock.shift`."""
    time_machine.move_to(timezone.now())
    return time_machine


@pytest.fixture
def anonymous_client(db):
    return APIClient()


@pytest.fixture
def free_account(db):
    return Account.objects.create(email="free@example.com")


@pytest.fixture
def free_client(free_account):
    return create_client(free_account)


@pytest.fixture
def pro_account(db):
    return create_pro_account("pro@example.com")


@pytest.fixture
def pro_client(pro_account):
    return create_client(pro_account)


@pytest.fixture
def other_pro_client(db):
    return create_client(create_pro_account("other@example.com"))
