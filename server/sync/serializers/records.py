"""The editable records. They mirror the app's types/records.ts and domain/limits.ts."""

from typing import Any

from rest_framework import serializers

from sync.serializers import fields

PROFILE_ID = "00000000-0000-4000-8000-000000000001"
TIMER_ID = "00000000-0000-4000-8000-000000000002"

MAX_PRICE_CENTS = 9_999_999
MAX_QUANTITY_HUNDREDTHS = 999_999
MAX_PAYMENT_TERM_DAYS = 365

VAT_RATES = [21, 9, 0]
UNITS = ["hour", "km", "day", "piece"]
LINE_GROUPINGS = ["perEntry", "grouped"]


class SyncedRecordSerializer(fields.ExactSerializer):
    id: serializers.Field[Any, Any, Any, Any] = fields.IdField()
    updatedAt = fields.TimestampField()


class DeletableRecordSerializer(SyncedRecordSerializer):
    deleted = fields.BooleanField()


class PartySerializer(fields.ExactSerializer):
    street = fields.TextField()
    postcode = fields.TextField()
    city = fields.TextField()
    country = fields.TextField()
    email = fields.TextField()
    kvk = fields.TextField()
    vatId = fields.TextField()


class ProfileSnapshotSerializer(PartySerializer):
    tradeName = fields.TextField()
    iban = fields.TextField()
    vatStatus = fields.ChoiceField(["standard", "smallBusiness", "exempt"])


class ClientSnapshotSerializer(PartySerializer):
    name = fields.TextField()
    contact = fields.TextField()


class SingletonIdField(fields.IdField):
    default_error_messages = {"singleton_id": "Must be {singleton_id}."}

    def __init__(self, singleton_id: str) -> None:
        super().__init__(help_text=f"Always {singleton_id}.")
        self.singleton_id = singleton_id

    def to_internal_value(self, data: Any) -> str:
        if data != self.singleton_id:
            self.fail("singleton_id", singleton_id=self.singleton_id)
        return self.singleton_id


class ProfileSerializer(SyncedRecordSerializer, ProfileSnapshotSerializer):
    id = SingletonIdField(PROFILE_ID)
    defaultRateCents = fields.IntegerField(0, MAX_PRICE_CENTS, allow_null=True)
    logoHash = fields.HashField(allow_null=True)


class ClientSerializer(DeletableRecordSerializer, ClientSnapshotSerializer):
    paymentTermDays = fields.IntegerField(0, MAX_PAYMENT_TERM_DAYS)
    defaultReference = fields.TextField()
    defaultTemplateId = fields.IdField(allow_null=True)
    lineGrouping = fields.ChoiceField(LINE_GROUPINGS)
    isVatExempt = fields.BooleanField()
    archived = fields.BooleanField()


class TemplateSerializer(DeletableRecordSerializer):
    clientId = fields.IdField()
    name = fields.TextField()
    unit = fields.ChoiceField(UNITS)
    priceCents = fields.IntegerField(0, MAX_PRICE_CENTS)
    vatRate = fields.ChoiceField(VAT_RATES)


class WorkedTimeSerializer(fields.ExactSerializer):
    date = fields.DateField()
    start = fields.ClockTimeField(allow_null=True)
    end = fields.ClockTimeField(allow_null=True)
    breakMinutes = fields.IntegerField(0)
    quantityHundredths = fields.IntegerField(0, MAX_QUANTITY_HUNDREDTHS)
    description = fields.TextField()


class TimeEntrySerializer(DeletableRecordSerializer, WorkedTimeSerializer):
    clientId = fields.IdField(allow_null=True)
    templateId = fields.IdField(allow_null=True)
    category = fields.ChoiceField(["administration", "travel", "acquisition"], allow_null=True)
    mode = fields.ChoiceField(["quantity", "range"])
    unit = fields.ChoiceField(UNITS)
    priceCents = fields.IntegerField(0, MAX_PRICE_CENTS)
    vatRate = fields.ChoiceField(VAT_RATES)


class TimerSerializer(SyncedRecordSerializer):
    id = SingletonIdField(TIMER_ID)
    startedAt = fields.TimestampField(allow_null=True)
    clientId = fields.IdField(allow_null=True)
