from datetime import UTC, datetime
from typing import Any

from django.db.models import QuerySet

from accounts.models import Account
from sync.checkpoints import get_sync_state, require_known_checkpoint
from sync.models import Record

MAX_PAGE_RECORD_COUNT = 1000
MAX_PAGE_BYTES = 4 * 1024 * 1024
INITIAL_CURSOR = datetime(1970, 1, 1, tzinfo=UTC)


def pull_changes(
    account: Account,
    since: datetime = INITIAL_CURSOR,
    checkpoint: str | None = None,
    max_bytes: int = MAX_PAGE_BYTES,
) -> dict[str, Any]:
    require_known_checkpoint(account, checkpoint)

    changed = account.records.filter(server_modified_at__gt=since).order_by("server_modified_at")
    cursor = find_page_end(changed, min(max_bytes, MAX_PAGE_BYTES)) or since
    # A record that changes between these queries moves past the cursor, to a later page.
    page = changed.filter(server_modified_at__lte=cursor).values_list("type", "payload")
    records = [{"type": record_type, "record": payload} for record_type, payload in page]
    remaining_count = account.records.filter(server_modified_at__gt=cursor).count()

    return {
        "records": records,
        "cursor": cursor,
        "has_more": remaining_count > 0,
        "remaining_count": remaining_count,
    } | get_sync_state(account)


def find_page_end(changed: QuerySet[Record], max_bytes: int) -> datetime | None:
    """Returns the cursor of the last record that fits. The first one fits, whatever its size."""
    page_end = None
    page_bytes = 0
    sizes = changed.values_list("server_modified_at", "payload_bytes")[:MAX_PAGE_RECORD_COUNT]
    for modified_at, payload_bytes in sizes:
        page_bytes += payload_bytes
        if page_end and page_bytes > max_bytes:
            break
        page_end = modified_at
    return page_end
