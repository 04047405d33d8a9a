"""Builds what a phone and a terminal send, independently of the server's EMV code."""

from cryptography.hazmat.primitives.ciphers.algorithms import AES
from cryptography.hazmat.primitives.cmac import CMAC

TAGS_UNDER_MAC = ["9F02", "9F03", "9F1A", "95", "5F2A", "9A", "9C", "9F37", "82", "9F36", "9F10"]

# A purchase of 12 EUR in the Netherlands at level screen.
_COMMON_TAGS = {
    "9F02": "000000001200",
    "9F03": "000000000000",
    "9F1A": "0528",
    "95": "0000000000",
    "5F2A": "0978",
    "9A": "270108",
    "9C": "00",
    "9F37": "11223344",
    "9F27": "80",
    "5F34": "01",
}
_NETWORK_TAGS = {
    "visa": {"84": "A0000000031010", "82": "0040", "9F10": "06010101200000", "9F6C": "0000"},
    "mastercard": {
        "84": "A0000000041010",
        "82": "1A80",
        "9F10": "06010201200000",
        "9F34": "1F0302",
    },
}


def sign_tags(key, network="visa", overrides=None):
    tags = _COMMON_TAGS | _NETWORK_TAGS[network] | {"9F36": f"{key['atc']:04X}"} | (overrides or {})
    mac = CMAC(AES(bytes.fromhex(key["sessionKey"])))
    mac.update(bytes.fromhex("".join(tags[tag] for tag in TAGS_UNDER_MAC)))
    return tags | {"9F26": mac.finalize()[:8].hex()}


def encode_tags(tags):
    """A tag set to None is left out."""
    return "".join(
        f"{tag}{len(value) // 2:02X}{value}" for tag, value in tags.items() if value is not None
    )


class PaymentCard:
    """A provisioned wallet card, with the keys that its phone holds."""

    def __init__(self, wallet_card, card_keys):
        self.id = wallet_card["id"]
        self.card_id = wallet_card["cardId"]
        self.network = wallet_card["network"]
        self.token = card_keys["token"]
        self.keys = card_keys["keys"]

    def build_payment(self, key=None, signed_tags=None, tampered_tags=None):
        """`signed_tags` are set before the cryptogram is computed, and `tampered_tags` after."""
        tags = sign_tags(key or self.keys[0], self.network, signed_tags) | (tampered_tags or {})
        return {
            "tokenNumber": self.token["number"],
            "amountMinor": 1200,
            "currency": "EUR",
            "type": "purchase",
            "merchantName": "ACME Peanuts",
            "chipData": encode_tags(tags),
        }
