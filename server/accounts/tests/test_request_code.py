import re
from datetime import timedelta
from smtplib import SMTPServerDisconnected
from unittest.mock import patch

import pytest
from django.core import mail
from kombu.exceptions import OperationalError

from accounts.models import Account, SignInCode
from accounts.sign_in import MAILS_PER_IP
from accounts.tests.helpers import EMAIL, receive_code, request_code
from config.tests.helpers import get_error


def test_mails_a_six_digit_code_in_dutch(anonymous_client):
    response = request_code(anonymous_client)

    assert response.status_code == 204
    [message] = mail.outbox
    assert message.to == [EMAIL]
    assert re.fullmatch(r"\d{6} is je inlogcode voor Notuur", message.subject)
    assert message.subject[:6] in message.body


def test_stores_no_plain_code(anonymous_client):
    code = receive_code(anonymous_client)

    assert code not in SignInCode.objects.values_list().get()


def test_creates_no_account(anonymous_client):
    request_code(anonymous_client)

    assert not Account.objects.exists()


def test_known_and_unknown_addresses_get_the_same_response(anonymous_client, free_account):
    known = request_code(anonymous_client, free_account.email)
    unknown = request_code(anonymous_client, EMAIL)

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


@pytest.mark.parametrize("email", ["sanne", "a@example.com\nBcc: b@example.com", ["a@example.com"]])
def test_refuses_an_invalid_address(anonymous_client, email):
    assert get_error(request_code(anonymous_client, email)) == (400, "invalid")


def test_limits_mail_per_address(anonymous_client):
    for _ in range(10):
        request_code(anonymous_client)

    response = request_code(anonymous_client, EMAIL.upper(), REMOTE_ADDR="192.0.2.1")

    assert get_error(response) == (429, "throttled")
    assert 0 < int(response["Retry-After"]) <= 3600
    assert len(mail.outbox) == 10


def test_mail_limit_resets_after_an_hour(anonymous_client, clock):
    for _ in range(10):
        request_code(anonymous_client)

    clock.shift(timedelta(hours=1, seconds=1))

    assert request_code(anonymous_client).status_code == 204


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.1", 429),
        ("192.0.2.1", "192.0.2.2", 204),
        ("2001:db8::1", "2001:db8::2", 429),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 204),
    ],
)
def test_limits_mail_per_network(anonymous_client, first_address, second_address, expected_status):
    for index in range(MAILS_PER_IP.max_count):
        request_code(anonymous_client, f"{index}@example.com", REMOTE_ADDR=first_address)

    assert request_code(anonymous_client, REMOTE_ADDR=second_address).status_code == expected_status


def test_retries_the_mail_after_an_smtp_failure(anonymous_client):
    with patch("accounts.tasks.send_mail", side_effect=[SMTPServerDisconnected, 1]) as send_mail:
        request_code(anonymous_client)

    assert send_mail.call_count == 2


def test_unreachable_broker_is_a_503(anonymous_client):
    with patch("accounts.sign_in.send_sign_in_code.apply_async", side_effect=OperationalError):
        assert get_error(request_code(anonymous_client)) == (503, "service_unavailable")
