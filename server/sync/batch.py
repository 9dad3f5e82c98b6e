"""Applies the records of one push in memory, with a number of queries independent of its size."""

from collections.abc import Iterable
from typing import Any

from accounts.models import Account
from sync.merging import build_tombstone, merge_editable, merge_invoice
from sync.models import Payload, RecordType
from sync.validation import PushedRecord, RecordKey, Rejection, parse_item, validate_record

# One of the variants of PushResultField.
PushResult = dict[str, Any]

CONFLICT_OUTCOMES = ("numberConflict", "creditConflict")


class Batch:
    """The caller holds the account lock, and saves `changes` after `apply`."""

    def __init__(self, account: Account) -> None:
        self.account = account
        self.changes: dict[RecordKey, Payload] = {}
        self._payloads: dict[RecordKey, Payload] = {}
        self._invoice_ids_by_number: dict[tuple[int | None, int | None], str] = {}
        self._sent_concept_ids: set[str] = set()

    def apply(self, items: list[Any]) -> list[PushResult]:
        records = self._validate_items(items)
        self._load_references([record for record in records if isinstance(record, PushedRecord)])
        refusals = [self._apply_record(record) for record in records]
        # A later record can supersede an earlier one, so winners are known only at the end.
        return [
            refusal or self._build_result(record)
            for record, refusal in zip(records, refusals, strict=True)
        ]

    def _validate_items(self, items: list[Any]) -> list[PushedRecord | Rejection]:
        records = [parse_item(item) for item in items]
        self._load_payloads(record.key.id for record in records if isinstance(record, PushedRecord))
        return [
            validate_record(record, self._payloads.get(record.key))
            if isinstance(record, PushedRecord)
            else record
            for record in records
        ]

    def _load_payloads(self, record_ids: Iterable[str]) -> None:
        rows = self.account.records.filter(id__in=set(record_ids)).values_list("type", "payload")
        for record_type, payload in rows:
            self._payloads[RecordKey(record_type, payload["id"])] = payload

    def _load_references(self, records: list[PushedRecord]) -> None:
        new_invoices = [
            payload
            for key, payload in records
            if key.type == RecordType.INVOICE and key not in self._payloads
        ]
        self._load_payloads(
            invoice[field]
            for invoice in new_invoices
            for field in ("creditOfId", "sourceConceptId")
            if invoice[field]
        )

        numbers = self.account.records.filter(
            invoice_year__in={invoice["year"] for invoice in new_invoices},
            invoice_sequence__in={invoice["sequence"] for invoice in new_invoices},
        ).values_list("invoice_year", "invoice_sequence", "id")
        for year, sequence, invoice_id in numbers:
            self._invoice_ids_by_number[year, sequence] = str(invoice_id)

        sent_concept_ids = self.account.records.filter(
            source_concept_id__in=[key.id for key, _ in records if key.type == RecordType.CONCEPT]
        ).values_list("source_concept_id", flat=True)
        self._sent_concept_ids.update(map(str, sent_concept_ids))

    def _apply_record(self, record: PushedRecord | Rejection) -> PushResult | None:
        """Returns the result of a record that is refused, and None for one that is merged."""
        if isinstance(record, Rejection):
            return {"outcome": "rejected", "code": record.code, "attr": record.attr}

        key, pushed = record
        stored = self._payloads.get(key)
        if key.type == RecordType.INVOICE:
            if stored is None:
                return self._add_invoice(key, pushed)
            self._set_winner(key, merge_invoice(stored, pushed))
        elif key.type == RecordType.CONCEPT and key.id in self._sent_concept_ids:
            self._set_winner(key, build_tombstone(stored or pushed))
        else:
            self._set_winner(key, merge_editable(stored, pushed) if stored else pushed)
        return None

    def _add_invoice(self, key: RecordKey, invoice: Payload) -> PushResult | None:
        # Stored content is final. A credit note therefore waits until its invoice is stored
        # under the number that it prints, so that it can still follow a renumbering.
        if invoice["creditOfId"]:
            credited = self._payloads.get(RecordKey(RecordType.INVOICE, invoice["creditOfId"]))
            if credited is None or credited["number"] != invoice["creditOfNumber"]:
                return {
                    "outcome": "creditConflict",
                    "storedNumber": credited["number"] if credited else None,
                }

        number = (invoice["year"], invoice["sequence"])
        if conflicting_id := self._invoice_ids_by_number.get(number):
            return {"outcome": "numberConflict", "conflictingInvoiceId": conflicting_id}

        self._invoice_ids_by_number[number] = key.id
        self._set_winner(key, invoice)
        if invoice["sourceConceptId"]:
            self._delete_sent_concept(invoice["sourceConceptId"])
        return None

    def _delete_sent_concept(self, concept_id: str) -> None:
        self._sent_concept_ids.add(concept_id)
        key = RecordKey(RecordType.CONCEPT, concept_id)
        if key in self._payloads:
            self._set_winner(key, build_tombstone(self._payloads[key]))

    def _set_winner(self, key: RecordKey, payload: Payload) -> None:
        if payload != self._payloads.get(key):
            self._payloads[key] = self.changes[key] = payload

    def _build_result(self, record: PushedRecord | Rejection) -> PushResult:
        assert isinstance(record, PushedRecord)
        winner = self._payloads[record.key]
        if winner == record.payload:
            return {"outcome": "accepted"}
        return {"outcome": "superseded", "winner": {"type": record.key.type, "record": winner}}
