import pytest

from sync.tests.factories import (
    build_client,
    build_entry,
    build_invoice,
    build_line,
    build_profile,
    create_id,
)
from sync.tests.helpers import get_results, pull_records, push


@pytest.mark.parametrize(
    ("item", "code", "attr"),
    [
        (None, "invalid", None),
        ({"type": "entry", "record": []}, "invalid", None),
        ({"type": "account", "record": {}}, "unknown_type", None),
        ({"type": [], "record": {}}, "unknown_type", None),
        (
            {"type": "timer", "record": {"id": build_profile()["record"]["id"]}},
            "singleton_id",
            "id",
        ),
        ({"type": "entry", "record": {"id": create_id()}}, "required", "updatedAt"),
        (build_entry(id="7"), "invalid", "id"),
        (build_entry(updatedAt="2026-03-10T10:00:00+01:00"), "invalid", "updatedAt"),
        (build_entry(updatedAt="2026-03-10T25:00:00.000Z"), "invalid", "updatedAt"),
        (build_entry(updatedAt="9999-12-31T23:59:59.999Z"), "invalid", "updatedAt"),
        (build_entry(date="2026-02-30"), "invalid", "date"),
        (build_entry(start="22:00\n"), "invalid", "start"),
        (build_entry(description=None), "null", "description"),
        (build_entry(description=7), "invalid", "description"),
        (build_entry(description="x" * 2001), "max_length", "description"),
        (build_entry(description="a\x00"), "invalid_character", "description"),
        (build_entry(description="a\ud83e"), "invalid_character", "description"),
        (build_entry(priceCents="8000"), "invalid", "priceCents"),
        (build_entry(priceCents=80.5), "invalid", "priceCents"),
        (build_entry(priceCents=-1), "min_value", "priceCents"),
        (build_entry(priceCents=10_000_000), "max_value", "priceCents"),
        (build_entry(vatRate=6), "invalid_choice", "vatRate"),
        (build_entry(vatRate=False), "invalid_choice", "vatRate"),
        (build_entry(deleted="true"), "invalid", "deleted"),
        (build_invoice(number="2026-0099"), "number_mismatch", "number"),
        (
            build_invoice(lines=[build_line(), build_line(unit="m")]),
            "invalid_choice",
            "lines.1.unit",
        ),
    ],
)
def test_invalid_record_is_rejected_alone(pro_client, item, code, attr):
    client = build_client()

    response = push(pro_client, item, client)

    assert response.status_code == 200
    assert get_results(response)[0] == {"outcome": "rejected", "code": code, "attr": attr}
    assert pull_records(pro_client) == [client]


def test_values_at_the_app_limits_are_accepted(pro_client):
    entry = build_entry(description="é" * 2000, priceCents=9_999_999, quantityHundredths=999_999)

    assert get_results(push(pro_client, entry)) == [{"outcome": "accepted"}]
