from functools import partial
from time import monotonic

import pytest

from accounts.services import delete_account
from accounts.sessions import InvalidToken
from config.tests.helpers import create_client, run_concurrently
from sync.push import push_changes
from sync.tests.factories import build_entry, build_invoice
from sync.tests.helpers import pull, pull_records, push

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 60


def push_in_batches(client, entries):
    for index in range(0, len(entries), 5):
        push(client, *entries[index : index + 5])


def pull_ids(client, expected_count):
    record_ids, query = [], {}
    deadline = monotonic() + TIMEOUT_SECONDS
    while len(record_ids) < expected_count and monotonic() < deadline:
        page = pull(client, **query).json()
        record_ids += [item["record"]["id"] for item in page["records"]]
        query = {"since": page["cursor"]}
    return record_ids


def test_pull_during_concurrent_pushes_skips_no_record(pro_account):
    entries = [build_entry() for _ in range(300)]
    writers = [
        partial(push_in_batches, create_client(pro_account), entries[index::3])
        for index in range(3)
    ]
    reader = partial(pull_ids, create_client(pro_account), len(entries))

    *_, record_ids = run_concurrently([*writers, reader])

    assert sorted(record_ids) == sorted(entry["record"]["id"] for entry in entries)


def test_concurrent_pushes_get_a_number_once(pro_account, pro_client):
    pushes = [partial(push, create_client(pro_account), build_invoice(7)) for _ in range(6)]

    responses = run_concurrently(pushes)

    assert sorted(response.status_code for response in responses) == [200] + [409] * 5
    assert len(pull_records(pro_client)) == 1


def test_push_that_was_authenticated_before_a_deletion_is_refused(pro_account):
    delete_account(pro_account)

    with pytest.raises(InvalidToken):
        push_changes(pro_account, None, [build_entry()], [])
