import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from config.tests.helpers import get_error
from sync.tests.factories import (
    EARLIER,
    LATER,
    build_client,
    build_concept,
    build_entry,
    build_invoice,
    build_profile,
    build_template,
    build_timer,
    change_item,
)
from sync.tests.helpers import get_outcomes, get_results, pull, pull_records, push


@pytest.mark.parametrize(
    "build_record",
    [
        build_profile,
        build_client,
        build_template,
        build_entry,
        build_concept,
        build_invoice,
        build_timer,
    ],
)
def test_record_comes_back_unchanged(pro_client, build_record):
    item = build_record()

    response = push(pro_client, item)

    assert get_results(response) == [{"outcome": "accepted"}]
    assert pull_records(pro_client) == [item]


def test_text_keeps_its_whitespace_and_characters(pro_client):
    entry = build_entry(description="  é € 🧾 <b>\"'\\ \u2028\r\n\t ")

    push(pro_client, entry)

    assert pull_records(pro_client) == [entry]


def test_later_version_wins(pro_client):
    client = build_client()
    renamed = change_item(client, name="Nieuw", updatedAt=LATER)
    push(pro_client, client)

    assert get_outcomes(push(pro_client, renamed)) == ["accepted"]
    assert pull_records(pro_client) == [renamed]


def test_earlier_version_gets_the_winner_back(pro_client):
    client = build_client()
    push(pro_client, client)

    response = push(pro_client, change_item(client, name="Oud", updatedAt=EARLIER))

    assert get_results(response) == [{"outcome": "superseded", "winner": client}]


def test_tie_keeps_the_stored_version(pro_client):
    client = build_client()
    push(pro_client, client)

    push(pro_client, change_item(client, name="Anders"))

    assert pull_records(pro_client) == [client]


def test_two_versions_in_one_batch_store_the_later(pro_client):
    client = build_client()
    renamed = change_item(client, name="Nieuw", updatedAt=LATER)

    assert get_outcomes(push(pro_client, client, renamed)) == ["superseded", "accepted"]
    assert pull_records(pro_client) == [renamed]


def test_repeated_push_changes_nothing(pro_client):
    items = [build_client(), build_invoice()]
    first_response = push(pro_client, *items)
    cursor = pull(pro_client).json()["cursor"]

    second_response = push(pro_client, *items)

    assert second_response.json() == first_response.json()
    assert pull_records(pro_client, since=cursor) == []


def test_tombstone_stays_and_beats_a_stale_edit(pro_client):
    entry = build_entry()
    tombstone = change_item(entry, deleted=True, updatedAt=LATER)
    push(pro_client, tombstone)

    push(pro_client, entry)

    assert pull_records(pro_client) == [tombstone]


def test_omitted_field_keeps_its_stored_value(pro_client):
    client = build_client(defaultReference="PO-7")
    push(pro_client, client)
    edit = change_item(client, name="Nieuw", updatedAt=LATER)
    del edit["record"]["defaultReference"]

    push(pro_client, edit)

    assert pull_records(pro_client) == [change_item(edit, defaultReference="PO-7")]


def test_types_do_not_share_ids(pro_client):
    client = build_client()
    entry = build_entry(id=client["record"]["id"])

    push(pro_client, client, entry)

    assert pull_records(pro_client) == [client, entry]


def test_counters_merge_by_maximum(pro_client):
    push(
        pro_client, counters=[{"year": 2025, "lastSequence": 3}, {"year": 2026, "lastSequence": 7}]
    )

    response = push(
        pro_client, counters=[{"year": 2025, "lastSequence": 4}, {"year": 2026, "lastSequence": 2}]
    )

    assert response.json()["counters"] == [
        {"year": 2025, "lastSequence": 4},
        {"year": 2026, "lastSequence": 7},
    ]


def test_stored_invoice_raises_its_counter(pro_client):
    response = push(pro_client, build_invoice(31))

    assert response.json()["counters"] == [{"year": 2026, "lastSequence": 31}]


def test_push_cannot_grant_pro(pro_account, pro_client):
    pro_until = pro_account.pro_until

    push(pro_client, build_profile(isPro=True, proUntil="2099-01-01T00:00:00.000Z"))

    pro_account.refresh_from_db()
    assert pro_account.pro_until == pro_until
    assert pull_records(pro_client) == [build_profile()]


def test_batch_over_the_record_limit_is_refused_whole(pro_client):
    response = push(pro_client, *[build_entry() for _ in range(501)])

    assert get_error(response) == (400, "max_length")
    assert pull_records(pro_client) == []


def count_push_queries(client, record_count, year):
    builders = [build_client, build_template, build_entry, build_concept]
    items = []
    for index in range(record_count // 5):
        items += [build_record() for build_record in builders]
        items.append(build_invoice(index + 1, year, sourceConceptId=items[-1]["record"]["id"]))
    with CaptureQueriesContext(connection) as queries:
        assert push(client, *items).status_code == 200
    return len(queries)


def test_500_records_take_as_many_queries_as_5(pro_client):
    assert count_push_queries(pro_client, 500, 2025) == count_push_queries(pro_client, 5, 2026)
