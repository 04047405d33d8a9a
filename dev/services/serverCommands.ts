import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');

/** Returns the bin directory of the server's virtual environment. */
export function findServerPrograms(): string {
  const { error, stdout } = spawnSync('poetry', ['env', 'info', '--path'], {
    cwd: SERVER_DIRECTORY,
    encoding: 'utf8',
  });
  if (error) {
    throw new Error('Poetry was not found. Install Poetry 2: pipx install poetry');
  }
  const programDirectory = path.join(stdout.trim(), 'bin');
  if (!existsSync(path.join(programDirectory, 'taplet-admin'))) {
    throw new Error("The server's packages are not installed. Run: poetry -C server install");
  }
  return programDirectory;
}

/** Runs a command in server/ to its end. Throws its standard error if it fails. */
export function runServerCommand(
  [program, ...args]: [string, ...string[]],
  environment: NodeJS.ProcessEnv,
  input?: string,
): string {
  const { error, status, stdout, stderr } = spawnSync(program, args, {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment },
    encoding: 'utf8',
    input,
  });
  if (status !== 0) {
    throw error ?? new Error(stderr.trim());
  }
  return stdout;
}
