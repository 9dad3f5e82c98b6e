"""Messages to the open WebSockets of one account, in whichever process they are."""

from typing import Any
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.db import transaction


def get_group_name(account_id: UUID) -> str:
    return f"account.{account_id}"


def signal_change(account_id: UUID) -> None:
    send_after_commit(account_id, {"type": "records.changed"})


def signal_session_end(account_id: UUID, session_id: UUID) -> None:
    send_after_commit(account_id, {"type": "session.ended", "session_id": str(session_id)})


def send_after_commit(account_id: UUID, message: dict[str, Any]) -> None:
    def send_message() -> None:
        channel_layer = get_channel_layer()
        assert channel_layer is not None
        async_to_sync(channel_layer.group_send)(get_group_name(account_id), message)

    # With `robust`, a Redis outage is logged and does not fail a request that has committed.
    transaction.on_commit(send_message, robust=True)
