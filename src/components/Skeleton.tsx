import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Panel } from './Panel';

function RowPlaceholder(): ReactNode {
  return (
    <View className="flex-row items-center gap-3 py-3">
      <View className="h-10 w-10 rounded-tile bg-surface-muted" />
      <View className="flex-1 gap-2">
        <View className="h-3 w-3/5 rounded-full bg-surface-muted" />
        <View className="h-2.5 w-2/5 rounded-full bg-surface-muted" />
      </View>
    </View>
  );
}

function ParagraphPlaceholder(): ReactNode {
  return (
    <View className="gap-3 py-5">
      <View className="h-3.5 w-1/2 rounded-full bg-surface-muted" />
      <View className="h-2.5 rounded-full bg-surface-muted" />
      <View className="h-2.5 w-4/5 rounded-full bg-surface-muted" />
    </View>
  );
}

export function Skeleton({ shape }: { shape: 'rows' | 'paragraphs' }): ReactNode {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);
  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const Placeholder = shape === 'rows' ? RowPlaceholder : ParagraphPlaceholder;

  return (
    <Animated.View accessible role="progressbar" aria-label={t('common.loading')} style={style}>
      <Panel>
        <Placeholder />
        <Placeholder />
        <Placeholder />
      </Panel>
    </Animated.View>
  );
}
