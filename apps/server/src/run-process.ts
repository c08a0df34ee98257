/** A failure that the operator can fix. It is printed as one line, without a stack trace. */
export class StartupError extends Error {}

type Stop = () => PromiseLike<unknown>;

/** Runs an entry point's `start`, and the function that it returns on SIGINT or SIGTERM. */
export async function runProcess(start: () => Promise<Stop>): Promise<void> {
  try {
    const stop = await start();
    // Under `npm start` a signal can come twice: to the process group, and forwarded by npm.
    let stopping: PromiseLike<unknown> | undefined;
    for (const signal of ["SIGINT", "SIGTERM"]) {
      process.on(signal, () => {
        stopping ??= stop().then(() => process.exit(0));
      });
    }
  } catch (error) {
    if (!(error instanceof StartupError)) throw error;
    process.stderr.write(`${error.message}\n`);
    process.exit(1);
  }
}
