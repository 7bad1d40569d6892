export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Runs `main`. On failure, prints the message without a stack trace and sets exit code 1. */
export function runScript(main: () => void | Promise<void>): void {
  Promise.resolve()
    .then(main)
    .catch((error: unknown) => {
      console.error(getErrorMessage(error));
      process.exitCode = 1;
    });
}
