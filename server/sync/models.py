import uuid
from typing import Any

from django.db import models

from accounts.models import Account

# A record as the app sends it, with camelCase keys.
Payload = dict[str, Any]


class RecordType(models.TextChoices):
    PROFILE = "profile"
    CLIENT = "client"
    TEMPLATE = "template"
    ENTRY = "entry"
    CONCEPT = "concept"
    INVOICE = "invoice"
    TIMER = "timer"


class Record(models.Model):
    """The winning version of one record. A deleted record stays, as a tombstone."""

    pk = models.CompositePrimaryKey("account", "id", "type")
    account = models.ForeignKey(
        Account, on_delete=models.CASCADE, related_name="records", db_index=False
    )
    id = models.UUIDField()
    type = models.CharField(max_length=16, choices=RecordType)
    payload = models.JSONField()
    payload_bytes = models.PositiveIntegerField()
    updated_at = models.DateTimeField()
    server_modified_at = models.DateTimeField()

    # Copied from an invoice's payload; null for every other type.
    invoice_year = models.PositiveSmallIntegerField(null=True)
    invoice_sequence = models.PositiveIntegerField(null=True)
    source_concept_id = models.UUIDField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["account", "server_modified_at"], name="record_cursor_is_unique"
            ),
            # Art. 35a Wet OB 1968: a number identifies exactly one invoice.
            models.UniqueConstraint(
                fields=["account", "invoice_year", "invoice_sequence"],
                condition=models.Q(invoice_year__isnull=False),
                name="invoice_number_is_unique",
            ),
        ]
        indexes = [
            models.Index(
                fields=["account", "source_concept_id"],
                condition=models.Q(source_concept_id__isnull=False),
                name="record_source_concept",
            ),
        ]

    def __str__(self) -> str:
        return f"{self.type} {self.id}"


class Counter(models.Model):
    """The highest invoice sequence that any device has issued in `year`."""

    pk = models.CompositePrimaryKey("account", "year")
    account = models.ForeignKey(
        Account, on_delete=models.CASCADE, related_name="counters", db_index=False
    )
    year = models.PositiveSmallIntegerField()
    last_sequence = models.PositiveIntegerField()

    def __str__(self) -> str:
        return f"{self.year}: {self.last_sequence}"


class Checkpoint(models.Model):
    """A push that changed something. A database restored from before that push lacks the row."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    account = models.ForeignKey(
        Account, on_delete=models.CASCADE, related_name="checkpoints", db_index=False
    )
    # The highest `server_modified_at` of the account after the push.
    server_modified_at = models.DateTimeField()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["account", "server_modified_at"], name="checkpoint_order_is_unique"
            ),
        ]

    def __str__(self) -> str:
        return str(self.id)


class Logo(models.Model):
    """An immutable image file. It is kept until the account is deleted: invoices refer to it."""

    pk = models.CompositePrimaryKey("account", "hash")
    account = models.ForeignKey(
        Account, on_delete=models.CASCADE, related_name="logos", db_index=False
    )
    hash = models.CharField(max_length=64)
    mime_type = models.CharField(max_length=16)

    def __str__(self) -> str:
        return self.hash
