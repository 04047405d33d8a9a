import { createI18n } from './createI18n';
import { formatDay } from './dateText';

const { t } = createI18n();
const NOW_MS = new Date(2027, 0, 1, 0, 5).getTime();

describe('formatDay', () => {
  it('starts today at local midnight', () => {
    expect(formatDay(t, new Date(2027, 0, 1).getTime(), NOW_MS)).toBe('Today');
  });

  it('finds yesterday across a year boundary', () => {
    expect(formatDay(t, new Date(2026, 11, 31, 23, 59).getTime(), NOW_MS)).toBe('Yesterday');
  });

  it('shows the date of an earlier day', () => {
    expect(formatDay(t, new Date(2026, 11, 30, 23, 59).getTime(), NOW_MS)).toContain('30');
  });
});
