import base64
from typing import Any

from rest_framework import serializers

from sync.logos import MIME_TYPES_BY_FORMAT
from sync.serializers import fields


class Base64Field(fields.ExactField, serializers.CharField):
    default_error_messages = {"invalid": "Not valid Base64."}

    def to_internal_value(self, data: Any) -> Any:
        try:
            return base64.b64decode(data, validate=True)
        except (TypeError, ValueError):
            self.fail("invalid")

    def to_representation(self, value: Any) -> str:
        return base64.b64encode(value).decode()


class LogoUploadSerializer(serializers.Serializer[Any]):
    base64 = Base64Field(source="content")


class LogoSerializer(LogoUploadSerializer):
    hash = fields.HashField()
    mimeType = serializers.ChoiceField(list(MIME_TYPES_BY_FORMAT.values()), source="mime_type")
