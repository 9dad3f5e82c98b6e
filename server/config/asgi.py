import os
from typing import Any

from channels.routing import ProtocolTypeRouter, URLRouter
from channels.security.websocket import WebsocketDenier
from django.core.asgi import get_asgi_application
from django.urls import path, re_path

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")
django_application = get_asgi_application()

# These modules need the app registry, which the call above populates.
from config.body_limit import BodyLimitMiddleware  # noqa: E402
from sync.consumers import ChangeConsumer  # noqa: E402

websocket_routes: list[Any] = [
    path("sync/live", ChangeConsumer.as_asgi()),  # type: ignore[arg-type]
    re_path("", WebsocketDenier.as_asgi()),  # type: ignore[arg-type]
]

application = ProtocolTypeRouter(
    {"http": BodyLimitMiddleware(django_application), "websocket": URLRouter(websocket_routes)}
)
