import type { DataObjectList } from '../../src/core/emv/dol';
import { countBytes, readByte, sliceBytes, type Hex } from '../../src/core/emv/hex';

const MULTI_BYTE_TAG_MASK = 0x1f;
const CONSTRUCTED_TAG_MASK = 0x20;
const LONG_FORM_LENGTH_PREFIX = 0x81;

/** Reads a tag of one or two bytes and a length of at most 255, which is all that EMV uses. */
function readHeader(data: Hex, offset: number): { tag: Hex; length: number; endOffset: number } {
  const isMultiByteTag = (readByte(data, offset) & MULTI_BYTE_TAG_MASK) === MULTI_BYTE_TAG_MASK;
  const tag = sliceBytes(data, offset, isMultiByteTag ? 2 : 1);
  let lengthOffset = offset + countBytes(tag);
  if (readByte(data, lengthOffset) === LONG_FORM_LENGTH_PREFIX) {
    lengthOffset += 1;
  }
  return { tag, length: readByte(data, lengthOffset), endOffset: lengthOffset + 1 };
}

function listPrimitiveObjects(data: Hex): [tag: Hex, value: Hex][] {
  const objects: [Hex, Hex][] = [];
  let offset = 0;
  while (offset < countBytes(data)) {
    const { tag, length, endOffset } = readHeader(data, offset);
    const value = sliceBytes(data, endOffset, length);
    if (countBytes(value) !== length) {
      throw new Error(`Value of tag ${tag} has ${countBytes(value)} bytes, expected ${length}`);
    }
    if (readByte(tag, 0) & CONSTRUCTED_TAG_MASK) {
      objects.push(...listPrimitiveObjects(value));
    } else {
      objects.push([tag, value]);
    }
    offset = endOffset + length;
  }
  return objects;
}

/** Returns the primitive values by tag. Like a real kernel, it rejects a repeated tag. */
export function parseTlv(data: Hex): Record<Hex, Hex> {
  const values: Record<Hex, Hex> = {};
  for (const [tag, value] of listPrimitiveObjects(data)) {
    if (tag in values) {
      throw new Error(`Tag ${tag} is repeated`);
    }
    values[tag] = value;
  }
  return values;
}

export function parseDol(data: Hex): DataObjectList {
  const entries = [];
  let offset = 0;
  while (offset < countBytes(data)) {
    const { tag, length, endOffset } = readHeader(data, offset);
    entries.push({ tag, length });
    offset = endOffset;
  }
  return entries;
}
