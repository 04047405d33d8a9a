import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { PIN_LENGTH } from '../../core/auth/pinPolicy';
import { useAction } from '../../hooks/useAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePlatform } from '../../hooks/useAppContext';
import { useLayout } from '../../hooks/useLayout';
import { Text } from '../Text';
import { PinDots } from './PinDots';
import { PinPad, type PinPadKey } from './PinPad';

export interface PinEntryProps {
  title: string;
  hint: string;
  /** Replaces `hint` until the user types again. */
  errorMessage: string | null;
  /** Shown above the title, which then becomes secondary. */
  summary?: ReactNode;
  /** Shown below the keys. */
  footer?: ReactNode;
  extraKey?: PinPadKey;
  /** Resolves to whether `pin` was accepted. */
  onSubmit: (pin: string) => Promise<boolean>;
}

/** Collects PIN_LENGTH digits, submits them and clears itself. */
export function PinEntry({
  title,
  hint,
  errorMessage,
  summary,
  footer,
  extraKey,
  onSubmit,
}: PinEntryProps): ReactNode {
  const { haptics } = usePlatform();
  const { isCompact } = useLayout();
  const [digits, setDigits] = useState('');
  const [rejectionCount, setRejectionCount] = useState(0);
  const visibleError = digits === '' ? errorMessage : null;
  useAnnouncement(title);
  useAnnouncement(visibleError);

  const [submitPin, isSubmitting] = useAction(async (pin: string) => {
    const isAccepted = await onSubmit(pin).finally(() => setDigits(''));
    if (!isAccepted) {
      haptics.play('error');
      setRejectionCount((count) => count + 1);
    }
  });

  function appendDigit(digit: string): void {
    const nextDigits = digits + digit;
    setDigits(nextDigits);
    if (nextDigits.length === PIN_LENGTH) {
      submitPin(nextDigits);
    }
  }

  function pressExtraKey(): void {
    setDigits('');
    extraKey?.onPress();
  }

  return (
    <View className={clsx('grow', isCompact ? 'gap-2' : 'gap-5')}>
      <View className="grow items-center justify-center gap-1">
        {summary}
        <Text role="heading" variant={summary ? 'bodyBold' : 'title'} className="text-center">
          {title}
        </Text>
        <Text
          role={visibleError ? 'alert' : undefined}
          variant="small"
          color={visibleError ? 'danger' : 'foreground-muted'}
          className={clsx('max-w-[320px] text-center', isCompact ? 'min-h-11' : 'min-h-14 pt-1')}
        >
          {visibleError ?? hint}
        </Text>
        <PinDots
          digitCount={digits.length}
          hasError={visibleError !== null}
          rejectionCount={rejectionCount}
        />
      </View>
      <PinPad
        onDigit={appendDigit}
        onDelete={() => setDigits(digits.slice(0, -1))}
        extraKey={extraKey && { ...extraKey, onPress: pressExtraKey }}
        isDisabled={isSubmitting}
      />
      <View className={clsx('justify-center', !isCompact && 'min-h-12')}>{footer}</View>
    </View>
  );
}
