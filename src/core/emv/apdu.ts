import { encodeBytes, readByte, sliceBytes, type Hex } from './hex';

export const STATUS = {
  success: '9000',
  wrongLength: '6700',
  conditionsNotSatisfied: '6985',
  seePhone: '6986',
  wrongData: '6A80',
  fileNotFound: '6A82',
  recordNotFound: '6A83',
  wrongParameters: '6A86',
  unknownInstruction: '6D00',
  unknownClass: '6E00',
} as const;

export interface Command {
  name: 'select' | 'getProcessingOptions' | 'readRecord' | 'generateAc';
  p1: number;
  p2: number;
  data: Hex;
}

const INTERINDUSTRY_CLASS = 0x00;
const PROPRIETARY_CLASS = 0x80;

const INSTRUCTIONS = new Map<number, { name: Command['name']; classByte: number }>([
  [0xa4, { name: 'select', classByte: INTERINDUSTRY_CLASS }],
  [0xa8, { name: 'getProcessingOptions', classByte: PROPRIETARY_CLASS }],
  [0xb2, { name: 'readRecord', classByte: INTERINDUSTRY_CLASS }],
  [0xae, { name: 'generateAc', classByte: PROPRIETARY_CLASS }],
]);

const HEADER_LENGTH = 4;
const DATA_OFFSET = HEADER_LENGTH + 1;
const MAX_COMMAND_LENGTH = 261;

/** Returns null if Lc disagrees with the length of the command. Le is optional. */
function readCommandData(apdu: Hex, apduLength: number): Hex | null {
  if (apduLength <= DATA_OFFSET) {
    return '';
  }
  const dataLength = readByte(apdu, HEADER_LENGTH);
  const trailerLength = apduLength - DATA_OFFSET - dataLength;
  const isValid = dataLength > 0 && (trailerLength === 0 || trailerLength === 1);
  return isValid ? sliceBytes(apdu, DATA_OFFSET, dataLength) : null;
}

/** Parses a short ISO 7816-4 command. */
export function parseCommand(bytes: Uint8Array): Command | { errorStatus: Hex } {
  if (bytes.length < HEADER_LENGTH || bytes.length > MAX_COMMAND_LENGTH) {
    return { errorStatus: STATUS.wrongLength };
  }
  const apdu = encodeBytes(bytes);
  const classByte = readByte(apdu, 0);
  if (classByte !== INTERINDUSTRY_CLASS && classByte !== PROPRIETARY_CLASS) {
    return { errorStatus: STATUS.unknownClass };
  }
  const instruction = INSTRUCTIONS.get(readByte(apdu, 1));
  if (!instruction) {
    return { errorStatus: STATUS.unknownInstruction };
  }
  if (instruction.classByte !== classByte) {
    return { errorStatus: STATUS.unknownClass };
  }
  const data = readCommandData(apdu, bytes.length);
  if (data === null) {
    return { errorStatus: STATUS.wrongLength };
  }
  return { name: instruction.name, p1: readByte(apdu, 2), p2: readByte(apdu, 3), data };
}
