from datetime import timedelta

import jwt
import pytest
from rest_framework_simplejwt.tokens import AccessToken

from accounts.models import DeviceSession, RateLimitCounter, SignInCode
from accounts.sessions import create_session
from accounts.tasks import delete_expired_rows
from accounts.tests.helpers import request_code
from config.tests.helpers import create_client, create_token_client, get_error


def test_missing_token_is_a_401(anonymous_client):
    assert get_error(anonymous_client.get("/account")) == (401, "not_authenticated")


@pytest.mark.parametrize("token", ["", "abc", "a.b.c", "é"])
def test_malformed_token_is_a_401(db, token):
    assert get_error(create_token_client(token).get("/account")) == (401, "invalid_token")


def test_token_signed_with_another_key_is_a_401(free_account):
    claims = AccessToken.for_user(free_account).payload
    token = jwt.encode(claims | {"sid": str(create_session(free_account).id)}, "k" * 64, "HS256")

    assert create_token_client(token).get("/account").status_code == 401


@pytest.mark.parametrize(("age_days", "expected_status"), [(89, 200), (91, 401)])
def test_token_lives_90_days(free_client, clock, age_days, expected_status):
    clock.shift(timedelta(days=age_days))

    assert free_client.get("/account").status_code == expected_status


def test_renewed_token_outlives_the_first(free_client, clock):
    clock.shift(timedelta(days=80))
    token = free_client.post("/auth/renew").json()["token"]

    clock.shift(timedelta(days=80))
    delete_expired_rows()

    assert create_token_client(token).get("/account").status_code == 200


def test_old_token_survives_a_renewal(free_client):
    free_client.post("/auth/renew")

    assert free_client.get("/account").status_code == 200


def test_sign_out_revokes_every_token_of_the_device(free_client):
    renewed_client = create_token_client(free_client.post("/auth/renew").json()["token"])

    assert free_client.post("/auth/sign-out").status_code == 204

    assert free_client.get("/account").status_code == 401
    assert renewed_client.get("/account").status_code == 401


def test_sign_out_leaves_other_devices_signed_in(free_account, free_client):
    tablet = create_client(free_account)

    free_client.post("/auth/sign-out")

    assert tablet.get("/account").status_code == 200


def test_cleanup_deletes_expired_rows(free_client, clock):
    request_code(free_client)
    clock.shift(timedelta(days=91))

    delete_expired_rows()

    assert not SignInCode.objects.exists()
    assert not RateLimitCounter.objects.exists()
    assert not DeviceSession.objects.exists()


def test_cleanup_keeps_live_rows(free_client):
    request_code(free_client)

    delete_expired_rows()

    assert SignInCode.objects.exists()
    assert RateLimitCounter.objects.exists()
    assert DeviceSession.objects.exists()
