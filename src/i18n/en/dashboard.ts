export const dashboard = {
  title: 'Wallet',
  empty: {
    title: 'No cards yet',
    body: 'Add one of your bank cards to start paying with this phone.',
  },
  page: 'Card {{pageNumber}} of {{pageCount}}',
  openCardHint: 'Opens the card’s details',
  paymentMode: 'Payment mode: {{mode}}',
  confirmPayment: 'Confirm payment',
  cancelConfirmation: 'Cancel confirmation',
  confirmed: 'Your next payment is confirmed',
  offline: 'You’re offline. You can still pay.',
  refreshCard: 'Refresh card',
  viewCard: 'View card',
  recent: 'Recent',
  seeAll: 'See all',
  noPayments: 'No recent payments',
  readiness: {
    ready: { title: 'Ready to pay' },
    noticesOff: {
      title: 'Ready to pay',
      body: 'Notifications are off, so you won’t see results or requests to confirm.',
    },
    fewKeys: {
      title_one: '{{count}} offline payment left',
      title_other: '{{count}} offline payments left',
      body: 'Connect to the internet soon to keep paying with this card.',
    },
    noKeys: { title: 'No offline payments left', body: 'Connect briefly to refresh this card' },
    secureNfcOn: {
      title: 'Unlock to pay',
      body: 'Your phone only allows NFC while it’s unlocked. Turn that setting off to pay with just the screen on.',
    },
    notDefaultWallet: {
      title: 'Not your default wallet',
      body: 'Until it’s the default, Taplet can only pay while it’s open.',
    },
    noCard: { title: 'No default card', body: 'Open a card and set it as your default.' },
    cardRemoved: {
      title: 'Card was removed',
      body: 'Your bank removed the card that you chose for the next payment.',
    },
    cardProvisioning: {
      title: 'Card is being added',
      body: 'You can pay with it as soon as your bank has set it up.',
    },
    cardSuspended: { title: 'Card is suspended', body: 'Taps with this card will be declined.' },
    nfcOff: { title: 'Turn on NFC to pay', body: 'Your phone needs NFC to reach the terminal.' },
  },
} as const;

export const history = {
  title: 'History',
  detailTitle: 'Payment details',
  offline: 'You’re offline. Showing saved payments.',
  empty: {
    title: 'No wallet payments in the last 30 days',
    body: 'Payments you make with this phone appear here. Plastic card payments don’t.',
  },
  footnote:
    'Your last 20 payments with this phone, for up to 30 days. Your bank statement has the rest.',
} as const;
