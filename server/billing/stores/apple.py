import logging
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, datetime
from pathlib import Path

import requests
from appstoreserverlibrary.api_client import APIError, APIException, AppStoreServerAPIClient
from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.models.LastTransactionsItem import LastTransactionsItem
from appstoreserverlibrary.models.Status import Status
from appstoreserverlibrary.signed_data_verifier import (
    SignedDataVerifier,
    VerificationException,
    VerificationStatus,
)
from django.conf import settings

from billing.errors import InvalidPurchase, StoreUnavailable
from billing.models import Purchase, StoreEnvironment
from billing.stores.base import Subscription

logger = logging.getLogger(__name__)

# The library's Xcode and local-testing environments skip the signature check, so they are absent.
APPLE_ENVIRONMENTS = {
    StoreEnvironment.PRODUCTION: Environment.PRODUCTION,
    StoreEnvironment.SANDBOX: Environment.SANDBOX,
}
REQUIRED_SETTINGS = [
    "APPLE_APP_ID",
    "APPLE_ISSUER_ID",
    "APPLE_KEY_ID",
    "APPLE_PRIVATE_KEY_FILE",
    "APPLE_ROOT_CERTIFICATES",
]
INVALID_PURCHASE_ERRORS = {
    APIError.INVALID_TRANSACTION_ID,
    APIError.INVALID_ORIGINAL_TRANSACTION_ID,
    APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
    APIError.TRANSACTION_ID_NOT_FOUND,
}


@contextmanager
def translate_errors() -> Iterator[None]:
    try:
        yield
    except VerificationException as error:
        if error.status != VerificationStatus.RETRYABLE_VERIFICATION_FAILURE:
            raise InvalidPurchase from None
        logger.warning("Apple's certificate revocation check did not respond")
        raise StoreUnavailable from None
    except APIException as error:
        if error.api_error in INVALID_PURCHASE_ERRORS:
            raise InvalidPurchase from None
        logger.warning("Apple returned HTTP %s (%s)", error.http_status_code, error.raw_api_error)
        raise StoreUnavailable from None
    except requests.RequestException as error:
        # The exception's message holds the URL, and with it the transaction id.
        logger.warning("The request to Apple failed with %s", type(error).__name__)
        raise StoreUnavailable from None


class AppleVerifier:
    def __init__(self, *, enable_online_checks: bool = True) -> None:
        if missing_names := [name for name in REQUIRED_SETTINGS if not getattr(settings, name)]:
            logger.error("Apple purchases cannot be verified without %s", ", ".join(missing_names))
            raise StoreUnavailable
        private_key = Path(settings.APPLE_PRIVATE_KEY_FILE).read_bytes()
        root_certificates = [Path(path).read_bytes() for path in settings.APPLE_ROOT_CERTIFICATES]
        self.decoders = {
            environment: SignedDataVerifier(
                root_certificates,
                enable_online_checks,
                apple_environment,
                settings.BILLING_APP_ID,
                settings.APPLE_APP_ID,
            )
            for environment, apple_environment in APPLE_ENVIRONMENTS.items()
        }
        self.clients = {
            environment: AppStoreServerAPIClient(
                private_key,
                settings.APPLE_KEY_ID,
                settings.APPLE_ISSUER_ID,
                settings.BILLING_APP_ID,
                apple_environment,
            )
            for environment, apple_environment in APPLE_ENVIRONMENTS.items()
        }

    def verify_token(self, token: str) -> Subscription:
        with translate_errors():
            try:
                return self._verify_transaction(StoreEnvironment.PRODUCTION, token)
            except VerificationException as error:
                if error.status != VerificationStatus.INVALID_ENVIRONMENT:
                    raise
                # App Review buys in the sandbox, against the production server.
                return self._verify_transaction(StoreEnvironment.SANDBOX, token)

    def recheck_purchase(self, purchase: Purchase) -> Subscription:
        environment = StoreEnvironment(purchase.environment)
        with translate_errors():
            return self._fetch_subscription(environment, purchase.store_id)

    def _verify_transaction(self, environment: StoreEnvironment, token: str) -> Subscription:
        # An expired or refunded transaction is validly signed too: it only identifies the purchase.
        transaction = self.decoders[environment].verify_and_decode_signed_transaction(token)
        store_id = transaction.originalTransactionId
        if transaction.productId != settings.BILLING_PRODUCT_ID or store_id is None:
            raise InvalidPurchase
        return self._fetch_subscription(environment, store_id)

    def _fetch_subscription(self, environment: StoreEnvironment, store_id: str) -> Subscription:
        # The response lists all of the customer's subscriptions in this app.
        response = self.clients[environment].get_all_subscription_statuses(store_id)
        for group in response.data or []:
            for item in group.lastTransactions or []:
                if item.originalTransactionId == store_id:
                    pro_until = self._decode_pro_until(environment, item)
                    return Subscription(environment, store_id, pro_until)
        raise InvalidPurchase

    def _decode_pro_until(
        self, environment: StoreEnvironment, item: LastTransactionsItem
    ) -> datetime | None:
        decoder = self.decoders[environment]
        transaction = decoder.verify_and_decode_signed_transaction(item.signedTransactionInfo or "")
        renewal_info = decoder.verify_and_decode_renewal_info(item.signedRenewalInfo or "")
        if transaction.productId != settings.BILLING_PRODUCT_ID:
            return None
        if item.status == Status.ACTIVE:
            return parse_milliseconds(transaction.expiresDate)
        if item.status == Status.BILLING_GRACE_PERIOD:
            return parse_milliseconds(renewal_info.gracePeriodExpiresDate)
        return None


def parse_milliseconds(milliseconds: int | None) -> datetime | None:
    return None if milliseconds is None else datetime.fromtimestamp(milliseconds / 1000, UTC)
