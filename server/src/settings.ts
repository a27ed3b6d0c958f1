import * as z from 'zod';

export interface Settings {
  databaseUrl: string;
  /** Origin used in links, without a trailing slash. */
  publicUrl: string;
  host: string;
  port: number;
  smtpUrl: string;
  mailFrom: string;
  mediaDirectory: string;
  appSecret: string;
  /** Fastify's `trustProxy`: a flag, or the proxies' addresses separated by commas. */
  trustProxy: boolean | string;
  androidCertificateSha256?: string;
  appleTeamId?: string;
}

export class SettingsError extends Error {}

const requiredText = z.string('is required').trim().min(1, { error: 'is required', abort: true });

const environmentSchema = z.object({
  DATABASE_URL: requiredText.regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  PUBLIC_URL: requiredText.regex(/^https?:\/\/[^/\s]+\/?$/, 'must be an origin such as https://app.example.com'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(3000),
  SMTP_URL: requiredText.regex(/^smtps?:\/\//, 'must start with smtp:// or smtps://'),
  MAIL_FROM: requiredText.includes('@', 'must hold an e-mail address'),
  MEDIA_DIR: requiredText,
  APP_SECRET: requiredText.min(16, 'must be at least 16 characters'),
  TRUST_PROXY: z.string().trim().default(''),
  ANDROID_CERTIFICATE_SHA256: z.string().trim().optional(),
  APPLE_TEAM_ID: z.string().trim().optional(),
});

function parseTrustProxy(value: string): Settings['trustProxy'] {
  if (/^(|0|false|off|no)$/i.test(value)) return false;
  return /^(1|true|on|yes)$/i.test(value) ? true : value;
}

/** Throws a `SettingsError` that names each missing or malformed variable. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const result = environmentSchema.safeParse(environment);
  if (!result.success) {
    throw new SettingsError(result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`).join('; '));
  }
  const values = result.data;
  return {
    databaseUrl: values.DATABASE_URL,
    publicUrl: values.PUBLIC_URL.replace(/\/$/, ''),
    host: values.HOST,
    port: values.PORT,
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    mediaDirectory: values.MEDIA_DIR,
    appSecret: values.APP_SECRET,
    trustProxy: parseTrustProxy(values.TRUST_PROXY),
    androidCertificateSha256: values.ANDROID_CERTIFICATE_SHA256,
    appleTeamId: values.APPLE_TEAM_ID,
  };
}
