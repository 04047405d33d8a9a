import type { Transport } from '../fakes/fakeNetwork';
import type { Coverage } from './coverage';
import type { NetworkFault } from './steps';

export interface FaultyNetwork extends Transport {
  /** Replaces the previous fault, and restarts the count of requests. */
  setFault(fault: NetworkFault | null): void;
  /** Returns the number of responses delivered. */
  deliverDelayedResponses(): number;
}

interface ResponseData {
  status: number;
  body: string | null;
}

export function createFaultyNetwork(server: Transport, { countState }: Coverage): FaultyNetwork {
  const latestResponses = new Map<string, ResponseData>();
  const deliveryCallbacks: (() => void)[] = [];
  let fault: NetworkFault | null = null;
  let requestCount = 0;

  const getRoute = (request: Request): string => `${request.method} ${request.url}`;

  async function sendRequest(request: Request): Promise<ResponseData> {
    const response = await server.fetch(request);
    const data = { status: response.status, body: response.body && (await response.text()) };
    latestResponses.set(getRoute(request), data);
    return data;
  }

  async function sendWithFault(request: Request, { kind }: NetworkFault): Promise<ResponseData> {
    countState(`network: ${kind}`);
    switch (kind) {
      case 'lostRequest':
        throw new TypeError('Network request failed');
      case 'duplicatedRequest':
        await sendRequest(request.clone());
        return sendRequest(request);
      case 'lostResponse':
        await sendRequest(request);
        throw new TypeError('Network request failed');
      case 'delayedResponse': {
        const response = await sendRequest(request);
        await new Promise<void>((resolve) => deliveryCallbacks.push(resolve));
        return response;
      }
      case 'duplicatedResponse': {
        const previousResponse = latestResponses.get(getRoute(request));
        const response = await sendRequest(request);
        return previousResponse ?? response;
      }
    }
  }

  return {
    createSocket: (url) => server.createSocket(url),
    async fetch(request) {
      const requestIndex = requestCount++;
      const { status, body } = await (fault?.requestIndex === requestIndex
        ? sendWithFault(request, fault)
        : sendRequest(request));
      return new Response(body, { status });
    },
    setFault(nextFault) {
      fault = nextFault;
      requestCount = 0;
    },
    deliverDelayedResponses() {
      const callbacks = deliveryCallbacks.splice(0);
      callbacks.forEach((deliverResponse) => deliverResponse());
      return callbacks.length;
    },
  };
}
