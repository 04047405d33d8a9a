import { buildSyncedState } from '../../dev/fakes/api/sampleData';
import { formatLimit } from './amountText';
import { createI18n } from './createI18n';
import { describePayment, describeRequestReason, summarizePayment } from './paymentText';

const { t } = createI18n();
const { limits } = buildSyncedState('device-1');
const ONLINE = { isOnline: true, mayNeedUnlock: false };
const ENTRY = {
  type: 'purchase',
  amountMinor: 420,
  currency: 'EUR',
  merchantName: 'Corner Bakery',
  isAbroad: false,
  card: { id: 'wallet-card-1', network: 'visa', last4: '4821' },
  status: 'approved',
  declineReason: null,
};

describe('summarizePayment', () => {
  it('keeps markup and interpolation syntax in merchantName as text', () => {
    const merchantName = 'B&B <i> {{amount}} $t(common.done)';

    expect(summarizePayment(t, { ...ENTRY, merchantName })).toContain(merchantName);
  });
});

describe('describePayment', () => {
  it('names the status, the amount and the merchant', () => {
    expect(describePayment(t, ENTRY, ONLINE).title).toMatch(
      /^Approved: .*4[.,]20.* at Corner Bakery$/,
    );
  });

  it('refers to the terminal for an initiated payment while offline', () => {
    const notice = describePayment(
      t,
      { ...ENTRY, status: 'initiated' },
      { ...ONLINE, isOnline: false },
    );

    expect(notice.body).toContain('check the terminal');
  });

  it('falls back to a general text for an unknown declineReason', () => {
    const entry = { ...ENTRY, status: 'declined', declineReason: 'added_in_a_later_release' };

    expect(describePayment(t, entry, ONLINE).body).toContain('Your bank declined this');
  });
});

describe('describeRequestReason', () => {
  it.each([
    ['unlock', 'amount', 1501, 1500],
    ['app', 'amount', 10500, 3500],
    ['app', 'amount', 10501, 10500],
    ['unlock', 'total', 1000, 6500],
    ['app', 'total', 1000, 32000],
  ])(
    'names the limit for level %s, reason %s and %i cents',
    (level, reason, amountMinor, limitCents) => {
      const request = { level, reason, payment: { ...ENTRY, amountMinor } };

      expect(describeRequestReason(t, request, limits)).toContain(formatLimit(limitCents));
    },
  );

  it('names no amount limit abroad', () => {
    const request = { level: 'app', reason: 'amount', payment: { ...ENTRY, isAbroad: true } };

    expect(describeRequestReason(t, request, limits)).not.toMatch(/\d/);
  });
});
