from typing import Any

from rest_framework import serializers

from billing.models import Store

# Apple's signed transaction carries three certificates and takes about 6,000 characters.
MAX_TOKEN_LENGTH = 20_000


class PurchaseProofSerializer(serializers.Serializer[Any]):
    store = serializers.ChoiceField(Store.choices)
    token = serializers.CharField(
        max_length=MAX_TOKEN_LENGTH,
        help_text="Apple's signed transaction (JWS) or Google's purchase token.",
    )
    confirmTransfer = serializers.BooleanField(
        source="confirm_transfer",
        default=False,
        help_text="True only after the user confirmed moving the purchase from another account.",
    )
