import type { WalletCard } from '../../core/api/types';
import { REFILL_THRESHOLD } from '../../core/payment/constants';
import type { HistoryEntry, PreAuth, RiskCounters } from '../../core/payment/types';
import { selectWalletCard, selectWalletCards } from '../account/selectors';
import type { RootState } from '../types';
import type { TapFlow } from './slice';

export const selectHistory = (state: RootState): HistoryEntry[] => state.payment.snapshot.history;

export const selectHistoryEntry = (state: RootState, entryId: string): HistoryEntry | null =>
  selectHistory(state).find((entry) => entry.id === entryId) ?? null;

export const selectKeyCount = (state: RootState, walletCardId: string): number =>
  state.payment.snapshot.keyCounts[walletCardId] ?? 0;

/** `cardId` is the bank's id, not the wallet card's. */
export const selectIsCardPayable = (state: RootState, cardId: string): boolean =>
  selectWalletCards(state).some(
    (card) => card.cardId === cardId && selectKeyCount(state, card.id) > 0,
  );

export const selectCounters = (state: RootState): RiskCounters => state.payment.snapshot.counters;

export const selectPreAuth = (state: RootState): PreAuth | null => state.payment.snapshot.preAuth;

export const selectTapFlow = (state: RootState): TapFlow | null =>
  state.payment.latestTap?.flow ?? null;

export const selectTapFlowStartMs = (state: RootState): number | undefined =>
  state.payment.latestTap?.startElapsedMs;

export const selectNextPaymentCardId = (state: RootState): string | null =>
  state.payment.nextPaymentCardId;

/** Never substitutes another card for one that cannot pay. */
export function selectPayingCard(state: RootState): WalletCard | null {
  const nextPaymentCardId = selectNextPaymentCardId(state);
  if (nextPaymentCardId !== null) {
    return selectWalletCard(state, nextPaymentCardId);
  }
  return selectWalletCards(state).find((card) => card.isDefault) ?? null;
}

export type TapReadiness =
  | 'ready'
  | 'noCard'
  | 'cardRemoved'
  | 'nfcOff'
  | 'cardProvisioning'
  | 'cardSuspended'
  | 'noKeys'
  | 'notDefaultWallet'
  | 'secureNfcOn'
  | 'fewKeys'
  | 'noticesOff';

/** Returns the most serious obstacle to the next tap. */
export function selectTapReadiness(state: RootState): TapReadiness {
  const card = selectPayingCard(state);
  if (card === null) {
    return selectNextPaymentCardId(state) === null ? 'noCard' : 'cardRemoved';
  }
  const { isNfcOn, walletSetup } = state.device;
  const keyCount = selectKeyCount(state, card.id);
  const obstacles: [TapReadiness, boolean][] = [
    ['nfcOff', !isNfcOn],
    ['cardProvisioning', card.status === 'provisioning'],
    ['cardSuspended', card.status === 'suspended'],
    ['noKeys', keyCount === 0],
    ['notDefaultWallet', !walletSetup.isDefaultWallet],
    ['secureNfcOn', walletSetup.isSecureNfcOn],
    ['fewKeys', keyCount <= REFILL_THRESHOLD],
    ['noticesOff', !walletSetup.areNoticesAllowed],
  ];
  return obstacles.find(([, isPresent]) => isPresent)?.[0] ?? 'ready';
}
