import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

export interface Child {
  /** The first loopback address that the program printed. */
  url: string;
  process: ChildProcess;
  /** Every line that it has printed. */
  lines: string[];
  /** Resolves with the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs a program in a process of its own, and waits until it prints its address. */
export async function startChild(
  script: URL,
  args: string[] = [],
  env: NodeJS.ProcessEnv = {},
): Promise<Child> {
  const loader = script.pathname.endsWith('.ts') ? ['--import', 'tsx'] : [];
  const child = spawn(process.execPath, [...loader, fileURLToPath(script), ...args], {
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const killOnExit = (): boolean => child.kill('SIGKILL');
  process.once('exit', killOnExit);
  const closed = once(child, 'close').finally(() => process.off('exit', killOnExit));
  const lines: string[] = [];
  let errors = '';
  child.stderr.on('data', (chunk) => (errors += chunk));

  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      lines.push(line);
      const address = /http:\/\/(127\.0\.0\.1|localhost):\d+/.exec(line);
      if (address) resolve(address[0]);
    });
    closed.then(([code]) => reject(new Error(`Exited with ${code}: ${errors}`)), reject);
  });

  return {
    url,
    process: child,
    lines,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await closed)[0];
    },
  };
}

/** The bank (at /bank) and the SMS gateway (at /sms), in a process that outlives any server. */
export function spawnStandIns(options: {
  dataDir: string;
  key: string;
  port?: number;
  latencyMs?: number;
}): Promise<Child> {
  const { dataDir, key, port = 0, latencyMs = 0 } = options;
  return startChild(new URL('../stand-ins/main.ts', import.meta.url), [
    `--data-dir=${dataDir}`,
    `--key=${key}`,
    `--port=${port}`,
    `--latency-ms=${latencyMs}`,
  ]);
}
