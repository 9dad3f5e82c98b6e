"""Settings of dev.stack: Redis, Celery and SMTP as in production, on throwaway data."""

from config.settings.base import env
from config.settings.redis import build_channel_layers
from dev.settings.development import *  # noqa: F403
from dev.settings.development import DATABASES

# Names the database and prefixes the Redis keys, so that stacks can run side by side.
STACK_NAME = env.str("STACK_NAME")

DATABASES["default"]["NAME"] = STACK_NAME
DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
MEDIA_ROOT = env.str("STACK_MEDIA_ROOT")

EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
EMAIL_HOST = "127.0.0.1"
EMAIL_PORT = env.int("STACK_SMTP_PORT")
# Every simulated device has the same IP address.
SIGN_IN_MAILS_PER_IP_PER_HOUR = 100_000

CELERY_TASK_ALWAYS_EAGER = False
CELERY_BROKER_URL = env.str("REDIS_URL", default="redis://127.0.0.1:6379")
CELERY_BROKER_TRANSPORT_OPTIONS = {"global_keyprefix": f"{STACK_NAME}:"}
CHANNEL_LAYERS = build_channel_layers(CELERY_BROKER_URL, prefix=STACK_NAME)
