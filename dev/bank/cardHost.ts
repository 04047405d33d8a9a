import { randomUUID } from 'node:crypto';

import type { AuthorizationRequest } from '../terminal/terminal';
import type { AuthorizationResult } from './cardHostClient';
import { convertToEurCents } from './exchangeRates';
import type { Ledger } from './ledger';
import type { TapletClient } from './tapletClient';

/** Has Taplet verify the cryptogram, then checks the funds and reports the result. */
export async function authorizePayment(
  taplet: TapletClient,
  ledger: Ledger,
  request: AuthorizationRequest,
): Promise<AuthorizationResult> {
  const verification = await taplet.verifyPayment({ ...request, reference: randomUUID() });
  if (verification.decision === 'declined' || verification.cardId === null) {
    return { status: 'declined', declineReason: verification.declineReason ?? 'issuer_declined' };
  }

  const card = ledger.getCard(verification.cardId);
  const amountEurCents = convertToEurCents(request.amountMinor, request.currency);
  const debitEurCents = request.type === 'refund' ? -amountEurCents : amountEurCents;
  const hasFunds = debitEurCents <= card.availableEurCents;
  if (hasFunds) {
    card.availableEurCents -= debitEurCents;
  }

  const result = hasFunds
    ? ({ status: 'approved' } as const)
    : ({ status: 'declined', declineReason: 'insufficient_funds' } as const);
  await taplet.reportResult(verification.id, result);
  return result;
}
