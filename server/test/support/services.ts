import { type ChildProcess, execFileSync, spawn, type SpawnOptions } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chown, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { S3 } from '@aws-sdk/client-s3';
import { ensurePostgres, ensureSeaweed } from '../../../scripts/service-programs';
import { runSql } from './sql';

export async function freePorts(count: number) {
  const servers = Array.from({ length: count }, () => createServer().listen(0, '127.0.0.1'));
  await Promise.all(servers.map((server) => once(server, 'listening')));
  const ports = servers.map((server) => (server.address() as AddressInfo).port);
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}

/** A program that can be stopped and started again on the same data and ports. It never outlives this process. */
async function service(
  folder: string,
  [command = '', ...args]: string[],
  options: SpawnOptions | undefined,
  stopSignal: NodeJS.Signals,
  probe: () => Promise<unknown>,
) {
  let child: ChildProcess;
  const killNow = () => child?.kill('SIGQUIT');
  process.on('exit', killNow);

  async function start() {
    let output = '';
    child = spawn(command, args, { cwd: folder, stdio: ['ignore', 'ignore', 'pipe'], ...options });
    child.stderr?.on('data', (data) => (output = (output + data).slice(-4000)));
    const deadline = Date.now() + 90_000;
    for (;;) {
      const failure = await probe().then(
        () => undefined,
        (error: Error) => error,
      );
      if (!failure) return;
      if (child.exitCode !== null || Date.now() > deadline)
        throw new Error(`${command} did not start: ${failure.message}\n${output}`);
      await sleep(100);
    }
  }
  async function stop(signal = stopSignal) {
    if (child.exitCode !== null || child.signalCode !== null) return;
    child.kill(signal);
    await once(child, 'exit');
  }

  await start();
  return {
    start,
    stop,
    async remove() {
      await stop();
      process.off('exit', killNow);
      await rm(folder, { recursive: true, force: true });
    },
  };
}

/** A real PostgreSQL on loopback. `stop('SIGQUIT')` is a crash. */
export async function startPostgres(...settings: string[]) {
  const bin = ensurePostgres();
  const folder = await mkdtemp(join(tmpdir(), 'vlm-postgres-'));
  // PostgreSQL refuses to run as root.
  const user = process.getuid?.() === 0 ? { uid: 65534, gid: 65534 } : undefined;
  if (user) await chown(folder, user.uid, user.gid);
  const init = ['-D', folder, '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync'];
  execFileSync(join(bin, 'initdb'), init, { cwd: folder, stdio: 'pipe', ...user });
  const [port] = await freePorts(1);
  const url = `postgres://postgres@127.0.0.1:${port}/postgres`;
  const options = [
    `port=${port}`,
    'listen_addresses=127.0.0.1',
    'unix_socket_directories=',
    'max_connections=400',
  ];
  const command = [
    join(bin, 'postgres'),
    '-D',
    folder,
    ...[...options, ...settings].flatMap((line) => ['-c', line]),
  ];
  return {
    ...(await service(folder, command, user, 'SIGINT', () => runSql(url, 'select 1'))),
    url,
    /** Settings for a new, empty database. */
    async newDatabase() {
      const name = `vlm_${randomUUID().replaceAll('-', '')}`;
      await runSql(url, `create database ${name}`);
      return { DATABASE_URL: new URL(name, url).href };
    },
  };
}

/** A real S3-compatible store on loopback. */
export async function startSeaweed() {
  const weed = ensureSeaweed();
  const folder = await mkdtemp(join(tmpdir(), 'vlm-seaweed-'));
  const [accessKey, secretKey] = ['vlm', randomUUID()];
  const identities = [
    { name: 'vlm', credentials: [{ accessKey, secretKey }], actions: ['Admin', 'Read', 'Write', 'List'] },
  ];
  await writeFile(join(folder, 's3.json'), JSON.stringify({ identities }));
  const names = ['s3', 'master', 'volume', 'filer'].flatMap((part) => [`${part}.port`, `${part}.port.grpc`]);
  const ports = await freePorts(names.length);
  const flags = {
    ...Object.fromEntries(names.map((name, index) => [name, ports[index]])),
    dir: folder,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'master.telemetry': false,
    'master.volumeSizeLimitMB': 256,
    'volume.max': 200,
    'volume.minFreeSpace': '100MiB',
    'filer.localSocket': join(folder, 'filer.sock'),
    s3: true,
    's3.config': join(folder, 's3.json'),
    's3.localSocket': join(folder, 's3.sock'),
    's3.port.iceberg': 0,
  };
  const endpoint = `http://127.0.0.1:${ports[0]}`;
  const credentials = { accessKeyId: accessKey, secretAccessKey: secretKey };
  const s3 = new S3({ endpoint, credentials, region: 'us-east-1', forcePathStyle: true, maxAttempts: 1 });
  async function probe() {
    const limit = { abortSignal: AbortSignal.timeout(5000) };
    const object = { Bucket: 'probe', Key: 'probe' };
    await s3.headBucket(object, limit).catch(() => s3.createBucket(object, limit));
    await s3.putObject({ ...object, Body: 'probe' }, limit);
  }
  // One volume for a new bucket, not seven.
  const env = { ...process.env, WEED_MASTER_VOLUME_GROWTH_COPY_1: '1' };
  const command = [weed, 'server', ...Object.entries(flags).map(([name, value]) => `-${name}=${value}`)];
  return {
    ...(await service(folder, command, { env }, 'SIGKILL', probe)),
    /** Settings for a new, empty bucket. */
    async newBucket() {
      const Bucket = `vlm-${randomUUID()}`;
      await s3.createBucket({ Bucket });
      return {
        S3_BUCKET: Bucket,
        S3_ENDPOINT: endpoint,
        S3_ACCESS_KEY_ID: accessKey,
        S3_SECRET_ACCESS_KEY: secretKey,
      };
    },
  };
}
