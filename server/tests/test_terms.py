import unicodedata

import pytest
from sqlalchemy import select

from taplet.models import WalletCard
from tests.harness.clients import get_problem

TEXT = "Wallet terms\n\n1. Pay up to €15 at a café."
WINDOWS_FILE = f"{TEXT}\n".replace("\n", "\r\n").encode("utf-8-sig")


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(TEXT.encode(), id="clean"),
        pytest.param(WINDOWS_FILE, id="byte order mark and CRLF"),
        pytest.param(TEXT.encode("utf-16"), id="UTF-16"),
        pytest.param(unicodedata.normalize("NFD", TEXT).encode(), id="decomposed accents"),
        pytest.param(TEXT.replace("\n", " \n").encode(), id="trailing spaces"),
    ],
)
def test_phone_reads_latest_upload(bank, phone, content):
    bank.upload_terms("2", content)

    assert phone.get_json("/terms") == {"version": "2", "text": TEXT}


def test_txt_file_is_accepted_without_media_type(bank):
    response = bank.upload_terms("2", b"Terms", "TERMS.TXT", "application/octet-stream")

    assert response.status_code == 204


def test_equal_text_can_be_uploaded_again(bank):
    bank.upload_terms("2", TEXT.encode())

    assert bank.upload_terms("2", WINDOWS_FILE).status_code == 204


def test_repeated_upload_does_not_make_old_version_current(bank, phone):
    bank.upload_terms("2", b"Second")
    bank.upload_terms("3", b"Third")

    bank.upload_terms("2", b"Second")

    assert phone.get_json("/terms")["version"] == "3"


def test_published_version_cannot_change(bank):
    assert get_problem(bank.upload_terms("1", b"Other text")) == (409, "conflict")


@pytest.mark.parametrize(
    "upload",
    [
        pytest.param((b"%PDF-1.7", "terms.pdf", "application/pdf"), id="PDF"),
        pytest.param((b"PK\x03\x04\x00\x00",), id="Word document named .txt"),
        pytest.param((TEXT.encode("cp1252"),), id="legacy code page"),
    ],
)
def test_unsupported_file_is_refused(bank, upload):
    assert get_problem(bank.upload_terms("2", *upload)) == (415, "unsupported_file")


def test_blank_file_is_refused(bank):
    assert get_problem(bank.upload_terms("2", b" \r\n")) == (422, "invalid_request")


def test_oversized_file_is_refused(bank):
    assert get_problem(bank.upload_terms("2", b"a" * 256 * 1024)) == (413, "body_too_large")


def test_terms_are_not_found_before_first_upload(phone):
    assert get_problem(phone.request("GET", "/terms")) == (404, "not_found")


def test_accepted_version_is_recorded(bank, phone, database):
    bank.upload_terms("2", b"Second")

    phone.add_card(bank.create_card(), terms_version="2")

    assert database.scalar(select(WalletCard.accepted_terms_version)) == "2"


def test_outdated_version_is_refused(bank, phone):
    bank.upload_terms("2", b"Second")

    response = phone.add_card(bank.create_card(), terms_version="1")

    assert get_problem(response) == (409, "terms_outdated")
