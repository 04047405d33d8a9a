import { randomBytes } from 'node:crypto';
import { mkdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { SUPPORT_AGENT } from '../bank/settings';
import { buildEnvironment, DEV_DATABASE_URL, type StackSettings } from './environment';
import { findFreePort } from './portChecks';
import { DEV_PORTS, getLocalUrl } from './ports';
import { startProcessGroup, type ProcessGroup, type Service } from './processGroup';
import { PROJECT_DIRECTORY, runServerCommand } from './serverCommands';
import { defineBackEnd, defineBuiltPreview, DEV_FRONT_END } from './services';

export interface Stack extends ProcessGroup {
  apiUrl: string;
  bankUrl: string;
  inboxUrl: string;
  previewUrl: string;
  /** The services' environment variables, for `runServerCommand`. */
  environment: NodeJS.ProcessEnv;
}

interface TestStackOptions {
  hasPreview?: boolean;
  /** Replaces or adds environment variables. */
  overrides?: NodeJS.ProcessEnv;
}

function runDatastoreCommand(command: string, environment: NodeJS.ProcessEnv): string {
  return runServerCommand(['python', path.join(__dirname, 'datastores.py'), command], environment);
}

function prepareDatabase(environment: NodeJS.ProcessEnv): void {
  runServerCommand(['alembic', 'upgrade', 'head'], environment);
  const { username, password } = SUPPORT_AGENT;
  if (runDatastoreCommand('count-agents', environment).trim() === '0') {
    runServerCommand(['taplet-admin', 'create-agent', username], environment, password);
  }
}

async function startStack(
  { ports, dataDirectory }: StackSettings,
  environment: NodeJS.ProcessEnv,
  frontEnd: Service[],
): Promise<Stack> {
  mkdirSync(dataDirectory, { recursive: true });
  prepareDatabase(environment);
  const services = [...defineBackEnd(ports), ...frontEnd];
  return {
    ...(await startProcessGroup(services, environment)),
    apiUrl: getLocalUrl(ports.api),
    bankUrl: getLocalUrl(ports.bank),
    inboxUrl: getLocalUrl(ports.inbox),
    previewUrl: getLocalUrl(ports.preview),
    environment,
  };
}

/** Starts the services on fixed ports, with data that outlasts them. */
export async function startDevStack(): Promise<Stack> {
  const settings = {
    ports: DEV_PORTS,
    databaseUrl: DEV_DATABASE_URL,
    redisKeyPrefix: 'taplet_dev',
    dataDirectory: path.join(PROJECT_DIRECTORY, '.dev-data'),
  };
  const environment = buildEnvironment(settings);
  runDatastoreCommand('create', environment);
  return startStack(settings, environment, DEV_FRONT_END);
}

async function generateTestSettings(): Promise<StackSettings> {
  const name = `taplet_stack_${randomBytes(6).toString('hex')}`;
  const databaseUrl = new URL(DEV_DATABASE_URL);
  databaseUrl.pathname = `/${name}`;
  return {
    ports: {
      api: await findFreePort(),
      bank: await findFreePort(),
      preview: await findFreePort(),
      smtp: await findFreePort(),
      inbox: await findFreePort(),
    },
    databaseUrl: databaseUrl.href,
    redisKeyPrefix: name,
    dataDirectory: path.join(tmpdir(), name),
  };
}

/**
 * Starts the services with their own ports, database, Redis keys and files, so that any number of
 * stacks can run at once. The data is deleted when the calling process exits.
 */
export async function startTestStack({
  hasPreview = false,
  overrides,
}: TestStackOptions = {}): Promise<Stack> {
  const settings = await generateTestSettings();
  const { ports, dataDirectory } = settings;
  const environment = {
    ...buildEnvironment(settings),
    // These limits count by client address, which all tests share.
    SIGN_IN_RATE_LIMIT: '1000/minute',
    STAFF_LOGIN_RATE_LIMIT: '1000/minute',
    ...overrides,
  };

  runDatastoreCommand('create', environment);
  process.once('exit', () => {
    runDatastoreCommand('delete', environment);
    rmSync(dataDirectory, { recursive: true, force: true });
  });

  const preview = defineBuiltPreview(ports.preview, path.join(dataDirectory, 'preview'));
  return startStack(settings, environment, hasPreview ? [preview] : []);
}
