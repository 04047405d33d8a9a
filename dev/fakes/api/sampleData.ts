import type { EligibleCard, Terms } from '../../../src/core/api/types';
import type { SyncedState } from '../../../src/core/sync/accountRecord';
import { LIMITS } from '../testCards';

export const VISA_CARD: EligibleCard = {
  id: 'visa-debit',
  last4: '4821',
  expiry: '03/30',
  network: 'visa',
  kind: 'personal',
  funding: 'debit',
  isInWallet: false,
};

export const MASTERCARD_CARD: EligibleCard = {
  id: 'mastercard-credit',
  last4: '7730',
  expiry: '08/29',
  network: 'mastercard',
  kind: 'business',
  funding: 'credit',
  isInWallet: false,
};

export const TERMS: Terms = { version: '1', text: 'Keep your phone and your app PIN to yourself.' };

const TOKEN_DEFAULTS = { sequenceNumber: '01', expiry: '4012', issuerCountryCode: '528' };

export const TOKENS = {
  visa: { ...TOKEN_DEFAULTS, number: '4895370000000194', aip: '0040' },
  mastercard: { ...TOKEN_DEFAULTS, number: '5204240000000285', aip: '1880' },
};

export function buildSyncedState(deviceId: string): SyncedState {
  return {
    config: {
      bankName: 'Example Bank',
      supportPhoneNumber: '+31 20 555 0100',
      faqUrl: 'https://bank.example/faq',
      signIn: {
        authorizationUrl: 'https://bank.example/auth',
        clientId: 'taplet',
        scope: 'openid email',
      },
    },
    device: {
      id: deviceId,
      status: 'active',
      lockNumber: 0,
      clearedLockNumber: 0,
      paymentMode: 'quick',
      biometricsEnabled: false,
    },
    walletCards: [],
    limits: { ...LIMITS },
    exchangeRates: [
      { currency: 'CZK', unitsPerEur: '25' },
      { currency: 'JPY', unitsPerEur: '160' },
      { currency: 'USD', unitsPerEur: '1.1' },
    ],
    bankCountryCode: '528',
  };
}
