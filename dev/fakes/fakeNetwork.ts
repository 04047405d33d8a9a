import type { Network } from '../../src/platform/types';
import { watchValue, type PhoneStateStore } from './phoneState';

export type Transport = Pick<Network, 'fetch' | 'createSocket'>;

/** Puts the phone's airplane mode in front of `transport`. */
export function createFakeNetwork(phone: PhoneStateStore, transport: Transport): Network {
  return {
    fetch: (request) =>
      phone.getState().isOnline
        ? transport.fetch(request)
        : Promise.reject(new TypeError('Network request failed')),
    createSocket: (url) => transport.createSocket(url),
    subscribe(listener) {
      listener(phone.getState().isOnline);
      return watchValue(phone, (state) => state.isOnline, listener);
    },
  };
}
