"""Settings that every environment shares. Secrets and addresses are in production.py."""

from datetime import timedelta
from pathlib import Path
from typing import Any

import environ
from celery.schedules import crontab

env = environ.Env()

BASE_DIR = Path(__file__).resolve().parents[2]

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "rest_framework",
    "drf_spectacular",
    "drf_standardized_errors",
    "accounts",
    "billing",
    "sync",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]

ROOT_URLCONF = "config.urls"
APPEND_SLASH = False
AUTH_USER_MODEL = "accounts.Account"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]

TIME_ZONE = "UTC"
USE_I18N = False

DATABASE_OPTIONS = {
    # Without a pool, every ASGI request thread opens a connection of its own.
    "pool": {"min_size": 1, "max_size": env.int("DATABASE_POOL_SIZE", default=10)},
    "connect_timeout": 5,
}

STORAGES = {
    "default": {
        "BACKEND": "django.core.files.storage.FileSystemStorage",
        # Files are named by their hash, so an overwrite writes the same bytes.
        "OPTIONS": {"allow_overwrite": True},
    },
}

# The largest invoice that the app can store, with its HTML, fits in one push.
DATA_UPLOAD_MAX_MEMORY_SIZE = 64 * 1024 * 1024

EMAIL_TIMEOUT = 15
SIGN_IN_MAILS_PER_IP_PER_HOUR = env.int("SIGN_IN_MAILS_PER_IP_PER_HOUR", default=60)

SESSION_LIFETIME = timedelta(days=90)
SIMPLE_JWT = {"ACCESS_TOKEN_LIFETIME": SESSION_LIFETIME}

BILLING_APP_ID = "nl.notuur.app"
BILLING_PRODUCT_ID = "nl.notuur.app.pro"
# Never read from the environment, so that production cannot select another verifier.
BILLING_VERIFIERS = {
    "apple": "billing.stores.apple.AppleVerifier",
    "google": "billing.stores.google.GoogleVerifier",
}
# Without its settings, a store's purchases get 503. See docs/billing.md.
APPLE_APP_ID: int = env.int("APPLE_APP_ID", default=0)
APPLE_ISSUER_ID: str = env.str("APPLE_ISSUER_ID", default="")
APPLE_KEY_ID: str = env.str("APPLE_KEY_ID", default="")
APPLE_PRIVATE_KEY_FILE: str = env.str("APPLE_PRIVATE_KEY_FILE", default="")
APPLE_ROOT_CERTIFICATES: list[str] = env.list("APPLE_ROOT_CERTIFICATES", default=[])
GOOGLE_SERVICE_ACCOUNT_FILE: str = env.str("GOOGLE_SERVICE_ACCOUNT_FILE", default="")

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.DeviceSessionAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["rest_framework.parsers.JSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_SCHEMA_CLASS": "config.schema.ErrorAwareSchema",
    "EXCEPTION_HANDLER": "drf_standardized_errors.handler.exception_handler",
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
    # An error message can quote a lone surrogate from the request, which UTF-8 cannot encode.
    "UNICODE_JSON": False,
    "URL_FORMAT_OVERRIDE": None,
}

DRF_STANDARDIZED_ERRORS = {
    "EXCEPTION_HANDLER_CLASS": "config.errors.ApiExceptionHandler",
    "ENABLE_IN_DEBUG_FOR_UNHANDLED_EXCEPTIONS": True,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Notuur API",
    "DESCRIPTION": "Accounts, sync, logos and purchase verification. See docs/sync.md.",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_ADD_EXPLICIT_BLANK_NULL_CHOICE": False,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    # Enums stay inline, so that they need no names and `null` stays among their values.
    "POSTPROCESSING_HOOKS": [],
}

CELERY_TASK_IGNORE_RESULT = True
CELERY_TASK_ACKS_LATE = True
CELERY_BEAT_SCHEDULE: dict[str, dict[str, Any]] = {
    "recheck-purchases": {
        "task": "billing.tasks.recheck_all_purchases",
        # A time of day: an interval would start anew whenever beat loses its state file.
        "schedule": crontab(hour=3, minute=0),
    },
    "delete-orphaned-logo-files": {
        "task": "sync.tasks.delete_orphaned_logo_files",
        "schedule": crontab(hour=4, minute=0),
    },
    "delete-expired-rows": {
        "task": "accounts.tasks.delete_expired_rows",
        "schedule": timedelta(minutes=10),
    },
}

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"plain": {"format": "%(asctime)s %(levelname)s %(name)s %(message)s"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "plain"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {"django": {"handlers": [], "level": "WARNING"}},
}
