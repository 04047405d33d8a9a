import { countBytes, encodeInteger, sliceBytes, type Hex } from './hex';

/** The values that the card asks for. The terminal sends them concatenated, without tags. */
export type DataObjectList = readonly { tag: Hex; length: number }[];

export type DolValues = ReadonlyMap<Hex, Hex>;

export function encodeDol(dol: DataObjectList): Hex {
  return dol.map(({ tag, length }) => tag + encodeInteger(length, 1)).join('');
}

/** Returns the values by tag, or null if `dolData` does not have the length that `dol` states. */
export function splitDolData(dol: DataObjectList, dolData: Hex): DolValues | null {
  const values = new Map<Hex, Hex>();
  let offset = 0;
  for (const { tag, length } of dol) {
    values.set(tag, sliceBytes(dolData, offset, length));
    offset += length;
  }
  return offset === countBytes(dolData) ? values : null;
}

export function getDolValue(values: DolValues, tag: Hex): Hex {
  const value = values.get(tag);
  if (value === undefined) {
    throw new Error(`Tag ${tag} is not in the data object list`);
  }
  return value;
}
