from unittest.mock import patch

from sync.tasks import delete_orphaned_logo_files
from sync.tests.factories import build_image
from sync.tests.helpers import get_logo_url, upload_logo


def test_logo_cleanup_is_scheduled(settings):
    assert delete_orphaned_logo_files.name in [
        entry["task"] for entry in settings.CELERY_BEAT_SCHEDULE.values()
    ]


def test_cleanup_deletes_the_files_of_a_deleted_account(pro_client, media_root):
    upload_logo(pro_client, build_image())
    with patch("sync.receivers.delete_logo_files"):
        pro_client.delete("/account")

    delete_orphaned_logo_files()

    assert list((media_root / "logos").iterdir()) == []


def test_cleanup_keeps_the_files_of_an_existing_account(pro_client):
    content = build_image()
    upload_logo(pro_client, content)

    delete_orphaned_logo_files()

    assert pro_client.get(get_logo_url(content)).status_code == 200


def test_cleanup_runs_before_the_first_upload(db, media_root):
    delete_orphaned_logo_files()

    assert not media_root.exists()
