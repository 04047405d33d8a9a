import type { HistoryEntry } from '../../core/payment/types';
import type { Tone } from '../../styles/theme';
import type { IconName } from '../Icon';

export const STATUS_APPEARANCE: Record<HistoryEntry['status'], { icon: IconName; tone: Tone }> = {
  initiated: { icon: 'clock-outline', tone: 'warning' },
  unconfirmed: { icon: 'help', tone: 'warning' },
  approved: { icon: 'check', tone: 'success' },
  declined: { icon: 'close', tone: 'danger' },
  reversed: { icon: 'undo-variant', tone: 'neutral' },
};
