import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isWeakPin, PIN_LENGTH } from '../../core/auth/pinPolicy';
import { PinEntry } from './PinEntry';

interface NewPinFormProps {
  title: string;
  footer?: ReactNode;
  onSubmit: (pin: string) => Promise<unknown>;
}

/** Asks for a new PIN twice. */
export function NewPinForm({ title, footer, onSubmit }: NewPinFormProps): ReactNode {
  const { t } = useTranslation();
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [failure, setFailure] = useState<'weak' | 'mismatch' | null>(null);

  async function submitFirstPin(pin: string): Promise<boolean> {
    const isAccepted = !isWeakPin(pin);
    setFailure(isAccepted ? null : 'weak');
    setFirstPin(isAccepted ? pin : null);
    return isAccepted;
  }

  async function submitRepeatedPin(pin: string): Promise<boolean> {
    if (pin !== firstPin) {
      setFailure('mismatch');
      setFirstPin(null);
      return false;
    }
    await onSubmit(pin);
    return true;
  }

  if (firstPin === null) {
    return (
      <PinEntry
        title={title}
        hint={t('pin.chooseHint', { length: PIN_LENGTH })}
        errorMessage={failure && t(`pin.${failure}`)}
        footer={footer}
        onSubmit={submitFirstPin}
      />
    );
  }
  return (
    <PinEntry
      title={t('pin.repeat')}
      hint={t('pin.repeatHint', { length: PIN_LENGTH })}
      errorMessage={null}
      footer={footer}
      extraKey={{ label: t('pin.startOver'), icon: 'restart', onPress: () => setFirstPin(null) }}
      onSubmit={submitRepeatedPin}
    />
  );
}
