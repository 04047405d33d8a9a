import { addEventListener, configure } from '@react-native-community/netinfo';

import type { Network } from '../types';

export function createNetwork(): Network {
  // By default NetInfo polls a Google server. The wallet's own requests show what is reachable.
  configure({ reachabilityShouldRun: () => false });

  return {
    fetch(request) {
      // Android's HTTP cache would write a response, such as a renewed session token, to disk.
      request.headers.set('Cache-Control', 'no-store');
      return fetch(request);
    },
    createSocket: (url) => new WebSocket(url),
    subscribe(listener) {
      let wasOnline: boolean | undefined;
      // NetInfo also reports changes of details, such as the signal strength.
      return addEventListener(({ isConnected }) => {
        const isOnline = isConnected !== false;
        if (isOnline !== wasOnline) {
          wasOnline = isOnline;
          listener(isOnline);
        }
      });
    },
  };
}
