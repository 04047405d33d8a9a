import type { AuthorizationRequest } from '../terminal/terminal';
import { postJson } from './postJson';

export type AuthorizationResult =
  { status: 'approved' } | { status: 'declined'; declineReason: string };

/** Sends a terminal's online request to the card host, as the card network does. */
export function requestAuthorization(
  bankUrl: string,
  request: AuthorizationRequest,
): Promise<AuthorizationResult> {
  return postJson(`${bankUrl}/card-host/authorizations`, request);
}
