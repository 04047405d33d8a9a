import { hexToBytes } from '@noble/ciphers/utils.js';

import { STATUS } from './apdu';
import { encodeDol } from './dol';
import { encodeLatin1, type Hex } from './hex';
import { MASTERCARD_APPLICATION } from './mastercard';
import { TAG } from './tags';
import { encodeTlv } from './tlv';
import type { CardApplication, CardNetwork } from './types';
import { VISA_APPLICATION } from './visa';

interface Selection {
  application: CardApplication;
  ppseResponse: Uint8Array;
  applicationResponse: Uint8Array;
}

export const PPSE_NAME = encodeLatin1('2PAY.SYS.DDF01');

function encodeFci(fileName: Hex, ...proprietaryObjects: Hex[]): Hex {
  return encodeTlv(
    TAG.fciTemplate,
    encodeTlv(TAG.dedicatedFileName, fileName),
    encodeTlv(TAG.fciProprietaryTemplate, ...proprietaryObjects),
  );
}

function encodeLabelAndPriority({ label }: CardApplication): Hex {
  return (
    encodeTlv(TAG.applicationLabel, encodeLatin1(label)) + encodeTlv(TAG.applicationPriority, '01')
  );
}

/** Lists one application, so that the terminal cannot choose another card. */
function encodePpseFci(application: CardApplication): Hex {
  const directoryEntry = encodeTlv(
    TAG.directoryEntry,
    encodeTlv(TAG.aid, application.aid),
    encodeLabelAndPriority(application),
    encodeTlv(TAG.kernelId, application.kernelId),
  );
  return encodeFci(PPSE_NAME, encodeTlv(TAG.fciDiscretionaryData, directoryEntry));
}

function encodeApplicationFci(application: CardApplication): Hex {
  const { aid, pdol } = application;
  const pdolObject = pdol.length > 0 ? encodeTlv(TAG.pdol, encodeDol(pdol)) : '';
  return encodeFci(aid, encodeLabelAndPriority(application), pdolObject);
}

function buildSelection(application: CardApplication): Selection {
  return {
    application,
    ppseResponse: hexToBytes(encodePpseFci(application) + STATUS.success),
    applicationResponse: hexToBytes(encodeApplicationFci(application) + STATUS.success),
  };
}

/** The responses to SELECT depend only on the network, so they are built once. */
export const SELECTIONS: Record<CardNetwork, Selection> = {
  visa: buildSelection(VISA_APPLICATION),
  mastercard: buildSelection(MASTERCARD_APPLICATION),
};
