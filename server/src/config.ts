import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import envPaths from 'env-paths';
import { z } from 'zod';

const path = z.string().transform((given) => resolve(given));

const whole = (least: number, most: number): z.ZodCoercedNumber =>
  z.coerce
    .number({ error: `must be a whole number from ${least} to ${most}` })
    .int()
    .min(least)
    .max(most);

const address = (protocol: RegExp, example: string): z.ZodURL =>
  z.url({ protocol, error: `must be an address such as ${example}` });

const oneOf = <const T extends string>(...values: T[]): z.ZodEnum<{ [K in T]: K }> =>
  z.enum(values, `must be one of ${values.join(', ')}`);

const origin = address(/^https?$/, 'https://learn.example.edu')
  .refine(
    (url) => /^https?:\/\/[^/?#]+\/?$/i.test(url),
    'must have no path: give the server a host name of its own',
  )
  .overwrite((url) => url.replace(/\/$/, ''));

const proxy = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);
const proxies = z
  .string()
  .refine(
    (list) => list.split(',').every((entry) => proxy.safeParse(entry.trim()).success),
    'must list addresses, ranges such as 10.0.0.0/8, or loopback, linklocal or uniquelocal, with commas between',
  )
  .refine((list) => !/\/0\b/.test(list), "must not be every address: name the proxy's own");

const YEARS_10 = 315_360_000;

export const settings = z.object({
  PORT: whole(0, 65535).default(4000).describe('Port to listen on (4000)'),
  HOST: z
    .string()
    .default('127.0.0.1')
    .describe('Address to listen on; 0.0.0.0 opens it to the network (127.0.0.1)'),
  PUBLIC_URL: origin.optional().describe('The address that people open, for printed and mailed links'),
  TRUST_PROXY: proxies.default('loopback').describe('Proxies whose X-Forwarded-* headers count (loopback)'),
  DATA_DIR: path.prefault('data').describe('Folder for the database, media and work in progress (./data)'),
  WEB_DIR: path
    .default(fileURLToPath(new URL('web', import.meta.url)))
    .describe('Folder of the web app (the one that ships with vlm)'),
  DATABASE_URL: address(/^postgres(ql)?$/, 'postgres://user:password@host/database')
    .optional()
    .describe('PostgreSQL to use in place of SQLite'),
  DATABASE_CONNECTIONS: whole(2, 1000)
    .default(10)
    .describe('PostgreSQL connections for queries, per process (10)'),
  JOB_LOCK_SECONDS: whole(2, 3600)
    .default(20)
    .describe('How long a silent worker keeps a job, on PostgreSQL (20)'),
  S3_BUCKET: z.string().optional().describe('Bucket for media, in place of the disk'),
  S3_ENDPOINT: address(/^https?$/, 'https://s3.example.edu')
    .optional()
    .describe("The store's address (Amazon S3)"),
  S3_REGION: z.string().default('us-east-1').describe("The bucket's region (us-east-1)"),
  S3_ACCESS_KEY_ID: z.string().optional().describe('Access key for the bucket'),
  S3_SECRET_ACCESS_KEY: z.string().optional().describe('Secret key for the bucket'),
  S3_FORCE_PATH_STYLE: z
    .stringbool('must be true or false')
    .optional()
    .describe('Name the bucket in the path, not the host (true with S3_ENDPOINT)'),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@host')
    .optional()
    .describe('Mail server for invites'),
  MAIL_FROM: z.string().optional().describe('Sender of that mail'),
  FFMPEG_PATH: z.string().default('ffmpeg').describe('ffmpeg, with ffprobe beside it (found on PATH)'),
  TRANSLATOR: oneOf('neural', 'prefix').default('neural').describe('neural, or prefix for tests (neural)'),
  MODELS_DIR: path
    .default(join(envPaths('vlm', { suffix: '' }).cache, 'models'))
    .describe("Folder for translation models (in the user's cache folder)"),
  MODELS_URL: address(/^https?$/, 'https://huggingface.co')
    .default('https://huggingface.co')
    .describe('Where models are downloaded from (https://huggingface.co)'),
  TRANSLATION_ROUTES: path.optional().describe('JSON file that chooses the model for a language'),
  TRANSLATION_THREADS: whole(1, 1024).optional().describe('Processor cores for translation'),
  ACCESS_TOKEN_SECONDS: whole(1, YEARS_10).default(900).describe('Life of an access token (900)'),
  MEDIA_LINK_SECONDS: whole(1, YEARS_10).default(21_600).describe('Life of a playback link (21600)'),
  LOG_LEVEL: oneOf('silent', 'error', 'warn', 'info', 'debug')
    .default('info')
    .describe('silent, error, warn, info, or debug to log each request (info)'),
});

export type Config = z.output<typeof settings>;

const S3_NEEDS = ['S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'];

/** Half an S3 set-up must not quietly store media on the local disk. */
function s3Problems(given: Record<string, unknown>): string[] {
  const known = Object.keys(settings.shape).filter((name) => name.startsWith('S3_'));
  const set = known.find((name) => name in given);
  return S3_NEEDS.filter((name) => set && !(name in given)).map(
    (name) => `${name} is required when ${set} is set.`,
  );
}

/** The error has a line for each bad setting. It repeats no value, as some hold passwords. */
export function readConfig(env: Record<string, string | undefined> = process.env): Config {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value?.trim()));
  const { data, error } = settings.safeParse(given);
  const firstOfEach = new Map(
    error?.issues.toReversed().map(({ path, message }) => [String(path[0]), message]),
  );
  const problems = [
    ...[...firstOfEach].reverse().map(([name, message]) => `${name} ${message}.`),
    ...s3Problems(given),
  ];
  if (!data || problems.length > 0) throw new Error(problems.join('\n'));
  return data;
}
