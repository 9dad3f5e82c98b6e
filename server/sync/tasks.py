from uuid import UUID

from celery import shared_task
from django.core.files.storage import default_storage

from accounts.models import Account
from sync.logos import LOGO_ROOT, delete_logo_files


@shared_task
def delete_orphaned_logo_files() -> None:
    """Covers a crash between an account's deletion and the deletion of its files."""
    if not default_storage.exists(LOGO_ROOT):
        return
    # Listed before the query, so that a new account's directory is never seen without its row.
    directory_names, _ = default_storage.listdir(LOGO_ROOT)
    account_ids = set(Account.objects.values_list("pk", flat=True))
    for account_id in set(map(UUID, directory_names)) - account_ids:
        delete_logo_files(account_id)
