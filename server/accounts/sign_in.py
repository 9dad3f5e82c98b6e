"""Sign-in by a mailed code. No response reveals whether an address has an account."""

import secrets
from datetime import timedelta

from django.conf import settings
from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac
from rest_framework.exceptions import APIException

from accounts.models import Account, DeviceSession, SignInCode
from accounts.rate_limits import RateLimit
from accounts.sessions import create_session
from accounts.tasks import send_sign_in_code

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPTS_PER_CODE = 5

FAILURES_PER_ADDRESS = RateLimit("sign-in-failures", 20, timedelta(days=1))
MAILS_PER_ADDRESS = RateLimit("sign-in-mails", 10, timedelta(hours=1))
MAILS_PER_IP = RateLimit(
    "sign-in-mails-by-ip", settings.SIGN_IN_MAILS_PER_IP_PER_HOUR, timedelta(hours=1)
)


class CodeIncorrect(APIException):
    status_code = 400
    default_code = "code_incorrect"
    default_detail = "The code does not match."


class CodeExpired(APIException):
    status_code = 400
    default_code = "code_expired"
    default_detail = "The address has no live code. Request a new one."


class CodeAttemptsExceeded(APIException):
    status_code = 400
    default_code = "code_attempts_exceeded"
    default_detail = "The code has no attempts left. Request a new one."


def calculate_code_hmac(email: str, code: str) -> str:
    return salted_hmac("sign-in-code", f"{email}:{code}", algorithm="sha256").hexdigest()


def request_code(email: str, client_network: str) -> None:
    code = f"{secrets.randbelow(1_000_000):06d}"
    expires_at = timezone.now() + CODE_LIFETIME
    with transaction.atomic():
        MAILS_PER_IP.consume(client_network)
        MAILS_PER_ADDRESS.consume(email)
        SignInCode.objects.update_or_create(
            email=email,
            defaults={
                "code_hmac": calculate_code_hmac(email, code),
                "failed_attempt_count": 0,
                "expires_at": expires_at,
            },
        )
    send_sign_in_code.apply_async((email, code), expires=expires_at)


def verify_code(email: str, code: str) -> DeviceSession:
    """Consumes the code and starts a session. The first sign-in creates the account."""
    with transaction.atomic():
        failures = FAILURES_PER_ADDRESS.check_and_lock(email)
        stored_code = SignInCode.objects.select_for_update().filter(email=email).first()
        if stored_code is None or stored_code.expires_at <= timezone.now():
            raise CodeExpired
        if stored_code.failed_attempt_count >= MAX_ATTEMPTS_PER_CODE:
            raise CodeAttemptsExceeded

        if constant_time_compare(stored_code.code_hmac, calculate_code_hmac(email, code)):
            stored_code.delete()
            account, _ = Account.objects.select_for_update().get_or_create(email=email)
            return create_session(account)

        stored_code.failed_attempt_count += 1
        stored_code.save()
        failures.count += 1
        failures.save()
    # Raised after the commit, because an exception inside the block would undo both counts.
    raise CodeIncorrect
