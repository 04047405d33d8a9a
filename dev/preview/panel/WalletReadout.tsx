import type { ReactNode } from 'react';

import { useAppSelector } from '../../../src/hooks/useAppStore';
import {
  selectCounters,
  selectKeyCount,
  selectPayingCard,
} from '../../../src/store/payment/selectors';
import { Section } from './fields';

/** The engine's state that decides the next tap. */
export function WalletReadout(): ReactNode {
  const { screenOnTotalCents, unlockedTotalCents } = useAppSelector(selectCounters);
  const card = useAppSelector(selectPayingCard);
  const keyCount = useAppSelector((state) => (card ? selectKeyCount(state, card.id) : 0));
  const values = {
    'Screen-on total': `€${(screenOnTotalCents / 100).toFixed(2)}`,
    'Unlocked total': `€${(unlockedTotalCents / 100).toFixed(2)}`,
    'Payment keys': keyCount,
  };

  return (
    <Section title="Wallet">
      <dl>
        {Object.entries(values).map(([label, value]) => (
          <div key={label} className="field">
            <dt>{label}</dt>
            <dd>{value}</dd>
          </div>
        ))}
      </dl>
    </Section>
  );
}
