export interface BankCard {
  last4: string;
  expiry: string;
  network: 'visa' | 'mastercard';
  kind: 'personal' | 'business';
  funding: 'debit' | 'credit';
  status: 'active' | 'suspended' | 'expired' | 'closed';
  isEligible: boolean;
  availableEurCents: number;
}

export interface Customer {
  /** The OpenID subject. */
  id: string;
  name: string;
  description: string;
  cards: BankCard[];
}

export function getCardId(customer: Customer, card: BankCard): string {
  return `${customer.id}-${card.last4}`;
}

export function buildCard(fields: Pick<BankCard, 'last4'> & Partial<BankCard>): BankCard {
  return {
    expiry: `09/${(new Date().getFullYear() + 4) % 100}`,
    network: 'visa',
    kind: 'personal',
    funding: 'debit',
    status: 'active',
    isEligible: true,
    availableEurCents: 1_000_000,
    ...fields,
  };
}

export const TEST_CUSTOMERS: Customer[] = [
  {
    id: 'anna',
    name: 'Anna de Vries',
    description: 'Four personal cards',
    cards: [
      buildCard({ last4: '4821' }),
      buildCard({ last4: '7306', network: 'mastercard', funding: 'credit' }),
      buildCard({ last4: '1194', network: 'mastercard' }),
      buildCard({ last4: '6650', funding: 'credit' }),
    ],
  },
  {
    id: 'bram',
    name: 'Bram Jansen',
    description: 'One personal and four business cards',
    cards: [
      buildCard({ last4: '2087' }),
      buildCard({ last4: '9012', kind: 'business', network: 'mastercard', funding: 'credit' }),
      buildCard({ last4: '3345', kind: 'business', network: 'mastercard' }),
      buildCard({ last4: '5578', kind: 'business', funding: 'credit' }),
      buildCard({ last4: '8463', kind: 'business' }),
    ],
  },
  {
    id: 'carla',
    name: 'Carla Moreno',
    description: 'One card with a balance of €10',
    cards: [buildCard({ last4: '0459', network: 'mastercard', availableEurCents: 1000 })],
  },
  {
    id: 'daan',
    name: 'Daan Bakker',
    description: 'No eligible card',
    cards: [buildCard({ last4: '7731', isEligible: false })],
  },
];
