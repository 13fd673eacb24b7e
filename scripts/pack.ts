import { explainFailure } from '@voucher/server/production/start-up-error';
import { buildCommand } from './command';
import { buildSites } from './sites';

/** Builds what the package holds: the three sites and the command. */

await explainFailure(buildSites);
await buildCommand();
