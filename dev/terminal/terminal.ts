import { hexToBytes } from '@noble/ciphers/utils.js';

import { STATUS } from '../../src/core/emv/apdu';
import { CRYPTOGRAM_DOL } from '../../src/core/emv/cryptogram';
import {
  countBytes,
  encodeBytes,
  encodeInteger,
  readByte,
  sliceBytes,
  type Hex,
} from '../../src/core/emv/hex';
import { PPSE_NAME } from '../../src/core/emv/selection';
import { TAG } from '../../src/core/emv/tags';
import { encodeTlv } from '../../src/core/emv/tlv';
import { applySaleDefaults, buildTerminalData, type Sale } from './terminalData';
import { parseDol, parseTlv } from './tlvParser';

export type { Sale };

export type SendApdu = (command: Uint8Array) => Promise<Uint8Array>;

/** What the terminal sends to the card's bank. */
export interface AuthorizationRequest {
  tokenNumber: string;
  amountMinor: number;
  currency: string;
  type: 'purchase' | 'refund';
  merchantName: string;
  /** ISO 8583 field 55. */
  chipData: Hex;
}

export type TerminalResult =
  | { outcome: 'online'; request: AuthorizationRequest }
  | { outcome: 'seePhone' | 'declined' | 'noCard' };

/** The terminal's and the card's values, by tag. */
type TagValues = Record<Hex, Hex>;

/** Sends a command, adds the response's values to the known ones, and returns the status word. */
type SendCommand = (header: Hex, data?: Hex) => Promise<Hex>;

const SELECT = '00A40400';
const GET_PROCESSING_OPTIONS = '80A80000';
const READ_RECORD = '00B2';
const GENERATE_ARQC = '80AE8000';
const GENERATE_TC = '80AE4000';
const READ_BY_RECORD_NUMBER = 0x04;
const AFL_ENTRY_LENGTH = 4;
const VISA_KERNEL_ID = '03';
const CRYPTOGRAM_INFORMATION_ARQC = '80';
const INTERACTION_SEE_PHONE = '000100';

const CHIP_DATA_TAGS = [
  ...CRYPTOGRAM_DOL.map(({ tag }) => tag),
  TAG.aip,
  TAG.atc,
  TAG.iad,
  TAG.cryptogram,
  TAG.cryptogramInformation,
  TAG.dedicatedFileName,
  TAG.panSequenceNumber,
];

function requireValue(values: TagValues, tag: Hex): Hex {
  const value = values[tag];
  if (value === undefined) {
    throw new Error(`The card did not send mandatory tag ${tag}`);
  }
  return value;
}

function buildDolData(dol: Hex, values: TagValues): Hex {
  return parseDol(dol)
    .map(({ tag, length }) => sliceBytes(values[tag] ?? '', 0, length).padEnd(length * 2, '0'))
    .join('');
}

function listReadRecordCommands(afl: Hex): Hex[] {
  const commands = [];
  for (let offset = 0; offset < countBytes(afl); offset += AFL_ENTRY_LENGTH) {
    const p2 = encodeInteger(readByte(afl, offset) | READ_BY_RECORD_NUMBER, 1);
    for (let record = readByte(afl, offset + 1); record <= readByte(afl, offset + 2); record++) {
      commands.push(READ_RECORD + encodeInteger(record, 1) + p2);
    }
  }
  return commands;
}

/** Runs the selected application's kernel, and returns the last status word. */
async function runKernel(
  sendCommand: SendCommand,
  values: TagValues,
  isOfflineOnly: boolean,
): Promise<Hex> {
  const template = encodeTlv(TAG.commandTemplate, buildDolData(values[TAG.pdol] ?? '', values));
  const status = await sendCommand(GET_PROCESSING_OPTIONS, template);
  if (status !== STATUS.success || values[TAG.kernelId] === VISA_KERNEL_ID) {
    return status;
  }
  for (const command of listReadRecordCommands(requireValue(values, TAG.afl))) {
    const readStatus = await sendCommand(command);
    if (readStatus !== STATUS.success) {
      return readStatus;
    }
  }
  const cdolData = buildDolData(requireValue(values, TAG.cdol), values);
  return sendCommand(isOfflineOnly ? GENERATE_TC : GENERATE_ARQC, cdolData);
}

function buildRequest(sale: Required<Sale>, values: TagValues): AuthorizationRequest {
  const { amountMinor, currency, type, merchantName } = sale;
  const track2 = requireValue(values, TAG.track2);
  const tokenNumber = track2.slice(0, track2.indexOf('D'));
  const verificationTag = values[TAG.kernelId] === VISA_KERNEL_ID ? TAG.ctq : TAG.cvmResults;
  const chipData = [...CHIP_DATA_TAGS, verificationTag]
    .map((tag) => encodeTlv(tag, requireValue(values, tag)))
    .join('');
  return { tokenNumber, amountMinor, currency, type, merchantName, chipData };
}

/** Simulates one tap at a contactless terminal. It knows the card only through its responses. */
export async function runTerminal(sendApdu: SendApdu, saleOptions: Sale): Promise<TerminalResult> {
  const sale = applySaleDefaults(saleOptions);
  const values = buildTerminalData(sale);

  const sendCommand: SendCommand = async (header, data) => {
    const body = data === undefined ? '' : encodeInteger(countBytes(data), 1) + data;
    const response = await sendApdu(hexToBytes(`${header}${body}00`));
    Object.assign(values, parseTlv(encodeBytes(response.subarray(0, -2))));
    return encodeBytes(response.subarray(-2));
  };

  const isSelected =
    (await sendCommand(SELECT, PPSE_NAME)) === STATUS.success &&
    (await sendCommand(SELECT, requireValue(values, TAG.aid))) === STATUS.success;
  if (!isSelected) {
    return { outcome: 'noCard' };
  }
  const status = await runKernel(sendCommand, values, sale.isOfflineOnly);
  if (status === STATUS.seePhone || values[TAG.interactionInformation] === INTERACTION_SEE_PHONE) {
    return { outcome: 'seePhone' };
  }
  if (sale.isOfflineOnly || values[TAG.cryptogramInformation] !== CRYPTOGRAM_INFORMATION_ARQC) {
    return { outcome: 'declined' };
  }
  return { outcome: 'online', request: buildRequest(sale, values) };
}
