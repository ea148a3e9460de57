import { type ChildProcessWithoutNullStreams, spawn } from 'node:child_process';
import { setPriority } from 'node:os';
import { createInterface } from 'node:readline';

/** The file is at fault, so the same work would fail again. The message is fit to show a person. */
export class BadMedia extends Error {}

/** For a file that only another copy can mend, as Retry would read the same bytes. */
export const damaged = (what: string, options?: ErrorOptions): BadMedia =>
  new BadMedia(`${what} Copy or export it again, and upload that.`, options);

/** For `catch`, where a file that cannot be read one way may yet be read another. */
export function unlessBadMedia(error: unknown): undefined {
  if (!(error instanceof BadMedia)) throw error;
}

/** The program was ended from outside, most often for want of memory. */
export class Killed extends Error {}

export interface RunOptions {
  /** Output files are named relative to this folder. */
  cwd?: string;
  signal?: AbortSignal;
  /** From 0 to 19, the lowest priority. */
  niceness?: number;
  /** Takes standard output line by line, in place of the result. */
  onLine?: (line: string) => void;
}

/** Runs a program to its end, and returns its standard output. */
export type Program = (args: string[], options?: RunOptions) => Promise<Buffer>;

/** Without the list of formats, a playlist named `.mp4` would have ffmpeg open other files. */
export const guardedInput = (path: string): string[] => [
  ...['-protocol_whitelist', 'file', '-max_streams', '32', '-max_pixels', '36000000'],
  ...['-format_whitelist', 'mov,matroska,avi,asf,mpegts,mpeg,flv,ogg,mxf,dv,mp3,wav,aac,flac'],
  ...['-i', `file:${path}`],
];

/**
 * Ends the program when its standard input closes, which also happens when this process is killed outright. Windows
 * needs none of it, as children there end with their parent.
 */
const TETHER = `exec 3<&0
"$@" </dev/null & program=$!
(read -r _ <&3; kill -9 $program) >/dev/null 2>&1 & watcher=$!
wait $program; status=$?
kill $watcher 2>/dev/null
exit $status`;

function start(path: string, args: string[], { cwd, niceness = 0 }: RunOptions) {
  let child: ChildProcessWithoutNullStreams;
  if (process.platform === 'win32') {
    child = spawn(path, args, { cwd, windowsHide: true });
    if (child.pid) setPriority(child.pid, niceness);
    return { child, stop: () => void child.kill() };
  }
  child = spawn('/bin/sh', ['-c', TETHER, 'sh', 'nice', '-n', String(niceness), path, ...args], { cwd });
  return { child, stop: () => void child.stdin.destroy() };
}

/** How the shell reports SIGKILL and SIGTERM, and ffmpeg an interruption. */
const KILLED = [null, 137, 143, 255];

/** A fault of the machine is a plain error, so that its job runs again. */
function failureOf(path: string, status: number | null, log: string): Error | undefined {
  const report = `${path} ended with status ${status}: ${log.trim()}`;
  // Some versions end with status 0 when the last write fails.
  if (/No space left on device|quota exceeded/i.test(log))
    return Object.assign(new Error(report), { code: 'ENOSPC' });
  if (status === 0) return undefined;
  if (KILLED.includes(status) || /Cannot allocate memory/.test(log)) return new Killed(report);
  const machineFault = /Permission denied|Read-only file system|Too many open files|Unknown encoder/;
  if (status === 126 || status === 127 || machineFault.test(log)) return new Error(report);
  const options = { cause: report };
  if (/Decoder.* not found|no decoder found/i.test(log))
    return new BadMedia(
      'This file uses a codec that the server cannot read. Export it as MP4 (H.264) and upload that.',
      options,
    );
  return damaged(
    'This file cannot be read as video or sound. It may be damaged, or of another kind.',
    options,
  );
}

export const program =
  (path: string): Program =>
  async (args, options = {}) => {
    const { signal, onLine } = options;
    signal?.throwIfAborted();
    const { child, stop } = start(path, ['-v', 'error', ...args], options);
    const output: Buffer[] = [];
    let log = '';
    signal?.addEventListener('abort', stop);
    const status = await new Promise<number | null>((resolve, reject) => {
      child.on('error', reject).on('close', resolve);
      child.stderr.on('data', (data: Buffer) => (log = (log + data.toString()).slice(-2000)));
      if (onLine) createInterface(child.stdout).on('line', onLine);
      else child.stdout.on('data', (data: Buffer) => output.push(data));
    }).finally(() => signal?.removeEventListener('abort', stop));
    signal?.throwIfAborted();
    const failure = failureOf(path, status, log);
    if (failure) throw failure;
    return Buffer.concat(output);
  };
