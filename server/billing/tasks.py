from celery import shared_task

from billing.errors import StoreUnavailable
from billing.models import Purchase
from billing.services import refresh_purchase


@shared_task
def recheck_all_purchases() -> None:
    # Lapsed purchases are included: a recovered payment or a new period reactivates them.
    for purchase_id in Purchase.objects.values_list("pk", flat=True):
        recheck_purchase.delay(purchase_id)


# The delays stay under Redis's one-hour visibility timeout, after which a task is redelivered.
@shared_task(
    autoretry_for=(StoreUnavailable,), retry_backoff=120, retry_backoff_max=1800, max_retries=5
)
def recheck_purchase(purchase_id: int) -> None:
    purchase = Purchase.objects.filter(pk=purchase_id).first()
    if purchase is not None:
        refresh_purchase(purchase)
