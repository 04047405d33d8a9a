"""Reads the chip data of an authorization request (ISO 8583 field 55)."""

from dataclasses import dataclass
from enum import StrEnum, auto

from taplet.cards.models import Network
from taplet.emv import tags
from taplet.emv.tlv import TlvError, decode_tlv


class ChipDataError(ValueError):
    pass


class AuthLevel(StrEnum):
    SCREEN = auto()
    UNLOCK = auto()
    APP = auto()


@dataclass(slots=True)
class ChipData:
    network: Network
    sequence_number: str
    atc: int
    amount_digits: str
    currency_digits: str
    terminal_country_digits: str
    transaction_type_digits: str
    auth_level: AuthLevel
    claims_device_verification: bool
    cryptogram: bytes
    cryptogram_input: bytes


# Tags and their lengths in bytes, in the order in which the cryptogram covers them.
_CRYPTOGRAM_INPUT_LENGTHS = {
    tags.AMOUNT: 6,
    tags.OTHER_AMOUNT: 6,
    tags.TERMINAL_COUNTRY: 2,
    tags.TVR: 5,
    tags.CURRENCY: 2,
    tags.TRANSACTION_DATE: 3,
    tags.TRANSACTION_TYPE: 1,
    tags.UNPREDICTABLE_NUMBER: 4,
    tags.AIP: 2,
    tags.ATC: 2,
    tags.IAD: 7,
}
_LENGTHS = _CRYPTOGRAM_INPUT_LENGTHS | {
    tags.CRYPTOGRAM: 8,
    tags.CID: 1,
    tags.AID: 7,
    tags.SEQUENCE_NUMBER: 1,
    tags.CTQ: 2,
    tags.CVM_RESULTS: 3,
}
_AIDS = {
    Network.VISA: bytes.fromhex("A0000000031010"),
    Network.MASTERCARD: bytes.fromhex("A0000000041010"),
}
_CID_ARQC = b"\x80"
_IAD_HEADER = b"\x06\x01"
_IAD_NETWORKS = {0x01: Network.VISA, 0x02: Network.MASTERCARD}
_IAD_LEVELS = {0x01: AuthLevel.SCREEN, 0x02: AuthLevel.UNLOCK, 0x03: AuthLevel.APP}
_IAD_ARQC = 0x20
_CTQ_DEVICE_VERIFICATION_MASK = 0x80
_CVM_METHOD_MASK = 0x3F
_CVM_DEVICE_VERIFICATION = 0x01


def parse_chip_data(data: bytes) -> ChipData:
    """Raise ChipDataError unless `data` is a well-formed ARQC in this wallet's format."""
    try:
        return _build_chip_data(_read_values(data))
    except TlvError as error:
        raise ChipDataError(str(error)) from None
    except KeyError as error:
        raise ChipDataError(f"Tag {error.args[0]:X} is missing") from None


def _read_values(data: bytes) -> dict[int, bytes]:
    values: dict[int, bytes] = {}
    for tag, value in decode_tlv(data):
        if tag not in _LENGTHS:
            continue
        if tag in values:
            raise ChipDataError(f"Tag {tag:X} is repeated")
        if len(value) != _LENGTHS[tag]:
            raise ChipDataError(f"Tag {tag:X} has {len(value)} bytes, expected {_LENGTHS[tag]}")
        values[tag] = value
    return values


def _build_chip_data(values: dict[int, bytes]) -> ChipData:
    network, auth_level = _parse_iad(values[tags.IAD])
    if values[tags.AID] != _AIDS[network]:
        raise ChipDataError(f"The AID does not belong to the IAD's network, {network}")
    if values[tags.CID] != _CID_ARQC:
        raise ChipDataError(f"The CID is {values[tags.CID].hex()}, expected 80 (ARQC)")
    return ChipData(
        network=network,
        sequence_number=values[tags.SEQUENCE_NUMBER].hex(),
        atc=int.from_bytes(values[tags.ATC]),
        amount_digits=values[tags.AMOUNT].hex(),
        currency_digits=values[tags.CURRENCY].hex(),
        terminal_country_digits=values[tags.TERMINAL_COUNTRY].hex(),
        transaction_type_digits=values[tags.TRANSACTION_TYPE].hex(),
        auth_level=auth_level,
        claims_device_verification=_claims_device_verification(network, values),
        cryptogram=values[tags.CRYPTOGRAM],
        cryptogram_input=b"".join([values[tag] for tag in _CRYPTOGRAM_INPUT_LENGTHS]),
    )


def _parse_iad(iad: bytes) -> tuple[Network, AuthLevel]:
    network_code, level_code, cryptogram_type = iad[2:5]
    if not iad.startswith(_IAD_HEADER):
        raise ChipDataError(f"The IAD starts with {iad[:2].hex()}, expected 0601")
    if network_code not in _IAD_NETWORKS:
        raise ChipDataError(f"The IAD's network is {network_code:02X}, expected 01 or 02")
    if level_code not in _IAD_LEVELS:
        raise ChipDataError(f"The IAD's level is {level_code:02X}, expected 01 to 03")
    if cryptogram_type != _IAD_ARQC:
        raise ChipDataError(f"The IAD's type is {cryptogram_type:02X}, expected 20 (ARQC)")
    return _IAD_NETWORKS[network_code], _IAD_LEVELS[level_code]


def _claims_device_verification(network: Network, values: dict[int, bytes]) -> bool:
    if network is Network.VISA:
        return bool(values[tags.CTQ][1] & _CTQ_DEVICE_VERIFICATION_MASK)
    return values[tags.CVM_RESULTS][0] & _CVM_METHOD_MASK == _CVM_DEVICE_VERIFICATION
