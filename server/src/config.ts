import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import envPaths from 'env-paths';
import { z } from 'zod';

const folder = z.string().transform((path) => resolve(path));

const settings = z.object({
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
  TRUST_PROXY: z.string().default('loopback'),
  DATA_DIR: folder.prefault('data'),
  WEB_DIR: folder.default(fileURLToPath(new URL('web', import.meta.url))),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().optional(),
  FFMPEG_PATH: z.string().default('ffmpeg'),
  TRANSLATOR: z.enum(['neural', 'prefix']).default('neural'),
  MODELS_DIR: folder.default(join(envPaths('vlm', { suffix: '' }).cache, 'models')),
  MODELS_URL: z.url({ protocol: /^https?$/ }).default('https://huggingface.co'),
  TRANSLATION_ROUTES: folder.optional(),
  TRANSLATION_THREADS: z.coerce.number().int().min(1).optional(),
  ACCESS_TOKEN_SECONDS: z.coerce.number().int().min(1).default(900),
  MEDIA_LINK_SECONDS: z.coerce
    .number()
    .int()
    .min(1)
    .default(6 * 3600),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

export type Config = z.output<typeof settings>;

export function readConfig(env: Record<string, string | undefined> = process.env): Config {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value !== ''));
  const result = settings.safeParse(given);
  if (result.success) return result.data;
  throw new Error(result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`).join('\n'));
}
