import type { PlatformAdapters, Socket } from '../../platform/types';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 8000;

export interface LiveUpdates {
  setEnabled(isEnabled: boolean): void;
}

interface LiveUpdateCallbacks {
  getSessionToken: () => string | undefined;
  /** The server's state may have changed. */
  onChange: () => void;
}

/** Keeps a WebSocket open while enabled. Its messages carry no data, so a lost one loses nothing. */
export function createLiveUpdates(
  { apiBaseUrl, network, random }: Pick<PlatformAdapters, 'apiBaseUrl' | 'network' | 'random'>,
  { getSessionToken, onChange }: LiveUpdateCallbacks,
): LiveUpdates {
  const url = `${apiBaseUrl.replace(/^http/, 'ws')}/live`;
  /** Null while disabled. It is closed while `retryTimer` runs. */
  let currentSocket: Socket | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = MIN_RETRY_DELAY_MS;

  function openSocket(): void {
    const socket = network.createSocket(url);
    currentSocket = socket;
    socket.addEventListener('open', () => {
      socket.send(JSON.stringify({ sessionToken: getSessionToken() }));
    });
    socket.addEventListener('message', () => {
      retryDelayMs = MIN_RETRY_DELAY_MS;
      onChange();
    });
    socket.addEventListener('close', () => {
      if (socket === currentSocket) {
        scheduleRetry();
      }
    });
  }

  function scheduleRetry(): void {
    const jitterMs = random.getInteger(retryDelayMs);
    retryTimer = setTimeout(() => {
      // Results still arrive, at this slower pace, on a network that blocks WebSockets.
      onChange();
      openSocket();
    }, retryDelayMs + jitterMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  function closeSocket(socket: Socket): void {
    currentSocket = null;
    clearTimeout(retryTimer);
    retryDelayMs = MIN_RETRY_DELAY_MS;
    socket.close();
  }

  return {
    setEnabled(isEnabled) {
      if (isEnabled && currentSocket === null) {
        openSocket();
      } else if (!isEnabled && currentSocket !== null) {
        closeSocket(currentSocket);
      }
    },
  };
}
