import json
from unittest.mock import patch

import pytest
from channels.testing import HttpCommunicator
from django.db import OperationalError

from config.asgi import application
from config.tests.helpers import get_error


@pytest.mark.parametrize(
    "body",
    [b"{", b"\xff", b'{"records": NaN}', b"[" * 100_000, b"1" * 5000],
    ids=["truncated", "not UTF-8", "NaN", "deeply nested", "huge integer"],
)
def test_malformed_json_is_a_400(pro_client, body):
    response = pro_client.post("/sync/push", body, content_type="application/json")

    assert get_error(response) == (400, "parse_error")


@pytest.mark.parametrize(
    "body", ["null", "[]", "{}", '{"checkpoint":null,"records":7,"counters":[]}']
)
def test_body_of_the_wrong_shape_is_a_400(pro_client, body):
    response = pro_client.post("/sync/push", body, content_type="application/json")

    assert (response.status_code, response.json()["type"]) == (400, "validation_error")


def test_error_that_quotes_a_lone_surrogate_is_a_400(pro_client):
    body = json.dumps({"store": "\ud83e", "token": "a"})

    response = pro_client.post("/billing/verify", body, content_type="application/json")

    assert get_error(response) == (400, "invalid_choice")


def test_other_media_type_is_a_415(pro_client):
    response = pro_client.post("/sync/push", "a=1", content_type="text/plain")

    assert get_error(response) == (415, "unsupported_media_type")


def test_unknown_path_has_the_common_error_shape(anonymous_client):
    assert anonymous_client.get("/admin").json() == {
        "type": "client_error",
        "errors": [{"code": "not_found", "detail": "Not found.", "attr": None}],
    }


def test_unknown_host_is_a_400(anonymous_client, settings):
    settings.ALLOWED_HOSTS = ["api.example.com"]

    assert get_error(anonymous_client.get("/health")) == (400, "parse_error")


@pytest.mark.parametrize(
    ("path", "header", "expected"),
    [
        ("/sync/push", (b"content-length", b"67108865"), (413, "request_too_large")),
        ("/logos/0", (b"content-length", b"8388609"), (413, "request_too_large")),
        ("/auth/request", (b"content-length", b"262145"), (413, "request_too_large")),
        ("/sync/push", (b"transfer-encoding", b"chunked"), (411, "length_required")),
    ],
)
async def test_body_is_refused_by_its_headers(path, header, expected):
    response = await HttpCommunicator(application, "POST", path, headers=[header]).get_response()

    assert (response["status"], json.loads(response["body"])["errors"][0]["code"]) == expected


def test_health_check_passes(anonymous_client):
    assert anonymous_client.get("/health").status_code == 204


def test_unreachable_database_is_a_503(anonymous_client):
    with patch("config.health.connection.cursor", side_effect=OperationalError):
        assert get_error(anonymous_client.get("/health")) == (503, "service_unavailable")
