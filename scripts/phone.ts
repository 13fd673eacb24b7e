import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { runCommand } from '@voucher/sandbox/cli/commands';
import { StartUpError, explainFailure } from '@voucher/server/production/start-up-error';
import { ROOT } from './run';
import { buildSites } from './sites';

const PRIVATE_ADDRESS = /^(10|192\.168|172\.(1[6-9]|2\d|3[01]))\./;

function localAddress(): string | undefined {
  return Object.values(networkInterfaces())
    .flatMap((addresses = []) => addresses.map(({ address }) => address))
    .find((address) => PRIVATE_ADDRESS.test(address));
}

/** Opens the sandbox to the local network, and starts Expo's server for a phone on that network. */
await explainFailure(async () => {
  const host = process.env.PHONE_HOST ?? localAddress();
  if (!host)
    throw new StartUpError(
      "No local network was found. Join the phone's Wi-Fi, or set PHONE_HOST to this machine's address.",
    );
  const port = process.env.PORT ?? '3000';

  await buildSites();
  await runCommand(['sandbox', `--phone-host=${host}`, `--port=${port}`]);
  spawn('npx', ['expo', 'start', '--lan', ...process.argv.slice(2)], {
    cwd: join(ROOT, 'apps/mobile'),
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: `http://${host}:${port}/api`,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    },
  }).on('exit', () => process.kill(process.pid, 'SIGTERM'));
});
