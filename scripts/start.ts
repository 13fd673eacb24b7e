import { runCommand } from '@voucher/sandbox/cli/commands';
import { explainFailure } from '@voucher/server/production/start-up-error';
import { buildSites } from './sites';

await explainFailure(buildSites);
await runCommand(process.argv.slice(2));
