from typing import cast

from rest_framework.authentication import BaseAuthentication
from rest_framework.request import Request

from accounts.models import Account, DeviceSession
from accounts.sessions import get_session_for_token


class DeviceSessionAuthentication(BaseAuthentication):
    def authenticate(self, request: Request) -> tuple[Account, DeviceSession] | None:
        scheme, _, token = request.headers.get("Authorization", "").partition(" ")
        if scheme.lower() != "bearer":
            return None
        session = get_session_for_token(token)
        return session.account, session

    def authenticate_header(self, request: Request) -> str:
        return "Bearer"


def get_account(request: Request) -> Account:
    """Returns the account of a request that passed IsAuthenticated."""
    return cast(Account, request.user)


def get_session(request: Request) -> DeviceSession:
    """Returns the device session of a request that passed IsAuthenticated."""
    return cast(DeviceSession, request.auth)
