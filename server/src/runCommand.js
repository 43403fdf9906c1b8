/** Runs an entry point. A failure is printed as one line after `failureText`, and exits with 1. */
export async function runCommand(failureText, command) {
  try {
    await command();
  } catch (error) {
    // Drizzle wraps the driver's error, and a refused connection can have only a code.
    const { message, code } = error.cause ?? error;
    console.error(`${failureText}: ${message || code}`);
    process.exit(1);
  }
}
