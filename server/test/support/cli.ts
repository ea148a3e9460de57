import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { sourceCli } from './process';

/** Runs a `vlm` command to its end. */
export function runCli(env: object, ...args: string[]) {
  const options = {
    env: { ...process.env, ...env },
    cwd: fileURLToPath(new URL('../../..', import.meta.url)),
  };
  return new Promise<{ status: number; stdout: string; stderr: string }>((resolve) =>
    execFile(process.execPath, [...sourceCli, ...args], options, (error, stdout, stderr) =>
      resolve({ status: error ? Number(error.code) : 0, stdout, stderr }),
    ),
  );
}
