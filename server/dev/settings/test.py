from config.settings.base import env
from dev.settings.development import *  # noqa: F403
from dev.settings.development import DATABASES

# Test runs that overlap each need a database of their own.
DATABASES["default"]["TEST"] = {"NAME": env.str("TEST_DATABASE_NAME", default="test_notuur")}
