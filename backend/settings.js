import { z } from 'zod';

import { LIMITS } from './limits.js';

const SHORTEST_SECRET = 32;
const GB = 1e9;

const isAddressOrDomain = (entry) => z.email().safeParse(entry.replace(/^@/, 'anyone@')).success;

const emailList = z
  .string()
  .transform((text) => text.toLowerCase().match(/[^\s,]+/g) ?? [])
  .refine((list) => list.length > 0 && list.every(isAddressOrDomain), 'must list email addresses or @domains');

const schema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65535, 'must be a port number'),
  SMTP_URL: z.string().regex(/^smtps?:\/\/./, 'must start with smtp:// or smtps://'),
  MAIL_FROM: z.string().includes('@', 'must be an email address'),
  CODE_SECRET: z.string().min(SHORTEST_SECRET, `must be at least ${SHORTEST_SECRET} characters long`),
  ALLOWED_EMAILS: emailList.optional(),
  ACCOUNT_GB: z.coerce
    .number('must be a number')
    .positive('must be more than 0')
    .default(LIMITS.accountBytes / GB),
  HOST: z.string().optional(),
  PROXY_HOPS: z.coerce.number('must be a number').int().min(0).default(0),
});

/** @returns {{ settings?: object, problems?: string[] }} */
export function readSettings(environment) {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { data, error } = schema.safeParse(given);
  if (error) {
    return {
      problems: error.issues.map(({ path: [name], message }) => `${name} ${given[name] ? message : 'is not set'}.`),
    };
  }
  return {
    settings: {
      databaseUrl: data.DATABASE_URL,
      port: data.PORT,
      smtpUrl: data.SMTP_URL,
      mailFrom: data.MAIL_FROM,
      codeSecret: data.CODE_SECRET,
      allowedEmails: data.ALLOWED_EMAILS,
      limits: { ...LIMITS, accountBytes: Math.round(data.ACCOUNT_GB * GB) },
      host: data.HOST,
      proxyHops: data.PROXY_HOPS,
    },
  };
}
