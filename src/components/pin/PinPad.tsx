import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePlatform } from '../../hooks/useAppContext';
import { useLayout } from '../../hooks/useLayout';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export interface PinPadKey {
  label: string;
  /** Shown in place of `label`. */
  icon?: IconName;
  onPress: () => void;
}

interface PinPadProps {
  onDigit: (digit: string) => void;
  onDelete: () => void;
  /** The key to the left of 0. */
  extraKey?: PinPadKey;
  isDisabled: boolean;
}

export function PinPad({ onDigit, onDelete, extraKey, isDisabled }: PinPadProps): ReactNode {
  const { t } = useTranslation();
  const { haptics } = usePlatform();
  const { isCompact } = useLayout();
  const sizeClassName = isCompact ? 'h-[52px] w-20' : 'h-[72px] w-[72px]';

  const createDigitKey = (digit: string): PinPadKey => ({
    label: digit,
    onPress: () => onDigit(digit),
  });
  const deleteKey: PinPadKey = {
    label: t('pin.delete'),
    icon: 'backspace-outline',
    onPress: onDelete,
  };
  const rows = [
    ['1', '2', '3'].map(createDigitKey),
    ['4', '5', '6'].map(createDigitKey),
    ['7', '8', '9'].map(createDigitKey),
    [extraKey, createDigitKey('0'), deleteKey],
  ];

  function renderKey(key: PinPadKey | undefined, columnIndex: number): ReactNode {
    if (!key) {
      return <View key={columnIndex} className={sizeClassName} />;
    }
    return (
      <Touchable
        key={columnIndex}
        aria-label={key.label}
        disabled={isDisabled}
        pressedScale={0.9}
        onPress={() => {
          haptics.play('key');
          key.onPress();
        }}
        className={clsx(
          'items-center justify-center rounded-full',
          sizeClassName,
          !key.icon && 'bg-surface',
        )}
      >
        {key.icon ? <Icon name={key.icon} size={26} /> : <Text variant="digit">{key.label}</Text>}
      </Touchable>
    );
  }

  return (
    <View className={clsx('items-center', isCompact ? 'gap-2' : 'gap-3')}>
      {rows.map((keys, rowIndex) => (
        <View key={rowIndex} className={clsx('flex-row', isCompact ? 'gap-3' : 'gap-7')}>
          {keys.map(renderKey)}
        </View>
      ))}
    </View>
  );
}
