"""Marshmallow fields for the value types that every feature shares."""

import re
from datetime import date
from decimal import Decimal
from typing import Any

from marshmallow import ValidationError, fields, validate

MAX_NAME_LENGTH = 200
MAX_NOTE_LENGTH = 2000
MAX_EXTENSION_LENGTH = 30
MAX_AMOUNT = Decimal("999999999.99")
MIN_DATE = date(1900, 1, 1)
MAX_DATE = date(2199, 12, 31)

# PostgreSQL stores neither NUL nor an unpaired surrogate.
UNSTORABLE_CHARACTER_PATTERN = re.compile("[\x00\ud800-\udfff]")
AMOUNT_PATTERN = re.compile(r"^[0-9]+([.,][0-9]{1,2})?$")


def validate_storable_text(text: str) -> None:
    if UNSTORABLE_CHARACTER_PATTERN.search(text):
        raise ValidationError("Must not contain NUL or unpaired surrogate characters.")


class Text(fields.String):
    """Text typed by a user, loaded without surrounding white space."""

    def __init__(
        self, min_length: int = 1, max_length: int = MAX_NAME_LENGTH, **kwargs: Any
    ) -> None:
        super().__init__(**kwargs)
        self.validators.insert(0, validate.Length(min=min_length, max=max_length))

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        text = super()._deserialize(value, attr, data, **kwargs)
        validate_storable_text(text)
        return text.strip()


class OptionalText(Text):
    """Text that may be null. Blank text loads as None."""

    def __init__(self, max_length: int = MAX_NAME_LENGTH, **kwargs: Any) -> None:
        super().__init__(min_length=0, max_length=max_length, allow_none=True, **kwargs)

    def deserialize(self, *args: Any, **kwargs: Any) -> Any:
        text = super().deserialize(*args, **kwargs)
        return None if text == "" else text


class BoundedList(fields.List[Any]):
    """Checks the length before the items, so that an oversized list is refused quickly."""

    def __init__(
        self, item_field: fields.Field[Any], validate_length: validate.Length, **kwargs: Any
    ) -> None:
        super().__init__(item_field, validate=validate_length, **kwargs)

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> list[Any]:
        if isinstance(value, list):
            self._validate(value)
        return super()._deserialize(value, attr, data, **kwargs)


class Amount(fields.Field[Decimal]):
    """Money or hours: a non-negative decimal string. A third decimal place is refused."""

    def __init__(self, maximum: Decimal = MAX_AMOUNT, **kwargs: Any) -> None:
        super().__init__(metadata={"type": "string", "pattern": AMOUNT_PATTERN.pattern}, **kwargs)
        self.maximum = maximum

    def _serialize(self, value: Decimal | None, attr: str | None, obj: Any, **kwargs: Any) -> Any:
        return None if value is None else f"{value:.2f}"

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> Decimal:
        if not AMOUNT_PATTERN.fullmatch(str(value)):
            raise ValidationError("Must be a non-negative number with at most 2 decimal places.")
        amount = Decimal(str(value).replace(",", "."))
        if amount > self.maximum:
            raise ValidationError(f"Must be at most {self.maximum}.")
        return amount


class CalendarDate(fields.Date):
    """An input date, bounded so that date arithmetic on it cannot overflow."""

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> date:
        parsed_date = super()._deserialize(value, attr, data, **kwargs)
        if not MIN_DATE <= parsed_date <= MAX_DATE:
            raise ValidationError(f"Must be between {MIN_DATE} and {MAX_DATE}.")
        return parsed_date
