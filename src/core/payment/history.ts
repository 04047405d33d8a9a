import { BANK_RESULT_TIMEOUT_MS, MAX_HISTORY_AGE_MS, MAX_HISTORY_LENGTH } from './constants';
import { sanitizeMerchantName } from './merchantName';
import type { BankResult, HistoryEntry } from './types';

/** `history` is in the order of the taps, newest first, whatever the phone's date was. */
export function pruneHistory(history: readonly HistoryEntry[], timeMs: number): HistoryEntry[] {
  return history
    .filter((entry) => timeMs - entry.timeMs <= MAX_HISTORY_AGE_MS)
    .slice(0, MAX_HISTORY_LENGTH);
}

/** Returns `entry` as it stands after a sync that delivered `results`. */
export function applyBankResult(
  entry: HistoryEntry,
  results: readonly BankResult[],
  timeMs: number,
): HistoryEntry {
  const result = results.find(
    ({ walletCardId, atc }) => walletCardId === entry.card.id && atc === entry.atc,
  );
  const merchantName = sanitizeMerchantName(result?.merchantName ?? '') ?? entry.merchantName;
  if (result && result.status !== 'initiated') {
    return { ...entry, merchantName, status: result.status, declineReason: result.declineReason };
  }
  // The absolute value ends the wait also if the phone's date was set back after the tap.
  const hasTimedOut =
    entry.status === 'initiated' && Math.abs(timeMs - entry.timeMs) >= BANK_RESULT_TIMEOUT_MS;
  return { ...entry, merchantName, status: hasTimedOut ? 'unconfirmed' : entry.status };
}
