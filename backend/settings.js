import * as z from 'zod';
import { WEB_BUILD_DIRECTORY } from './web/build-directory.js';

/** A startup failure caused by the environment variable `name`. */
export class SettingError extends Error {
  constructor(name, problem) {
    super(`${name}: ${problem}`);
  }
}

/** Returns zod's `error` option for a required setting, whose message differs when it is unset. */
const describeRequired = (expectation) => ({
  error: ({ input }) => `must be ${input === undefined ? 'set to ' : ''}${expectation}`,
});

const DATABASE_URL_ERROR = describeRequired(
  'a URL such as postgres://user:password@host/gablebook',
);
const PUBLIC_URL_ERROR = describeRequired('a URL with no path, such as https://rent.example.com');
const SMTP_URL_ERROR = describeRequired('a URL such as smtps://user:password@mail.example.com');
const MAIL_FROM_ERROR = describeRequired('a sender such as "Gablebook <rent@example.com>"');

const proxyAddress = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const isProxyList = (value) =>
  value.split(',').every((address) => proxyAddress.safeParse(address.trim()).success);

export const environmentSchema = z.object({
  DATABASE_URL: z.string(DATABASE_URL_ERROR).regex(/^postgres(ql)?:\/\//),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, ...PUBLIC_URL_ERROR })
    .transform((url) => new URL(url))
    .refine(({ pathname }) => pathname === '/', PUBLIC_URL_ERROR),
  SMTP_URL: z.url({ protocol: /^smtps?$/, hostname: /./, ...SMTP_URL_ERROR }),
  MAIL_FROM: z.string(MAIL_FROM_ERROR).regex(/\S@\S/),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number('must be an integer from 0 to 65535').int().min(0).max(65535).default(3000),
  PROVIDERS_MODULE: z.string().optional(),
  TRUST_PROXY: z
    .string()
    .refine(isProxyList, 'must be IP addresses or CIDR ranges, separated by commas')
    .refine((value) => !/\/0\b/.test(value), 'must be narrower than /0, which trusts any caller')
    .optional(),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['debug', 'info', 'warn', 'error'], 'must be debug, info, warn or error'))
    .default('info'),
  SHUTDOWN_TIMEOUT_SECONDS: z.coerce
    .number('must be a number from 0 to 3600')
    .min(0)
    .max(3600)
    .default(35),
});

/** Parses `variables`, or throws a `SettingError` for the first invalid one. Blank means unset. */
export function readSettings(variables) {
  const entries = Object.entries(variables).map(([name, value]) => [
    name,
    value.trim() || undefined,
  ]);
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(entries));
  if (error) throw new SettingError(error.issues[0].path[0], error.issues[0].message);
  return {
    databaseUrl: data.DATABASE_URL,
    publicUrl: data.PUBLIC_URL.origin,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    host: data.HOST,
    port: data.PORT,
    providersModule: data.PROVIDERS_MODULE,
    trustProxy: data.TRUST_PROXY ?? false,
    logLevel: data.LOG_LEVEL,
    shutdownTimeoutMs: data.SHUTDOWN_TIMEOUT_SECONDS * 1000,
    webDirectory: WEB_BUILD_DIRECTORY,
  };
}
