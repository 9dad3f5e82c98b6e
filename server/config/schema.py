from typing import Any

from drf_spectacular.extensions import OpenApiAuthenticationExtension
from drf_spectacular.openapi import AutoSchema
from drf_spectacular.utils import Direction, OpenApiResponse
from rest_framework import serializers


class ErrorDetailSerializer(serializers.Serializer[Any]):
    code = serializers.CharField(help_text="Stable. docs/sync.md lists the codes.")
    detail = serializers.CharField(help_text="English text for developers.")
    attr = serializers.CharField(allow_null=True, help_text="The path of the invalid field.")


class ErrorResponseSerializer(serializers.Serializer[Any]):
    type = serializers.ChoiceField(["validation_error", "client_error", "server_error"])
    errors = ErrorDetailSerializer(many=True)  # type: ignore[assignment]


class ErrorAwareSchema(AutoSchema):
    """Documents the common error body for the statuses that every view can answer."""

    def _get_response_bodies(self, direction: Direction = "response") -> dict[str, Any]:
        responses = super()._get_response_bodies(direction)
        for status_range, description in [("4XX", "Refused"), ("503", "Temporarily unavailable")]:
            error = OpenApiResponse(ErrorResponseSerializer, description)
            body = self._get_response_for_code(error, status_range)  # type: ignore[no-untyped-call]
            responses.setdefault(status_range, body)
        return responses


class DeviceSessionScheme(OpenApiAuthenticationExtension):  # type: ignore[no-untyped-call]
    target_class = "accounts.authentication.DeviceSessionAuthentication"
    name = "bearerToken"

    def get_security_definition(self, auto_schema: AutoSchema) -> dict[str, Any]:
        return {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}
