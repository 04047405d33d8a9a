import createClient from 'openapi-fetch';

import type { Network } from '../../platform/types';
import { ApiError, getApiFailure } from './errors';
import type { components, paths } from './schema';
import { PROVISIONING_TIMEOUT_MS, sendRequest, type FetchResult } from './sendRequest';
import type {
  BankConfig,
  DeviceSummary,
  EligibleCard,
  RequestBody,
  SyncResponse,
  Terms,
  WalletCard,
} from './types';

export interface ApiSession {
  deviceId: string;
  sessionToken: string;
}

interface ApiClientOptions {
  baseUrl: string;
  network: Pick<Network, 'fetch'>;
  getSession: () => ApiSession | null;
  onUnauthorized: (sessionToken: string) => Promise<void>;
}

type StartAuthorizedRequest<Data> = (
  options: { signal: AbortSignal; headers: Record<string, string> },
  deviceParameters: { path: { device_id: string } },
) => Promise<FetchResult<Data>>;

/** Every method rejects with an `ApiError` if the request fails. */
export interface ApiClient {
  getConfig(): Promise<BankConfig>;
  createSession(body: RequestBody<'/session', 'post'>): Promise<ApiSession>;
  getSyncState(): Promise<SyncResponse>;
  getTerms(): Promise<Terms>;
  getEligibleCards(): Promise<EligibleCard[]>;
  addWalletCard(body: RequestBody<'/wallet-cards', 'post'>): Promise<WalletCard>;
  updateWalletCard(
    id: string,
    body: RequestBody<'/wallet-cards/{wallet_card_id}', 'patch'>,
  ): Promise<WalletCard>;
  removeWalletCard(id: string): Promise<void>;
  refillKeys(
    body: RequestBody<'/devices/{device_id}/keys', 'post'>,
  ): Promise<{ cards: components['schemas']['CardKeys'][] }>;
  revokeKeys(body: RequestBody<'/devices/{device_id}/key-revocations', 'post'>): Promise<void>;
  getDevices(): Promise<DeviceSummary[]>;
  updateDevice(body: RequestBody<'/devices/{device_id}', 'patch'>): Promise<void>;
  lockDevice(body: RequestBody<'/devices/{device_id}/lock', 'post'>): Promise<void>;
  removeDevice(): Promise<void>;
}

export function createApiClient({
  baseUrl,
  network,
  getSession,
  onUnauthorized,
}: ApiClientOptions): ApiClient {
  const http = createClient<paths>({ baseUrl, fetch: (request) => network.fetch(request) });

  async function sendAuthorized<Data>(
    startRequest: StartAuthorizedRequest<Data>,
    timeoutMs?: number,
  ): Promise<Data> {
    const session = getSession();
    if (session === null) {
      throw new ApiError('unauthorized');
    }
    const headers = { Authorization: `Bearer ${session.sessionToken}` };
    const deviceParameters = { path: { device_id: session.deviceId } };

    let data: Data;
    try {
      data = await sendRequest(
        (signal) => startRequest({ signal, headers }, deviceParameters),
        timeoutMs,
      );
    } catch (error) {
      if (getApiFailure(error) === 'unauthorized') {
        await onUnauthorized(session.sessionToken);
      }
      throw error;
    }

    // A response that arrives after sign-out must not put data back into the wiped wallet.
    if (getSession()?.deviceId !== session.deviceId) {
      throw new ApiError('unauthorized');
    }
    return data;
  }

  const buildCardParameters = (walletCardId: string) => ({
    path: { wallet_card_id: walletCardId },
  });

  return {
    getConfig: () => sendRequest((signal) => http.GET('/config', { signal })),
    createSession: (body) => sendRequest((signal) => http.POST('/session', { signal, body })),

    getSyncState: () => sendAuthorized((options) => http.GET('/sync', options)),
    getTerms: () => sendAuthorized((options) => http.GET('/terms', options)),
    getEligibleCards: () => sendAuthorized((options) => http.GET('/cards/eligible', options)),

    addWalletCard: (body) =>
      sendAuthorized(
        (options) => http.POST('/wallet-cards', { ...options, body }),
        PROVISIONING_TIMEOUT_MS,
      ),
    updateWalletCard: (id, body) =>
      sendAuthorized((options) =>
        http.PATCH('/wallet-cards/{wallet_card_id}', {
          ...options,
          params: buildCardParameters(id),
          body,
        }),
      ),
    removeWalletCard: (id) =>
      sendAuthorized((options) =>
        http.DELETE('/wallet-cards/{wallet_card_id}', {
          ...options,
          params: buildCardParameters(id),
        }),
      ),

    refillKeys: (body) =>
      sendAuthorized((options, params) =>
        http.POST('/devices/{device_id}/keys', { ...options, params, body }),
      ),
    revokeKeys: (body) =>
      sendAuthorized((options, params) =>
        http.POST('/devices/{device_id}/key-revocations', { ...options, params, body }),
      ),

    getDevices: () => sendAuthorized((options) => http.GET('/devices', options)),
    updateDevice: (body) =>
      sendAuthorized((options, params) =>
        http.PATCH('/devices/{device_id}', { ...options, params, body }),
      ),
    lockDevice: (body) =>
      sendAuthorized((options, params) =>
        http.POST('/devices/{device_id}/lock', { ...options, params, body }),
      ),
    removeDevice: () =>
      sendAuthorized((options, params) =>
        http.DELETE('/devices/{device_id}', { ...options, params }),
      ),
  };
}
