import { z } from 'zod';

const address = (protocol, example) => z.url({ protocol, error: `must be an address such as ${example}` });

// The server takes a whole host name. Dropping a path without a word would break every link.
const ORIGIN = /^[^/]*\/\/[^/?#]*\/*$/;

const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])]);
const proxyList = z
  .string()
  .refine((list) => !/\/0\b/.test(list), 'must not take in every address')
  .transform((list) => list.split(',').map((item) => item.trim()))
  .pipe(z.array(proxy));
// Only the proxy that connects: whatever stands before its entry in X-Forwarded-For, the visitor may have written.
const nearestProxy = z.stringbool().transform((isTrusted) => isTrusted && ((peer, hop) => hop === 0));
const proxies = z.union([nearestProxy, proxyList], "must be true, false or the proxies' addresses");

// PostgreSQL's addresses may leave out the host, even after a user.
const isReadable = (url) => URL.canParse(url.replace('@/', '@localhost/'));
const databaseAddress = z
  .string('is missing')
  .regex(/^postgres(ql)?:\/\//, { error: 'must start with postgres://', abort: true })
  .refine(isReadable, 'must be an address, with any #, / or ? in its password percent-encoded');

const settings = z
  .object({
    DATABASE_URL: databaseAddress,
    PUBLIC_URL: address(/^https?$/, 'https://quiz.example.org').pipe(z.string().regex(ORIGIN, 'must have no path')),
    SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.org'),
    MAIL_FROM: z.string('is missing').regex(/^[^\r\n]*\S@\S+$/, 'must be an e-mail address'),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number('must be a number from 0 to 65535').int().min(0).max(65535).default(3000),
    TRUST_PROXY: proxies.default(false),
    AI_BASE_URL: address(/^https?$/, 'http://localhost:11434/v1').optional(),
    AI_MODEL: z.string().optional(),
    AI_API_KEY: z.string().optional(),
  })
  .refine((env) => !env.AI_BASE_URL || env.AI_MODEL, { path: ['AI_MODEL'], error: 'is needed with AI_BASE_URL' });

/** Reads the server's settings, or throws an error that names each one that is missing or malformed. */
export function readConfig(environment) {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const { data: env, error } = settings.safeParse(given);
  if (error) {
    const describe = ({ path: [name], message }) => `${name} ${name in given ? message : 'is not set'}`;
    throw new Error(error.issues.map(describe).join('\n'));
  }
  return {
    databaseUrl: env.DATABASE_URL,
    publicUrl: new URL(env.PUBLIC_URL).origin,
    mail: { smtpUrl: env.SMTP_URL, mailFrom: env.MAIL_FROM },
    host: env.HOST,
    port: env.PORT,
    trustProxy: env.TRUST_PROXY,
    ai: env.AI_BASE_URL ? { baseUrl: env.AI_BASE_URL, model: env.AI_MODEL, apiKey: env.AI_API_KEY } : null,
  };
}
