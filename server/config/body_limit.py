import json
from collections.abc import Awaitable, Callable
from typing import Any

from django.conf import settings
from rest_framework.exceptions import APIException

from config.errors import LengthRequired, RequestTooLarge, build_error_body

AsgiApplication = Callable[[Any, Any, Any], Awaitable[None]]

DEFAULT_MAX_BODY_BYTES = 256 * 1024
# A logo of 5 MiB takes 6.7 MiB in Base64.
MAX_LOGO_BODY_BYTES = 8 * 1024 * 1024


def get_max_body_bytes(path: str) -> int:
    if path == "/sync/push":
        return int(settings.DATA_UPLOAD_MAX_MEMORY_SIZE)
    if path.startswith("/logos/"):
        return MAX_LOGO_BODY_BYTES
    return DEFAULT_MAX_BODY_BYTES


class BodyLimitMiddleware:
    """Refuses a body by its headers. Django would spool all of it to disk before any check."""

    def __init__(self, application: AsgiApplication) -> None:
        self.application = application

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        headers = dict(scope["headers"])
        if b"transfer-encoding" in headers:
            await send_error(send, LengthRequired())
        # The HTTP server has already refused a Content-Length that is not a number.
        elif int(headers.get(b"content-length", 0)) > get_max_body_bytes(scope["path"]):
            await send_error(send, RequestTooLarge())
        else:
            await self.application(scope, receive, send)


async def send_error(send: Any, error: APIException) -> None:
    headers = [(b"content-type", b"application/json")]
    await send({"type": "http.response.start", "status": error.status_code, "headers": headers})
    await send({"type": "http.response.body", "body": json.dumps(build_error_body(error)).encode()})
