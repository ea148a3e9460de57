import type { Config } from '../../config';

export interface Mailer {
  enabled: boolean;
}

export const createMailer = (config: Config): Mailer => ({ enabled: config.SMTP_URL !== undefined });
