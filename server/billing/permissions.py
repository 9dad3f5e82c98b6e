from rest_framework.permissions import BasePermission
from rest_framework.request import Request
from rest_framework.views import APIView

from accounts.models import Account


class HasActivePro(BasePermission):
    code = "pro_required"
    message = "The account has no active Pro subscription."

    def has_permission(self, request: Request, view: APIView) -> bool:
        return isinstance(request.user, Account) and request.user.is_pro
