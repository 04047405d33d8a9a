import { useRef, type ReactNode } from 'react';
import { Linking, View } from 'react-native';
import { WebView } from 'react-native-webview';

import type { WebPageProps } from '../../types';
import { getLinkTarget } from './linkTarget';

// The library matches this list by prefix and hands every other URL to the system unchecked.
const ALL_ORIGINS = ['*'];

export function WebPage({ url, title, onLoad, onError }: WebPageProps): ReactNode {
  const hasFailed = useRef(false);

  function handleError(): void {
    hasFailed.current = true;
    onError();
  }

  function handleLoad(): void {
    // The body of an HTTP error also finishes loading.
    if (!hasFailed.current) {
      onLoad();
    }
  }

  function handleNavigationRequest(request: { url: string; isTopFrame: boolean }): boolean {
    const target = getLinkTarget(url, request.url);
    if (target === 'system' && request.isTopFrame) {
      Linking.openURL(request.url).catch(() => {
        // No installed app opens this link. The page stays as it is.
      });
    }
    return target === 'webView';
  }

  function handleNavigation(navigation: { url: string }): void {
    // Android allows a request that JavaScript has not answered within 250 ms.
    if (getLinkTarget(url, navigation.url) === 'system') {
      handleError();
    }
  }

  return (
    <WebView
      accessibilityLabel={title}
      source={{ uri: url }}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={handleNavigationRequest}
      onNavigationStateChange={handleNavigation}
      onLoad={handleLoad}
      onError={handleError}
      onHttpError={handleError}
      onRenderProcessGone={handleError}
      onContentProcessDidTerminate={handleError}
      // The parent shows the error state.
      renderError={() => <View />}
    />
  );
}
