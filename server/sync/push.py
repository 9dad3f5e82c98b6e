import json
from datetime import datetime, timedelta
from typing import Any

from django.db import transaction
from django.utils import timezone

from accounts.models import Account
from accounts.services import lock_account
from sync.batch import Batch
from sync.checkpoints import get_newest_checkpoint, get_sync_state, require_known_checkpoint
from sync.live import signal_change
from sync.models import Counter, Payload, Record, RecordType
from sync.validation import RecordKey

CURSOR_STEP = timedelta(microseconds=1)


@transaction.atomic
def push_changes(
    account: Account, checkpoint: str | None, records: list[Any], counters: list[dict[str, int]]
) -> dict[str, Any]:
    # Under the lock, pushes commit in `server_modified_at` order. Without it, a pull could move
    # its cursor past a row that commits later, and skip that row for good.
    account = lock_account(account)
    require_known_checkpoint(account, checkpoint)

    batch = Batch(account)
    results = batch.apply(records)
    sequences = [(counter["year"], counter["last_sequence"]) for counter in counters] + [
        (payload["year"], payload["sequence"])
        for key, payload in batch.changes.items()
        if key.type == RecordType.INVOICE
    ]
    has_raised_counter = raise_counters(account, sequences)

    if batch.changes or has_raised_counter:
        last_modified_at = save_records(account, batch.changes)
        account.checkpoints.create(server_modified_at=last_modified_at)
        signal_change(account.id)
    return {"results": results} | get_sync_state(account)


def raise_counters(account: Account, sequences: list[tuple[int, int]]) -> bool:
    """Merges `(year, sequence)` pairs by maximum. Returns whether any counter changed."""
    stored = dict(account.counters.values_list("year", "last_sequence"))
    raised = {
        year: sequence for year, sequence in sorted(sequences) if sequence > stored.get(year, 0)
    }
    Counter.objects.bulk_create(
        [Counter(account=account, year=year, last_sequence=raised[year]) for year in raised],
        update_conflicts=True,
        unique_fields=["account", "year"],
        update_fields=["last_sequence"],
    )
    return bool(raised)


def save_records(account: Account, changes: dict[RecordKey, Payload]) -> datetime:
    """Gives each record its own `server_modified_at`, and returns the account's new maximum."""
    previous = get_newest_checkpoint(account)
    start = timezone.now()
    if previous:
        start = max(start, previous.server_modified_at + CURSOR_STEP)

    rows = [
        build_row(account, key, payload, start + index * CURSOR_STEP)
        for index, (key, payload) in enumerate(changes.items())
    ]
    Record.objects.bulk_create(
        rows,
        update_conflicts=True,
        unique_fields=["account", "id", "type"],
        update_fields=["payload", "payload_bytes", "updated_at", "server_modified_at"],
    )
    return rows[-1].server_modified_at if rows else start


def build_row(account: Account, key: RecordKey, payload: Payload, modified_at: datetime) -> Record:
    row = Record(
        account_id=account.id,
        id=key.id,
        type=key.type,
        payload=payload,
        payload_bytes=len(json.dumps(payload)),
        updated_at=datetime.fromisoformat(payload["updatedAt"]),
        server_modified_at=modified_at,
    )
    if key.type == RecordType.INVOICE:
        row.invoice_year = payload["year"]
        row.invoice_sequence = payload["sequence"]
        row.source_concept_id = payload["sourceConceptId"]
    return row
