export const launch = {
  opening: 'Opening Taplet',
  startFailed: {
    title: 'We couldn’t open your wallet',
    body: 'Nothing is lost. Try again, and restart your phone if this keeps happening.',
  },
  unexpectedError: {
    title: 'Something went wrong',
    body: 'Your cards and payments are safe. Try again to get back to your wallet.',
  },
} as const;

export const deviceCheck = {
  noNfc: {
    title: 'This phone has no NFC',
    body: 'Taplet needs NFC to reach card terminals. You can use it on another phone.',
    failed: 'No NFC',
  },
  notEligible: {
    title: 'Taplet can’t pay on this iPhone',
    body: 'It needs a supported iPhone and an Apple Account in the European Economic Area.',
    failed: 'NFC payments are not available',
  },
  compromised: {
    title: 'This phone isn’t safe for payments',
    body: 'It appears to be rooted or modified, so Taplet can’t protect your cards.',
    failed: 'Phone is modified',
    passed: 'Phone is not modified',
  },
  noScreenLock: {
    title: 'Set a screen lock to use the wallet',
    body: 'A screen lock protects your cards if you lose your phone.',
    iosBody: 'Open Settings, choose Face ID & Passcode and turn the passcode on.',
    failed: 'No screen lock',
    passed: 'Screen lock is set',
  },
  developerMode: {
    title: 'Turn off developer mode to use the wallet',
    body: 'Developer mode lets other software look inside your apps.',
    failed: 'Developer mode is on',
    passed: 'Developer mode is off',
  },
  nfcOff: {
    title: 'Turn on NFC to use the wallet',
    body: 'NFC is how your phone talks to card terminals.',
    failed: 'NFC is off',
    passed: 'NFC is on',
  },
  openSettings: {
    nfc: 'Open NFC settings',
    security: 'Open security settings',
    developer: 'Open developer options',
  },
  checkAgain: 'Check again',
} as const;

export const signIn = {
  headline: { android: 'Screen on.\nTap. Paid.', ios: 'Your cards.\nOne tap away.' },
  body: 'Pay with your bank cards at home and abroad, even with no internet.',
  action: 'Sign in with your bank',
  waiting: 'Waiting for your bank',
  offline: 'Connect to the internet to set up the wallet',
  cancelled: 'Sign-in was cancelled. Try again when you’re ready.',
} as const;

export const pin = {
  enter: 'Enter your app PIN',
  choose: 'Choose your app PIN',
  chooseNew: 'Choose a new PIN',
  chooseHint: 'You’ll use these {{length}} digits to open Taplet and confirm larger payments.',
  repeat: 'Confirm your PIN',
  repeatHint: 'Enter the same {{length}} digits again.',
  weak: 'That PIN is too easy to guess. Avoid sequences and repeated digits.',
  mismatch: 'The PINs didn’t match. Choose your PIN again.',
  wrong: 'Wrong PIN. {{attempts}}',
  enrolmentChanged: 'Your phone’s biometrics have changed, so enter your PIN. {{attempts}}',
  attemptsLeft_one: '{{count}} attempt left before your wallet locks',
  attemptsLeft_other: '{{count}} attempts left',
  progress: '{{digitCount}} of {{length}} digits entered',
  delete: 'Delete',
  startOver: 'Start over',
  useBiometrics: 'Use biometrics',
  usePin: 'Use PIN',
  reason: {
    confirmPayment: 'Confirm now, then tap within a minute to pay any amount.',
    enableQuickMode: 'Confirm that small payments may go through without your PIN.',
    enableBiometrics: 'Confirm it’s you to turn on biometrics.',
    changePin: 'Enter your current PIN first.',
  },
} as const;

export const unlock = { biometricsTitle: 'Unlock Taplet', forgotPin: 'Forgot PIN?' } as const;

export const locked = {
  title: 'Your wallet is locked',
  body: 'The wrong PIN was entered too many times. Your bank’s support line can unlock it. Your plastic cards still work.',
} as const;
