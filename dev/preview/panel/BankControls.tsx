import type { ReactNode } from 'react';

import { useAppSelector } from '../../../src/hooks/useAppStore';
import { selectWalletCards } from '../../../src/store/account/selectors';
import { selectDeviceId } from '../../../src/store/auth/selectors';
import { removeDevice, unlockDevice, updateCard } from '../../bank/backOfficeClient';
import { Section } from './fields';
import { BANK_URL, useRequestStatus } from './useRequestStatus';

export function BankControls(): ReactNode {
  const deviceId = useAppSelector(selectDeviceId);
  const cards = useAppSelector(selectWalletCards);
  const { isPending, statusText, runRequest } = useRequestStatus();

  function renderButton(label: string, sendRequest: () => Promise<void>): ReactNode {
    const onClick = (): void => runRequest(() => sendRequest().then(() => 'Done'));
    return (
      <button className="pill" disabled={isPending} onClick={onClick}>
        {label}
      </button>
    );
  }

  if (deviceId === null) {
    return <Section title="Bank">Sign in on the phone first.</Section>;
  }
  return (
    <Section title="Bank">
      {cards.map(({ cardId, last4, issuerStatus }) => (
        <div key={cardId} className="field" role="group" aria-label={`Card ${last4}`}>
          Card {last4}
          {issuerStatus === 'active'
            ? renderButton('Suspend', () => updateCard(BANK_URL, cardId, { status: 'suspended' }))
            : renderButton('Resume', () => updateCard(BANK_URL, cardId, { status: 'active' }))}
        </div>
      ))}
      <div className="actions">
        {renderButton('Support unlock', () => unlockDevice(BANK_URL, deviceId))}
        {renderButton('Remove device', () => removeDevice(BANK_URL, deviceId))}
      </div>
      <output aria-busy={isPending}>{statusText}</output>
    </Section>
  );
}
