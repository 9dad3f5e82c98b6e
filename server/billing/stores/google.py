import logging
import re
from datetime import datetime
from typing import NotRequired, TypedDict
from urllib.parse import quote

import requests
from django.conf import settings
from google.auth.exceptions import GoogleAuthError
from google.auth.transport.requests import AuthorizedSession
from google.oauth2.service_account import Credentials

from billing.errors import InvalidPurchase, StoreUnavailable
from billing.models import Purchase, StoreEnvironment
from billing.stores.base import Subscription

logger = logging.getLogger(__name__)

API_URL = "https://androidpublisher.googleapis.com/androidpublisher/v3"
OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
TIMEOUT_SECONDS = 10
# Printable ASCII, short enough for the unique index on `Purchase.store_id`.
TOKEN_PATTERN = re.compile(r"[!-~]{1,2000}")
INVALID_PURCHASE_STATUS_CODES = {400, 404, 410}
# CANCELED means that the subscription will not renew; the paid period still runs.
ACCESS_STATES = {
    "SUBSCRIPTION_STATE_ACTIVE",
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
    "SUBSCRIPTION_STATE_CANCELED",
}
UNPAID_STATES = {"SUBSCRIPTION_STATE_PENDING", "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED"}


class LineItem(TypedDict):
    productId: str
    expiryTime: NotRequired[str]


class SubscriptionPurchaseV2(TypedDict):
    subscriptionState: str
    lineItems: NotRequired[list[LineItem]]
    linkedPurchaseToken: NotRequired[str]
    testPurchase: NotRequired[object]


class GoogleVerifier:
    def __init__(self) -> None:
        if not settings.GOOGLE_SERVICE_ACCOUNT_FILE:
            logger.error("Google purchases cannot be verified without GOOGLE_SERVICE_ACCOUNT_FILE")
            raise StoreUnavailable
        self.credentials = Credentials.from_service_account_file(
            settings.GOOGLE_SERVICE_ACCOUNT_FILE, scopes=[OAUTH_SCOPE]
        )

    def verify_token(self, token: str) -> Subscription:
        # Quoting leaves dots alone, and ".." as a path segment would change the URL.
        if not TOKEN_PATTERN.fullmatch(token) or not token.strip("."):
            raise InvalidPurchase
        return parse_subscription(token, self._fetch_purchase(token))

    def recheck_purchase(self, purchase: Purchase) -> Subscription:
        return self.verify_token(purchase.store_id)

    def _fetch_purchase(self, token: str) -> SubscriptionPurchaseV2:
        url = (
            f"{API_URL}/applications/{settings.BILLING_APP_ID}"
            f"/purchases/subscriptionsv2/tokens/{quote(token, safe='')}"
        )
        try:
            with AuthorizedSession(self.credentials) as session:
                response = session.get(url, timeout=TIMEOUT_SECONDS)
            if response.status_code == 200:
                purchase: SubscriptionPurchaseV2 = response.json()
                return purchase
        except (GoogleAuthError, requests.RequestException) as error:
            # The exception's message holds the URL, and with it the token.
            logger.warning("The request to Google failed with %s", type(error).__name__)
            raise StoreUnavailable from None
        if response.status_code in INVALID_PURCHASE_STATUS_CODES:
            raise InvalidPurchase
        logger.warning("Google returned HTTP %s", response.status_code)
        raise StoreUnavailable


def parse_subscription(token: str, purchase: SubscriptionPurchaseV2) -> Subscription:
    items_by_product = {item["productId"]: item for item in purchase.get("lineItems", [])}
    item = items_by_product.get(settings.BILLING_PRODUCT_ID)
    if item is None:
        raise InvalidPurchase
    state = purchase["subscriptionState"]
    has_access = state in ACCESS_STATES and "expiryTime" in item
    is_test = "testPurchase" in purchase
    return Subscription(
        environment=StoreEnvironment.SANDBOX if is_test else StoreEnvironment.PRODUCTION,
        store_id=token,
        pro_until=datetime.fromisoformat(item["expiryTime"]) if has_access else None,
        # Until its replacement is paid, the linked purchase stays in force.
        replaced_store_id=None if state in UNPAID_STATES else purchase.get("linkedPurchaseToken"),
    )
