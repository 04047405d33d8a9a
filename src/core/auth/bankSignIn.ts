import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { base64urlnopad } from '@scure/base';

import type { PlatformAdapters } from '../../platform/types';
import { ApiError } from '../api/errors';
import type { BankConfig } from '../api/types';

const SECRET_LENGTH = 32;

/** What the server needs to exchange the code and to verify the ID token. */
export interface AuthorizationGrant {
  code: string;
  codeVerifier: string;
  nonce: string;
  redirectUri: string;
}

/** Runs the OpenID Connect code flow with PKCE. Resolves to null if the user cancels. */
export async function requestAuthorizationGrant(
  { random, signInBrowser }: Pick<PlatformAdapters, 'random' | 'signInBrowser'>,
  { authorizationUrl, clientId, scope }: BankConfig['signIn'],
): Promise<AuthorizationGrant | null> {
  const generateSecret = (): string => base64urlnopad.encode(random.getBytes(SECRET_LENGTH));
  const state = generateSecret();
  const nonce = generateSecret();
  const codeVerifier = generateSecret();
  const { redirectUri } = signInBrowser;

  const parameters = {
    response_type: 'code',
    client_id: clientId,
    redirect_uri: redirectUri,
    scope,
    state,
    nonce,
    code_challenge: base64urlnopad.encode(sha256(utf8ToBytes(codeVerifier))),
    code_challenge_method: 'S256',
    // Sign-in can reset the PIN, so a bank session that the browser remembers is not enough.
    max_age: '0',
  };
  const url = new URL(authorizationUrl);
  for (const [name, value] of Object.entries(parameters)) {
    url.searchParams.set(name, value);
  }

  const redirectUrl = await signInBrowser.open(url.toString());
  if (redirectUrl === null) {
    return null;
  }
  const response = new URL(redirectUrl).searchParams;
  if (response.get('error') === 'access_denied') {
    return null;
  }
  const code = response.get('code');
  if (code === null || response.get('state') !== state) {
    throw new ApiError('sign_in_failed');
  }
  return { code, codeVerifier, nonce, redirectUri };
}
