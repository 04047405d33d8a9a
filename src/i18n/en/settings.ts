export const settings = {
  title: 'Settings',
  walletSection: 'Your wallet',
  helpSection: 'Help',
  devicesHint: 'Phones that hold your cards',
  faqHint: 'Common questions',
  about: 'Taplet, from {{bankName}}',
  signOut: {
    action: 'Sign out',
    title: 'Sign out of Taplet?',
    body: 'Your cards, PIN and payment history will be erased from this phone. Your plastic cards keep working.',
    cancel: 'Stay signed in',
  },
} as const;

export const security = {
  title: 'Security and PIN',
  modeSection: 'NFC payment experience',
  mode: {
    quick: { title: 'Pay quickly', hint: 'Small payments need no PIN' },
    secure: { title: 'Pay securely', hint: 'PIN or biometrics for every payment' },
  },
  limits: 'Up to {{amount}} · {{total}} in total',
  largerPayments: 'Larger payments',
  abroadFootnote: 'Abroad, the terminal may use different limits.',
  unlockSection: 'Unlocking the app',
  changePin: 'Change PIN',
  pinChanged: 'PIN changed',
  noBiometrics: 'First add a fingerprint or face in your phone’s settings',
} as const;

export const devices = {
  title: 'Devices',
  introduction: 'Each phone has its own cards and PIN.',
  lostPhone: 'Lost a phone? Support can remove it',
  offline: 'Connect to the internet to see your devices.',
  thisPhone: 'This phone',
  locked: 'Locked',
  summary_zero: 'No cards\nLast used: {{lastUsed}}',
  summary_one: '{{count}} card\nLast used: {{lastUsed}}',
  summary_other: '{{count}} cards\nLast used: {{lastUsed}}',
  removal: {
    action: 'Remove this device',
    title: 'Remove this device?',
    body: 'Your bank will close this phone’s wallet and you’ll be signed out. Your other phones are not affected.',
    confirm: 'Remove device',
    cancel: 'Keep device',
  },
} as const;

export const faq = { title: 'FAQ', offline: 'Connect to the internet to read the FAQ.' } as const;
