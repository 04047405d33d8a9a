"""Key derivation and the application cryptogram: EMV Book 2 with AES-128."""

from cryptography.hazmat.primitives.ciphers import Cipher, algorithms, modes
from cryptography.hazmat.primitives.cmac import CMAC


def derive_card_key(issuer_master_key: bytes, token_number: str, sequence_number: str) -> bytes:
    digits = (token_number + sequence_number).zfill(32)
    return _encrypt_block(issuer_master_key, bytes.fromhex(digits))


def derive_session_key(card_key: bytes, atc: int) -> bytes:
    return _encrypt_block(card_key, atc.to_bytes(2) + bytes(14))


def compute_arqc(session_key: bytes, transaction_data: bytes) -> bytes:
    mac = CMAC(algorithms.AES(session_key))
    mac.update(transaction_data)
    return mac.finalize()[:8]


def _encrypt_block(key: bytes, block: bytes) -> bytes:
    encryptor = Cipher(algorithms.AES(key), modes.ECB()).encryptor()  # noqa: S305 (a single block)
    return encryptor.update(block) + encryptor.finalize()
