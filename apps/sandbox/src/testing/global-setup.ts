import { startPostgres } from './postgres';

/** Starts the one PostgreSQL that a whole Vitest or Playwright run shares. */
export default async function setUp(): Promise<() => Promise<void>> {
  const postgres = await startPostgres();
  process.env.TEST_POSTGRES_URL = postgres.url;
  return postgres.close;
}
