import { concurrently } from 'concurrently';

import { isPortInUse, waitForPort } from './portChecks';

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
  const { commands, result } = concurrently(
    services.map((service) => ({ ...service, env })),
    {
      killOthersOn: ['failure', 'success'],
      killTimeout: 10_000,
      prefixColors: ['auto'],
      padPrefix: true,
    },
  );
  const exited = result.then(
    () => true,
    () => false,
  );
  const startup = new AbortController();
  void exited.then(() => startup.abort(new Error('A service exited before all were ready.')));

  async function stop(): Promise<void> {
    commands.forEach((command) => command.kill());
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
