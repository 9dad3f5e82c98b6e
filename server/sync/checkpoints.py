from typing import Any

from rest_framework.exceptions import APIException

from accounts.models import Account
from sync.models import Checkpoint


class UnknownCheckpoint(APIException):
    status_code = 410
    default_code = "unknown_checkpoint"
    default_detail = "The server lacks this checkpoint. Push all records and pull from the start."


def require_known_checkpoint(account: Account, checkpoint_id: str | None) -> None:
    if checkpoint_id and not account.checkpoints.filter(id=checkpoint_id).exists():
        raise UnknownCheckpoint


def get_newest_checkpoint(account: Account) -> Checkpoint | None:
    return account.checkpoints.order_by("-server_modified_at").first()


def get_sync_state(account: Account) -> dict[str, Any]:
    """Returns the fields that every sync response has.

    Call it after reading the response's records. The checkpoint is read last, so it covers all
    that the response holds, and a restore that loses any of it is detected.
    """
    counters = list(account.counters.order_by("year"))
    checkpoint = get_newest_checkpoint(account)
    return {
        "counters": counters,
        "checkpoint": checkpoint.id if checkpoint else None,
        "pro_until": account.pro_until,
    }
