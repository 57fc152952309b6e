import pytest

from tests.inventory.support import HEADER, import_file, list_asset_values
from wardfix.assets.models import Asset

NAMES_BY_CODE_PAGE = {
    "cp1250": "Łóżko szpitalne",
    "cp1251": "Инфузионный насос",
    "cp1253": "Αντλία έγχυσης",
    "cp1254": "Hasta başı monitörü",
    "cp1255": "מכונת הנשמה",
    "cp1256": "جهاز التنفس الصناعي",
    "cp1257": "Plaučių ventiliatorius",
}


def encode_register(name, encoding):
    return f"{HEADER}\nEQ-1,{name},ICU\n".encode(encoding)


def test_windows_1252_file_with_one_accented_word_keeps_it(client):
    names = ["Défibrillateur", "Bed", "Infusion pump"] * 10
    rows = [f"{index:05};{name};Ward" for index, name in enumerate(names)]

    import_file(client, "\r\n".join(["Asset tag;Equipment;Ward", *rows]).encode("cp1252"))

    assert list_asset_values(Asset.name) == names


def test_chinese_register_in_gbk_is_recognized(client):
    text = "资产编号,设备名称,使用科室\n001,输液泵,心内科\n002,病人监护仪,重症医学科\n"

    import_file(client, text.encode("gbk"))

    assert list_asset_values(Asset.name) == ["输液泵", "病人监护仪"]


@pytest.mark.parametrize("name", NAMES_BY_CODE_PAGE.values())
def test_utf_8_file_needs_no_code_page(client, name):
    import_file(client, encode_register(name, "utf-8"))

    assert list_asset_values(Asset.name) == [name]


@pytest.mark.parametrize(("code_page", "name"), NAMES_BY_CODE_PAGE.items())
def test_file_in_another_code_page_stops_the_import(client, code_page, name):
    job = import_file(client, encode_register(name, code_page))

    assert job["errorCode"] == "ambiguous_code_page"
    assert (job["errorRowNumber"], job["errorValue"]) == (2, name)


@pytest.mark.parametrize(("code_page", "name"), [*NAMES_BY_CODE_PAGE.items(), ("cp1252", "£5 cot")])
def test_code_page_resolves_the_letters(client, code_page, name):
    import_file(client, encode_register(name, code_page), codePage=code_page)

    assert list_asset_values(Asset.name) == [name]


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16"])
def test_code_page_is_ignored_for_a_unicode_file(client, encoding):
    import_file(client, encode_register("Défibrillateur", encoding), codePage="cp1252")

    assert list_asset_values(Asset.name) == ["Défibrillateur"]


def test_code_page_that_cannot_decode_the_file_is_refused(client):
    job = import_file(client, encode_register("Lůžko", "cp1250"), codePage="cp1253")

    assert job["errorCode"] == "wrong_code_page"
