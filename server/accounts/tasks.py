from celery import shared_task
from django.core.mail import send_mail
from django.template.loader import render_to_string
from django.utils import timezone

from accounts.models import DeviceSession, RateLimitCounter, SignInCode


# smtplib's exceptions derive from OSError, as do connection failures and timeouts.
@shared_task(autoretry_for=(OSError,), retry_backoff=2, max_retries=7)
def send_sign_in_code(email: str, code: str) -> None:
    send_mail(
        subject=f"{code} is je inlogcode voor Notuur",
        message=render_to_string("accounts/sign_in_code.txt", {"code": code}),
        from_email=None,
        recipient_list=[email],
    )


@shared_task
def delete_expired_rows() -> None:
    now = timezone.now()
    SignInCode.objects.filter(expires_at__lte=now).delete()
    RateLimitCounter.objects.filter(expires_at__lte=now).delete()
    DeviceSession.objects.filter(expires_at__lte=now).delete()
