"""The bodies of push and pull.

Records were validated when they were pushed, so responses pass them through. The record
serializers appear here to give the OpenAPI file its exact unions.
"""

from collections.abc import Mapping
from typing import Any

from drf_spectacular.utils import (
    PolymorphicProxySerializer,
    extend_schema_field,
    inline_serializer,
)
from rest_framework import serializers

from config.fields import MillisecondDateTimeField
from config.schema import ErrorResponseSerializer
from sync.models import RecordType
from sync.serializers import fields, invoices, records

MAX_PUSH_RECORD_COUNT = 500

RECORD_SERIALIZER_CLASSES: dict[str, type[serializers.Serializer[Any]]] = {
    RecordType.PROFILE.value: records.ProfileSerializer,
    RecordType.CLIENT.value: records.ClientSerializer,
    RecordType.TEMPLATE.value: records.TemplateSerializer,
    RecordType.ENTRY.value: records.TimeEntrySerializer,
    RecordType.CONCEPT.value: invoices.ConceptSerializer,
    RecordType.INVOICE.value: invoices.InvoiceSerializer,
    RecordType.TIMER.value: records.TimerSerializer,
}


def build_union(name: str, tag_name: str, variants: Mapping[str, Mapping[str, Any]]) -> Any:
    """Describes a tagged union. `variants` maps each tag to the other fields of its object."""
    return PolymorphicProxySerializer(
        component_name=name,
        resource_type_field_name=None,
        many=False,
        serializers=[
            inline_serializer(
                f"{tag[0].upper()}{tag[1:]}{name}",
                {tag_name: serializers.ChoiceField([tag]), **variant_fields},
            )
            for tag, variant_fields in variants.items()
        ],
    )


@extend_schema_field(
    build_union(
        "TypedRecord",
        "type",
        {
            record_type: {"record": serializer_class()}
            for record_type, serializer_class in RECORD_SERIALIZER_CLASSES.items()
        },
    )
)
class TypedRecordField(serializers.Field[Any, Any, Any, Any]):
    def run_validation(self, data: Any = serializers.empty) -> Any:
        # The push validates each record separately, so that an invalid one is rejected alone.
        return data

    def to_representation(self, value: Any) -> Any:
        return value


@extend_schema_field(
    build_union(
        "PushResult",
        "outcome",
        {
            "accepted": {},
            "superseded": {"winner": TypedRecordField()},
            "numberConflict": {"conflictingInvoiceId": fields.IdField()},
            "creditConflict": {"storedNumber": serializers.CharField(allow_null=True)},
            "rejected": {
                "code": serializers.CharField(),
                "attr": serializers.CharField(allow_null=True),
            },
        },
    )
)
class PushResultField(serializers.Field[Any, Any, Any, Any]):
    def to_representation(self, value: Any) -> Any:
        return value


class CounterSerializer(serializers.Serializer[Any]):
    year = fields.IntegerField(1, invoices.MAX_YEAR)
    lastSequence = fields.IntegerField(0, invoices.MAX_SEQUENCE, source="last_sequence")


class PushSerializer(serializers.Serializer[Any]):
    checkpoint = fields.IdField(allow_null=True)
    records = serializers.ListField(child=TypedRecordField(), max_length=MAX_PUSH_RECORD_COUNT)
    counters = serializers.ListSerializer[Any](
        child=CounterSerializer(), max_length=invoices.MAX_YEAR
    )


class PullQuerySerializer(serializers.Serializer[Any]):
    since = serializers.DateTimeField(required=False, help_text="The previous page's cursor.")
    checkpoint = fields.IdField(required=False, help_text="The last checkpoint seen.")
    maxBytes = serializers.IntegerField(
        source="max_bytes", required=False, min_value=1, help_text="Lowers the page's size limit."
    )


class SyncStateSerializer(serializers.Serializer[Any]):
    counters = CounterSerializer(many=True)
    checkpoint = serializers.UUIDField(allow_null=True)
    proUntil = MillisecondDateTimeField(source="pro_until", allow_null=True)


class PushResponseSerializer(SyncStateSerializer):
    results = serializers.ListField(
        child=PushResultField(), help_text="One per pushed record, in the same order."
    )


class PushConflictResponseSerializer(ErrorResponseSerializer, PushResponseSerializer):
    pass


class PullResponseSerializer(SyncStateSerializer):
    records = serializers.ListField(child=TypedRecordField())
    cursor = serializers.DateTimeField(help_text="Opaque. Pass it unchanged as `since`.")
    hasMore = serializers.BooleanField(source="has_more")
    remainingCount = serializers.IntegerField(
        source="remaining_count", help_text="The number of records after this page."
    )
