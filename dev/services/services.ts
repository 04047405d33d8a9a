import { DEV_PORTS, type StackPorts } from './ports';
import type { Service } from './processGroup';
import { PROJECT_DIRECTORY, SERVER_DIRECTORY } from './serverCommands';

export function defineBackEnd(ports: StackPorts): Service[] {
  return [
    {
      name: 'api',
      command: `uvicorn --factory taplet.app:create_app --host 127.0.0.1 --port ${ports.api} --log-level warning`,
      cwd: SERVER_DIRECTORY,
      ports: [ports.api],
    },
    {
      name: 'worker',
      command: 'celery --quiet -A taplet.worker worker --beat --concurrency 2 --without-mingle',
      cwd: SERVER_DIRECTORY,
      ports: [],
    },
    {
      name: 'bank',
      command: 'node --import tsx dev/bank/runBank.ts',
      cwd: PROJECT_DIRECTORY,
      ports: [ports.bank],
    },
    {
      name: 'mail',
      command: `maildev --silent --ip 127.0.0.1 --smtp ${ports.smtp} --web ${ports.inbox}`,
      cwd: PROJECT_DIRECTORY,
      ports: [ports.inbox, ports.smtp],
    },
  ];
}

export const DEV_FRONT_END: Service[] = [
  {
    name: 'metro',
    command: `react-native start --no-interactive --host 127.0.0.1 --port ${DEV_PORTS.metro}`,
    cwd: PROJECT_DIRECTORY,
    ports: [DEV_PORTS.metro],
  },
  {
    name: 'preview',
    command: `vite dev/preview --port ${DEV_PORTS.preview}`,
    cwd: PROJECT_DIRECTORY,
    ports: [DEV_PORTS.preview],
  },
];

/** A production build loads faster than the development server, and ignores later edits. */
export function defineBuiltPreview(port: number, outputDirectory: string): Service {
  const options = `dev/preview --outDir "${outputDirectory}"`;
  // Unless it is silent, the proxy logs an error for each page that closes with an open WebSocket.
  const serveCommand = `vite preview ${options} --port ${port} --logLevel silent`;
  return {
    name: 'preview',
    command: `vite build ${options} --emptyOutDir && ${serveCommand}`,
    cwd: PROJECT_DIRECTORY,
    ports: [port],
  };
}
