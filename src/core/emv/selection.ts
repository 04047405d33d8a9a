import { encodeDol } from './dol';
import { encodeLatin1, type Hex } from './hex';
import { TAG } from './tags';
import { encodeTlv } from './tlv';
import type { CardApplication } from './types';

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
export function encodePpseFci(application: CardApplication): Hex {
  const directoryEntry = encodeTlv(
    TAG.directoryEntry,
    encodeTlv(TAG.aid, application.aid),
    encodeLabelAndPriority(application),
    encodeTlv(TAG.kernelId, application.kernelId),
  );
  return encodeFci(PPSE_NAME, encodeTlv(TAG.fciDiscretionaryData, directoryEntry));
}

export function encodeApplicationFci(application: CardApplication): Hex {
  const { aid, pdol } = application;
  const pdolObject = pdol.length > 0 ? encodeTlv(TAG.pdol, encodeDol(pdol)) : '';
  return encodeFci(aid, encodeLabelAndPriority(application), pdolObject);
}
