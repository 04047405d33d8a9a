import { generateKeyPairSync, randomUUID } from 'node:crypto';

import { Router, urlencoded } from 'express';
import Provider from 'oidc-provider';

import type { Ledger } from './ledger';
import { renderSignInPage } from './pages';
import { OPENID_CLIENT } from './settings';

const LIFETIME_SECONDS = 600;

function createProvider(bankUrl: string, redirectUris: string[]): Provider {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

  return new Provider(bankUrl, {
    clients: [
      {
        client_id: OPENID_CLIENT.id,
        client_secret: OPENID_CLIENT.secret,
        application_type: 'native',
        redirect_uris: redirectUris,
        require_auth_time: true,
      },
    ],
    findAccount: (_context, accountId) => ({
      accountId,
      claims: () => ({ sub: accountId, email: `${accountId}@example.com`, email_verified: true }),
    }),
    claims: { openid: ['sub'], email: ['email', 'email_verified'] },
    // Taplet reads the e-mail address from the ID token, not from the userinfo endpoint.
    conformIdTokenClaims: false,
    pkce: { required: () => true },
    features: { devInteractions: { enabled: false } },
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    cookies: { keys: [randomUUID()] },
    ttl: {
      AccessToken: LIFETIME_SECONDS,
      Grant: LIFETIME_SECONDS,
      IdToken: LIFETIME_SECONDS,
      Interaction: LIFETIME_SECONDS,
      Session: LIFETIME_SECONDS,
    },
  });
}

/** An OpenID provider whose sign-in page lists the customers instead of asking for a password. */
export function createSignInRouter(
  ledger: Ledger,
  bankUrl: string,
  redirectUris: string[],
): Router {
  const provider = createProvider(bankUrl, redirectUris);
  const router = Router();

  router.get('/interaction/:uid', (_request, response) => {
    response.send(renderSignInPage(ledger.getCustomers()));
  });

  router.post('/interaction/:uid', urlencoded(), async (request, response) => {
    const { accountId } = request.body as { accountId: string };
    const grant = new provider.Grant({ accountId, clientId: OPENID_CLIENT.id });
    grant.addOIDCScope('openid email');
    await provider.interactionFinished(request, response, {
      login: { accountId },
      consent: { grantId: await grant.save() },
    });
  });

  return router.use(provider.callback());
}
