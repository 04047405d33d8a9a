"""The checks of an authorization request. They perform no input or output."""

import hmac
from typing import NamedTuple
from uuid import UUID

import pycountry
from cryptography.fernet import MultiFernet

from taplet.authorizations.models import DeclineReason, TransactionType
from taplet.authorizations.schemas import AuthorizationRequest
from taplet.cards.models import CardStatus, Network
from taplet.devices.models import DeviceStatus
from taplet.emv.chip_data import AuthLevel, ChipData
from taplet.emv.cryptogram import compute_arqc
from taplet.wallet_cards.models import SEQUENCE_NUMBER

_CURRENCY_DIGITS: dict[str, str] = {
    currency.alpha_3: currency.numeric.zfill(4) for currency in pycountry.currencies
}
_TRANSACTION_TYPE_DIGITS = {TransactionType.PURCHASE: "00", TransactionType.REFUND: "20"}


class TokenState(NamedTuple):
    wallet_card_id: UUID
    device_id: UUID
    card_id: str
    network: Network
    card_status: CardStatus
    device_status: DeviceStatus
    is_wallet_card_active: bool
    # None if no key was issued for the request's ATC.
    encrypted_key: bytes | None
    is_key_expired: bool | None
    is_key_revoked: bool | None


def check_cryptogram(
    chip_data: ChipData, token: TokenState, cipher: MultiFernet
) -> DeclineReason | None:
    """Return None if the token's phone produced the cryptogram."""
    if chip_data.network is not token.network or chip_data.sequence_number != SEQUENCE_NUMBER:
        return DeclineReason.INVALID_CHIP_DATA
    if token.encrypted_key is None:
        return DeclineReason.INVALID_CRYPTOGRAM
    expected_arqc = compute_arqc(cipher.decrypt(token.encrypted_key), chip_data.cryptogram_input)
    if not hmac.compare_digest(chip_data.cryptogram, expected_arqc):
        return DeclineReason.INVALID_CRYPTOGRAM
    return None


def check_payment(
    request: AuthorizationRequest, chip_data: ChipData, token: TokenState
) -> DeclineReason | None:
    """Return None if the valid cryptogram in `chip_data` may pay for `request`."""
    if not _matches_charge(request, chip_data):
        return DeclineReason.TRANSACTION_MISMATCH
    if token.device_status is not DeviceStatus.ACTIVE:
        return DeclineReason.DEVICE_INACTIVE
    if token.card_status is not CardStatus.ACTIVE:
        return DeclineReason.CARD_INACTIVE
    if not token.is_wallet_card_active:
        return DeclineReason.WALLET_CARD_INACTIVE
    if token.is_key_revoked:
        return DeclineReason.KEY_REVOKED
    if token.is_key_expired:
        return DeclineReason.KEY_EXPIRED
    # The cryptogram covers the IAD's level but not the terminal's claim, which a relay can forge.
    if chip_data.claims_device_verification and chip_data.auth_level is AuthLevel.SCREEN:
        return DeclineReason.VERIFICATION_MISMATCH
    return None


def is_abroad(chip_data: ChipData, bank_country_code: str) -> bool:
    is_foreign_currency = chip_data.currency_digits != _CURRENCY_DIGITS["EUR"]
    return is_foreign_currency or chip_data.terminal_country_digits != bank_country_code.zfill(4)


def _matches_charge(request: AuthorizationRequest, chip_data: ChipData) -> bool:
    return (
        chip_data.amount_digits == f"{request.amount_minor:012}"
        and chip_data.currency_digits == _CURRENCY_DIGITS.get(request.currency)
        and chip_data.transaction_type_digits == _TRANSACTION_TYPE_DIGITS[request.type]
    )
