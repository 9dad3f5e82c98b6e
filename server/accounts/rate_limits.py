"""Fixed-window rate limits, counted under row locks so that all processes share them."""

from dataclasses import dataclass
from datetime import timedelta

from django.db import transaction
from django.utils import timezone
from django.utils.crypto import salted_hmac
from rest_framework.exceptions import Throttled

from accounts.models import RateLimitCounter


@dataclass(frozen=True)
class RateLimit:
    """Allows `max_count` uses per subject in a `window` that starts at the first use."""

    name: str
    max_count: int
    window: timedelta

    @transaction.atomic
    def consume(self, subject: str) -> None:
        """Counts one use, or raises Throttled (429). An outer rollback undoes the count."""
        counter = self.check_and_lock(subject)
        counter.count += 1
        counter.save()

    def try_consume(self, subject: str) -> bool:
        """Like `consume`, but returns False instead of raising."""
        try:
            self.consume(subject)
        except Throttled:
            return False
        return True

    def check_and_lock(self, subject: str) -> RateLimitCounter:
        """Raises Throttled at the limit. The lock lasts until the caller's transaction ends."""
        now = timezone.now()
        key = salted_hmac(f"rate-limit:{self.name}", subject, algorithm="sha256").hexdigest()
        counter, _ = RateLimitCounter.objects.select_for_update().get_or_create(
            key=key, defaults={"expires_at": now + self.window}
        )
        if counter.expires_at <= now:
            counter.count = 0
            counter.expires_at = now + self.window
        if counter.count >= self.max_count:
            raise Throttled(wait=(counter.expires_at - now).total_seconds())
        return counter
