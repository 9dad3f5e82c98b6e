from rest_framework import status
from rest_framework.exceptions import APIException


class InvalidPurchase(APIException):
    status_code = status.HTTP_422_UNPROCESSABLE_ENTITY
    default_code = "invalid_purchase"
    default_detail = "The store does not recognise token as a purchase of this app's subscription."


class PurchaseInUse(APIException):
    status_code = status.HTTP_409_CONFLICT
    default_code = "purchase_in_use"
    default_detail = "The purchase belongs to another account. Set confirmTransfer to move it."


class StoreUnavailable(APIException):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    default_code = "store_unavailable"
    default_detail = "The store did not return the subscription's status. Retry later."
