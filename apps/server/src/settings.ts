import ipaddr from 'ipaddr.js';
import { userInfo } from 'node:os';
import pg from 'pg';
import { number, object, string, ValidationError } from 'yup';

export interface Limits {
  /** For each network address. */
  requestsPerMinute: number;
  /** Sign-ups, sign-ins and mailed codes, for each network address. */
  authAttemptsPerHour: number;
  socketsPerProcess: number;
  socketsPerAddress: number;
}

export interface Settings {
  databaseUrl: string;
  databasePoolSize: number;
  databaseTimeoutMs: number;
  smtpUrl: string;
  mailFrom: string;
  /** An origin, with no trailing slash. */
  publicUrl: string;
  host: string;
  port: number;
  /** The addresses and ranges whose `X-Forwarded-For` is believed. */
  trustedProxies: string[];
  logLevel: string;
  sentryDsn: string | null;
  appleAppIds: string[];
  androidPackage: string | null;
  androidCertFingerprints: string[];
  limits: Limits;
}

type Environment = Record<string, string | undefined>;

/** A fault in how the server was set up. Its message says all that the operator needs. */
export class SetupError extends Error {}

const LOG_LEVELS = ['silent', 'fatal', 'error', 'warn', 'info', 'debug'];

// No message repeats a value, since addresses carry passwords.
function address(pattern: RegExp, example: string) {
  return string()
    .required(({ path }) => `${path} is not set. Set it to an address such as ${example}`)
    .matches(pattern, ({ path }) => `${path} must be an address such as ${example}`);
}

function wholeNumber(fallback: number, least = 1, most = 1e9) {
  const message = ({ path }: { path: string }) =>
    `${path} must be a whole number from ${least} to ${most}.`;
  const schema = number().typeError(message).integer(message);
  return schema.min(least, message).max(most, message).default(fallback);
}

const environmentSchema = object({
  DATABASE_URL: address(/^postgres(ql)?:\/\//, 'postgres://user:password@host:5432/pace'),
  SMTP_URL: address(/^smtps?:\/\/./, 'smtps://user:password@mail.example.com:465'),
  PUBLIC_URL: address(/^https?:\/\/[\w.-]+(:\d+)?\/?$/, 'https://pace.example.com'),
  PORT: wholeNumber(3000, 0, 65_535),
  HOST: string().default('0.0.0.0'),
  DATABASE_POOL_SIZE: wholeNumber(10, 2, 1000),
  DATABASE_TIMEOUT_SEC: wholeNumber(30, 1, 3600),
  MAIL_FROM: string(),
  TRUSTED_PROXIES: string().test({
    message: 'TRUSTED_PROXIES must list addresses or ranges, such as 127.0.0.1,10.0.0.0/8',
    test: (text) =>
      splitList(text).every((item) => ipaddr.isValid(item) || ipaddr.isValidCIDR(item)),
  }),
  LOG_LEVEL: string().lowercase().oneOf(LOG_LEVELS).default('info'),
  SENTRY_DSN: address(/^https?:\/\/\w+@[\w.-]+(:\d+)?\/./, 'https://key@host/1').optional(),
  APPLE_APP_IDS: string(),
  ANDROID_PACKAGE: string(),
  ANDROID_CERT_FINGERPRINTS: string(),
  LIMIT_REQUESTS_PER_MINUTE: wholeNumber(6000),
  LIMIT_AUTH_ATTEMPTS_PER_HOUR: wholeNumber(300),
  LIMIT_SOCKETS_PER_PROCESS: wholeNumber(10_000),
  LIMIT_SOCKETS_PER_ADDRESS: wholeNumber(1000),
});

function validate<Values>(
  schema: { validateSync(value: unknown, options: object): Values },
  environment: Environment,
): Values {
  const filled = Object.entries(environment)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  try {
    return schema.validateSync(Object.fromEntries(filled), { abortEarly: false });
  } catch (error) {
    if (error instanceof ValidationError) throw new SetupError(error.errors.join('\n'));
    throw error;
  }
}

function splitList(text = ''): string[] {
  return text.split(/[\s,]+/).filter(Boolean);
}

function namesUser(databaseUrl: string): boolean {
  try {
    return Boolean(new pg.Client(databaseUrl).user);
  } catch (error) {
    throw new SetupError(
      `DATABASE_URL cannot be read (${(error as Error).message}). Percent-encode any sign in its password.`,
    );
  }
}

/** No user means the OS user, as it does to psql. pg reads `$USER`, which may be unset. */
function withUser(databaseUrl: string): string {
  if (namesUser(databaseUrl)) return databaseUrl;
  const user = encodeURIComponent(userInfo().username);
  return `${databaseUrl}${databaseUrl.includes('?') ? '&' : '?'}user=${user}`;
}

/** For the maintainer's commands, which need nothing but the database. */
export function readDatabaseUrl(environment: Environment): string {
  return withUser(validate(environmentSchema.pick(['DATABASE_URL']), environment).DATABASE_URL);
}

/** Names every setting that is missing or malformed, all at once. */
export function readSettings(environment: Environment): Settings {
  const values = validate(environmentSchema, environment);
  const publicUrl = new URL(values.PUBLIC_URL);
  return {
    databaseUrl: withUser(values.DATABASE_URL),
    databasePoolSize: values.DATABASE_POOL_SIZE,
    databaseTimeoutMs: values.DATABASE_TIMEOUT_SEC * 1000,
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM ?? `Pace Planner <no-reply@${publicUrl.hostname}>`,
    publicUrl: publicUrl.origin,
    host: values.HOST,
    port: values.PORT,
    trustedProxies: splitList(values.TRUSTED_PROXIES),
    logLevel: values.LOG_LEVEL,
    sentryDsn: values.SENTRY_DSN ?? null,
    appleAppIds: splitList(values.APPLE_APP_IDS),
    androidPackage: values.ANDROID_PACKAGE ?? null,
    androidCertFingerprints: splitList(values.ANDROID_CERT_FINGERPRINTS),
    limits: {
      requestsPerMinute: values.LIMIT_REQUESTS_PER_MINUTE,
      authAttemptsPerHour: values.LIMIT_AUTH_ATTEMPTS_PER_HOUR,
      socketsPerProcess: values.LIMIT_SOCKETS_PER_PROCESS,
      socketsPerAddress: values.LIMIT_SOCKETS_PER_ADDRESS,
    },
  };
}
