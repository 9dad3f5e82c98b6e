from datetime import timedelta

import pytest

from config.tests.helpers import get_error
from sync.tests.factories import LATER, build_client, build_entry, build_invoice, change_item
from sync.tests.helpers import pull, pull_records, push


def test_new_account_gets_an_empty_page(pro_client):
    page = pull(pro_client).json()

    assert (page["records"], page["hasMore"], page["checkpoint"]) == ([], False, None)


def test_cursor_returns_only_later_changes(pro_client):
    client = build_client()
    push(pro_client, client, build_entry())
    cursor = pull(pro_client).json()["cursor"]
    renamed = change_item(client, name="Nieuw", updatedAt=LATER)
    push(pro_client, renamed)

    assert pull_records(pro_client, since=cursor) == [renamed]


def test_empty_page_keeps_the_cursor(pro_client):
    push(pro_client, build_client())
    cursor = pull(pro_client).json()["cursor"]

    assert pull(pro_client, since=cursor).json()["cursor"] == cursor


def test_pages_are_limited_in_records(pro_client, monkeypatch):
    monkeypatch.setattr("sync.pull.MAX_PAGE_RECORD_COUNT", 3)
    entries = [build_entry() for _ in range(5)]
    push(pro_client, *entries)

    first = pull(pro_client).json()
    second = pull(pro_client, since=first["cursor"]).json()

    assert (first["records"], first["hasMore"], first["remainingCount"]) == (entries[:3], True, 2)
    assert (second["records"], second["hasMore"]) == (entries[3:], False)


def test_pages_are_limited_in_bytes(pro_client):
    invoices = [build_invoice(sequence, html="x" * 3_000_000) for sequence in (1, 2)]
    push(pro_client, *invoices)

    page = pull(pro_client).json()

    assert (len(page["records"]), page["remainingCount"]) == (1, 1)


def test_cursor_advances_when_the_server_clock_jumps_back(pro_client, clock):
    clock.shift(timedelta(hours=1))
    push(pro_client, build_client())
    cursor = pull(pro_client).json()["cursor"]
    entry = build_entry()

    clock.shift(timedelta(minutes=-30))
    push(pro_client, entry)

    assert pull_records(pro_client, since=cursor) == [entry]


def test_page_has_the_counters(pro_client):
    counters = [{"year": 2026, "lastSequence": 7}]
    push(pro_client, counters=counters)

    assert pull(pro_client).json()["counters"] == counters


@pytest.mark.parametrize("query", [{"since": "yesterday"}, {"checkpoint": "7"}])
def test_malformed_parameter_is_a_400(pro_client, query):
    assert get_error(pull(pro_client, **query)) == (400, "invalid")


def test_max_bytes_lowers_the_page_size_to_one_record_at_least(pro_client):
    entries = [build_entry() for _ in range(2)]
    push(pro_client, *entries)

    assert pull_records(pro_client, maxBytes=1) == entries[:1]
