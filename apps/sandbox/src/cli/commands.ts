import { databaseUrl, portNumber } from '@voucher/server/production/settings';
import { explainFailure } from '@voucher/server/production/start-up-error';
import { Command, InvalidArgumentError, Option } from 'commander';
import type { z } from 'zod';

// Each command loads only its own code, so no part of the sandbox runs in production.
const sandbox = (): Promise<typeof import('./serve-sandbox')> => import('./serve-sandbox');
const production = (): Promise<typeof import('./production')> => import('./production');

const PRODUCTION_HELP = `
Every command but "sandbox" works on production, and reads these variables:
  required  DATABASE_URL, SECRET_KEY, BANK_URL, BANK_KEY, SMS_URL, SMS_KEY, CARD_NETWORK_KEY
  optional  HOST, PORT, WORKERS, TRUSTED_PROXIES, METRICS_HOST, METRICS_PORT, LOG_LEVEL,
            DATABASE_POOL_SIZE, GATEWAY_TIMEOUT_MS, EXPO_ACCESS_TOKEN, PUSH_URL`;

/** An empty variable counts as not set. */
function parsedBy<Value>(schema: z.ZodType<Value>): (text: string, byDefault: Value) => Value {
  return (text, byDefault) => {
    if (!text.trim()) return byDefault;
    const { data, error } = schema.safeParse(text.trim());
    if (error) throw new InvalidArgumentError(`It ${error.issues[0]!.message}.`);
    return data;
  };
}

export async function runCommand(args: string[]): Promise<void> {
  const program = new Command('gift-certificate-payment')
    .description("A wallet for Korea's market vouchers: its server, back office and sandbox.")
    .showHelpAfterError('Add --help to see the commands and options.')
    .addHelpText('after', PRODUCTION_HELP);

  program
    .command('sandbox', { isDefault: true })
    .description('serve the whole product with play money and demo data (the default)')
    .addOption(
      new Option('--port <number>', 'the port, or 0 for any free one')
        .env('PORT')
        .default(3000)
        .argParser(parsedBy(portNumber)),
    )
    .addOption(
      new Option('--data-dir <path>', 'where its data is kept').env('DATA_DIR').default('.data'),
    )
    .addOption(
      new Option('--database-url <url>', 'a PostgreSQL to use in place of the embedded database')
        .env('DATABASE_URL')
        .argParser(parsedBy(databaseUrl)),
    )
    .option('--phone-host <address>', "let phones reach the app's API at this network address")
    .action(async (options) => (await sandbox()).serveSandbox(options));

  program
    .command('serve')
    .description('migrate, then serve the API and the back office in production')
    .action(async () => (await production()).serve());
  program
    .command('migrate')
    .description("bring the database's tables up to date")
    .action(async () => (await production()).migrate());
  program
    .command('add-operator <username>')
    .description('add a back-office operator, and print a new password')
    .action(async (username) => (await production()).addOperator(username));
  program
    .command('remove-operator <username>')
    .description("end an operator's password and sessions")
    .action(async (username) => (await production()).removeOperator(username));
  program
    .command('audit')
    .description('check the books against themselves and the bank; exit with 1 if they differ')
    .action(async () => (await production()).audit());

  await explainFailure(() => program.parseAsync(args, { from: 'user' }));
}
