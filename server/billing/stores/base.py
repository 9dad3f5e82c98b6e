from dataclasses import dataclass
from datetime import datetime
from functools import cache
from typing import Protocol

from django.conf import settings
from django.utils import timezone
from django.utils.module_loading import import_string

from billing.models import Purchase, StoreEnvironment


@dataclass(frozen=True)
class Subscription:
    """A store's current status of one subscription to Pro."""

    environment: StoreEnvironment
    store_id: str
    # None when the status gives no access.
    pro_until: datetime | None
    replaced_store_id: str | None = None

    @property
    def gives_access(self) -> bool:
        return self.pro_until is not None and self.pro_until > timezone.now()


class Verifier(Protocol):
    """Both methods raise InvalidPurchase or StoreUnavailable, and can block for long."""

    def verify_token(self, token: str) -> Subscription: ...

    def recheck_purchase(self, purchase: Purchase) -> Subscription: ...


@cache
def get_verifier(store: str) -> Verifier:
    """Returns the process's verifier, which caches certificate checks and access tokens."""
    verifier_class: type[Verifier] = import_string(settings.BILLING_VERIFIERS[store])
    return verifier_class()
