import pytest

from billing.tests.helpers import post_proof
from config.tests.helpers import get_error


def test_active_proof_grants_pro(free_client):
    response = post_proof(free_client, "fake/abc/2090-01-01T00:00:00.000Z", store="apple")

    assert response.json()["proUntil"] == "2090-01-01T00:00:00.000Z"


def test_lapsed_proof_ends_pro(free_client):
    post_proof(free_client, "fake/abc/2090-01-01T00:00:00.000Z")

    assert post_proof(free_client, "fake/abc/2020-01-01T00:00:00.000Z").json()["isPro"] is False


def test_unreachable_purchase_id_simulates_an_outage(free_client):
    response = post_proof(free_client, "fake/unreachable/2090-01-01T00:00:00.000Z")

    assert get_error(response) == (503, "store_unavailable")


@pytest.mark.parametrize("token", ["abc", "fake/abc/2090-13-01T00:00:00.000Z"])
def test_malformed_proof_is_invalid(free_client, token):
    assert get_error(post_proof(free_client, token)) == (422, "invalid_purchase")
