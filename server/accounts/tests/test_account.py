from datetime import UTC, datetime

from django.apps import apps

from accounts.models import RateLimitCounter
from accounts.tests.helpers import request_code
from config.tests.helpers import create_client, get_error
from sync.tests.factories import build_client, build_image, build_invoice
from sync.tests.helpers import pull_records, push, upload_logo


def test_account_reports_pro_until_in_the_app_timestamp_format(pro_account, pro_client):
    pro_account.pro_until = datetime(2099, 1, 2, 3, 4, 5, 678901, tzinfo=UTC)
    pro_account.save()

    account = pro_client.get("/account").json()

    assert (account["isPro"], account["proUntil"]) == (True, "2099-01-02T03:04:05.678Z")


def test_deletion_needs_no_pro(free_client):
    assert free_client.delete("/account").status_code == 204


def test_nothing_of_a_deleted_account_remains(
    transactional_db, pro_account, pro_client, media_root
):
    push(pro_client, build_client(), build_invoice())
    upload_logo(pro_client, build_image())
    request_code(pro_client, pro_account.email)

    pro_client.delete("/account")

    models_with_rows = [
        model
        for app_label in ["accounts", "billing", "sync"]
        for model in apps.get_app_config(app_label).get_models()
        if model.objects.exists()
    ]
    # Rate limit counters hold only an HMAC, and expire.
    assert models_with_rows == [RateLimitCounter]
    assert list((media_root / "logos").iterdir()) == []


def test_other_device_gets_a_401_after_deletion(pro_account, pro_client):
    tablet = create_client(pro_account)

    pro_client.delete("/account")

    assert get_error(tablet.get("/sync/pull")) == (401, "invalid_token")


def test_deletion_leaves_other_accounts_alone(pro_client, other_pro_client):
    client = build_client()
    push(pro_client, client)
    push(other_pro_client, client)

    pro_client.delete("/account")

    assert pull_records(other_pro_client) == [client]
