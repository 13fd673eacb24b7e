import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { startChild, type Child } from './child';

/** Where Vitest lays out a package before its first test. */
export const PACKAGE = new URL('../../../../.cache/package/', import.meta.url);
export const COMMAND = new URL('apps/server/dist/bin/main.js', PACKAGE);

export const GATEWAY_KEY = 'k'.repeat(32);

interface Ending {
  code: unknown;
  stdout: string;
  stderr: string;
}

/** Runs a program to its end, with no variable but PATH and those given. */
export function runProgram(
  program: string,
  args: string[],
  variables: NodeJS.ProcessEnv = {},
): Promise<Ending> {
  const options = { env: { PATH: process.env.PATH, ...variables } };
  return new Promise((resolve) =>
    execFile(program, args, options, (error, stdout, stderr) =>
      resolve({ code: error ? (error.code ?? error.signal) : 0, stdout, stderr }),
    ),
  );
}

export function command(args: string[], variables?: NodeJS.ProcessEnv): Promise<Ending> {
  return runProgram(process.execPath, [fileURLToPath(COMMAND), ...args], variables);
}

export function startCommand(args: string[], variables?: NodeJS.ProcessEnv): Promise<Child> {
  return startChild(COMMAND, args, variables);
}

/** Production's settings, with every gateway at the stand-ins' address. */
export function productionEnv(databaseUrl: string, standInsUrl: string): NodeJS.ProcessEnv {
  return {
    DATABASE_URL: databaseUrl,
    SECRET_KEY: 's'.repeat(32),
    BANK_URL: `${standInsUrl}/bank`,
    BANK_KEY: GATEWAY_KEY,
    SMS_URL: `${standInsUrl}/sms`,
    SMS_KEY: GATEWAY_KEY,
    PUSH_URL: standInsUrl,
    CARD_NETWORK_KEY: 'c'.repeat(32),
    GATEWAY_TIMEOUT_MS: '8000',
    PORT: '0',
  };
}
