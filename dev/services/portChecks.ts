import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { connect } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;
const LISTEN_TIMEOUT_MS = 300_000;

export async function isPortInUse(port: number): Promise<boolean> {
  const socket = connect(port, 'localhost');
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/** The range is below the ephemeral ports, so no outgoing connection takes the port meanwhile. */
export async function findFreePort(): Promise<number> {
  const port = randomInt(11_000, 32_000);
  return (await isPortInUse(port)) ? findFreePort() : port;
}

export async function waitForPort(port: number, signal?: AbortSignal): Promise<void> {
  const deadlineMs = Date.now() + LISTEN_TIMEOUT_MS;
  while (!(await isPortInUse(port))) {
    signal?.throwIfAborted();
    if (Date.now() > deadlineMs) {
      throw new Error(`Nothing listens on port ${port} after ${LISTEN_TIMEOUT_MS} ms.`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
