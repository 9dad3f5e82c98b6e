"""Concepts and sent invoices. They mirror the app's types/invoice.ts.

A sent invoice cannot be edited to fit, so only the request's size limits its lines and HTML.
"""

from typing import Any

from rest_framework import serializers

from sync.models import Payload
from sync.serializers import fields
from sync.serializers.records import (
    LINE_GROUPINGS,
    MAX_PRICE_CENTS,
    UNITS,
    VAT_RATES,
    ClientSnapshotSerializer,
    DeletableRecordSerializer,
    ProfileSnapshotSerializer,
    SyncedRecordSerializer,
    WorkedTimeSerializer,
)

MAX_YEAR = 9999
MAX_SEQUENCE = 999_999
MAX_LINE_COUNT = 2000

ZERO_RATE_REASONS = ["smallBusiness", "exempt", "outsideEu", "reverseCharge", "zeroRate"]
REVERSE_CHARGE_RATES = [21, 9]


def build_list_field(child: serializers.Serializer[Any]) -> serializers.ListSerializer[Any]:
    return serializers.ListSerializer(child=child, max_length=MAX_LINE_COUNT)


class ConceptEntrySerializer(fields.ExactSerializer):
    entryId = fields.IdField()
    vatRate = fields.ChoiceField(VAT_RATES, allow_null=True)


class LineSerializer(fields.ExactSerializer):
    date = fields.DateField()
    title = fields.TextField(max_length=None)
    # Negative on a credit note; a grouped line's sum can exceed the limit of one entry.
    quantityHundredths = fields.IntegerField()
    unit = fields.ChoiceField(UNITS)
    priceCents = fields.IntegerField(-MAX_PRICE_CENTS, MAX_PRICE_CENTS)
    vatRate = fields.ChoiceField(VAT_RATES)


class ManualLineSerializer(LineSerializer):
    id = fields.IdField()


class DocumentSerializer(fields.ExactSerializer):
    clientId = fields.IdField()
    invoiceDate = fields.DateField()
    dueDate = fields.DateField()
    reference = fields.TextField()
    note = fields.TextField()
    zeroRateReason = fields.ChoiceField(ZERO_RATE_REASONS, allow_null=True)


class ConceptSerializer(DeletableRecordSerializer, DocumentSerializer):
    sequence = fields.IntegerField(1, MAX_SEQUENCE, allow_null=True)
    reverseChargeRate = fields.ChoiceField(REVERSE_CHARGE_RATES)
    entries = build_list_field(ConceptEntrySerializer())
    manualLines = build_list_field(ManualLineSerializer())


class BilledEntrySerializer(WorkedTimeSerializer):
    entryId = fields.IdField()


class InvoiceLineSerializer(LineSerializer):
    endDate = fields.DateField()
    description = fields.TextField(max_length=None)
    lineExclCents = fields.IntegerField()
    entries = build_list_field(BilledEntrySerializer())


class VatGroupSerializer(fields.ExactSerializer):
    vatRate = fields.ChoiceField(VAT_RATES)
    baseCents = fields.IntegerField()
    vatCents = fields.IntegerField()


class InvoiceSerializer(SyncedRecordSerializer, DocumentSerializer):
    year = fields.IntegerField(1, MAX_YEAR)
    sequence = fields.IntegerField(1, MAX_SEQUENCE)
    number = fields.TextField()
    previousNumber = fields.TextField(allow_null=True)
    creditOfId = fields.IdField(allow_null=True)
    creditOfNumber = fields.TextField(allow_null=True)
    creditOfDate = fields.DateField(allow_null=True)
    profileSnapshot = ProfileSnapshotSerializer()
    clientSnapshot = ClientSnapshotSerializer()
    reverseChargeRate = fields.ChoiceField(REVERSE_CHARGE_RATES, allow_null=True)
    lineGrouping = fields.ChoiceField(LINE_GROUPINGS)
    lines = build_list_field(InvoiceLineSerializer())
    vatGroups = build_list_field(VatGroupSerializer())
    totalExclCents = fields.IntegerField()
    totalVatCents = fields.IntegerField()
    totalCents = fields.IntegerField()
    logoHash = fields.HashField(allow_null=True)
    sourceConceptId = fields.IdField(allow_null=True)
    sentAt = fields.TimestampField()
    renumberedAt = fields.TimestampField(allow_null=True)
    html = fields.TextField(max_length=None)

    paidOn = fields.DateField(allow_null=True)
    paidChangedAt = fields.TimestampField(allow_null=True)
    remindedAt = fields.TimestampField(allow_null=True)
    areEntriesUnlinked = fields.BooleanField()

    def validate(self, attrs: Payload) -> Payload:
        # The unique constraint is on year and sequence; this extends it to the printed number.
        if attrs["number"] != f"{attrs['year']}-{attrs['sequence']:04d}":
            raise serializers.ValidationError(
                {"number": ["Does not match year and sequence."]}, code="number_mismatch"
            )
        return attrs
