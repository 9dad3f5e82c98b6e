import logging
from datetime import timedelta

import pytest
from rest_framework.test import APIClient

from accounts.tests.helpers import EMAIL, get_other_code, receive_code, verify_code
from config.tests.helpers import create_token_client, get_error, run_concurrently


def test_first_sign_in_creates_a_free_account(anonymous_client):
    session = verify_code(anonymous_client, receive_code(anonymous_client)).json()

    account = create_token_client(session["token"]).get("/account").json()

    assert account == session["account"]
    assert (account["email"], account["isPro"], account["proUntil"]) == (EMAIL, False, None)


def test_address_ignores_case_and_surrounding_spaces(anonymous_client, free_account):
    code = receive_code(anonymous_client, " Free@Example.com ")

    response = verify_code(anonymous_client, code, "FREE@example.com")

    assert response.json()["account"]["id"] == str(free_account.id)


def test_refuses_an_incorrect_code(anonymous_client):
    code = get_other_code(receive_code(anonymous_client))

    assert get_error(verify_code(anonymous_client, code)) == (400, "code_incorrect")


def test_refuses_the_code_for_another_address(anonymous_client):
    code = receive_code(anonymous_client)

    assert verify_code(anonymous_client, code, "other@example.com").status_code == 400


def test_code_works_once(anonymous_client):
    code = receive_code(anonymous_client)
    verify_code(anonymous_client, code)

    assert get_error(verify_code(anonymous_client, code)) == (400, "code_expired")


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(590, 200), (601, 400)])
def test_code_lives_ten_minutes(anonymous_client, clock, age_seconds, expected_status):
    code = receive_code(anonymous_client)

    clock.shift(timedelta(seconds=age_seconds))

    assert verify_code(anonymous_client, code).status_code == expected_status


def test_new_code_replaces_the_previous_one(anonymous_client, monkeypatch):
    numbers = iter([111111, 222222])
    monkeypatch.setattr("accounts.sign_in.secrets.randbelow", lambda _: next(numbers))
    first_code = receive_code(anonymous_client)
    receive_code(anonymous_client)

    assert get_error(verify_code(anonymous_client, first_code)) == (400, "code_incorrect")


def fail_code(client, attempt_count):
    code = receive_code(client)
    for _ in range(attempt_count):
        verify_code(client, get_other_code(code))
    return code


def test_fifth_attempt_can_succeed(anonymous_client):
    assert verify_code(anonymous_client, fail_code(anonymous_client, 4)).status_code == 200


def test_sixth_attempt_is_refused(anonymous_client):
    code = fail_code(anonymous_client, 5)

    assert get_error(verify_code(anonymous_client, code)) == (400, "code_attempts_exceeded")


def test_twenty_failures_block_the_address(anonymous_client):
    for _ in range(4):
        fail_code(anonymous_client, 5)

    response = verify_code(anonymous_client, receive_code(anonymous_client))

    assert get_error(response) == (429, "throttled")


def test_block_ends_after_a_day(anonymous_client, clock):
    for _ in range(4):
        fail_code(anonymous_client, 5)

    clock.shift(timedelta(days=1, seconds=1))

    assert verify_code(anonymous_client, receive_code(anonymous_client)).status_code == 200


def test_parallel_guesses_cannot_pass_the_attempt_limit(transactional_db):
    guess = get_other_code(receive_code(APIClient()))

    responses = run_concurrently([lambda: verify_code(APIClient(), guess)] * 9)

    codes = sorted(get_error(response)[1] for response in responses)
    assert codes == ["code_attempts_exceeded"] * 4 + ["code_incorrect"] * 5


def test_parallel_requests_use_a_code_once(transactional_db):
    code = receive_code(APIClient())

    responses = run_concurrently([lambda: verify_code(APIClient(), code)] * 4)

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


def test_logs_hold_no_code_or_token(anonymous_client, caplog):
    caplog.set_level(logging.INFO)
    code = fail_code(anonymous_client, 1)

    token = verify_code(anonymous_client, code).json()["token"]

    assert not any(code in message.split() or token in message for message in caplog.messages)
