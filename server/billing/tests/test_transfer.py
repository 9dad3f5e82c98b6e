import pytest

from accounts.models import Account
from billing.models import Purchase
from billing.services import TRANSFERS_PER_PURCHASE
from billing.tests.helpers import FUTURE, create_purchase, get_pro_until, post_proof
from config.tests.helpers import create_client, get_error


@pytest.fixture
def owner(db, store):
    account = Account.objects.create(email="owner@example.com")
    create_purchase(account, "token", FUTURE)
    store.set_status("token", FUTURE)
    return account


def test_purchase_of_another_account_is_a_conflict(owner, free_client):
    assert get_error(post_proof(free_client, "token")) == (409, "purchase_in_use")
    assert get_pro_until(owner) == FUTURE


def test_confirmed_transfer_moves_pro(owner, free_account, free_client):
    post_proof(free_client, "token", confirmTransfer=True)

    assert (get_pro_until(owner), get_pro_until(free_account)) == (None, FUTURE)


def test_lapsed_purchase_of_another_account_is_no_conflict(store, owner, free_client):
    store.set_status("token", None)

    assert post_proof(free_client, "token").json()["isPro"] is False
    assert Purchase.objects.get().account == owner


def test_transfers_are_rate_limited_per_purchase(owner, free_client):
    for index in range(TRANSFERS_PER_PURCHASE.max_count):
        client = create_client(Account.objects.create(email=f"{index}@example.com"))
        post_proof(client, "token", confirmTransfer=True)

    assert get_error(post_proof(free_client, "token", confirmTransfer=True)) == (429, "throttled")


def test_restore_by_the_owner_is_not_a_transfer(owner):
    client = create_client(owner)
    for _ in range(TRANSFERS_PER_PURCHASE.max_count):
        post_proof(client, "token", confirmTransfer=True)

    assert post_proof(client, "token", confirmTransfer=True).status_code == 200


def test_account_deletion_releases_the_purchase(owner, free_client):
    create_client(owner).delete("/account")

    assert post_proof(free_client, "token").json()["isPro"] is True
