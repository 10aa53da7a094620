import { resolve } from 'node:path';

import { z } from 'zod';

import { describeIssues } from '@/domain/schema/payload';

import { UserError } from './user-error';

const environmentSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65535).default(8080),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().optional(),
});

export interface Config {
  readonly port: number;
  readonly host: string;
  readonly dataDir: string;
}

export function readConfig(
  environment: Record<string, string | undefined>,
  defaultDataDir = 'data',
): Config {
  const set = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const parsed = environmentSchema.safeParse(set);
  if (!parsed.success) throw new UserError(describeIssues(parsed.error));
  const { PORT, HOST, DATA_DIR } = parsed.data;
  return { port: PORT, host: HOST, dataDir: resolve(DATA_DIR ?? defaultDataDir) };
}
