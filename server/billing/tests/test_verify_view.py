from functools import partial

import pytest

from accounts.models import Account
from billing.errors import InvalidPurchase, StoreUnavailable
from billing.models import Purchase
from billing.services import VERIFICATIONS_PER_ACCOUNT
from billing.tests.helpers import FAR_FUTURE, FUTURE, create_purchase, get_pro_until, post_proof
from config.tests.helpers import create_client, get_error, run_concurrently


def test_active_purchase_grants_pro(store, free_client):
    store.set_status("token", FUTURE)

    body = post_proof(free_client, "token").json()

    assert (body["isPro"], body["proUntil"]) == (True, "2090-01-01T00:00:00.000Z")


def test_purchase_without_access_grants_nothing(store, free_client):
    store.set_status("token", None)

    body = post_proof(free_client, "token").json()

    assert (body["isPro"], body["proUntil"]) == (False, None)


def test_refund_ends_pro(store, free_account, free_client):
    create_purchase(free_account, "token", FUTURE)
    store.set_status("token", None)

    assert post_proof(free_client, "token").json()["isPro"] is False


def test_pro_lasts_until_the_latest_purchase_ends(store, free_account, free_client):
    create_purchase(free_account, "long", FAR_FUTURE)
    store.set_status("short", FUTURE)

    post_proof(free_client, "short")

    assert get_pro_until(free_account) == FAR_FUTURE


def test_invalid_purchase_stores_nothing(store, free_client):
    store.set_error("token", InvalidPurchase())

    assert get_error(post_proof(free_client, "token")) == (422, "invalid_purchase")
    assert not Purchase.objects.exists()


def test_outage_changes_nothing(store, free_account, free_client):
    create_purchase(free_account, "token", FUTURE)
    store.set_error("token", StoreUnavailable())

    assert get_error(post_proof(free_client, "token")) == (503, "store_unavailable")
    assert get_pro_until(free_account) == FUTURE


def test_sign_in_is_required(anonymous_client):
    assert post_proof(anonymous_client, "token").status_code == 401


@pytest.mark.parametrize(
    ("token", "fields"),
    [("", {}), ("a\0b", {}), pytest.param("a" * 20_001, {}, id="long"), ("a", {"store": "other"})],
)
def test_malformed_request_is_rejected(free_client, token, fields):
    assert post_proof(free_client, token, **fields).status_code == 400


def test_failed_verifications_count_towards_the_rate_limit(store, free_client):
    store.set_error("token", InvalidPurchase())
    for _ in range(VERIFICATIONS_PER_ACCOUNT.max_count):
        post_proof(free_client, "token")

    assert get_error(post_proof(free_client, "token")) == (429, "throttled")


def test_linked_purchase_stops_granting_pro(store, free_account, pro_client):
    create_purchase(free_account, "old", FUTURE)
    store.set_status("new", FUTURE, replaced_store_id="old")

    post_proof(pro_client, "new")

    assert get_pro_until(free_account) is None


def test_linked_token_is_rejected_although_it_looks_active(store, free_client, pro_client):
    store.set_status("new", FUTURE, replaced_store_id="old")
    store.set_status("old", FUTURE)
    post_proof(pro_client, "new")

    assert get_error(post_proof(free_client, "old")) == (422, "invalid_purchase")


def test_store_is_called_outside_any_transaction(transactional_db, store, free_client):
    store.set_status("token", FUTURE)

    post_proof(free_client, "token")

    assert (store.call_count, store.was_called_in_transaction) == (1, False)


def test_concurrent_claims_grant_pro_to_one_account(transactional_db, store):
    store.set_status("token", FUTURE)
    accounts = [Account.objects.create(email=f"{index}@example.com") for index in range(5)]

    responses = run_concurrently(
        [partial(post_proof, create_client(account), "token") for account in accounts]
    )

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409, 409]
    assert Account.objects.filter(pro_until=FUTURE).count() == 1
