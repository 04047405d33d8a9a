import assert from 'node:assert/strict';

import type { Observer } from '../observations';
import type { Simulation } from '../simulation';
import type { IssuedKey } from '../tokenService';

/** No key produces two cryptograms. */
export function monitorKeyReuse({ environment }: Simulation): Observer {
  const usedKeyIds = new Set<string>();

  return (observation) => {
    if (observation.kind === 'tapEnded' && observation.cryptogram) {
      const { walletCardId, atc, level } = observation.cryptogram;
      const keyId = `${walletCardId}:${atc}`;
      assert(!usedKeyIds.has(keyId), `Key ${keyId} produced a second cryptogram`);
      usedKeyIds.add(keyId);
      environment.countState(`cryptogram at level ${level}`);
      environment.countState('refund', observation.sale.type === 'refund');
    }
  };
}

/** A phone that fails the device check does not pay, holds no key, and revokes its unused keys. */
export function monitorKeyWipe({ environment }: Simulation): Observer {
  const { bank, countState, readKeychainText } = environment;
  const lastReleasedAtcs = new Map<string, number>();
  const wipedKeys: IssuedKey[] = [];
  let inDoubtTapCount = 0;
  let isCheckFailing = false;
  let isWipeComplete = false;

  const findKeys = (keychainText: string): IssuedKey[] =>
    bank.tokenService.listKeys().filter((key) => keychainText.includes(key.sessionKey));

  // Each in-doubt tap may have consumed one more key.
  const isUnused = ({ walletCardId, atc }: IssuedKey): boolean =>
    atc > (lastReleasedAtcs.get(walletCardId) ?? 0) + inDoubtTapCount;

  return (observation) => {
    switch (observation.kind) {
      case 'tapEnded':
        inDoubtTapCount += Number(observation.isInDoubt);
        if (observation.cryptogram) {
          assert(!isCheckFailing, 'A phone that fails the device check released a cryptogram');
          lastReleasedAtcs.set(observation.cryptogram.walletCardId, observation.cryptogram.atc);
        }
        break;
      case 'deviceCheckFailed':
        isCheckFailing = true;
        isWipeComplete = !observation.hasStorageFault;
        if (isWipeComplete) {
          const keys = findKeys(observation.keychainTextBefore).filter(isUnused);
          countState('key wipe', keys.length > 0);
          wipedKeys.push(...keys);
        }
        break;
      case 'deviceCheckPassed':
        isCheckFailing = false;
        break;
      case 'stepEnded':
        if (isCheckFailing && isWipeComplete) {
          const keyCount = findKeys(readKeychainText()).length;
          assert(keyCount === 0, `A phone that fails the device check holds ${keyCount} keys`);
        }
        break;
      case 'reconnected':
        for (const { walletCardId, atc, isRevoked } of wipedKeys) {
          assert(isRevoked, `Wiped key ${walletCardId}:${atc} is not revoked`);
        }
    }
  };
}
