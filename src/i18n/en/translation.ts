import { card, time } from './common';
import { payment } from './payment';

export const translation = { card, payment, time } as const;
