import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const pathOf = (relative: string) => fileURLToPath(new URL(`../../../${relative}`, import.meta.url));

export const builtCli = [pathOf('dist/cli.js')];
export const sourceCli = ['--import', 'tsx', pathOf('server/src/cli.ts')];

/** Starts `vlm` as a process of its own, and waits until it prints its address, or whatever `ready` matches. */
export async function spawnServer(
  env: object,
  { cli = sourceCli, args = [] as string[], cwd = pathOf(''), ready = /(http:\/\/\S+?)\/app\/\S*\n/ } = {},
) {
  const child = spawn(process.execPath, [...cli, ...args], {
    env: { ...process.env, ...env },
    cwd,
  });
  const exited = once(child, 'exit');
  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (data) => {
        output += data;
        const match = ready.exec(output);
        if (match) resolve(match[1]);
      });
    }
    void exited.then(() => reject(new Error(`The server ended:\n${output}`)));
  });
  return {
    url,
    child,
    setupCode: /setup\?code=(\S+)/.exec(output)?.[1],
    output: () => output,
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      await exited;
    },
  };
}
