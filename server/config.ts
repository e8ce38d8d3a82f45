import path from 'node:path';
import { z } from 'zod';

export class ConfigError extends Error {}

const createUrlSchema = (protocol: RegExp, example: string) =>
  z
    .string()
    .refine(
      (text) => URL.canParse(text) && protocol.test(text),
      `must be a URL such as ${example}`,
    );

const httpUrlSchema = createUrlSchema(/^https?:/, 'https://shvilon.example');
const originSchema = httpUrlSchema
  .transform((text) => new URL(text))
  .refine((url) => url.href === `${url.origin}/`, 'must be an origin, without a path')
  .transform((url) => url.origin);

const listSchema = z.string().transform((text) => text.split(/[\s,]+/).filter(Boolean));

const proxyListSchema = z.array(
  z
    .union([
      z.enum(['loopback', 'linklocal', 'uniquelocal']),
      z.ipv4(),
      z.ipv6(),
      z.cidrv4(),
      z.cidrv6(),
    ])
    .refine((address) => !address.endsWith('/0'), 'must not trust every address'),
);

const fingerprintSchema = z
  .string()
  .toUpperCase()
  .regex(/^([\dA-F]{2}:){31}[\dA-F]{2}$/, 'must be 32 hex bytes separated by colons');

export const databaseConfigSchema = z.object({
  DATABASE_URL: createUrlSchema(/^postgres(ql)?:\/\//, 'postgres://user:password@host/name'),
});

export const serverConfigSchema = databaseConfigSchema.extend({
  PUBLIC_URL: originSchema,
  SMTP_URL: createUrlSchema(/^smtps?:\/\//, 'smtps://user:password@host'),
  MAIL_FROM: z.string().includes('@', 'must contain an e-mail address'),
  AUTH_SECRET: z.string().min(32, 'must have at least 32 characters'),
  MEDIA_DIR: z.string().transform((directory) => path.resolve(directory)),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(4000),
  HOST: z.string().default('127.0.0.1'),
  TRUST_PROXY: z
    .union(
      [z.coerce.number().int().min(0), listSchema.pipe(proxyListSchema)],
      'must be a hop count or a list of proxy addresses',
    )
    .default(['loopback']),
  ALLOWED_ORIGINS: listSchema.pipe(z.array(originSchema)).default([]),
  CONTACT_EMAIL: z.email('must be an e-mail address').optional(),
  IOS_APP_ID: z
    .string()
    .regex(/^\w+\.[\w.-]+$/, 'must be TEAMID.bundle.identifier')
    .optional(),
  ANDROID_PACKAGE: z.string().optional(),
  ANDROID_CERT_SHA256: listSchema.pipe(z.array(fingerprintSchema)).default([]),
  APP_STORE_URL: httpUrlSchema.optional(),
  PLAY_STORE_URL: httpUrlSchema.optional(),
});
export type ServerConfig = z.infer<typeof serverConfigSchema>;

/** Throws a ConfigError that lists every invalid setting. A blank value counts as unset. */
export function parseConfig<Config>(
  schema: z.ZodType<Config>,
  environment: Record<string, string | undefined>,
): Config {
  const values = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const result = schema.safeParse(values);
  if (result.success) return result.data;

  const lines = result.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    return `  ${name} ${values[name] === undefined ? 'is required' : issue.message}`;
  });
  throw new ConfigError(['Invalid settings (see .env.example):', ...lines].join('\n'));
}
