export const card = {
  network: { visa: 'Visa', mastercard: 'Mastercard' },
  shortName: '{{network}} {{last4}}',
} as const;

export const time = {
  today: 'Today',
  yesterday: 'Yesterday',
  dayAndTime: '{{day}}, {{time}}',
} as const;
