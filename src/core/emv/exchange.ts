import { hexToBytes } from '@noble/ciphers/utils.js';

import { parseCommand, STATUS, type Command } from './apdu';
import { countBytes, encodeInteger, readByte, sliceBytes, type Hex } from './hex';
import { PPSE_NAME, SELECTIONS } from './selection';
import { TAG } from './tags';
import { encodeTlv } from './tlv';
import { parseTransaction } from './transaction';
import type {
  ApplicationRecord,
  CardApplication,
  CardDecision,
  EmulatedCard,
  TerminalTransaction,
} from './types';

export type ExchangeStep =
  | { kind: 'response'; response: Uint8Array }
  | {
      kind: 'cryptogramRequest';
      transaction: TerminalTransaction;
      buildResponse: (decision: CardDecision) => Uint8Array;
    };

/** The card's side of the protocol. It holds no key and decides no payment. */
export interface CardExchange {
  handleCommand(bytes: Uint8Array, card: EmulatedCard): ExchangeStep;
  /** Answers for a phone with no card to offer. `isTapStart` marks the selection of the PPSE. */
  refuseCommand(bytes: Uint8Array): { response: Uint8Array; isTapStart: boolean };
  reset: () => void;
}

/** Starts with the selection of an application, and permits one cryptogram request. */
interface Session {
  card: EmulatedCard;
  application: CardApplication;
  phase: 'selected' | 'initiated' | 'recordRead' | 'completed';
}

const SELECT_BY_NAME = 0x04;
const COMMAND_TEMPLATE_HEADER_LENGTH = 2;
const SHORT_FILE_ID_SHIFT = 3;
const READ_MODE_MASK = 0x07;
const READ_BY_RECORD_NUMBER = 0x04;
const CRYPTOGRAM_TYPE_MASK = 0xc0;
const CRYPTOGRAM_TYPE_AAC = 0x00;
const CRYPTOGRAM_TYPE_RESERVED = 0xc0;

function respondWith(response: Hex): ExchangeStep {
  return { kind: 'response', response: hexToBytes(response) };
}

/** Announces one record, which takes no part in offline data authentication. */
function encodeAfl({ shortFileId, recordNumber }: ApplicationRecord): Hex {
  const entry = [shortFileId << SHORT_FILE_ID_SHIFT, recordNumber, recordNumber, 0];
  return encodeTlv(TAG.afl, ...entry.map((value) => encodeInteger(value, 1)));
}

function requestCryptogram(session: Session, dolData: Hex, isAacRequested: boolean): ExchangeStep {
  const { card, application } = session;
  const transaction = parseTransaction(application, dolData, isAacRequested);
  if ('errorStatus' in transaction) {
    return respondWith(transaction.errorStatus);
  }
  session.phase = 'completed';
  return {
    kind: 'cryptogramRequest',
    transaction,
    buildResponse: (decision) =>
      hexToBytes(application.buildCryptogramResponse(card, transaction, decision)),
  };
}

function handleGetProcessingOptions(command: Command, session: Session | null): ExchangeStep {
  const { p1, p2, data } = command;
  if (p1 !== 0 || p2 !== 0) {
    return respondWith(STATUS.wrongParameters);
  }
  if (session?.phase !== 'selected') {
    return respondWith(STATUS.conditionsNotSatisfied);
  }
  const pdolDataLength = countBytes(data) - COMMAND_TEMPLATE_HEADER_LENGTH;
  if (readByte(data, 1) !== pdolDataLength) {
    return respondWith(STATUS.wrongLength);
  }
  if (!data.startsWith(TAG.commandTemplate)) {
    return respondWith(STATUS.wrongData);
  }
  const { record } = session.application;
  if (!record) {
    const pdolData = sliceBytes(data, COMMAND_TEMPLATE_HEADER_LENGTH, pdolDataLength);
    return requestCryptogram(session, pdolData, false);
  }
  if (pdolDataLength > 0) {
    return respondWith(STATUS.wrongLength);
  }
  session.phase = 'initiated';
  const aipObject = encodeTlv(TAG.aip, session.card.token.aip);
  const template = encodeTlv(TAG.responseTemplate, aipObject, encodeAfl(record));
  return respondWith(template + STATUS.success);
}

function handleReadRecord({ p1, p2, data }: Command, session: Session | null): ExchangeStep {
  if (p1 === 0 || (p2 & READ_MODE_MASK) !== READ_BY_RECORD_NUMBER) {
    return respondWith(STATUS.wrongParameters);
  }
  if (data !== '') {
    return respondWith(STATUS.wrongLength);
  }
  if (!session) {
    return respondWith(STATUS.conditionsNotSatisfied);
  }
  const { record } = session.application;
  if (record?.recordNumber !== p1 || record.shortFileId !== p2 >> SHORT_FILE_ID_SHIFT) {
    return respondWith(STATUS.recordNotFound);
  }
  if (session.phase !== 'initiated' && session.phase !== 'recordRead') {
    return respondWith(STATUS.conditionsNotSatisfied);
  }
  session.phase = 'recordRead';
  return respondWith(record.encode(session.card.token) + STATUS.success);
}

function handleGenerateAc({ p1, p2, data }: Command, session: Session | null): ExchangeStep {
  const cryptogramType = p1 & CRYPTOGRAM_TYPE_MASK;
  if (cryptogramType === CRYPTOGRAM_TYPE_RESERVED || p2 !== 0) {
    return respondWith(STATUS.wrongParameters);
  }
  if (session?.phase !== 'recordRead') {
    return respondWith(STATUS.conditionsNotSatisfied);
  }
  return requestCryptogram(session, data, cryptogramType === CRYPTOGRAM_TYPE_AAC);
}

export function createCardExchange(): CardExchange {
  let session: Session | null = null;

  function handleSelect({ p1, p2, data }: Command, card: EmulatedCard): ExchangeStep {
    if (p1 !== SELECT_BY_NAME || p2 !== 0) {
      return respondWith(STATUS.wrongParameters);
    }
    if (data === '') {
      return respondWith(STATUS.wrongLength);
    }
    const { application, ppseResponse, applicationResponse } = SELECTIONS[card.network];
    if (data === PPSE_NAME) {
      session = null;
      return { kind: 'response', response: ppseResponse };
    }
    if (data === application.aid) {
      session = { card, application, phase: 'selected' };
      return { kind: 'response', response: applicationResponse };
    }
    return respondWith(STATUS.fileNotFound);
  }

  return {
    handleCommand(bytes, card) {
      // Otherwise the terminal would combine one card's token with another card's cryptogram.
      if (session?.card.id !== card.id) {
        session = null;
      }
      const command = parseCommand(bytes);
      if ('errorStatus' in command) {
        return respondWith(command.errorStatus);
      }
      switch (command.name) {
        case 'select':
          return handleSelect(command, card);
        case 'getProcessingOptions':
          return handleGetProcessingOptions(command, session);
        case 'readRecord':
          return handleReadRecord(command, session);
        case 'generateAc':
          return handleGenerateAc(command, session);
      }
    },
    refuseCommand(bytes) {
      session = null;
      const command = parseCommand(bytes);
      if ('errorStatus' in command) {
        return { response: hexToBytes(command.errorStatus), isTapStart: false };
      }
      return command.name === 'select'
        ? { response: hexToBytes(STATUS.fileNotFound), isTapStart: command.data === PPSE_NAME }
        : { response: hexToBytes(STATUS.conditionsNotSatisfied), isTapStart: false };
    },
    reset() {
      session = null;
    },
  };
}
