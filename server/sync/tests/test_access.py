from datetime import timedelta

import pytest

from config.tests.helpers import get_error
from sync.tests.factories import LATER, build_client, build_image, build_invoice, change_item
from sync.tests.helpers import get_logo_url, get_outcomes, pull, pull_records, push, upload_logo

PRO_ENDPOINTS = [
    ("POST", "/sync/push"),
    ("GET", "/sync/pull"),
    ("PUT", get_logo_url(b"")),
    ("GET", get_logo_url(b"")),
]


@pytest.mark.parametrize(("method", "url"), PRO_ENDPOINTS)
def test_needs_a_token(anonymous_client, method, url):
    assert get_error(anonymous_client.generic(method, url)) == (401, "not_authenticated")


@pytest.mark.parametrize(("method", "url"), PRO_ENDPOINTS)
def test_needs_pro(free_client, method, url):
    assert get_error(free_client.generic(method, url)) == (403, "pro_required")


def test_lapsed_pro_is_a_403_and_keeps_the_records(pro_account, pro_client, clock):
    push(pro_client, build_client())

    clock.shift(timedelta(days=31))

    assert get_error(pull(pro_client)) == (403, "pro_required")
    assert pro_account.records.count() == 1


def test_account_cannot_read_the_records_of_another(pro_client, other_pro_client):
    push(other_pro_client, build_invoice())

    page = pull(pro_client).json()

    assert (page["records"], page["counters"], page["checkpoint"]) == ([], [], None)


def test_account_cannot_change_the_record_of_another(pro_client, other_pro_client):
    client = build_client()
    push(other_pro_client, client)

    push(pro_client, change_item(client, name="Anders", updatedAt=LATER))

    assert pull_records(other_pro_client) == [client]


def test_accounts_number_their_invoices_independently(pro_client, other_pro_client):
    push(other_pro_client, build_invoice(1))

    assert get_outcomes(push(pro_client, build_invoice(1))) == ["accepted"]


def test_checkpoint_of_another_account_is_unknown(pro_client, other_pro_client):
    checkpoint = push(other_pro_client, build_client()).json()["checkpoint"]

    assert pull(pro_client, checkpoint=checkpoint).status_code == 410


def test_account_cannot_download_the_logo_of_another(pro_client, other_pro_client):
    upload_logo(other_pro_client, build_image())

    assert pro_client.get(get_logo_url(build_image())).status_code == 404
