import { createTemplate, startPostgres } from './postgres';

/** Starts the one PostgreSQL that a whole Vitest or Playwright run shares. */
export default async function setUp(): Promise<() => Promise<void>> {
  const postgres = await startPostgres();
  await createTemplate(postgres.url);
  process.env.TEST_POSTGRES_URL = postgres.url;
  return postgres.close;
}
