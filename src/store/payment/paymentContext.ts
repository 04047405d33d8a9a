import type { WalletCard } from '../../core/api/types';
import { isDeviceSecure } from '../../core/device/deviceCheck';
import type { PaymentBlockReason, PaymentContext } from '../../core/payment/types';
import type { PhoneState } from '../../platform/types';
import { selectHasSession, selectIsWalletLocked } from '../auth/selectors';
import { selectDeviceFailures } from '../device/selectors';
import { selectPaymentMode } from '../preferences/selectors';
import type { RootState } from '../types';
import { selectPayingCard } from './selectors';

function selectBlockReason(
  state: RootState,
  phoneState: PhoneState,
  card: WalletCard,
): PaymentBlockReason | null {
  // Root detection is too slow for a tap, so the result of the last device check applies.
  const isCompromised = selectDeviceFailures(state).includes('compromised');
  if (!isDeviceSecure({ ...phoneState, isCompromised })) {
    return 'deviceCheckFailed';
  }
  if (!selectHasSession(state)) {
    return 'sessionEnded';
  }
  if (selectIsWalletLocked(state)) {
    return 'walletLocked';
  }
  return card.status === 'suspended' ? 'cardSuspended' : null;
}

export function selectPaymentContext(
  state: RootState,
  phoneState: PhoneState,
): PaymentContext | null {
  const card = selectPayingCard(state);
  const { synced } = state.account;
  if (card === null || synced === null) {
    return null;
  }
  return {
    card: { id: card.id, network: card.network, last4: card.last4 },
    blockReason: selectBlockReason(state, phoneState, card),
    paymentMode: selectPaymentMode(state),
    isPhoneUnlocked: phoneState.isUnlocked,
    limits: synced.limits,
    exchangeRates: synced.exchangeRates,
    bankCountryCode: synced.bankCountryCode,
  };
}
