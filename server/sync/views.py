from drf_spectacular.utils import extend_schema
from rest_framework.exceptions import APIException
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_account
from billing.permissions import HasActivePro
from config.errors import build_error_body
from sync.batch import CONFLICT_OUTCOMES
from sync.logos import read_logo, store_logo
from sync.pull import pull_changes
from sync.push import push_changes
from sync.serializers.logos import LogoSerializer, LogoUploadSerializer
from sync.serializers.protocol import (
    PullQuerySerializer,
    PullResponseSerializer,
    PushConflictResponseSerializer,
    PushResponseSerializer,
    PushSerializer,
)


class NumberConflict(APIException):
    status_code = 409
    default_code = "number_conflict"
    default_detail = "Some invoices were not stored; see results. The rest of the batch was."


class ProView(APIView):
    permission_classes = [IsAuthenticated, HasActivePro]


class PushView(ProView):
    @extend_schema(
        operation_id="pushChanges",
        request=PushSerializer,
        responses={200: PushResponseSerializer, 409: PushConflictResponseSerializer},
    )
    def post(self, request: Request) -> Response:
        """Merges changed records and counters. Repeating a push changes nothing."""
        serializer = PushSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        push = push_changes(get_account(request), **serializer.validated_data)

        body = PushResponseSerializer(push).data
        if any(result["outcome"] in CONFLICT_OUTCOMES for result in push["results"]):
            return Response(build_error_body(NumberConflict()) | body, NumberConflict.status_code)
        return Response(body)


class PullView(ProView):
    @extend_schema(
        operation_id="pullChanges",
        parameters=[PullQuerySerializer],
        responses=PullResponseSerializer,
    )
    def get(self, request: Request) -> Response:
        """Returns one page of the records that changed after `since`."""
        serializer = PullQuerySerializer(data=request.query_params)
        serializer.is_valid(raise_exception=True)
        page = pull_changes(get_account(request), **serializer.validated_data)
        return Response(PullResponseSerializer(page).data)


class LogoView(ProView):
    @extend_schema(operation_id="downloadLogo", responses=LogoSerializer)
    def get(self, request: Request, hash: str) -> Response:
        return Response(LogoSerializer(read_logo(get_account(request), hash)).data)

    @extend_schema(operation_id="uploadLogo", request=LogoUploadSerializer, responses={204: None})
    def put(self, request: Request, hash: str) -> Response:
        """Stores a PNG or JPEG under its SHA-256. Repeating an upload changes nothing."""
        serializer = LogoUploadSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        store_logo(get_account(request), hash, serializer.validated_data["content"])
        return Response(status=204)
