import { STATUS } from './apdu';
import { CRYPTOGRAM_DOL, encodeCryptogramObjects } from './cryptogram';
import { getDolValue, type DataObjectList } from './dol';
import { readByte, type Hex } from './hex';
import { TAG } from './tags';
import { encodeTlv } from './tlv';
import { encodeTrack2 } from './track2';
import type { CardApplication, TerminalVerification } from './types';

const PDOL: DataObjectList = [
  { tag: TAG.ttq, length: 4 },
  ...CRYPTOGRAM_DOL,
  { tag: TAG.merchantName, length: 20 },
];

const TTQ_UNSPECIFIED = '00000000';
const TTQ_OFFLINE_ONLY_MASK = 0x08;
const TTQ_VERIFICATION_REQUIRED_MASK = 0x40;
const CTQ_VERIFIED_ON_DEVICE = '0080';
const CTQ_NOT_VERIFIED = '0000';

function readVerification(ttq: Hex): TerminalVerification {
  if (ttq === TTQ_UNSPECIFIED) {
    return 'unspecified';
  }
  return readByte(ttq, 1) & TTQ_VERIFICATION_REQUIRED_MASK ? 'required' : 'notRequired';
}

/** EMV contactless kernel 3. */
export const VISA_APPLICATION: CardApplication = {
  aid: 'A0000000031010',
  label: 'VISA',
  kernelId: '03',
  pdol: PDOL,
  record: null,

  readTerminalProfile(values) {
    const ttq = getDolValue(values, TAG.ttq);
    return {
      verification: readVerification(ttq),
      isOfflineOnly: (readByte(ttq, 0) & TTQ_OFFLINE_ONLY_MASK) !== 0,
    };
  },

  buildCryptogramResponse(card, transaction, decision) {
    if (decision.kind === 'seePhone') {
      return STATUS.seePhone;
    }
    const isVerified = decision.kind === 'online' && decision.level !== 'screen';
    const template = encodeTlv(
      TAG.responseTemplate,
      encodeTlv(TAG.aip, card.token.aip),
      encodeTlv(TAG.track2, encodeTrack2(card.token)),
      encodeTlv(TAG.panSequenceNumber, card.token.sequenceNumber),
      encodeCryptogramObjects(card, transaction, decision),
      encodeTlv(TAG.ctq, isVerified ? CTQ_VERIFIED_ON_DEVICE : CTQ_NOT_VERIFIED),
    );
    return template + STATUS.success;
  },
};
