import notifee, { AndroidStyle, AuthorizationStatus } from '@notifee/react-native';
import { Linking, PermissionsAndroid, Platform } from 'react-native';

import type { Notices } from '../types';

const FIRST_API_LEVEL_WITH_PROMPT = 33;

/** On Android, Notifee renders text as HTML, and a merchant's name comes from the terminal. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

/** Resolves to false if the system no longer shows its prompt. */
async function showPermissionPrompt(): Promise<boolean> {
  if (Platform.OS === 'android') {
    if (Platform.Version < FIRST_API_LEVEL_WITH_PROMPT) {
      return false;
    }
    const result = await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS');
    return result !== 'never_ask_again';
  }
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus !== AuthorizationStatus.NOT_DETERMINED) {
    return false;
  }
  await notifee.requestPermission();
  return true;
}

export function createNotices(): Notices {
  // Notifee requires a handler. A press only opens the app.
  notifee.onBackgroundEvent(async () => {});

  return {
    async isAllowed() {
      const { authorizationStatus } = await notifee.getNotificationSettings();
      return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
    },
    async requestPermission() {
      if (!(await showPermissionPrompt())) {
        await Linking.openSettings();
      }
    },
    async show({ id, channel, title, body }) {
      await notifee.displayNotification({
        id,
        title: escapeText(title),
        body: escapeText(body),
        android: {
          // Notifications.kt creates the channels.
          channelId: channel,
          smallIcon: 'ic_notification',
          pressAction: { id: 'default' },
          style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) },
          showTimestamp: true,
        },
      });
    },
    cancel: (id) => notifee.cancelDisplayedNotification(id),
  };
}
