from functools import partial
from typing import Any

from django.db import transaction
from django.db.models.signals import post_delete
from django.dispatch import receiver

from accounts.models import Account, DeviceSession
from sync.live import signal_session_end
from sync.logos import delete_logo_files


@receiver(post_delete, sender=Account)
def handle_account_deleted(instance: Account, **kwargs: Any) -> None:
    transaction.on_commit(partial(delete_logo_files, instance.id))


@receiver(post_delete, sender=DeviceSession)
def handle_session_deleted(instance: DeviceSession, **kwargs: Any) -> None:
    signal_session_end(instance.account_id, instance.id)
