from datetime import UTC, datetime

import jwt
import pytest
import requests
from appstoreserverlibrary.signed_data_verifier import (
    SignedDataVerifier,
    VerificationException,
    VerificationStatus,
)
from cryptography.hazmat.primitives.asymmetric import ec

from billing.errors import InvalidPurchase, StoreUnavailable
from billing.models import Purchase
from billing.stores.apple import AppleVerifier
from billing.stores.base import Subscription
from billing.tests.apple_signer import AppleSigner
from billing.tests.transport import encode_private_key

STATUS_URLS = {
    "Production": "https://api.storekit.apple.com/inApps/v1/subscriptions/1000",
    "Sandbox": "https://api.storekit-sandbox.apple.com/inApps/v1/subscriptions/1000",
}
EXPIRES_AT = datetime(2030, 4, 1, tzinfo=UTC)
GRACE_ENDS_AT = datetime(2030, 4, 17, tzinfo=UTC)
SIGNER = AppleSigner()


def sign_transaction(signer=SIGNER, **overrides):
    payload = {
        "bundleId": "nl.notuur.app",
        "productId": "nl.notuur.app.pro",
        "environment": "Production",
        "originalTransactionId": "1000",
        "transactionId": "1007",
        "expiresDate": int(EXPIRES_AT.timestamp() * 1000),
    }
    return signer.sign_payload(payload | overrides)


def set_status(transport, status, environment="Production", **overrides):
    renewal_info = {
        "environment": environment,
        "gracePeriodExpiresDate": int(GRACE_ENDS_AT.timestamp() * 1000),
    }
    item = {
        "originalTransactionId": "1000",
        "status": status,
        "signedTransactionInfo": sign_transaction(environment=environment),
        "signedRenewalInfo": SIGNER.sign_payload(renewal_info),
    }
    group = {"subscriptionGroupIdentifier": "1", "lastTransactions": [item | overrides]}
    transport.set_response(STATUS_URLS[environment], {"environment": environment, "data": [group]})


@pytest.fixture
def verifier(settings, tmp_path):
    settings.APPLE_PRIVATE_KEY_FILE = tmp_path / "key.p8"
    settings.APPLE_PRIVATE_KEY_FILE.write_text(
        encode_private_key(ec.generate_private_key(ec.SECP256R1()))
    )
    settings.APPLE_ROOT_CERTIFICATES = [tmp_path / "root.cer"]
    settings.APPLE_ROOT_CERTIFICATES[0].write_bytes(SIGNER.root_certificate)
    settings.APPLE_KEY_ID = "KEY1234567"
    settings.APPLE_ISSUER_ID = "issuer"
    settings.APPLE_APP_ID = 1234567890
    return AppleVerifier(enable_online_checks=False)


def test_active_subscription_lasts_until_its_expiry(verifier, transport):
    set_status(transport, 1)

    subscription = verifier.verify_token(sign_transaction())

    assert subscription == Subscription("production", "1000", EXPIRES_AT)


def test_expiry_comes_from_the_store_and_not_from_the_proof(verifier, transport):
    set_status(transport, 1)

    assert verifier.verify_token(sign_transaction(expiresDate=1)).pro_until == EXPIRES_AT


def test_grace_period_lasts_until_its_own_end(verifier, transport):
    set_status(transport, 4)

    assert verifier.verify_token(sign_transaction()).pro_until == GRACE_ENDS_AT


@pytest.mark.parametrize("status", [2, 3, 5], ids=["expired", "billing retry", "refunded"])
def test_status_without_access_grants_nothing(verifier, transport, status):
    set_status(transport, status)

    assert verifier.verify_token(sign_transaction()).pro_until is None


def test_subscription_that_changed_product_grants_nothing(verifier, transport):
    set_status(transport, 1, signedTransactionInfo=sign_transaction(productId="other"))

    assert verifier.verify_token(sign_transaction()).pro_until is None


def test_other_subscription_of_the_customer_is_ignored(verifier, transport):
    set_status(transport, 1, originalTransactionId="2000")

    with pytest.raises(InvalidPurchase):
        verifier.verify_token(sign_transaction())


def test_sandbox_proof_falls_back_to_the_sandbox(verifier, transport):
    set_status(transport, 1, "Sandbox")

    subscription = verifier.verify_token(sign_transaction(environment="Sandbox"))

    assert subscription == Subscription("sandbox", "1000", EXPIRES_AT)


def test_recheck_uses_the_stored_environment(verifier, transport):
    set_status(transport, 1, "Sandbox")

    subscription = verifier.recheck_purchase(Purchase(environment="sandbox", store_id="1000"))

    assert subscription.pro_until == EXPIRES_AT


@pytest.mark.parametrize(
    "token",
    [
        pytest.param(sign_transaction(bundleId="nl.other.app"), id="wrong app"),
        pytest.param(sign_transaction(productId="other"), id="wrong product"),
        pytest.param(sign_transaction(environment="Xcode"), id="Xcode environment"),
        pytest.param(sign_transaction(AppleSigner()), id="untrusted root"),
        pytest.param(jwt.encode({"environment": "Production"}, None, "none"), id="unsigned"),
        pytest.param("not a JWS", id="malformed"),
    ],
)
def test_invalid_proof_is_rejected_without_a_request(verifier, transport, token):
    with pytest.raises(InvalidPurchase):
        verifier.verify_token(token)

    assert transport.requests == []


@pytest.mark.parametrize("field", ["signedTransactionInfo", "signedRenewalInfo"])
def test_response_with_an_untrusted_signature_is_rejected(verifier, transport, field):
    set_status(transport, 1, **{field: sign_transaction(AppleSigner())})

    with pytest.raises(InvalidPurchase):
        verifier.verify_token(sign_transaction())


@pytest.mark.parametrize(
    ("error_code", "expected_error"),
    [
        (4000006, InvalidPurchase),
        (4000008, InvalidPurchase),
        (4040005, InvalidPurchase),
        (4040010, InvalidPurchase),
        (4040006, StoreUnavailable),
        (4290000, StoreUnavailable),
        (5000001, StoreUnavailable),
    ],
)
def test_api_error_is_classified(verifier, transport, error_code, expected_error):
    body = {"errorCode": error_code, "errorMessage": "Error."}
    transport.set_response(STATUS_URLS["Production"], body, status_code=error_code // 10_000)

    with pytest.raises(expected_error):
        verifier.verify_token(sign_transaction())


def test_unreachable_store_is_an_outage(verifier, transport):
    transport.set_response(STATUS_URLS["Production"], requests.ConnectTimeout())

    with pytest.raises(StoreUnavailable):
        verifier.verify_token(sign_transaction())


def test_unreachable_revocation_check_is_an_outage(verifier, monkeypatch):
    def raise_retryable_failure(self, token):
        raise VerificationException(VerificationStatus.RETRYABLE_VERIFICATION_FAILURE)

    monkeypatch.setattr(
        SignedDataVerifier, "verify_and_decode_signed_transaction", raise_retryable_failure
    )

    with pytest.raises(StoreUnavailable):
        verifier.verify_token(sign_transaction())


def test_missing_configuration_is_an_outage(settings):
    settings.APPLE_PRIVATE_KEY_FILE = ""

    with pytest.raises(StoreUnavailable):
        AppleVerifier()
