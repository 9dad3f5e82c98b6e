import pytest
from django.utils.module_loading import import_string

from billing.stores.apple import AppleVerifier
from billing.stores.google import GoogleVerifier
from config.settings import base


@pytest.mark.parametrize(
    ("store_name", "expected_class"), [("apple", AppleVerifier), ("google", GoogleVerifier)]
)
def test_default_verifier_is_the_real_one(store_name, expected_class):
    assert import_string(base.BILLING_VERIFIERS[store_name]) is expected_class
