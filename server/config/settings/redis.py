from typing import Any


def build_channel_layers(redis_url: str, prefix: str = "notuur") -> dict[str, Any]:
    # redis-py's default socket timeout equals the 5 s blocking read of channels-redis, which
    # would disconnect every idle WebSocket.
    host = {"address": redis_url, "socket_timeout": 15, "socket_connect_timeout": 2}
    return {
        "default": {
            "BACKEND": "channels_redis.core.RedisChannelLayer",
            "CONFIG": {"hosts": [host], "prefix": prefix},
        },
    }
