/** A reason for not starting that whoever runs the command can put right. It prints without a stack. */
export class StartUpError extends Error {}

/** Runs a command, and ends the process with the message of a `StartUpError`. */
export async function explainFailure(command: () => Promise<unknown>): Promise<void> {
  try {
    await command();
  } catch (error) {
    if (!(error instanceof StartUpError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}

const UNDEFINED_TABLE = '42P01';
/** The network's errors, and PostgreSQL's for a wrong user, password or database name. */
const UNREACHABLE = /^(E[A-Z_]+|28...|3D000|57P03)$/;

export function explainDatabaseError(error: Error): never {
  // Drizzle wraps the driver's error.
  const { code = '', message } = (error.cause ?? error) as NodeJS.ErrnoException;
  if (code === UNDEFINED_TABLE)
    throw new StartUpError('The database has no tables yet. Run the migrate command first.');
  if (UNREACHABLE.test(code))
    throw new StartUpError(`The database at DATABASE_URL cannot be used: ${message || code}`);
  throw error;
}
