import type { PaymentMode } from '../../core/payment/types';
import type { RootState } from '../types';

export const selectPaymentMode = (state: RootState): PaymentMode => state.preferences.paymentMode;
