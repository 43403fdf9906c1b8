import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

/** Runs each step on the data directory that the command line names. */
export async function runSteps(steps) {
  const [argument] = process.argv.slice(2);
  // npm runs a script in the package's directory and keeps the caller's in INIT_CWD.
  const dataDirectory = argument && resolve(process.env.INIT_CWD ?? '.', argument);
  if (!dataDirectory || !existsSync(dataDirectory)) {
    console.error(`DATA_DIRECTORY must be an existing directory; received ${argument ?? 'none'}`);
    process.exitCode = 1;
    return;
  }
  for (const runStep of steps) await runStep(dataDirectory);
}
