import type { ErrorCode } from '../../../src/core/api/types';
import type { Clock, Socket } from '../../../src/platform/types';
import type { Transport } from '../fakeNetwork';
import { createRoutes, type RouteName, type ServerState } from './routes';
import { buildSyncedState, MASTERCARD_CARD, VISA_CARD } from './sampleData';

/** `noResponse` leaves the request pending; `lostResponse` applies it, then fails the connection. */
export type Fault = { status: number; code?: ErrorCode } | 'noResponse' | 'lostResponse';

export interface ReceivedRequest {
  route: RouteName;
  id: string;
  body: unknown;
}

export interface MemoryApiServer extends Transport {
  state: ServerState;
  getRequests(route: RouteName): ReceivedRequest[];
  /** Applies to each request on `route` until it is set to null. */
  setFault(route: RouteName, fault: Fault | null): void;
  /** Sends a live update to each open socket. */
  publishChange(): void;
  closeSockets(): void;
  getSocketCount(): number;
}

type UntypedRoutes = Record<string, Record<string, (body: unknown, id: string) => unknown>>;

const PATH_PARAMETERS: Record<string, string> = {
  devices: '{device_id}',
  'wallet-cards': '{wallet_card_id}',
};

async function parseRequest(request: Request): Promise<ReceivedRequest & { path: string }> {
  const { pathname } = new URL(request.url);
  const [, collection = '', id = ''] = pathname.split('/');
  const path = id === '' ? pathname : pathname.replace(id, PATH_PARAMETERS[collection] ?? id);
  const text = await request.text();
  const body: unknown = text === '' ? undefined : JSON.parse(text);
  return { route: `${request.method} ${path}` as RouteName, path, id, body };
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('Request aborted')));
  });
}

export function createMemoryApiServer(clock: Clock): MemoryApiServer {
  const state: ServerState = {
    ...buildSyncedState('device-1'),
    eligibleCards: [VISA_CARD, MASTERCARD_CARD],
    transactions: [],
    otherDevices: [],
    newCardStatus: 'active',
    issuedKeyCounts: {},
  };
  const routes = createRoutes(state, clock) as UntypedRoutes;
  const requests: ReceivedRequest[] = [];
  const faults = new Map<RouteName, Fault | null>();
  const sockets = new Set<EventTarget>();

  function runRoute(
    method: string,
    { path, body, id }: ReceivedRequest & { path: string },
  ): Response {
    try {
      const responseBody = routes[path]?.[method.toLowerCase()]?.(body, id);
      return responseBody === undefined
        ? new Response(null, { status: 204 })
        : Response.json(responseBody);
    } catch {
      return Response.json({ code: 'not_found' }, { status: 404 });
    }
  }

  function closeSocket(socket: EventTarget): void {
    sockets.delete(socket);
    socket.dispatchEvent(new Event('close'));
  }

  return {
    state,
    async fetch(request) {
      const received = await parseRequest(request);
      requests.push(received);
      const fault = faults.get(received.route) ?? null;
      if (fault === 'noResponse') {
        return rejectOnAbort(request.signal);
      }
      if (fault !== null && fault !== 'lostResponse') {
        return Response.json({ code: fault.code }, { status: fault.status });
      }
      const response = runRoute(request.method, received);
      if (fault === 'lostResponse') {
        throw new TypeError('Network request failed');
      }
      return response;
    },
    createSocket(): Socket {
      const socket = new EventTarget();
      sockets.add(socket);
      return Object.assign(socket, { send: () => undefined, close: () => closeSocket(socket) });
    },
    getRequests: (route) => requests.filter((request) => request.route === route),
    setFault(route, fault) {
      faults.set(route, fault);
    },
    publishChange: () => sockets.forEach((socket) => socket.dispatchEvent(new Event('message'))),
    closeSockets: () => sockets.forEach(closeSocket),
    getSocketCount: () => sockets.size,
  };
}
