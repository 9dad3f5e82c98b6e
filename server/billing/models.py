import hashlib

from django.conf import settings
from django.db import models


class Store(models.TextChoices):
    APPLE = "apple"
    GOOGLE = "google"


class StoreEnvironment(models.TextChoices):
    PRODUCTION = "production"
    SANDBOX = "sandbox"


class Purchase(models.Model):
    """A store subscription. It belongs to one account, and deleting that account releases it."""

    account = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="purchases"
    )
    store = models.CharField(max_length=16, choices=Store)
    environment = models.CharField(max_length=16, choices=StoreEnvironment)
    # Apple's original transaction id or Google's purchase token.
    store_id = models.TextField()
    pro_until = models.DateTimeField(null=True)
    # When the store request that returned `pro_until` was sent.
    checked_at = models.DateTimeField()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["store", "environment", "store_id"], name="unique_store_purchase"
            )
        ]

    def __str__(self) -> str:
        return f"{self.store} purchase {self.pk}"


class RetiredPurchase(models.Model):
    """A Google purchase that a later one replaced, and that Google can still report as active.

    The row has to outlive the account, so it holds only a digest of the purchase token.
    """

    digest = models.CharField(max_length=64, primary_key=True)

    def __str__(self) -> str:
        return self.digest


def hash_store_id(store_id: str) -> str:
    return hashlib.sha256(store_id.encode()).hexdigest()
