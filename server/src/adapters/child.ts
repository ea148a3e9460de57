import { type ChildProcess, fork } from 'node:child_process';
import { createRequire } from 'node:module';
import { basename } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

const LAST_WORDS = 2000;

export interface Child {
  process: ChildProcess;
  /** Why it ended, unless it ended well. */
  ended: Promise<Error | undefined>;
}

/** Starts `PATH.process`, where `path` is from the root of the source. The build puts them all in one folder. */
export function startChild(path: string, options: object): Child {
  const name = basename(path);
  const here = import.meta.url;
  const loader = (): string => pathToFileURL(createRequire(here).resolve('tsx')).href;
  const child = fork(
    fileURLToPath(new URL(here.endsWith('.ts') ? `../${path}.process.ts` : `${name}.process.js`, here)),
    [JSON.stringify(options)],
    {
      execArgv: here.endsWith('.ts') ? ['--import', loader()] : [],
      stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
    },
  );
  let output = '';
  child.stderr!.on('data', (data: Buffer) => (output = (output + data).slice(-LAST_WORDS)));
  const ended = new Promise<Error | undefined>((resolve) => {
    child.on('error', resolve).on('close', (code, signal) => {
      const message = `The ${name} process ended with ${signal ?? `code ${code}`}. ${output}`;
      resolve(code === 0 ? undefined : new Error(message.trim()));
    });
  });
  return { process: child, ended };
}

/** In the child: ties its life to its parent's, and returns its options. */
export function joinParent<Options>(): Options {
  process.on('disconnect', () => process.exit());
  // Ctrl-C and service managers signal every process at once. The parent ends this one when its jobs have stopped.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {});
  return JSON.parse(process.argv[2]!);
}
