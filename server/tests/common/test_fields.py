from decimal import Decimal

import pytest
from marshmallow import ValidationError

from wardfix.common.fields import Amount, CalendarDate, OptionalText, Text


@pytest.mark.parametrize("value", ["12.5", "12.50", "12,50", 12.5])
def test_amount_loads_as_an_exact_decimal(value):
    assert Amount().deserialize(value) == Decimal("12.50")


@pytest.mark.parametrize("value", ["1.005", "1,500", "-1", "NaN", "1e3", "", True, "1" * 20])
def test_amount_refuses_a_value_it_would_have_to_round_or_guess(value):
    with pytest.raises(ValidationError):
        Amount().deserialize(value)


@pytest.mark.parametrize("value", ["   ", "a\x00b", "\ud800"])
def test_text_refuses_blank_and_unstorable_values(value):
    with pytest.raises(ValidationError):
        Text().deserialize(value)


def test_blank_optional_text_loads_as_none():
    assert OptionalText().deserialize("  ") is None


def test_date_outside_the_supported_range_is_refused():
    with pytest.raises(ValidationError):
        CalendarDate().deserialize("9999-12-31")
