import { STATUS } from './apdu';
import { CRYPTOGRAM_DOL, encodeCryptogramObjects } from './cryptogram';
import { encodeDol, getDolValue, type DataObjectList } from './dol';
import { readByte, type Hex } from './hex';
import { TAG } from './tags';
import { encodeTlv } from './tlv';
import { encodeTrack2 } from './track2';
import type { CardApplication, CardDecision, TerminalVerification } from './types';

const CDOL: DataObjectList = [
  ...CRYPTOGRAM_DOL,
  { tag: TAG.terminalType, length: 1 },
  { tag: TAG.cvmResults, length: 3 },
  { tag: TAG.merchantCategory, length: 2 },
  { tag: TAG.merchantName, length: 20 },
];

/** The part of the record that is equal for all tokens. */
const RISK_MANAGEMENT_OBJECTS = [
  encodeTlv(TAG.cdol, encodeDol(CDOL)),
  // No amount thresholds; online PIN if the terminal supports it, otherwise no verification.
  encodeTlv(TAG.cvmList, '00000000', '00000000', '0203', '1F03'),
  encodeTlv(TAG.usageControl, 'FF00'),
  encodeTlv(TAG.applicationVersion, '0002'),
  // Every finding of the terminal sends the payment online.
  encodeTlv(TAG.issuerActionDefault, 'FFFFFFFFFF'),
  encodeTlv(TAG.issuerActionDenial, '0000000000'),
  encodeTlv(TAG.issuerActionOnline, 'FFFFFFFFFF'),
].join('');

const CVM_RESULTS_UNSPECIFIED = '000000';
const CVM_CODE_MASK = 0x3f;
const CVM_CODES_WITHOUT_VERIFICATION = [0x1f, 0x3f];
const OFFLINE_ONLY_TERMINAL_TYPES = ['13', '16', '23', '26', '36'];
const INTERACTION_VERIFIED_ON_DEVICE = '001000';
const INTERACTION_SEE_PHONE = '000100';

function readVerification(cvmResults: Hex): TerminalVerification {
  if (cvmResults === CVM_RESULTS_UNSPECIFIED) {
    return 'unspecified';
  }
  const cvmCode = readByte(cvmResults, 0) & CVM_CODE_MASK;
  return CVM_CODES_WITHOUT_VERIFICATION.includes(cvmCode) ? 'notRequired' : 'required';
}

/** Extends YYMM to YYMMDD with the last day of the month. */
function encodeExpiryDate(expiry: string): Hex {
  const year = 2000 + Number(expiry.slice(0, 2));
  const month = Number(expiry.slice(2));
  const lastDay = new Date(Date.UTC(year, month, 0)).getUTCDate();
  return expiry + String(lastDay);
}

function encodeInteractionInformation(decision: CardDecision): Hex {
  if (decision.kind === 'seePhone') {
    return encodeTlv(TAG.interactionInformation, INTERACTION_SEE_PHONE);
  }
  if (decision.kind === 'online' && decision.level !== 'screen') {
    return encodeTlv(TAG.interactionInformation, INTERACTION_VERIFIED_ON_DEVICE);
  }
  return '';
}

/** EMV contactless kernel 2. */
export const MASTERCARD_APPLICATION: CardApplication = {
  aid: 'A0000000041010',
  label: 'MASTERCARD',
  kernelId: '02',
  pdol: [],
  record: {
    shortFileId: 2,
    recordNumber: 1,
    cdol: CDOL,
    encode: (token) =>
      encodeTlv(
        TAG.recordTemplate,
        encodeTlv(TAG.track2, encodeTrack2(token)),
        encodeTlv(TAG.pan, token.number),
        encodeTlv(TAG.expiryDate, encodeExpiryDate(token.expiry)),
        encodeTlv(TAG.panSequenceNumber, token.sequenceNumber),
        encodeTlv(TAG.issuerCountryCode, `0${token.issuerCountryCode}`),
        RISK_MANAGEMENT_OBJECTS,
      ),
  },

  readTerminalProfile(values) {
    const terminalType = getDolValue(values, TAG.terminalType);
    return {
      verification: readVerification(getDolValue(values, TAG.cvmResults)),
      isOfflineOnly: OFFLINE_ONLY_TERMINAL_TYPES.includes(terminalType),
    };
  },

  buildCryptogramResponse(card, transaction, decision) {
    const template = encodeTlv(
      TAG.responseTemplate,
      encodeCryptogramObjects(card, transaction, decision),
      encodeInteractionInformation(decision),
    );
    return template + STATUS.success;
  },
};
