import { program } from 'commander';
import { startStandIns, type StandInOptions } from './start';

const options = program
  .description('Runs the stand-in bank and SMS gateway, and prints their address.')
  .requiredOption('--data-dir <path>', "where the bank's records are kept")
  .requiredOption('--key <key>', 'the key with which the server signs its requests')
  .option('--port <number>', 'the loopback port', Number, 0)
  .option('--latency-ms <number>', 'added to every answer', Number, 0)
  .parse()
  .opts<StandInOptions>();

console.log((await startStandIns(options)).url);
