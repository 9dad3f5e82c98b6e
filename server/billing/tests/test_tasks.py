from billing.errors import InvalidPurchase, StoreUnavailable
from billing.tasks import recheck_all_purchases, recheck_purchase
from billing.tests.helpers import FAR_FUTURE, FUTURE, create_purchase, get_pro_until


def test_daily_recheck_is_scheduled(settings):
    assert recheck_all_purchases.name in [
        entry["task"] for entry in settings.CELERY_BEAT_SCHEDULE.values()
    ]


def test_renewal_extends_pro(store, free_account):
    create_purchase(free_account, "token", FUTURE)
    store.set_status("token", FAR_FUTURE)

    recheck_all_purchases()

    assert get_pro_until(free_account) == FAR_FUTURE


def test_refund_ends_pro(store, free_account):
    create_purchase(free_account, "token", FUTURE)
    store.set_status("token", None)

    recheck_all_purchases()

    assert get_pro_until(free_account) is None


def test_purchase_that_the_store_no_longer_knows_ends_pro(store, free_account):
    create_purchase(free_account, "token", FUTURE)
    store.set_error("token", InvalidPurchase())

    recheck_all_purchases()

    assert get_pro_until(free_account) is None


def test_outage_keeps_pro(store, free_account):
    create_purchase(free_account, "token", FUTURE)
    store.set_error("token", StoreUnavailable())

    recheck_all_purchases()

    assert get_pro_until(free_account) == FUTURE


def test_outage_is_retried(store, free_account):
    purchase = create_purchase(free_account, "token", FUTURE)
    store.set_error("token", StoreUnavailable())

    recheck_purchase.delay(purchase.pk)

    assert store.call_count == 1 + recheck_purchase.max_retries


def test_status_does_not_overwrite_a_later_check(store, free_account):
    create_purchase(free_account, "token", None, checked_at=FUTURE)
    store.set_status("token", FAR_FUTURE)

    recheck_all_purchases()

    assert get_pro_until(free_account) is None


def test_deleted_purchase_is_skipped(db, store):
    recheck_purchase(1)

    assert store.call_count == 0
