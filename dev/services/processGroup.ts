import { PassThrough } from 'node:stream';

import { concurrently } from 'concurrently';

import { isPortInUse, waitForPort } from './portChecks';

// PostgreSQL holds all pending work, so no service needs a graceful shutdown.
const KILL_SIGNAL = 'SIGKILL';

export interface Service {
  name: string;
  command: string;
  cwd: string;
  /** The service is ready when it listens on all of these. */
  ports: number[];
}

export interface ProcessGroup {
  /** Resolves when all processes have exited, to false if one of them failed. */
  exited: Promise<boolean>;
  stop: () => Promise<void>;
}

async function assertPortsAreFree(services: Service[]): Promise<void> {
  for (const { name, ports } of services) {
    for (const port of ports) {
      if (await isPortInUse(port)) {
        throw new Error(
          `Port ${port} (${name}) is in use. Stop the process that \`lsof -i :${port}\` shows.`,
        );
      }
    }
  }
}

/** Resolves when every service is ready. The exit of one, or Ctrl-C, stops them all. */
export async function startProcessGroup(
  services: Service[],
  env: NodeJS.ProcessEnv,
): Promise<ProcessGroup> {
  await assertPortsAreFree(services);
  const outputStream = new PassThrough();
  outputStream.pipe(process.stdout);
  const { commands, result } = concurrently(
    services.map((service) => ({ ...service, env })),
    {
      killOthersOn: ['failure', 'success'],
      killSignal: KILL_SIGNAL,
      prefixColors: ['auto'],
      padPrefix: true,
      outputStream,
    },
  );
  const exited = result.then(
    () => true,
    () => false,
  );
  const startup = new AbortController();
  void exited.then(() => startup.abort(new Error('A service exited before all were ready.')));

  // An exit that was asked for needs no report.
  const discardOutput = (): void => void outputStream.unpipe().resume();
  process.once('SIGINT', discardOutput);

  async function stop(): Promise<void> {
    process.off('SIGINT', discardOutput);
    discardOutput();
    commands.forEach((command) => command.kill(KILL_SIGNAL));
    await exited;
  }

  try {
    for (const port of services.flatMap(({ ports }) => ports)) {
      await waitForPort(port, startup.signal);
    }
  } catch (error) {
    await stop();
    throw error;
  }
  return { exited, stop };
}
