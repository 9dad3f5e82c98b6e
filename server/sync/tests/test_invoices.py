import pytest
from django.db import IntegrityError

from config.tests.helpers import get_error
from sync.models import Record
from sync.tests.factories import (
    EARLIER,
    LATER,
    NOW,
    WORKED_TIME,
    build_client,
    build_concept,
    build_credit_note,
    build_invoice,
    build_line,
    change_item,
    create_id,
)
from sync.tests.helpers import get_outcomes, get_results, pull_records, push


@pytest.mark.parametrize(
    "changes",
    [{"totalCents": 1}, {"lines": []}, {"html": ""}, {"sequence": 2, "number": "2026-0002"}],
)
def test_stored_invoice_cannot_change(pro_client, changes):
    invoice = build_invoice()
    push(pro_client, invoice)

    response = push(pro_client, change_item(invoice, updatedAt=LATER, **changes))

    assert get_results(response) == [{"outcome": "superseded", "winner": invoice}]
    assert pull_records(pro_client) == [invoice]


def test_stored_invoice_cannot_be_deleted(pro_client):
    invoice = build_invoice()
    push(pro_client, invoice)

    push(pro_client, change_item(invoice, deleted=True, updatedAt=LATER))

    assert "deleted" not in pull_records(pro_client)[0]["record"]


def test_state_change_is_accepted(pro_client):
    invoice = build_invoice()
    paid = change_item(invoice, paidOn="2026-03-10", paidChangedAt=LATER, updatedAt=LATER)
    push(pro_client, invoice)

    assert get_outcomes(push(pro_client, paid)) == ["accepted"]
    assert pull_records(pro_client) == [paid]


def test_stale_reminder_does_not_undo_a_payment(pro_client):
    invoice = build_invoice()
    paid = change_item(invoice, paidOn="2026-03-10", paidChangedAt=NOW)
    push(pro_client, paid)

    response = push(pro_client, change_item(invoice, remindedAt=LATER, updatedAt=LATER))

    expected = change_item(paid, remindedAt=LATER, updatedAt="2026-03-10T10:00:00.001Z")
    assert get_results(response) == [{"outcome": "superseded", "winner": expected}]


@pytest.mark.parametrize("is_reversed", [False, True])
@pytest.mark.parametrize(
    ("losing_state", "winning_state"),
    [
        ({"paidOn": "2026-03-10", "paidChangedAt": NOW}, {"paidOn": None, "paidChangedAt": LATER}),
        ({"remindedAt": NOW}, {"remindedAt": LATER}),
        ({"areEntriesUnlinked": False}, {"areEntriesUnlinked": True}),
    ],
)
def test_state_merges_in_either_order(pro_client, losing_state, winning_state, is_reversed):
    invoice = build_invoice()
    versions = [
        change_item(invoice, updatedAt=LATER, **losing_state),
        change_item(invoice, updatedAt=EARLIER, **winning_state),
    ]

    for version in reversed(versions) if is_reversed else versions:
        push(pro_client, version)

    assert winning_state.items() <= pull_records(pro_client)[0]["record"].items()


def test_repeated_state_merge_changes_nothing(pro_client):
    invoice = build_invoice()
    reminded = change_item(invoice, remindedAt=LATER, updatedAt=LATER)
    push(pro_client, change_item(invoice, areEntriesUnlinked=True))
    first_response = push(pro_client, reminded)

    assert push(pro_client, reminded).json() == first_response.json()


def test_taken_number_is_a_409_and_the_rest_commits(pro_client):
    first, client = build_invoice(7), build_client()
    push(pro_client, first)

    response = push(pro_client, build_invoice(7), client)

    assert get_error(response) == (409, "number_conflict")
    assert get_results(response) == [
        {"outcome": "numberConflict", "conflictingInvoiceId": first["record"]["id"]},
        {"outcome": "accepted"},
    ]
    assert pull_records(pro_client) == [first, client]


