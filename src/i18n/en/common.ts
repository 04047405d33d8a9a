export const common = {
  appName: 'Taplet',
  back: 'Back',
  callSupport: 'Call support',
  cancel: 'Cancel',
  close: 'Close',
  continue: 'Continue',
  done: 'Done',
  loading: 'Loading',
  retry: 'Try again',
} as const;

export const time = {
  today: 'Today',
  yesterday: 'Yesterday',
  dayAndTime: '{{day}}, {{time}}',
} as const;

export const failure = {
  summary: '{{title}}. {{body}}',
  unexpected: 'That didn’t work. Please try again.',
  api: {
    offline: { title: 'You’re offline', body: 'Connect to the internet and try again.' },
    timeout: { title: 'This is taking too long', body: 'Check your connection and try again.' },
    unavailable: { title: 'We can’t reach your bank', body: 'Please try again in a few minutes.' },
    rate_limited: { title: 'Too many attempts', body: 'Wait a minute, then try again.' },
    unauthorized: {
      title: 'Your session has ended',
      body: 'Sign in again to keep using the wallet.',
    },
    sign_in_failed: { title: 'We couldn’t sign you in', body: 'Please try again.' },
    device_locked: {
      title: 'The wallet on this phone is locked',
      body: 'Call support to unlock it.',
    },
    device_limit_reached: {
      title: 'You have Taplet on too many phones',
      body: 'Remove it from one of them, or call support.',
    },
    not_found: {
      title: 'This card is no longer available',
      body: 'Your bank may have removed it.',
    },
    card_not_eligible: {
      title: 'This card is not eligible',
      body: 'Your bank doesn’t offer phone payments with this card.',
    },
    card_already_in_wallet: {
      title: 'This card is already in this wallet',
      body: 'You don’t need to add it again.',
    },
    card_limit_reached: {
      title: 'This wallet is full',
      body: 'Remove a card before you add another.',
    },
    card_suspended_by_issuer: {
      title: 'Your bank has suspended this card',
      body: 'Call support to find out more.',
    },
    card_not_active: { title: 'This card isn’t ready yet', body: 'Please try again in a moment.' },
    terms_outdated: {
      title: 'The wallet terms have changed',
      body: 'Read and accept the new terms to add your card.',
    },
    provisioning_refused: {
      title: 'Your bank couldn’t add this card',
      body: 'Choose another card, or call support to find out why.',
    },
  },
} as const;
