import pytest

from taplet.emv.cryptogram import compute_arqc, derive_card_key, derive_session_key
from taplet.emv.tlv import TlvError, decode_tlv

ISSUER_KEY = bytes.fromhex("000102030405060708090A0B0C0D0E0F")
CARD_KEY = bytes.fromhex("43D986468A2548286CD5B92BF43C911B")
SESSION_KEY = bytes.fromhex("6092D7A700121309DE17AFF232F6CEC9")


def test_card_key_matches_vector():
    assert derive_card_key(ISSUER_KEY, "4111111111111111", "01") == CARD_KEY


def test_session_key_matches_vector():
    assert derive_session_key(CARD_KEY, 1) == SESSION_KEY


def test_arqc_matches_vector():
    data = bytes.fromhex(
        "000000001200 000000000000 0528 0000000000 0978 270108 00 11223344 0040 0001 06011203A00000"
    )

    assert compute_arqc(SESSION_KEY, data) == bytes.fromhex("B3F1270366C32C4A")


@pytest.mark.parametrize(
    ("data", "expected"),
    [
        pytest.param("9C0120", [(0x9C, b"\x20")], id="one-byte tag"),
        pytest.param("DF81160120", [(0xDF8116, b"\x20")], id="three-byte tag"),
        pytest.param("9C810120", [(0x9C, b"\x20")], id="long-form length"),
        pytest.param("009C01200000", [(0x9C, b"\x20")], id="padding"),
    ],
)
def test_decode_tlv_reads_object(data, expected):
    assert list(decode_tlv(bytes.fromhex(data))) == expected


@pytest.mark.parametrize("data", ["9F", "9F02", "9F0281", "9F020600"])
def test_decode_tlv_rejects_truncated_object(data):
    with pytest.raises(TlvError, match="truncated"):
        list(decode_tlv(bytes.fromhex(data)))