def test_number_is_accepted_once_within_a_batch(pro_client):
    response = push(pro_client, build_invoice(7), build_invoice(7))

    assert get_outcomes(response) == ["accepted", "numberConflict"]


def test_sequence_is_free_in_another_year(pro_client):
    push(pro_client, build_invoice(7, 2026))

    assert get_outcomes(push(pro_client, build_invoice(7, 2027))) == ["accepted"]


def test_renumbered_invoice_is_accepted(pro_client):
    invoice = build_invoice(7)
    push(pro_client, build_invoice(7), invoice)

    renumbered = change_item(invoice, sequence=8, number="2026-0008", previousNumber="2026-0007")

    assert get_outcomes(push(pro_client, renumbered)) == ["accepted"]


def test_database_refuses_a_duplicate_number(pro_client):
    push(pro_client, build_invoice(1), build_invoice(2))

    with pytest.raises(IntegrityError):
        Record.objects.update(invoice_sequence=1)


def test_credit_note_can_follow_its_invoice_in_one_batch(pro_client):
    invoice = build_invoice(1)

    response = push(pro_client, invoice, build_credit_note(invoice, 2))

    assert get_outcomes(response) == ["accepted", "accepted"]


def test_credit_note_for_a_stored_invoice_is_accepted(pro_client):
    invoice = build_invoice(1)
    push(pro_client, invoice)

    assert get_outcomes(push(pro_client, build_credit_note(invoice, 2))) == ["accepted"]


def test_credit_note_waits_for_an_invoice_that_is_not_stored(pro_client):
    response = push(pro_client, build_credit_note(build_invoice(1), 2))

    assert response.status_code == 409
    assert get_results(response) == [{"outcome": "creditConflict", "storedNumber": None}]
    assert pull_records(pro_client) == []


def test_credit_note_must_name_the_stored_number(pro_client):
    invoice = build_invoice(3)
    push(pro_client, invoice)

    response = push(pro_client, build_credit_note(invoice, 4, creditOfNumber="2026-0001"))

    assert get_results(response) == [{"outcome": "creditConflict", "storedNumber": "2026-0003"}]


@pytest.mark.parametrize(
    "batches",
    [
        [["concept"], ["invoice"]],
        [["invoice"], ["concept"]],
        [["concept", "invoice"]],
        [["invoice", "concept"]],
    ],
)
def test_concept_of_a_sent_invoice_stays_deleted(pro_client, batches):
    concept = build_concept(updatedAt=LATER)
    items = {"concept": concept, "invoice": build_invoice(sourceConceptId=concept["record"]["id"])}

    for batch in batches:
        push(pro_client, *[items[name] for name in batch])

    records = {item["type"]: item["record"] for item in pull_records(pro_client)}
    assert records["concept"]["deleted"] is True


def test_edit_of_a_sent_concept_gets_the_tombstone_back(pro_client):
    concept = build_concept(deleted=True)
    push(pro_client, concept, build_invoice(sourceConceptId=concept["record"]["id"]))

    response = push(pro_client, change_item(concept, deleted=False, updatedAt=LATER))

    assert get_results(response) == [{"outcome": "superseded", "winner": concept}]


def test_largest_invoice_comes_back_unchanged(pro_client):
    description = '"' * 2000
    entry = WORKED_TIME | {"entryId": create_id(), "description": description}
    invoice = build_invoice(
        lines=[build_line(description=description, entries=[entry])] * 2000,
        html="&quot;" * 2000 * 2000,
    )

    push(pro_client, invoice)

    is_unchanged = pull_records(pro_client) == [invoice]
    assert is_unchanged


def test_grouped_quantity_may_exceed_the_limit_of_an_entry(pro_client):
    invoice = build_invoice(lines=[build_line(quantityHundredths=2000 * 999_999)])

    assert get_outcomes(push(pro_client, invoice)) == ["accepted"]
