import json
from io import BytesIO

from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from requests import Response


class FakeTransport:
    """Replaces `HTTPAdapter.send`, so that the store libraries run without a network."""

    def __init__(self):
        self.requests = []
        self.responses_by_url = {}

    def set_response(self, url, body, status_code=200):
        """`body` is a JSON value, or an exception to raise."""
        self.responses_by_url[url] = (status_code, body)

    def send(self, request, **options):
        self.requests.append(request)
        status_code, body = self.responses_by_url[request.url]
        if isinstance(body, Exception):
            raise body
        response = Response()
        response.request = request
        response.status_code = status_code
        response.headers["content-type"] = "application/json"
        response.raw = BytesIO(json.dumps(body).encode())
        return response


def encode_private_key(key):
    return key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()
