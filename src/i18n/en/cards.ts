export const card = {
  network: { visa: 'Visa', mastercard: 'Mastercard' },
  kind: { personal: 'Personal', business: 'Business' },
  product: {
    personal: { debit: 'Personal debit', credit: 'Personal credit' },
    business: { debit: 'Business debit', credit: 'Business credit' },
  },
  networkProduct: { debit: '{{network}} debit', credit: '{{network}} credit' },
  status: { active: 'Active', provisioning: 'Being added', suspended: 'Suspended' },
  default: 'Default',
  nextPayment: 'Pays next',
  shortName: '{{network}} {{last4}}',
  maskedName: '{{network}} ••••\u00A0{{last4}}',
  maskedNumber: '•••• {{last4}}',
  numberAndExpiry: '•••• {{last4}} · {{expiry}}',
} as const;

export const addCard = {
  title: 'Add card',
  choose: 'Choose a card to use on this phone.',
  allAdded: 'All your eligible cards are already in this wallet.',
  inWallet: 'In this wallet',
  offline: 'Connect to the internet to add a card.',
  timeout:
    'Your bank hasn’t answered yet. If it finishes later, the card will appear in your wallet. Trying again won’t add it twice.',
  chooseAnother: 'Choose another card',
  backToWallet: 'Back to wallet',
  noneEligible: {
    title: 'No cards to add',
    body: 'None of your cards can be used for phone payments yet. Your bank can tell you more.',
  },
  terms: {
    title: 'Wallet terms',
    checkboxLabel: 'I accept the wallet terms',
    accept: 'I accept the',
    link: 'wallet terms',
    review: 'Review and try again',
  },
  provisioning: {
    title: 'Adding your card',
    body: 'Your bank is setting it up for this phone. This can take up to 30 seconds.',
  },
  added: {
    title: 'Card added',
    defaultBody: 'This is your default card, so it pays whenever you tap.',
    body: 'Open it in your wallet to use it for one payment or make it your default.',
  },
} as const;

export const walletSetup = {
  defaultWallet: {
    title: 'Pay without opening the\u00A0app',
    body: 'Make Taplet your default wallet, so that it answers when you hold your phone to a terminal.',
    action: 'Set as default wallet',
  },
  notices: {
    title: 'See every payment as it happens',
    body: 'Notifications show each result and tell you when a payment needs confirming.',
    action: 'Turn on notifications',
  },
  skip: 'Not now',
  complete: 'You’re all set',
} as const;

export const cardDetail = {
  title: 'Card details',
  setDefault: 'Set as default',
  isDefault: 'Default card',
  suspend: 'Suspend',
  resume: 'Resume',
  remove: 'Remove',
  status: 'Status',
  network: 'Network',
  expiry: 'Expires',
  tokenNumber: 'Number on receipts',
  keyCount: 'Offline payments left',
  keyCountValue: '{{keyCount}} of {{maxKeyCount}}',
  useForNextPayment: 'Use for next payment',
  useDefaultCard: 'Use default card instead',
  suspension: {
    byUser: 'You suspended this card on this phone. Resume it to pay again.',
    suspended: 'Your bank has suspended this card. Call support to find out more.',
    expired: 'This card has expired. Call support if you haven’t received a new one.',
  },
  removal: {
    title: 'Remove {{card}}?',
    body: 'It will stop working on this phone. Your plastic card and other phones are not affected.',
    confirm: 'Remove card',
    cancel: 'Keep card',
    done: 'Card removed',
  },
} as const;
