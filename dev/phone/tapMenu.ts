import { Alert, DevSettings } from 'react-native';

import { requestAuthorization } from '../bank/cardHostClient';
import type { FakeRelay } from '../fakes/fakeRelay';
import { DEV_PORTS, getLocalUrl } from '../services/ports';
import { runTerminal } from '../terminal/terminal';

/** One amount for each tier of an unlocked phone. */
const AMOUNTS_EUR = [12, 50, 150];

async function simulateTap(relay: FakeRelay, amountEur: number): Promise<void> {
  const sale = { amountMinor: amountEur * 100, merchantName: 'Simulated terminal' };
  const result = await runTerminal(relay.sendApdu, sale).finally(relay.endTap);
  if (result.outcome === 'online') {
    await requestAuthorization(getLocalUrl(DEV_PORTS.bank), result.request);
  }
}

export function addTapMenuItems(relay: FakeRelay): void {
  for (const amountEur of AMOUNTS_EUR) {
    DevSettings.addMenuItem(`Simulate a tap: ${amountEur} EUR`, () => {
      simulateTap(relay, amountEur).catch((error: unknown) =>
        Alert.alert('The simulated tap failed', String(error)),
      );
    });
  }
}
