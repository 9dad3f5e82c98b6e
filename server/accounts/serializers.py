from typing import Any

from rest_framework import serializers

from config.fields import MillisecondDateTimeField


class LowerCaseEmailField(serializers.EmailField):
    def to_internal_value(self, data: Any) -> str:
        return super().to_internal_value(data).lower()


class SignInSerializer(serializers.Serializer[Any]):
    email = LowerCaseEmailField(max_length=254)


class VerificationSerializer(SignInSerializer):
    code = serializers.RegexField(r"^[0-9]{6}$")


class AccountSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    email = serializers.CharField()
    isPro = serializers.BooleanField(source="is_pro")
    proUntil = MillisecondDateTimeField(source="pro_until", allow_null=True)


class SessionSerializer(serializers.Serializer[Any]):
    token = serializers.CharField()
    expiresAt = MillisecondDateTimeField(source="expires_at")
    account = AccountSerializer()
