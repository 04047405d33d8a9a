import { encodeBytes, type Hex } from './hex';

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

/** Returns null if Lc disagrees with the length of the command. Le is optional. */
function readCommandData(bytes: Uint8Array): Hex | null {
  const dataLength = bytes[HEADER_LENGTH];
  if (dataLength === undefined || bytes.length === DATA_OFFSET) {
    return '';
  }
  const dataEnd = DATA_OFFSET + dataLength;
  const isValid = dataLength > 0 && (bytes.length === dataEnd || bytes.length === dataEnd + 1);
  return isValid ? encodeBytes(bytes.subarray(DATA_OFFSET, dataEnd)) : null;
}

/** Parses a short ISO 7816-4 command. */
export function parseCommand(bytes: Uint8Array): Command | { errorStatus: Hex } {
  if (bytes.length < HEADER_LENGTH) {
    return { errorStatus: STATUS.wrongLength };
  }
  const [classByte, instructionByte = 0, p1 = 0, p2 = 0] = bytes;
  if (classByte !== INTERINDUSTRY_CLASS && classByte !== PROPRIETARY_CLASS) {
    return { errorStatus: STATUS.unknownClass };
  }
  const instruction = INSTRUCTIONS.get(instructionByte);
  if (!instruction) {
    return { errorStatus: STATUS.unknownInstruction };
  }
  if (instruction.classByte !== classByte) {
    return { errorStatus: STATUS.unknownClass };
  }
  const data = readCommandData(bytes);
  if (data === null) {
    return { errorStatus: STATUS.wrongLength };
  }
  return { name: instruction.name, p1, p2, data };
}
