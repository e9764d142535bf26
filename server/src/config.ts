import { isIP } from 'node:net';
import { resolve } from 'node:path';
import * as v from 'valibot';

const numberFrom = (least: number, most: number) =>
  v.pipe(v.string(), v.decimal(), v.transform(Number), v.minValue(least), v.maxValue(most));
const path = v.pipe(
  v.string(),
  v.transform((given) => resolve(given)),
);

// Fastify reads "1" as the address 0.0.0.1, and so would trust nothing.
const isProxy = (entry: string) =>
  ['loopback', 'linklocal', 'uniquelocal'].includes(entry) || isIP(entry.split('/')[0] ?? '') !== 0;

const Config = v.object({
  HOST: v.optional(v.string(), '127.0.0.1'),
  PORT: v.optional(v.pipe(numberFrom(0, 65_535), v.integer()), '3000'),
  DATA_DIR: v.optional(path, 'data'),
  WEB_DIR: v.optional(path, 'dist'),
  // These two hold passwords, so their messages must not quote them.
  DATABASE_URL: v.optional(
    v.pipe(v.string(), v.regex(/^postgres(ql)?:\/\//, 'It must start with postgres://')),
  ),
  SMTP_URL: v.optional(v.pipe(v.string(), v.regex(/^smtps?:\/\//, 'It must start with smtp:// or smtps://'))),
  MAIL_FROM: v.optional(v.string(), 'Construction Calculator <no-reply@localhost>'),
  CORS_ORIGIN: v.optional(v.string()),
  TRUST_PROXY: v.optional(
    v.pipe(
      v.string(),
      v.check(
        (list) => list.split(',').every((entry) => isProxy(entry.trim())),
        "It must list the proxy's addresses or ranges, such as 127.0.0.1 or 10.0.0.0/8.",
      ),
    ),
  ),
  RATE_LIMIT_SCALE: v.optional(numberFrom(1, 1_000_000), '1'),
  LOG_LEVEL: v.optional(v.picklist(['silent', 'error', 'warn', 'info']), 'info'),
});
export type Config = v.InferOutput<typeof Config>;

/** Reads the environment. An empty variable counts as unset. */
export function readConfig(environment: Record<string, string | undefined>): Config {
  const read = v.safeParse(
    Config,
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (read.success) return read.output;
  throw new Error(read.issues.map((issue) => `${v.getDotPath(issue)}: ${issue.message}`).join('\n'));
}
