import pytest
from requests.adapters import HTTPAdapter

from billing.tests.helpers import StubVerifier
from billing.tests.transport import FakeTransport


@pytest.fixture(autouse=True)
def transport(monkeypatch):
    fake_transport = FakeTransport()
    monkeypatch.setattr(HTTPAdapter, "send", fake_transport.send)
    return fake_transport


@pytest.fixture
def store(monkeypatch):
    verifier = StubVerifier()
    monkeypatch.setattr("billing.services.get_verifier", lambda store: verifier)
    return verifier
