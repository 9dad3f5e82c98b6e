"""Keeps `Account.pro_until` equal to the latest `pro_until` of the account's purchases.

A store call can take 30 seconds, so each function asks the store first and locks afterwards.
"""

from datetime import datetime, timedelta
from uuid import UUID

from django.db import connection, transaction
from django.db.models import F, Max, Q
from django.utils import timezone

from accounts.models import Account
from accounts.rate_limits import RateLimit
from accounts.sessions import InvalidToken
from billing.errors import InvalidPurchase, PurchaseInUse, StoreUnavailable
from billing.models import Purchase, RetiredPurchase, hash_store_id
from billing.stores.base import Subscription, get_verifier

STATUS_MAX_AGE = timedelta(minutes=5)
VERIFICATIONS_PER_ACCOUNT = RateLimit("billing-verify", 30, timedelta(hours=1))
RECHECKS_PER_ACCOUNT = RateLimit("billing-recheck", 5, STATUS_MAX_AGE)
TRANSFERS_PER_PURCHASE = RateLimit("billing-transfer", 3, timedelta(days=30))


def verify_purchase(account: Account, store: str, token: str, *, confirm_transfer: bool) -> None:
    """Links the purchase behind `token` to `account`, with the store's current status."""
    VERIFICATIONS_PER_ACCOUNT.consume(str(account.pk))
    checked_at = timezone.now()
    release_connection()
    subscription = get_verifier(store).verify_token(token)
    save_subscription(account, store, subscription, checked_at, confirm_transfer=confirm_transfer)
    reload_pro_until(account)


@transaction.atomic
def save_subscription(
    account: Account,
    store: str,
    subscription: Subscription,
    checked_at: datetime,
    *,
    confirm_transfer: bool,
) -> None:
    purchases = Purchase.objects.filter(store=store, environment=subscription.environment)
    store_ids = [subscription.store_id, subscription.replaced_store_id]
    owner_ids = purchases.filter(store_id__in=store_ids).values_list("account_id", flat=True)
    accounts = lock_accounts([account.pk, *owner_ids])
    if account not in accounts:
        raise InvalidToken
    if RetiredPurchase.objects.filter(digest=hash_store_id(subscription.store_id)).exists():
        raise InvalidPurchase

    purchase, _ = Purchase.objects.get_or_create(
        store=store,
        environment=subscription.environment,
        store_id=subscription.store_id,
        defaults={"account": account, "checked_at": checked_at},
    )
    if purchase.account not in accounts:
        # A concurrent request linked the purchase after `owner_ids` was read.
        raise PurchaseInUse
    # A lapsed purchase stays with its owner: it has nothing to offer this account.
    if purchase.account != account and subscription.gives_access:
        transfer_purchase(purchase, account, is_confirmed=confirm_transfer)
    save_status(purchase, subscription.pro_until, checked_at)

    if subscription.replaced_store_id:
        RetiredPurchase.objects.get_or_create(digest=hash_store_id(subscription.replaced_store_id))
        purchases.filter(store_id=subscription.replaced_store_id, account__in=accounts).delete()
    for locked_account in accounts:
        update_pro_until(locked_account)


def transfer_purchase(purchase: Purchase, account: Account, *, is_confirmed: bool) -> None:
    if not is_confirmed:
        raise PurchaseInUse
    TRANSFERS_PER_PURCHASE.consume(f"{purchase.store}:{purchase.environment}:{purchase.store_id}")
    purchase.account = account
    purchase.save(update_fields=["account"])


def refresh_purchase(purchase: Purchase) -> None:
    """Stores the purchase's current status. An outage raises and changes nothing."""
    checked_at = timezone.now()
    release_connection()
    try:
        pro_until = get_verifier(purchase.store).recheck_purchase(purchase).pro_until
    except InvalidPurchase:
        pro_until = None
    with transaction.atomic():
        for account in lock_accounts([purchase.account_id]):
            save_status(purchase, pro_until, checked_at)
            update_pro_until(account)


def refresh_lapsed_account(account: Account) -> None:
    """Looks for a renewal. Raises StoreUnavailable if a lapse could not be confirmed."""
    is_old = Q(checked_at__lt=timezone.now() - STATUS_MAX_AGE)
    was_active_when_checked = Q(checked_at__lt=F("pro_until"))
    stale_purchases = list(account.purchases.filter(is_old | was_active_when_checked))
    if not stale_purchases:
        return
    # A successful check leaves no stale purchase, so only an outage reaches this limit.
    if not RECHECKS_PER_ACCOUNT.try_consume(str(account.pk)):
        raise StoreUnavailable

    has_outage = False
    for purchase in stale_purchases:
        try:
            refresh_purchase(purchase)
        except StoreUnavailable:
            has_outage = True
    reload_pro_until(account)
    if has_outage and not account.is_pro:
        raise StoreUnavailable


def save_status(purchase: Purchase, pro_until: datetime | None, checked_at: datetime) -> None:
    """Skips the write if a later check or a transfer overtook this one."""
    Purchase.objects.filter(
        pk=purchase.pk, account=purchase.account_id, checked_at__lte=checked_at
    ).update(pro_until=pro_until, checked_at=checked_at)


def update_pro_until(account: Account) -> None:
    account.pro_until = account.purchases.aggregate(latest=Max("pro_until"))["latest"]
    account.save(update_fields=["pro_until"])


def reload_pro_until(account: Account) -> None:
    try:
        account.refresh_from_db(fields=["pro_until"])
    except Account.DoesNotExist as error:
        raise InvalidToken from error


def lock_accounts(account_ids: list[UUID]) -> list[Account]:
    """Locks in primary key order, so that two opposite transfers cannot deadlock."""
    return list(Account.objects.select_for_update().filter(pk__in=account_ids).order_by("pk"))


def release_connection() -> None:
    """Returns the connection to the pool, which calls to a slow store would otherwise exhaust."""
    if not connection.in_atomic_block:
        connection.close()
