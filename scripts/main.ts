/** Runs a command's body. A failure prints as its message alone, and sets the exit code. */
export function main(body: () => void | Promise<void>): void {
  Promise.resolve()
    .then(body)
    .catch((error: unknown) => {
      console.error(error instanceof Error && error.message ? error.message : error);
      process.exitCode = 1;
    });
}
