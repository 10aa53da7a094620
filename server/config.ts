import { resolve } from 'node:path';

import { z } from 'zod';

import { describeIssues } from '@/domain/schema/payload';

import { UserError } from './user-error';

const PORT_RULE = 'must be a number from 0 to 65535';
const addressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')]);

const environmentSchema = z.object({
  PORT: z.coerce
    .number(PORT_RULE)
    .int(PORT_RULE)
    .min(0, PORT_RULE)
    .max(65535, PORT_RULE)
    .default(8080),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().optional(),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  TRUST_PROXY: z
    .string()
    .refine(
      (list) => list.split(',').every((item) => addressSchema.safeParse(item.trim()).success),
      'must be the proxy\'s IP address, a range or "loopback"; separate several with commas',
    )
    .optional(),
});

export interface Config {
  readonly port: number;
  readonly host: string;
  readonly dataDir: string;
  readonly databaseUrl?: string;
  /** The proxies whose X-Forwarded-For is believed. By default, one on this machine. */
  readonly trustProxy?: string;
}

/** A path as its user meant it: `npm run` leaves their folder and names it in INIT_CWD. */
export function userPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path);
}

export function readConfig(
  environment: Record<string, string | undefined>,
  defaultDataDir = 'data',
): Config {
  const set = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const parsed = environmentSchema.safeParse(set);
  if (!parsed.success) throw new UserError(describeIssues(parsed.error));
  const { PORT, HOST, DATA_DIR, DATABASE_URL, TRUST_PROXY } = parsed.data;
  return {
    port: PORT,
    host: HOST,
    dataDir: DATA_DIR ? userPath(DATA_DIR) : resolve(defaultDataDir),
    databaseUrl: DATABASE_URL,
    trustProxy: TRUST_PROXY,
  };
}
