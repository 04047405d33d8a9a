import { formatAmount, formatLimit } from './amountText';
import { createI18n } from './createI18n';

const { t } = createI18n();

describe('formatAmount', () => {
  it.each([
    ['EUR', 420, /4[.,]20/],
    ['JPY', 420, /420(?![.,])/],
    ['KWD', 420, /0[.,]420/],
  ])('applies the ISO 4217 exponent of %s', (currency, amountMinor, expected) => {
    expect(formatAmount(t, { amountMinor, currency })).toMatch(expected);
  });

  it('shows no number for an unknown currency', () => {
    expect(formatAmount(t, { amountMinor: 420, currency: 'XXX' })).toBe('Amount on terminal');
  });
});

describe('formatLimit', () => {
  it('omits a zero fraction', () => {
    expect(formatLimit(1500)).toMatch(/15(?![.,\d])/);
  });

  it('keeps a nonzero fraction', () => {
    expect(formatLimit(1550)).toMatch(/15[.,]50/);
  });
});
