from contextlib import suppress

from hypothesis import given, settings
from hypothesis import strategies as st

from taplet.emv.chip_data import ChipDataError, parse_chip_data
from tests.harness.payments import TAGS_UNDER_MAC, encode_tags, sign_tags

VALID_TAGS = sign_tags({"atc": 1, "sessionKey": "00" * 16})
VALID_CHIP_DATA = bytes.fromhex(encode_tags(VALID_TAGS))


@st.composite
def splice_bytes(draw, data):
    start = draw(st.integers(0, len(data)))
    end = draw(st.integers(start, min(start + 8, len(data))))
    return data[:start] + draw(st.binary(max_size=8)) + data[end:]


def scale_examples(factor):
    return settings(max_examples=settings().max_examples * factor)


@scale_examples(100)
@given(st.binary(max_size=1024) | splice_bytes(VALID_CHIP_DATA))
def test_parser_returns_complete_data_or_raises_chip_data_error(data):
    with suppress(ChipDataError):
        chip_data = parse_chip_data(data)

        assert (len(chip_data.cryptogram_input), len(chip_data.cryptogram)) == (40, 8)


def test_chip_data_made_without_issued_key_is_declined(bank, card):
    @scale_examples(10)
    @given(st.binary(max_size=1024) | splice_bytes(VALID_CHIP_DATA))
    def check_decline(data):
        authorization = bank.authorize_payment(card.build_payment(), chipData=data.hex())

        assert authorization["declineReason"] in {"invalid_chip_data", "invalid_cryptogram"}

    check_decline()


def test_any_change_under_mac_is_declined(bank, card):
    signed_tags = sign_tags(card.keys[0])

    @scale_examples(10)
    @given(st.sampled_from([*TAGS_UNDER_MAC, "9F26"]), st.data())
    def check_decline(tag, data):
        digit_count = len(signed_tags[tag])
        mask = data.draw(st.integers(1, 16**digit_count - 1))
        value = f"{int(signed_tags[tag], 16) ^ mask:0{digit_count}X}"

        authorization = bank.authorize_payment(card.build_payment(tampered_tags={tag: value}))

        assert authorization["declineReason"] in {"invalid_chip_data", "invalid_cryptogram"}

    check_decline()
