import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from './Banner';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  isVisible: boolean;
  icon: IconName;
  title: string;
  body: string;
  confirmLabel: string;
  cancelLabel: string;
  errorMessage?: string;
  onConfirm: () => Promise<unknown>;
  onClose: () => void;
}

/** Asks before a destructive action. */
export function ConfirmSheet({
  isVisible,
  icon,
  title,
  body,
  confirmLabel,
  cancelLabel,
  errorMessage,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactNode {
  const [isPending, setIsPending] = useState(false);

  async function handleConfirm(): Promise<void> {
    setIsPending(true);
    try {
      await onConfirm();
    } catch (error) {
      // The modal would cover the toast that Button shows for the error.
      onClose();
      throw error;
    } finally {
      setIsPending(false);
    }
  }

  return (
    <Sheet label={title} isVisible={isVisible} onClose={onClose} canClose={!isPending}>
      <View className="gap-3 px-4">
        <View className="items-center gap-2 px-3 pb-2">
          <IconTile icon={icon} tone="danger" size="medium" />
          <Text role="heading" variant="heading" className="pt-2 text-center">
            {title}
          </Text>
          <Text color="foreground-muted" className="text-center">
            {body}
          </Text>
        </View>
        {errorMessage !== undefined && <Banner tone="danger" message={errorMessage} />}
        <Button variant="destructive" label={confirmLabel} onPress={handleConfirm} />
        <Button variant="secondary" label={cancelLabel} isDisabled={isPending} onPress={onClose} />
      </View>
    </Sheet>
  );
}
