import json
from datetime import UTC, datetime

import pytest
import requests
from cryptography.hazmat.primitives.asymmetric import rsa

from billing.errors import InvalidPurchase, StoreUnavailable
from billing.stores.base import Subscription
from billing.stores.google import GoogleVerifier
from billing.tests.transport import encode_private_key

OAUTH_URL = "https://oauth2.googleapis.com/token"
TOKENS_URL = (
    "https://androidpublisher.googleapis.com/androidpublisher/v3"
    "/applications/nl.notuur.app/purchases/subscriptionsv2/tokens/"
)
TOKEN = "abc.AO-J1_purchase"
EXPIRES_AT = datetime(2030, 4, 1, 15, 1, 23, 45123, tzinfo=UTC)
PRIVATE_KEY = encode_private_key(rsa.generate_private_key(65537, 2048))


def set_state(transport, state, url=TOKENS_URL + TOKEN, **overrides):
    item = {"productId": "nl.notuur.app.pro", "expiryTime": "2030-04-01T15:01:23.045123456Z"}
    body = {"subscriptionState": f"SUBSCRIPTION_STATE_{state}", "lineItems": [item]}
    transport.set_response(url, body | overrides)


@pytest.fixture
def verifier(settings, tmp_path, transport):
    service_account = {
        "client_email": "server@example.com",
        "private_key": PRIVATE_KEY,
        "token_uri": OAUTH_URL,
    }
    settings.GOOGLE_SERVICE_ACCOUNT_FILE = tmp_path / "service-account.json"
    settings.GOOGLE_SERVICE_ACCOUNT_FILE.write_text(json.dumps(service_account))
    transport.set_response(OAUTH_URL, {"access_token": "access-token", "expires_in": 3600})
    return GoogleVerifier()


@pytest.mark.parametrize("state", ["ACTIVE", "IN_GRACE_PERIOD", "CANCELED"])
def test_state_with_access_lasts_until_the_expiry_time(verifier, transport, state):
    set_state(transport, state)

    assert verifier.verify_token(TOKEN) == Subscription("production", TOKEN, EXPIRES_AT)


# Google reports a refund with revocation as EXPIRED.
@pytest.mark.parametrize("state", ["EXPIRED", "ON_HOLD", "PAUSED", "PENDING"])
def test_state_without_access_grants_nothing(verifier, transport, state):
    set_state(transport, state)

    assert verifier.verify_token(TOKEN).pro_until is None


def test_request_carries_the_access_token(verifier, transport):
    set_state(transport, "ACTIVE")

    verifier.verify_token(TOKEN)

    assert transport.requests[-1].headers["Authorization"] == "Bearer access-token"


def test_wrong_product_is_rejected(verifier, transport):
    set_state(transport, "ACTIVE", lineItems=[{"productId": "other"}])

    with pytest.raises(InvalidPurchase):
        verifier.verify_token(TOKEN)


def test_licence_tester_purchase_is_a_sandbox_purchase(verifier, transport):
    set_state(transport, "ACTIVE", testPurchase={})

    assert verifier.verify_token(TOKEN).environment == "sandbox"


def test_completed_purchase_replaces_its_linked_token(verifier, transport):
    set_state(transport, "ACTIVE", linkedPurchaseToken="old")

    assert verifier.verify_token(TOKEN).replaced_store_id == "old"


@pytest.mark.parametrize("state", ["PENDING", "PENDING_PURCHASE_CANCELED"])
def test_unpaid_purchase_does_not_replace_its_linked_token(verifier, transport, state):
    set_state(transport, state, linkedPurchaseToken="old")

    assert verifier.verify_token(TOKEN).replaced_store_id is None


def test_token_stays_one_path_segment(verifier, transport):
    set_state(transport, "ACTIVE", url=TOKENS_URL + "a%2F..%2Fb%3Fc")

    assert verifier.verify_token("a/../b?c").pro_until == EXPIRES_AT


@pytest.mark.parametrize("token", [".", "..", "a b", "é", pytest.param("a" * 2001, id="long")])
def test_malformed_token_is_rejected_without_a_request(verifier, transport, token):
    with pytest.raises(InvalidPurchase):
        verifier.verify_token(token)

    assert transport.requests == []


@pytest.mark.parametrize(
    ("status_code", "expected_error"),
    [
        pytest.param(400, InvalidPurchase, id="wrong app"),
        (404, InvalidPurchase),
        (410, InvalidPurchase),
        (401, StoreUnavailable),
        (403, StoreUnavailable),
        (429, StoreUnavailable),
        (503, StoreUnavailable),
    ],
)
def test_api_error_is_classified(verifier, transport, status_code, expected_error):
    transport.set_response(TOKENS_URL + TOKEN, {"error": {"code": status_code}}, status_code)

    with pytest.raises(expected_error):
        verifier.verify_token(TOKEN)


def test_unreachable_store_is_an_outage(verifier, transport):
    transport.set_response(TOKENS_URL + TOKEN, requests.ConnectTimeout())

    with pytest.raises(StoreUnavailable):
        verifier.verify_token(TOKEN)


def test_rejected_service_account_is_an_outage(verifier, transport):
    transport.set_response(OAUTH_URL, {"error": "invalid_grant"}, status_code=400)

    with pytest.raises(StoreUnavailable):
        verifier.verify_token(TOKEN)


def test_outage_log_omits_the_token(verifier, transport, caplog):
    transport.set_response(TOKENS_URL + TOKEN, requests.ConnectionError(TOKENS_URL + TOKEN))

    with pytest.raises(StoreUnavailable):
        verifier.verify_token(TOKEN)

    assert caplog.messages == ["The request to Google failed with ConnectionError"]


def test_missing_configuration_is_an_outage(settings):
    settings.GOOGLE_SERVICE_ACCOUNT_FILE = ""

    with pytest.raises(StoreUnavailable):
        GoogleVerifier()
