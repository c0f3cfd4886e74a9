/** If `step` fails, prints one line that starts with `failureMessage` and exits with status 1. */
export async function runStartupStep<Result>(
  failureMessage: string,
  step: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await step();
  } catch (error) {
    // Drizzle wraps the driver's error, and a failed dual-stack connection has only a code.
    const { message, code } = ((error as Error).cause ?? error) as NodeJS.ErrnoException;
    console.error(`${failureMessage}: ${message || code}`);
    process.exit(1);
  }
}
