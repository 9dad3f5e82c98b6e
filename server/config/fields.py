from datetime import UTC, datetime

from rest_framework import serializers


def format_timestamp(instant: datetime) -> str:
    """Formats as JavaScript's `Date.toISOString`, the app's format for every timestamp."""
    return instant.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


class MillisecondDateTimeField(serializers.DateTimeField):
    def to_representation(self, value: datetime) -> str:
        return format_timestamp(value)
