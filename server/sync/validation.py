"""Validates the records of a push one by one, so that an invalid record is rejected alone."""

from dataclasses import dataclass
from typing import Any, NamedTuple

from drf_standardized_errors.formatter import flatten_errors
from rest_framework.exceptions import ValidationError

from sync.models import Payload
from sync.serializers.fields import IdField
from sync.serializers.protocol import RECORD_SERIALIZER_CLASSES

# Building a serializer copies all of its fields, and `run_validation` keeps no state.
SERIALIZERS = {
    record_type: serializer_class()
    for record_type, serializer_class in RECORD_SERIALIZER_CLASSES.items()
}


class RecordKey(NamedTuple):
    type: str
    id: str


class PushedRecord(NamedTuple):
    key: RecordKey
    payload: Payload


@dataclass(frozen=True)
class Rejection:
    code: str
    attr: str | None


def parse_item(item: Any) -> PushedRecord | Rejection:
    """Checks the `{type, record}` wrapper and the id, which is enough to load the stored row."""
    if not isinstance(item, dict) or not isinstance(item.get("record"), dict):
        return Rejection("invalid", None)
    record_type, record_id = item.get("type"), item["record"].get("id")
    if not isinstance(record_type, str) or record_type not in SERIALIZERS:
        return Rejection("unknown_type", None)
    if not isinstance(record_id, str) or not IdField.pattern.fullmatch(record_id):
        return Rejection("invalid", "id")
    return PushedRecord(RecordKey(record_type, record_id), item["record"])


def validate_record(pushed: PushedRecord, stored: Payload | None) -> PushedRecord | Rejection:
    """Fills the fields that the push omits from `stored`, so that an older app erases nothing."""
    try:
        payload = SERIALIZERS[pushed.key.type].run_validation((stored or {}) | pushed.payload)
    except ValidationError as error:
        first_error = flatten_errors(error.detail)[0]
        return Rejection(first_error.code, first_error.attr)
    return PushedRecord(pushed.key, payload)
