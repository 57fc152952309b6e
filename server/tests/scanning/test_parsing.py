import pytest

from wardfix.scanning.parsing import expand_upc_e, extract_gs1_serial_no


@pytest.mark.parametrize(
    ("code", "expected_code"),
    [
        ("01234523", "012200003453"),
        ("01234531", "012300000451"),
        ("01234543", "012340000053"),
        ("01234572", "012345000072"),
        ("21234572", None),
        ("0123457", None),
    ],
)
def test_upc_e_expands_by_its_seventh_digit(code, expected_code):
    assert expand_upc_e(code) == expected_code


@pytest.mark.parametrize(
    "element",
    ["00212121212121212121", "11212121", "2021", "3103212121", "4142121212121212", "102121\x1d"],
)
def test_digits_21_inside_another_element_do_not_start_a_serial_number(element):
    assert extract_gs1_serial_no(f"0109506000134352{element}21VX77120") == "VX77120"


def test_digital_link_serial_number_is_percent_decoded():
    assert extract_gs1_serial_no("https://id.example.org/01/09506000134352/21/A%2F7") == "A/7"
