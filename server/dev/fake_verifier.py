"""Accepts the unsigned proofs of the app's fake store (dev/fake-billing.ts)."""

import re
from datetime import datetime

from billing.errors import InvalidPurchase, StoreUnavailable
from billing.models import Purchase, StoreEnvironment
from billing.stores.base import Subscription

TOKEN_PATTERN = re.compile(r"fake/(?P<purchase_id>[\w-]{1,100})/(?P<expires_at>[\d:.T-]+Z)")
# A purchase with this id simulates an outage between the server and the store.
UNREACHABLE_PURCHASE_ID = "unreachable"


class FakeVerifier:
    def verify_token(self, token: str) -> Subscription:
        match = TOKEN_PATTERN.fullmatch(token)
        if match is None:
            raise InvalidPurchase
        try:
            expires_at = datetime.fromisoformat(match["expires_at"])
        except ValueError:
            raise InvalidPurchase from None
        return build_subscription(match["purchase_id"], expires_at)

    def recheck_purchase(self, purchase: Purchase) -> Subscription:
        """The fake store never renews, so the status is that of the last proof."""
        return build_subscription(purchase.store_id, purchase.pro_until)


def build_subscription(purchase_id: str, pro_until: datetime | None) -> Subscription:
    if purchase_id == UNREACHABLE_PURCHASE_ID:
        raise StoreUnavailable
    return Subscription(StoreEnvironment.SANDBOX, purchase_id, pro_until)
