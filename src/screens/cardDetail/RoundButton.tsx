import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../../components/Icon';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAction } from '../../hooks/useAction';
import { TONE_COLORS, TONE_SURFACE_CLASSES, type Tone } from '../../styles/theme';

interface RoundButtonProps {
  icon: IconName;
  label: string;
  tone?: Tone;
  isDisabled?: boolean;
  onPress: () => unknown;
}

export function RoundButton({
  icon,
  label,
  tone = 'neutral',
  isDisabled = false,
  onPress,
}: RoundButtonProps): ReactNode {
  const [handlePress, isPending] = useAction(onPress);
  return (
    <View className="flex-1">
      <Touchable
        aria-label={label}
        aria-busy={isPending}
        disabled={isDisabled || isPending}
        pressedScale={0.94}
        onPress={handlePress}
        className="items-center gap-2"
      >
        <View
          className={clsx(
            'h-12 w-12 items-center justify-center rounded-full',
            TONE_SURFACE_CLASSES[tone],
            isDisabled ? 'opacity-40' : 'opacity-100',
          )}
        >
          {isPending ? <Spinner /> : <Icon name={icon} color={TONE_COLORS[tone]} />}
        </View>
        <Text
          variant="captionBold"
          color={isDisabled ? 'foreground-muted' : 'foreground'}
          maxFontSizeMultiplier={1.7}
          className="text-center"
        >
          {label}
        </Text>
      </Touchable>
    </View>
  );
}
