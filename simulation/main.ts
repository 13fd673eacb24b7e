import { randomInt } from 'node:crypto';
import { parseArgs } from 'node:util';
import { createDatabase, startPostgres } from '@voucher/sandbox/testing/postgres';
import { simulate } from './simulate';

const { values } = parseArgs({
  options: {
    operations: { type: 'string', default: '100000' },
    seed: { type: 'string', default: String(randomInt(1e9)) },
  },
});
if (!/^[1-9]\d*$/.test(values.operations)) {
  console.error('--operations must be a whole number, at least 1.');
  process.exit(2);
}

console.log(`Seed ${values.seed}`);
const postgres = await startPostgres();
try {
  const { counts, problems } = await simulate({
    databaseUrl: await createDatabase(postgres.url),
    seed: values.seed,
    operations: Number(values.operations),
    onProgress: ({ operations }) => console.log(`${operations} of ${values.operations} checked`),
  });
  console.table(counts);
  console.log(problems.join('\n') || 'The audit and the model found nothing wrong.');
  if (problems.length) process.exitCode = 1;
} finally {
  await postgres.close();
}
