import createClient from 'openapi-fetch';

import type { components, paths } from '../../src/core/api/schema';
import { ISSUER_API_KEY, SUPPORT_AGENT } from './settings';

type Schemas = components['schemas'];

/** The calls that the bank's systems and its support desk make to Taplet's server. */
export interface TapletClient {
  putCard(cardId: string, card: Schemas['IssuerCard']): Promise<void>;
  putExchangeRates(rates: Schemas['ExchangeRate'][]): Promise<void>;
  putTerms(version: string, text: string): Promise<void>;
  verifyPayment(
    request: Schemas['AuthorizationRequest'],
  ): Promise<Schemas['AuthorizationResponse']>;
  reportResult(authorizationId: string, result: Schemas['AuthorizationResult']): Promise<void>;
  unlockDevice(deviceId: string): Promise<void>;
  removeDevice(deviceId: string): Promise<void>;
}

async function readData<Data>(
  call: Promise<{ data?: Data; error?: Schemas['Problem']; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await call;
  if (!response.ok) {
    throw new Error(`Taplet returned ${response.status}: ${error?.detail}`);
  }
  return data as Data;
}

export function createTapletClient(baseUrl: string): TapletClient {
  const issuer = createClient<paths>({ baseUrl, headers: { 'X-API-Key': ISSUER_API_KEY } });
  const support = createClient<paths>({ baseUrl });

  async function buildSupportRequest(deviceId: string) {
    const { accessToken } = await readData(support.POST('/admin/session', { body: SUPPORT_AGENT }));
    return {
      headers: { Authorization: `Bearer ${accessToken}` },
      params: { path: { device_id: deviceId } },
    };
  }

  return {
    putCard: (cardId, body) =>
      readData(
        issuer.PUT('/issuer/cards/{card_id}', { params: { path: { card_id: cardId } }, body }),
      ),
    putExchangeRates: (rates) =>
      readData(issuer.PUT('/issuer/exchange-rates', { body: { rates } })),
    async putTerms(version, text) {
      const form = new FormData();
      form.set('file', new Blob([text], { type: 'text/plain' }), 'terms.txt');
      await readData(
        issuer.PUT('/issuer/terms/{version}', {
          params: { path: { version } },
          body: { file: text },
          bodySerializer: () => form,
        }),
      );
    },
    verifyPayment: (body) => readData(issuer.POST('/issuer/authorizations', { body })),
    reportResult: (authorizationId, body) =>
      readData(
        issuer.PUT('/issuer/authorizations/{authorization_id}/result', {
          params: { path: { authorization_id: authorizationId } },
          body,
        }),
      ),
    unlockDevice: async (deviceId) =>
      readData(
        support.POST('/admin/devices/{device_id}/unlock', await buildSupportRequest(deviceId)),
      ),
    removeDevice: async (deviceId) =>
      readData(support.DELETE('/admin/devices/{device_id}', await buildSupportRequest(deviceId))),
  };
}
