import { encodeInteger, sliceBytes, type Hex } from './hex';

/** The values that the card asks for. The terminal sends them concatenated, without tags. */
export type DataObjectList = readonly { tag: Hex; length: number }[];

export function encodeDol(dol: DataObjectList): Hex {
  return dol.map(({ tag, length }) => tag + encodeInteger(length, 1)).join('');
}

export function getDolDataLength(dol: DataObjectList): number {
  return dol.reduce((sum, { length }) => sum + length, 0);
}

export function readDolValue(dol: DataObjectList, dolData: Hex, tag: Hex): Hex {
  let offset = 0;
  for (const entry of dol) {
    if (entry.tag === tag) {
      return sliceBytes(dolData, offset, entry.length);
    }
    offset += entry.length;
  }
  throw new Error(`Tag ${tag} is not in the data object list`);
}
