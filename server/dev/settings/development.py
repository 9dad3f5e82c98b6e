"""Settings of `npm run dev`. PostgreSQL is the only service that they need."""

from config.settings.base import *  # noqa: F403
from config.settings.base import BASE_DIR, DATABASE_OPTIONS, INSTALLED_APPS, MIDDLEWARE, env

SECRET_KEY = "development-only-key-that-signs-nothing-of-any-value"
# A phone reaches this server by the computer's LAN address.
ALLOWED_HOSTS = ["*"]

INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "dev"]

# The browser preview has another origin than the server.
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOW_ALL_ORIGINS = True
CORS_EXPOSE_HEADERS = ["Retry-After"]

# Without a user name in the URL, libpq uses PGUSER or the name of the system user.
DATABASES = {"default": env.db("DATABASE_URL", default="postgres://127.0.0.1:5432/notuur")}
DATABASES["default"]["OPTIONS"] = DATABASE_OPTIONS | DATABASES["default"].get("OPTIONS", {})

MEDIA_ROOT = BASE_DIR / "dev" / "media"

EMAIL_BACKEND = "dev.mail.SubjectConsoleBackend"
DEFAULT_FROM_EMAIL = "Notuur <inloggen@notuur.example>"

BILLING_VERIFIERS = {
    "apple": "dev.fake_verifier.FakeVerifier",
    "google": "dev.fake_verifier.FakeVerifier",
}

CELERY_BROKER_URL = "memory://localhost"
CELERY_TASK_ALWAYS_EAGER = True
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
