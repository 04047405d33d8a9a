import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { clsx } from 'clsx';
import { useContext, useState, type ReactNode } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAction } from '../hooks/useAction';
import { useLayout } from '../hooks/useLayout';
import { useTheme } from '../hooks/useTheme';

/** The background and safe area of a screen. */
export function ScreenFrame({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const padding = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
  };
  return (
    <View className="flex-1 bg-background" style={padding}>
      {children}
    </View>
  );
}

interface ScreenProps {
  children: ReactNode;
  header?: ReactNode;
  /** Fixed at the bottom. With large text it scrolls, so that it cannot displace the content. */
  footer?: ReactNode;
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
}

export function Screen({ children, header, footer, onRefresh }: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const { hasLargeText } = useLayout();
  const [handleRefresh, isRefreshing] = useAction(() => onRefresh?.());
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight > viewportHeight + 1;

  return (
    <ScreenFrame>
      {header}
      <ScrollView
        contentContainerClassName={clsx('grow gap-3 px-4 pb-4', header ? 'pt-1' : 'pt-4')}
        tabIndex={0}
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        alwaysBounceVertical={onRefresh !== undefined}
        refreshControl={
          onRefresh && (
            <RefreshControl
              refreshing={isRefreshing}
              onRefresh={handleRefresh}
              colors={[colors['on-accent']]}
              progressBackgroundColor={colors.accent}
              tintColor={colors['foreground-muted']}
            />
          )
        }
      >
        {children}
        {hasLargeText && footer}
      </ScrollView>
      {!hasLargeText && footer && (
        <View
          className={clsx(
            'gap-3 border-t px-4 pb-4 pt-2',
            isOverflowing ? 'border-border' : 'border-background',
          )}
        >
          {footer}
        </View>
      )}
    </ScreenFrame>
  );
}
