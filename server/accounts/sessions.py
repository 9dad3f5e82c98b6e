"""Device sessions and the bearer tokens that refer to them."""

from django.conf import settings
from django.utils import timezone
from rest_framework.exceptions import AuthenticationFailed
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken

from accounts.models import Account, DeviceSession

SESSION_ID_CLAIM = "sid"


class InvalidToken(AuthenticationFailed):
    default_code = "invalid_token"
    default_detail = "The token is malformed, expired or revoked."


def create_session(account: Account) -> DeviceSession:
    return account.sessions.create(expires_at=timezone.now() + settings.SESSION_LIFETIME)


def extend_session(session: DeviceSession) -> None:
    session.expires_at = timezone.now() + settings.SESSION_LIFETIME
    if not DeviceSession.objects.filter(pk=session.pk).update(expires_at=session.expires_at):
        raise InvalidToken


def issue_token(session: DeviceSession) -> str:
    token = AccessToken.for_user(session.account)
    token[SESSION_ID_CLAIM] = str(session.id)
    return str(token)


def get_session_for_token(encoded_token: str) -> DeviceSession:
    try:
        token = AccessToken(encoded_token)  # type: ignore[arg-type]
        return DeviceSession.objects.select_related("account").get(pk=token.get(SESSION_ID_CLAIM))
    except (TokenError, DeviceSession.DoesNotExist) as error:
        raise InvalidToken from error
