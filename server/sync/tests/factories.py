"""Valid records in the app's wire format, each wrapped as `{type, record}`."""

import uuid
from io import BytesIO

from PIL import Image

from sync.serializers.records import PROFILE_ID, TIMER_ID

EARLIER = "2026-03-10T08:00:00.000Z"
NOW = "2026-03-10T09:00:00.000Z"
LATER = "2026-03-10T10:00:00.000Z"

CLIENT_ID = "11111111-1111-4111-8111-111111111111"

PARTY = {
    "street": "Oudegracht 1",
    "postcode": "3511 AB",
    "city": "Utrecht",
    "country": "NL",
    "email": "post@example.com",
    "kvk": "12345678",
    "vatId": "NL004495445B01",
}
PROFILE_SNAPSHOT = PARTY | {
    "tradeName": "Studio Noorderlicht",
    "iban": "NL91ABNA0417164300",
    "vatStatus": "standard",
}
CLIENT_SNAPSHOT = PARTY | {"name": "Bakkerij De Korenaar", "contact": ""}
WORKED_TIME = {
    "date": "2026-03-09",
    "start": "22:00",
    "end": "02:30",
    "breakMinutes": 30,
    "quantityHundredths": 400,
    "description": "Nachtdienst",
}
PRICING = {"unit": "hour", "priceCents": 8000, "vatRate": 21}
DOCUMENT = {
    "clientId": CLIENT_ID,
    "invoiceDate": "2026-03-10",
    "dueDate": "2026-03-24",
    "reference": "",
    "note": "",
    "zeroRateReason": None,
}


def create_id():
    return str(uuid.uuid4())


def build_item(record_type, record):
    return {"type": record_type, "record": {"id": create_id(), "updatedAt": NOW} | record}


def change_item(item, **changes):
    return {"type": item["type"], "record": item["record"] | changes}


def build_profile(**changes):
    fields = {"id": PROFILE_ID, "defaultRateCents": 8000, "logoHash": None}
    return build_item("profile", PROFILE_SNAPSHOT | fields | changes)


def build_client(**changes):
    fields = {
        "deleted": False,
        "paymentTermDays": 14,
        "defaultReference": "",
        "defaultTemplateId": None,
        "lineGrouping": "perEntry",
        "isVatExempt": False,
        "archived": False,
    }
    return build_item("client", CLIENT_SNAPSHOT | fields | changes)


def build_template(**changes):
    fields = {"deleted": False, "clientId": CLIENT_ID, "name": "Advies"}
    return build_item("template", PRICING | fields | changes)


def build_entry(**changes):
    fields = {
        "deleted": False,
        "clientId": CLIENT_ID,
        "templateId": create_id(),
        "category": None,
        "mode": "range",
    }
    return build_item("entry", WORKED_TIME | PRICING | fields | changes)


def build_timer(**changes):
    return build_item("timer", {"id": TIMER_ID, "startedAt": EARLIER, "clientId": None} | changes)


def build_concept(**changes):
    discount = {
        "id": create_id(),
        "date": "2026-03-10",
        "title": "Korting",
        "quantityHundredths": 100,
        "unit": "piece",
        "priceCents": -2500,
        "vatRate": 21,
    }
    fields = {
        "deleted": False,
        "sequence": None,
        "reverseChargeRate": 21,
        "entries": [{"entryId": create_id(), "vatRate": None}],
        "manualLines": [discount],
    }
    return build_item("concept", DOCUMENT | fields | changes)


def build_line(**changes):
    fields = {
        "date": "2026-03-09",
        "endDate": "2026-03-09",
        "title": "Advies",
        "description": "Nachtdienst",
        "quantityHundredths": 400,
        "lineExclCents": 32000,
        "entries": [WORKED_TIME | {"entryId": create_id()}],
    }
    return PRICING | fields | changes


def build_invoice(sequence=1, year=2026, **changes):
    fields = {
        "year": year,
        "sequence": sequence,
        "number": f"{year}-{sequence:04d}",
        "previousNumber": None,
        "creditOfId": None,
        "creditOfNumber": None,
        "creditOfDate": None,
        "profileSnapshot": PROFILE_SNAPSHOT,
        "clientSnapshot": CLIENT_SNAPSHOT,
        "reverseChargeRate": None,
        "lineGrouping": "perEntry",
        "lines": [build_line()],
        "vatGroups": [{"vatRate": 21, "baseCents": 32000, "vatCents": 6720}],
        "totalExclCents": 32000,
        "totalVatCents": 6720,
        "totalCents": 38720,
        "logoHash": None,
        "sourceConceptId": None,
        "sentAt": NOW,
        "renumberedAt": None,
        "html": "<html><body>Factuur</body></html>",
        "paidOn": None,
        "paidChangedAt": None,
        "remindedAt": None,
        "areEntriesUnlinked": False,
    }
    return build_item("invoice", DOCUMENT | fields | changes)


def build_credit_note(invoice, sequence, **changes):
    fields = {
        "creditOfId": invoice["record"]["id"],
        "creditOfNumber": invoice["record"]["number"],
        "creditOfDate": invoice["record"]["invoiceDate"],
        "lines": [build_line(quantityHundredths=-400, lineExclCents=-32000, entries=[])],
        "vatGroups": [{"vatRate": 21, "baseCents": -32000, "vatCents": -6720}],
        "totalExclCents": -32000,
        "totalVatCents": -6720,
        "totalCents": -38720,
    }
    return build_invoice(sequence, **fields | changes)


def build_image(image_format="PNG", size=(600, 200)):
    buffer = BytesIO()
    Image.new("RGB", size, "navy").save(buffer, image_format)
    return buffer.getvalue()
