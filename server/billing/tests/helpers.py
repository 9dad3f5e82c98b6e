from datetime import UTC, datetime, timedelta

from django.db import connection
from django.utils import timezone

from billing.models import Purchase
from billing.services import update_pro_until
from billing.stores.base import Subscription

PAST = datetime(2020, 1, 1, tzinfo=UTC)
FUTURE = datetime(2090, 1, 1, tzinfo=UTC)
FAR_FUTURE = datetime(2095, 1, 1, tzinfo=UTC)


class StubVerifier:
    """Returns preset statuses, with the token as the store id."""

    def __init__(self):
        self.results = {}
        self.call_count = 0
        self.was_called_in_transaction = False

    def set_status(self, token, pro_until, replaced_store_id=None):
        self.results[token] = Subscription("production", token, pro_until, replaced_store_id)

    def set_error(self, token, error):
        self.results[token] = error

    def verify_token(self, token):
        self.call_count += 1
        self.was_called_in_transaction |= connection.in_atomic_block
        if isinstance(self.results[token], Exception):
            raise self.results[token]
        return self.results[token]

    def recheck_purchase(self, purchase):
        return self.verify_token(purchase.store_id)


def create_purchase(account, token, pro_until, checked_at=None):
    purchase = Purchase.objects.create(
        account=account,
        store="google",
        environment="production",
        store_id=token,
        pro_until=pro_until,
        checked_at=checked_at or timezone.now() - timedelta(days=1),
    )
    update_pro_until(account)
    return purchase


def post_proof(client, token, **fields):
    return client.post("/billing/verify", {"store": "google", "token": token} | fields)


def get_pro_until(account):
    account.refresh_from_db()
    return account.pro_until
