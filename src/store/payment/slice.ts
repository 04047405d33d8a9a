import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AuthRequest, PaymentSnapshot, TapDecline } from '../../core/payment/types';

/** What the app shows about the latest tap. */
export type TapFlow =
  | { step: 'unlockPhone' | 'enterPin' | 'tapAgain'; request: AuthRequest }
  | { step: 'result'; entryId: string }
  | { step: 'declined'; decline: TapDecline };

interface TimedTapFlow {
  flow: TapFlow;
  startElapsedMs: number;
}

interface PaymentState {
  snapshot: PaymentSnapshot;
  latestTap: TimedTapFlow | null;
  /** The card that pays once in place of the default. */
  nextPaymentCardId: string | null;
  /** The number of payments for which a background task awaits the bank's result. */
  awaitedResultCount: number;
}

const initialState: PaymentState = {
  snapshot: {
    counters: { screenOnTotalCents: 0, unlockedTotalCents: 0 },
    preAuth: null,
    history: [],
    keyCounts: {},
  },
  latestTap: null,
  nextPaymentCardId: null,
  awaitedResultCount: 0,
};

export const paymentSlice = createSlice({
  name: 'payment',
  initialState,
  reducers: {
    snapshotChanged(state, { payload }: PayloadAction<PaymentSnapshot>) {
      state.snapshot = payload;
    },
    tapFlowChanged(state, { payload }: PayloadAction<TimedTapFlow | null>) {
      state.latestTap = payload;
    },
    nextPaymentCardChosen(state, { payload }: PayloadAction<string | null>) {
      state.nextPaymentCardId = payload;
    },
    resultWaitStarted(state) {
      state.awaitedResultCount += 1;
    },
    resultWaitEnded(state) {
      state.awaitedResultCount -= 1;
    },
  },
});

export const {
  snapshotChanged,
  tapFlowChanged,
  nextPaymentCardChosen,
  resultWaitStarted,
  resultWaitEnded,
} = paymentSlice.actions;
