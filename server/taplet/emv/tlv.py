from collections.abc import Iterator


class TlvError(ValueError):
    pass


def decode_tlv(data: bytes) -> Iterator[tuple[int, bytes]]:
    """Yield the tag and value of each top-level BER-TLV object."""
    offset = 0
    while offset < len(data):
        # EMV allows zero bytes as padding between objects.
        if data[offset] == 0:
            offset += 1
            continue
        try:
            tag, length, value_offset = _decode_header(data, offset)
        except IndexError:
            raise TlvError(f"The header at offset {offset} is truncated") from None
        offset = value_offset + length
        if offset > len(data):
            raise TlvError(f"The value at offset {value_offset} is truncated")
        yield tag, data[value_offset:offset]


def _decode_header(data: bytes, offset: int) -> tuple[int, int, int]:
    """Return the tag, the length of the value and the offset of the value."""
    tag = data[offset]
    has_more_tag_bytes = tag & 0x1F == 0x1F
    while has_more_tag_bytes:
        offset += 1
        tag = tag << 8 | data[offset]
        has_more_tag_bytes = data[offset] >= 0x80

    length = data[offset + 1]
    offset += 2
    if length < 0x80:
        return tag, length, offset
    value_offset = offset + (length & 0x7F)
    return tag, int.from_bytes(data[offset:value_offset]), value_offset
