import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { Banner } from './Banner';

function renderToast({ type, text1, isVisible }: ToastConfigParams<unknown>): ReactNode {
  // The library keeps a hidden toast mounted, where a screen reader would still find it.
  if (!isVisible || !text1) {
    return null;
  }
  return (
    <View className="mx-4 self-stretch rounded-panel bg-surface shadow-lg shadow-black/30">
      {type === 'error' ? (
        <Banner tone="danger" message={text1} />
      ) : (
        <Banner tone="success" icon="check-circle-outline" message={text1} />
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = { success: renderToast, error: renderToast };
const HEADER_HEIGHT = 60;

/** Shows toasts below the header, so that they never cover the Back button. */
export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + HEADER_HEIGHT} />;
}
