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
