import type { FastifyRequest } from 'fastify';
import attempt from 'lodash/attempt';

import { REACHED_HEADER, reachedSchema, type Reached } from '@/domain/schema/standing';

import { HttpError } from './errors';

export function reachedIn({ headers }: Pick<FastifyRequest, 'headers'>): Reached | undefined {
  const header = headers[REACHED_HEADER];
  if (header === undefined) return undefined;
  const { data } = reachedSchema.safeParse(attempt(JSON.parse, header));
  if (data) return data;
  throw new HttpError(400, 'badRequest', 'Plan-Reached must be {planId, version, changedAt}');
}
