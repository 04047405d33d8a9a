import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Path, Svg } from 'react-native-svg';

import { Panel } from '../../components/Panel';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { PRE_AUTH_DURATION_MS } from '../../core/payment/constants';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePlatform } from '../../hooks/useAppContext';
import { useTheme } from '../../hooks/useTheme';

// A circle of radius 18 that starts at the top and runs clockwise.
const RING_PATH = 'M20 2a18 18 0 0 1 0 36a18 18 0 0 1 0-36';
const RING_LENGTH = 2 * Math.PI * 18;

const AnimatedPath = Animated.createAnimatedComponent(Path);

function CountdownRing({ secondsLeft }: { secondsLeft: number }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const remainingMs = useSharedValue(secondsLeft * 1000);
  useEffect(() => {
    const targetMs = Math.max(0, secondsLeft - 1) * 1000;
    remainingMs.set(withTiming(targetMs, { duration: 1000, easing: Easing.linear }));
  }, [remainingMs, secondsLeft]);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: RING_LENGTH * (1 - remainingMs.get() / PRE_AUTH_DURATION_MS),
  }));

  return (
    <View accessible role="timer" aria-label={t('pay.secondsLeft', { count: secondsLeft })}>
      <Svg width={40} height={40} fill="none">
        <Path d={RING_PATH} stroke={colors['surface-muted']} strokeWidth={4} />
        <AnimatedPath
          d={RING_PATH}
          stroke={colors.accent}
          strokeWidth={4}
          strokeDasharray={[RING_LENGTH, RING_LENGTH]}
          animatedProps={animatedProps}
        />
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <Text variant="smallBold" maxFontSizeMultiplier={1.2}>
          {secondsLeft}
        </Text>
      </View>
    </View>
  );
}

export function CountdownPanel({ secondsLeft }: { secondsLeft: number }): ReactNode {
  const { t } = useTranslation();
  const { os } = usePlatform();
  useAnnouncement(t('dashboard.confirmed'));
  return (
    <Panel>
      <Row
        leading={<CountdownRing secondsLeft={secondsLeft} />}
        title={t(os === 'ios' ? 'pay.pressPay' : 'pay.holdToTerminal')}
        subtitle={t('dashboard.confirmed')}
      />
    </Panel>
  );
}
