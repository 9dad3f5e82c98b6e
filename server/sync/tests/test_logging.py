import logging

from sync.tests.factories import build_entry, build_invoice
from sync.tests.helpers import get_outcomes, pull_records, push


def test_logs_hold_no_record_content(pro_client, caplog):
    caplog.set_level(logging.INFO)
    text = "Confidential"

    response = push(
        pro_client,
        build_invoice(1, note=text),
        build_invoice(1, note=text),
        build_entry(description=text, date=text),
    )
    pull_records(pro_client)

    assert get_outcomes(response) == ["accepted", "numberConflict", "rejected"]
    assert text not in caplog.text
