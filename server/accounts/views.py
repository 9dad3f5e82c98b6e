import ipaddress

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_account, get_session
from accounts.models import DeviceSession
from accounts.serializers import (
    AccountSerializer,
    SessionSerializer,
    SignInSerializer,
    VerificationSerializer,
)
from accounts.services import delete_account
from accounts.sessions import extend_session, issue_token
from accounts.sign_in import request_code, verify_code


def get_client_network(request: Request) -> str:
    """Returns the client's IPv4 address, or its IPv6 /64, which one subscriber holds whole."""
    address = ipaddress.ip_address(request.META["REMOTE_ADDR"])
    if isinstance(address, ipaddress.IPv4Address):
        return str(address)
    return str(address.ipv4_mapped or ipaddress.ip_network((address, 64), strict=False))


def build_session_response(session: DeviceSession) -> Response:
    body = {
        "token": issue_token(session),
        "expires_at": session.expires_at,
        "account": session.account,
    }
    return Response(SessionSerializer(body).data)


class RequestCodeView(APIView):
    authentication_classes = []
    permission_classes = []

    @extend_schema(operation_id="requestCode", request=SignInSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Mails a six-digit code, which replaces the address's previous one."""
        serializer = SignInSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        request_code(serializer.validated_data["email"], get_client_network(request))
        return Response(status=204)


class VerifyCodeView(APIView):
    authentication_classes = []
    permission_classes = []

    @extend_schema(
        operation_id="verifyCode", request=VerificationSerializer, responses=SessionSerializer
    )
    def post(self, request: Request) -> Response:
        """Exchanges the code for a bearer token. The first sign-in creates the account."""
        serializer = VerificationSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        return build_session_response(verify_code(**serializer.validated_data))


class RenewTokenView(APIView):
    @extend_schema(operation_id="renewToken", request=None, responses=SessionSerializer)
    def post(self, request: Request) -> Response:
        """Issues a new 90-day token. The old one stays valid, in case the response is lost."""
        session = get_session(request)
        extend_session(session)
        return build_session_response(session)


class SignOutView(APIView):
    @extend_schema(operation_id="signOut", request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        """Revokes every token of this device."""
        get_session(request).delete()
        return Response(status=204)


class AccountView(APIView):
    @extend_schema(operation_id="getAccount", responses=AccountSerializer)
    def get(self, request: Request) -> Response:
        return Response(AccountSerializer(get_account(request)).data)

    @extend_schema(operation_id="deleteAccount", responses={204: None})
    def delete(self, request: Request) -> Response:
        """Deletes the account with its records, logos and sessions."""
        delete_account(get_account(request))
        return Response(status=204)
