"""Which version of a record wins. Timestamps have a fixed width, so they compare as text."""

from datetime import datetime, timedelta

from config.fields import format_timestamp
from sync.models import Payload


def add_millisecond(timestamp: str) -> str:
    return format_timestamp(datetime.fromisoformat(timestamp) + timedelta(milliseconds=1))


def is_later(timestamp: str | None, other: str | None) -> bool:
    return (timestamp or "") > (other or "")


def merge_editable(stored: Payload, pushed: Payload) -> Payload:
    return pushed if is_later(pushed["updatedAt"], stored["updatedAt"]) else stored


def merge_invoice(stored: Payload, pushed: Payload) -> Payload:
    """Keeps the stored content and merges the state field by field."""
    payment = pushed if is_later(pushed["paidChangedAt"], stored["paidChangedAt"]) else stored
    reminder = pushed if is_later(pushed["remindedAt"], stored["remindedAt"]) else stored
    merged = stored | {
        "paidOn": payment["paidOn"],
        "paidChangedAt": payment["paidChangedAt"],
        "remindedAt": reminder["remindedAt"],
        "areEntriesUnlinked": stored["areEntriesUnlinked"] or pushed["areEntriesUnlinked"],
    }
    has_pushed_fields = (merged | {"updatedAt": pushed["updatedAt"]}) == pushed
    if has_pushed_fields and is_later(pushed["updatedAt"], stored["updatedAt"]):
        return pushed
    if merged == stored:
        return stored
    # No device has this combination yet, so it is a version later than both.
    return merged | {"updatedAt": add_millisecond(max(stored["updatedAt"], pushed["updatedAt"]))}


def build_tombstone(record: Payload) -> Payload:
    if record["deleted"]:
        return record
    return record | {"deleted": True, "updatedAt": add_millisecond(record["updatedAt"])}
