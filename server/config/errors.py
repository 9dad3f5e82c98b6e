"""The error body of every failed request: `{type, errors: [{code, detail, attr}]}`."""

import logging
from typing import Any

from django.core.exceptions import RequestDataTooBig, SuspiciousOperation
from django.db import OperationalError
from django.http import HttpRequest, JsonResponse
from drf_standardized_errors.handler import ExceptionHandler
from kombu.exceptions import OperationalError as BrokerError
from rest_framework import exceptions
from rest_framework.response import Response

logger = logging.getLogger(__name__)


class LengthRequired(exceptions.APIException):
    status_code = 411
    default_code = "length_required"
    default_detail = "The request needs a Content-Length header."


class RequestTooLarge(exceptions.APIException):
    status_code = 413
    default_code = "request_too_large"
    default_detail = "The request body exceeds this endpoint's size limit."


class ServiceUnavailable(exceptions.APIException):
    status_code = 503
    default_code = "service_unavailable"
    default_detail = "A backing service is unreachable. Retry later."


class ApiExceptionHandler(ExceptionHandler):
    def convert_known_exceptions(self, exc: Exception) -> Exception:
        if isinstance(exc, RequestDataTooBig):
            return RequestTooLarge()
        if isinstance(exc, RecursionError):
            return exceptions.ParseError("The JSON body is nested too deeply.")
        if isinstance(exc, SuspiciousOperation):
            return exceptions.ParseError()
        if isinstance(exc, OperationalError | BrokerError):
            logger.error("Backing service failed: %s", type(exc))
            return ServiceUnavailable()
        return super().convert_known_exceptions(exc)

    def report_exception(self, exc: exceptions.APIException, response: Response) -> None:
        # A 503 is a handled outage, logged where it is detected, and not an unhandled exception.
        if exc.status_code != ServiceUnavailable.status_code:
            super().report_exception(exc, response)


def build_error_body(error: exceptions.APIException) -> dict[str, Any]:
    """Formats `error` for a response that DRF's exception handler does not write."""
    return {
        "type": "server_error" if error.status_code >= 500 else "client_error",
        "errors": [{"code": error.get_codes(), "detail": error.detail, "attr": None}],
    }


def build_error_response(error: exceptions.APIException) -> JsonResponse:
    return JsonResponse(build_error_body(error), status=error.status_code)


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_error_response(exceptions.ParseError())


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_error_response(exceptions.NotFound())


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return build_error_response(exceptions.APIException())
