import { getCardId, type BankCard, type Customer } from './customers';
import type { TapletClient } from './tapletClient';

/** The bank's customers and balances, in memory. Each change of a card is sent to Taplet. */
export interface Ledger {
  getCustomers(): Customer[];
  getCard(cardId: string): BankCard;
  addCustomer(customer: Customer): Promise<void>;
  updateCard(cardId: string, changes: Partial<BankCard>): Promise<void>;
}

export function createLedger(taplet: TapletClient): Ledger {
  const customers: Customer[] = [];
  const cards = new Map<string, BankCard & { customerId: string }>();

  function getCard(cardId: string): BankCard & { customerId: string } {
    const card = cards.get(cardId);
    if (!card) {
      throw new Error(`No card has the id ${cardId}`);
    }
    return card;
  }

  function publishCard(cardId: string): Promise<void> {
    const { availableEurCents, ...publicFields } = getCard(cardId);
    return taplet.putCard(cardId, publicFields);
  }

  return {
    getCustomers: () => customers,
    getCard,
    async addCustomer(customer) {
      for (const card of customer.cards) {
        const cardId = getCardId(customer, card);
        cards.set(cardId, { ...card, customerId: customer.id });
        await publishCard(cardId);
      }
      customers.push(customer);
    },
    updateCard(cardId, changes) {
      Object.assign(getCard(cardId), changes);
      return publishCard(cardId);
    },
  };
}
