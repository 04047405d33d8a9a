import { createSelector } from '@reduxjs/toolkit';

import type { BankConfig, WalletCard } from '../../core/api/types';
import type { TierLimits } from '../../core/payment/types';
import { applyOutbox } from '../../core/sync/outbox';
import type { RootState } from '../types';

/** Oldest first, with the changes that the server has not received yet. */
export const selectWalletCards = createSelector(
  [(state: RootState) => state.account],
  ({ synced, outbox }): WalletCard[] => applyOutbox(synced?.walletCards ?? [], outbox),
);

export const selectWalletCard = (state: RootState, walletCardId: string): WalletCard | null =>
  selectWalletCards(state).find((card) => card.id === walletCardId) ?? null;

export const selectHasOtherActiveCard = (state: RootState, walletCardId?: string): boolean =>
  selectWalletCards(state).some((card) => card.id !== walletCardId && card.status === 'active');

/** Null until the first sync. */
export const selectLimits = (state: RootState): TierLimits | null =>
  state.account.synced?.limits ?? null;

/** Null until the first sign-in attempt. */
export const selectBankConfig = (state: RootState): BankConfig | null =>
  state.account.synced?.config ?? state.auth.bankConfig;
