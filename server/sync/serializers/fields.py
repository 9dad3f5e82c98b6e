"""Fields and a serializer that return a value unchanged or refuse it.

DRF's own fields trim text, coerce types and reformat timestamps, which would alter a sent
invoice. These also skip its validator pipeline, which would dominate a large push's time.
"""

import re
from datetime import date, datetime
from functools import cached_property
from typing import Any

from rest_framework import serializers

MAX_TEXT_LENGTH = 2000
MAX_SAFE_INTEGER = 2**53 - 1

# PostgreSQL cannot store NUL, and UTF-8 cannot encode a lone surrogate.
UNSTORABLE_CHARACTER = re.compile("[\x00\ud800-\udfff]")


class ExactField(serializers.Field[Any, Any, Any, Any]):
    """Runs only `to_internal_value`, after the checks for a missing value and `null`."""

    def run_validation(self, data: Any = serializers.empty) -> Any:
        if data is None or data is serializers.empty:
            return self.validate_empty_values(data)[1]
        return self.to_internal_value(data)


# Runs each field and then `validate`, and stops at the first error. Most of the time in DRF's own
# loop goes to form input and defaults. A docstring here would end up in the OpenAPI file.
class ExactSerializer(serializers.Serializer[Any]):
    @cached_property
    def field_items(self) -> list[tuple[str, serializers.Field[Any, Any, Any, Any]]]:
        return list(self.fields.items())

    def run_validation(self, data: Any = serializers.empty) -> Any:
        if not isinstance(data, dict):
            return super().run_validation(data)
        values = {}
        for name, field in self.field_items:
            try:
                values[name] = field.run_validation(data.get(name, serializers.empty))
            except serializers.ValidationError as error:
                raise serializers.ValidationError({name: error.detail}) from error
        return self.validate(values)


class TextField(ExactField, serializers.CharField):
    default_error_messages = {"invalid_character": "Contains NUL or a lone surrogate."}

    def __init__(self, max_length: int | None = MAX_TEXT_LENGTH, **kwargs: Any) -> None:
        super().__init__(max_length=max_length, allow_blank=True, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        if not isinstance(data, str):
            self.fail("invalid")
        if self.max_length is not None and len(data) > self.max_length:
            self.fail("max_length", max_length=self.max_length)
        if UNSTORABLE_CHARACTER.search(data):
            self.fail("invalid_character")
        return data


class PatternField(ExactField, serializers.RegexField):
    pattern: re.Pattern[str]

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(self.pattern, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        if not isinstance(data, str) or not self.pattern.fullmatch(data):
            self.fail("invalid")
        return data


class IdField(PatternField):
    pattern = re.compile("^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$")


class HashField(PatternField):
    pattern = re.compile("^[0-9a-f]{64}$")


class ClockTimeField(PatternField):
    pattern = re.compile("^([01][0-9]|2[0-3]):[0-5][0-9]$")


class DateField(PatternField):
    pattern = re.compile("^[0-9]{4}-[0-9]{2}-[0-9]{2}$")

    def to_internal_value(self, data: Any) -> str:
        text = super().to_internal_value(data)
        try:
            date.fromisoformat(text)
        except ValueError:
            self.fail("invalid")
        return text


class TimestampField(PatternField):
    """The fixed-width format of `Date.toISOString`, in which text order is time order."""

    pattern = re.compile(r"^[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$")

    def to_internal_value(self, data: Any) -> str:
        text = super().to_internal_value(data)
        try:
            year = datetime.fromisoformat(text).year
        except ValueError:
            self.fail("invalid")
        # In the first and the last year, date arithmetic can overflow.
        if year in (date.min.year, date.max.year):
            self.fail("invalid")
        return text


class IntegerField(ExactField, serializers.IntegerField):
    def __init__(
        self, minimum: int = -MAX_SAFE_INTEGER, maximum: int = MAX_SAFE_INTEGER, **kwargs: Any
    ) -> None:
        super().__init__(min_value=minimum, max_value=maximum, **kwargs)
        self.minimum = minimum
        self.maximum = maximum

    def to_internal_value(self, data: Any) -> int:
        if type(data) is not int:
            self.fail("invalid")
        if data < self.minimum:
            self.fail("min_value", min_value=self.minimum)
        if data > self.maximum:
            self.fail("max_value", max_value=self.maximum)
        return data


class BooleanField(ExactField, serializers.BooleanField):
    def to_internal_value(self, data: Any) -> bool:
        if not isinstance(data, bool):
            self.fail("invalid")
        return data


class ChoiceField(ExactField, serializers.ChoiceField):
    default_error_messages = {"invalid_choice": "Not a valid choice."}

    def to_internal_value(self, data: Any) -> Any:
        if type(data) not in (str, int) or data not in self.choices:
            self.fail("invalid_choice")
        return data
