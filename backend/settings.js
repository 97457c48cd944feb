import { z } from 'zod';

const SHORTEST_SECRET = 32;

const schema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65535, 'must be a port number'),
  SMTP_URL: z.string().regex(/^smtps?:\/\/./, 'must start with smtp:// or smtps://'),
  MAIL_FROM: z.string().includes('@', 'must be an email address'),
  CODE_SECRET: z.string().min(SHORTEST_SECRET, `must be at least ${SHORTEST_SECRET} characters long`),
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
      host: data.HOST,
      proxyHops: data.PROXY_HOPS,
    },
  };
}
