import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { Icon } from './Icon';
import { Text } from './Text';

const TOP_MARGIN = 4;

function ToastMessage({ message, isError }: { message: string; isError: boolean }): ReactNode {
  useAnnouncement(message);
  return (
    <View
      accessible
      role="alert"
      className="pointer-events-none mx-4 flex-row items-center gap-2.5 self-stretch rounded-panel bg-foreground px-4 py-3.5"
    >
      <Icon name={isError ? 'alert-circle' : 'check-circle'} size={20} color="background" />
      <Text variant="smallBold" color="background" className="shrink">
        {message}
      </Text>
    </View>
  );
}

function renderToast({ type, text1, isVisible }: ToastConfigParams<unknown>): ReactNode {
  // The library keeps a hidden toast mounted, where a screen reader would still find it.
  return isVisible && text1 ? <ToastMessage message={text1} isError={type === 'error'} /> : null;
}

const TOAST_CONFIG: ToastConfig = { success: renderToast, error: renderToast };

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} position="top" topOffset={insets.top + TOP_MARGIN} />;
}
