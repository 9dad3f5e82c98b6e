from rest_framework.permissions import BasePermission
from rest_framework.request import Request
from rest_framework.views import APIView

from accounts.models import Account
from billing.services import refresh_lapsed_account


class HasActivePro(BasePermission):
    """Asks the store before it answers 403, because a renewal may not have been seen yet."""

    code = "pro_required"
    message = "The account has no active Pro subscription."

    def has_permission(self, request: Request, view: APIView) -> bool:
        if not isinstance(request.user, Account):
            return False
        if not request.user.is_pro:
            refresh_lapsed_account(request.user)
        return request.user.is_pro
