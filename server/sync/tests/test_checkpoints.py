import pytest
from django.core.management import call_command

from config.tests.helpers import get_error
from sync.tests.factories import build_client, build_entry
from sync.tests.helpers import pull, pull_records, push


@pytest.fixture
def lost_checkpoint(pro_account, pro_client, tmp_path):
    """A checkpoint that a device saw before the server was restored from an earlier backup."""
    call_command("snapshot", "save", pro_account.email, tmp_path / "backup")
    checkpoint = push(pro_client, build_client()).json()["checkpoint"]
    call_command("snapshot", "restore", pro_account.email, tmp_path / "backup")
    return checkpoint


def test_pull_returns_the_newest_checkpoint(pro_client):
    first = push(pro_client, build_client()).json()["checkpoint"]
    second = push(pro_client, build_entry()).json()["checkpoint"]

    assert pull(pro_client, checkpoint=first).json()["checkpoint"] == second != first


def test_raised_counter_stores_a_checkpoint(pro_client):
    response = push(pro_client, counters=[{"year": 2026, "lastSequence": 7}])

    assert response.json()["checkpoint"] is not None


def test_push_without_changes_stores_no_checkpoint(pro_client):
    assert push(pro_client).json()["checkpoint"] is None


def test_pull_from_a_restored_server_is_a_410(pro_client, lost_checkpoint):
    assert get_error(pull(pro_client, checkpoint=lost_checkpoint)) == (410, "unknown_checkpoint")


def test_push_to_a_restored_server_is_a_410_and_stores_nothing(pro_client, lost_checkpoint):
    response = push(pro_client, build_entry(), checkpoint=lost_checkpoint)

    assert get_error(response) == (410, "unknown_checkpoint")
    assert pull_records(pro_client) == []


def test_restore_is_detected_after_another_device_pushed(pro_client, lost_checkpoint):
    push(pro_client, build_entry())

    assert pull(pro_client, checkpoint=lost_checkpoint).status_code == 410
