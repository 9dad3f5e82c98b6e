from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_account
from accounts.serializers import AccountSerializer
from billing.serializers import PurchaseProofSerializer
from billing.services import verify_purchase


class VerifyPurchaseView(APIView):
    @extend_schema(
        operation_id="verifyPurchase", request=PurchaseProofSerializer, responses=AccountSerializer
    )
    def post(self, request: Request) -> Response:
        """Links a store purchase to the account. docs/billing.md lists the error codes."""
        serializer = PurchaseProofSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        account = get_account(request)
        verify_purchase(account, **serializer.validated_data)
        return Response(AccountSerializer(account).data)
