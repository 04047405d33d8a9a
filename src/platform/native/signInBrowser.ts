import { InAppBrowser } from 'react-native-inappbrowser-reborn';

import type { SignInBrowser } from '../types';

/** Also declared in AndroidManifest.xml and Info.plist. */
const REDIRECT_URI = 'com.taplet://sign-in';

export const signInBrowser: SignInBrowser = {
  redirectUri: REDIRECT_URI,
  async open(authorizationUrl) {
    const result = await InAppBrowser.openAuth(authorizationUrl, REDIRECT_URI, {
      // iOS: sign-in never reuses a bank session, and this avoids the prompt to share one.
      ephemeralWebSession: true,
      // Android: otherwise the sheet closes when the user switches to the bank's app to approve.
      showInRecents: true,
    });
    return result.type === 'success' ? result.url : null;
  },
};
