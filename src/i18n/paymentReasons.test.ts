import { LIMITS } from '../../dev/fakes/testCards';
import { createI18n } from './createI18n';
import { describePaymentStatus, describeRequestReason, describeTapDecline } from './paymentText';

const { t } = createI18n();

describe('describeRequestReason', () => {
  it.each([
    ['challenge', 'occasional security check'],
    ['terminal', 'This terminal asks'],
    ['refund', 'Refunds need'],
    ['secureMode', 'Pay securely is on'],
    ['unknownCurrency', 'in this currency'],
  ])('explains reason %s', (reason, text) => {
    expect(describeRequestReason(t, { reason }, LIMITS)).toContain(text);
  });

  it('calls a zero amount a card check', () => {
    const request = { level: 'unlock', reason: 'amount', payment: { amountMinor: 0 } };

    expect(describeRequestReason(t, request, LIMITS)).toContain('A card check');
  });
});

describe('describePaymentStatus', () => {
  it.each([
    ['suspected_fraud', 'to protect you'],
    ['wallet_card_inactive', 'suspended or no longer valid'],
    ['device_inactive', 'locked or was removed'],
    ['key_expired', 'needed refreshing'],
    ['invalid_cryptogram', 'couldn’t verify this tap'],
  ])('explains declineReason %s', (declineReason, text) => {
    expect(describePaymentStatus(t, { status: 'declined', declineReason }, true)).toContain(text);
  });

  it('says that a reversal leaves the balance unchanged', () => {
    expect(describePaymentStatus(t, { status: 'reversed' }, true)).toContain('not affected');
  });
});

describe('describeTapDecline', () => {
  it.each([
    ['terminalDeclined', 'terminal didn’t accept'],
    ['walletLocked', 'wallet is locked'],
    ['deviceCheckFailed', 'failed a security check'],
  ])('explains reason %s', (reason, text) => {
    expect(describeTapDecline(t, { reason, payment: null }).body).toContain(text);
  });
});
