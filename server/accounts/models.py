import uuid

from django.contrib.auth.base_user import AbstractBaseUser
from django.db import models
from django.db.models.functions import Lower
from django.utils import timezone


class Account(AbstractBaseUser):
    """One freelancer. Sign-in is by mailed code, so the inherited password stays empty."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    email = models.EmailField(unique=True)
    # Only the billing app writes this field.
    pro_until = models.DateTimeField(null=True, blank=True)
    created_at = models.DateTimeField(auto_now_add=True)

    USERNAME_FIELD = "email"

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=models.Q(email=Lower("email")), name="account_email_is_lower_case"
            ),
        ]

    def __str__(self) -> str:
        return str(self.id)

    @property
    def is_pro(self) -> bool:
        return self.pro_until is not None and self.pro_until > timezone.now()


class DeviceSession(models.Model):
    """A signed-in device. Deleting the row revokes every token issued for it."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    account = models.ForeignKey(Account, on_delete=models.CASCADE, related_name="sessions")
    expires_at = models.DateTimeField(db_index=True)

    def __str__(self) -> str:
        return str(self.id)


class SignInCode(models.Model):
    """The one live code of an address, which need not have an account yet."""

    email = models.EmailField(primary_key=True)
    code_hmac = models.CharField(max_length=64)
    failed_attempt_count = models.PositiveSmallIntegerField(default=0)
    expires_at = models.DateTimeField(db_index=True)

    def __str__(self) -> str:
        return f"Sign-in code expiring at {self.expires_at}"


class RateLimitCounter(models.Model):
    """The usage of one rate limit by one subject. `key` is an HMAC, so it identifies nobody."""

    key = models.CharField(primary_key=True, max_length=64)
    count = models.PositiveIntegerField(default=0)
    expires_at = models.DateTimeField(db_index=True)

    def __str__(self) -> str:
        return self.key
