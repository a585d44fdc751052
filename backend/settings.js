import { fileURLToPath } from 'node:url';
import * as z from 'zod';

const address = (protocol, example) =>
  z.url({ protocol, error: `must be an address such as ${example}` });

const environment = z.object({
  DATABASE_URL: z
    .string('must be set')
    .regex(
      /^postgres(ql)?:\/\//,
      'must be an address such as postgres://user:password@host/gablebook',
    ),
  PUBLIC_URL: address(/^https?$/, 'https://rent.example.com').transform(
    (url) => new URL(url).origin,
  ),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.com'),
  MAIL_FROM: z.string('must be set').includes('@', { error: 'must hold an e-mail address' }),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65535).default(3000),
  PROVIDERS_MODULE: z.string().optional(),
  TRUST_PROXY: z.string().optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

/** Reads the environment, or throws one line that names the first wrong setting. */
export function readSettings(variables) {
  const given = Object.entries(variables).filter(([, value]) => value.trim() !== '');
  const { data, error } = environment.safeParse(Object.fromEntries(given));
  if (error) throw new Error(`${error.issues[0].path[0]}: ${error.issues[0].message}.`);
  return {
    databaseUrl: data.DATABASE_URL,
    publicUrl: data.PUBLIC_URL,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    host: data.HOST,
    port: data.PORT,
    providersModule: data.PROVIDERS_MODULE,
    trustProxy: data.TRUST_PROXY ?? false,
    logLevel: data.LOG_LEVEL,
    webFolder: fileURLToPath(new URL('../dist/web', import.meta.url)),
  };
}
