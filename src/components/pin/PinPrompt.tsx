import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '../../hooks/useAction';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useBiometryIcon } from '../../hooks/useBiometryIcon';
import { useOnceInForeground } from '../../hooks/useOnceInForeground';
import { verifyBiometrics, verifyPin } from '../../store/auth/pinThunks';
import { selectAreBiometricsEnabled, selectAttemptsLeft } from '../../store/auth/selectors';
import { PinEntry, type PinEntryProps } from './PinEntry';

interface PinPromptProps extends Pick<PinEntryProps, 'summary' | 'footer'> {
  /** Why the PIN is needed. Without it, the prompt shows the attempts left. */
  reason?: string;
  /** The title of the system's biometric prompt. Without it, only the PIN is accepted. */
  biometricsTitle?: string;
  onPassed?: () => unknown;
}

/** Verifies the user with the app PIN or biometrics. */
export function PinPrompt({
  reason,
  biometricsTitle,
  onPassed,
  ...entryProps
}: PinPromptProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const attemptsLeft = useAppSelector(selectAttemptsLeft);
  const areBiometricsEnabled = useAppSelector(selectAreBiometricsEnabled);
  const biometryIcon = useBiometryIcon();
  const [failure, setFailure] = useState<'wrong' | 'enrolmentChanged' | null>(null);
  const canUseBiometrics =
    areBiometricsEnabled && biometryIcon !== null && biometricsTitle !== undefined;
  const attempts = t('pin.attemptsLeft', { count: attemptsLeft });

  const [promptForBiometrics] = useAction(async () => {
    if (!canUseBiometrics) {
      return;
    }
    const result = await dispatch(
      verifyBiometrics({ title: biometricsTitle, cancelLabel: t('pin.usePin') }),
    );
    if (result === 'passed') {
      await onPassed?.();
    } else if (result === 'enrolmentChanged') {
      setFailure(result);
    }
  });
  // The PIN turns biometrics on again after an enrolment change, which must not open a prompt.
  const [hadBiometricsAtMount] = useState(canUseBiometrics);
  useOnceInForeground(promptForBiometrics, hadBiometricsAtMount);

  async function submitPin(pin: string): Promise<boolean> {
    const result = await dispatch(verifyPin(pin));
    const isAccepted = result === 'passed';
    setFailure(isAccepted || result === 'interrupted' ? null : 'wrong');
    if (isAccepted) {
      await onPassed?.();
    }
    return isAccepted;
  }

  function getErrorMessage(): string | null {
    if (failure) {
      return t(`pin.${failure}`, { attempts });
    }
    return attemptsLeft === 1 ? attempts : null;
  }

  return (
    <PinEntry
      title={t('pin.enter')}
      hint={reason ?? attempts}
      errorMessage={getErrorMessage()}
      extraKey={
        canUseBiometrics
          ? { label: t('pin.useBiometrics'), icon: biometryIcon, onPress: promptForBiometrics }
          : undefined
      }
      onSubmit={submitPin}
      {...entryProps}
    />
  );
}
