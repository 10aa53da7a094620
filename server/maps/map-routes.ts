import { Readable } from 'node:stream';

import type { FastifyRequest } from 'fastify';
import parseRange from 'range-parser';
import { z } from 'zod';

import type { Routes } from '@/server/routes/context';
import { HttpError } from '@/server/routes/errors';

import { MapCatalogue } from './map-catalogue';

/** Undefined asks for everything: so do several ranges, and a range of another revision. */
function wantedRange(
  { range, 'if-range': ifRange }: FastifyRequest['headers'],
  etag: string,
  size: number,
): parseRange.Range | 'unsatisfiable' | undefined {
  if (!range || (ifRange !== undefined && ifRange !== etag)) return undefined;
  const ranges = parseRange(size, range, { combine: true });
  if (ranges === -1) return 'unsatisfiable';
  return ranges !== -2 && ranges.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined;
}

const matches = (condition: string, etag: string): boolean =>
  condition === '*' || condition.split(/\s*,\s*/).includes(etag);

export const mapRoutes: Routes = async (app, context) => {
  const catalogue = new MapCatalogue(context);

  app.get('/maps', ({ accountId }) => catalogue.list(accountId));

  const options = { schema: { params: z.object({ id: z.string() }) }, compress: false } as const;
  app.get('/maps/:id/tiles', options, async ({ accountId, params, headers }, reply) => {
    const found = await catalogue.find(params.id, accountId);
    if (!found) throw new HttpError(404, 'notFound', 'There is no such map package for you');
    const { revision, sizeBytes } = found.listing;
    const etag = `"${revision}"`;
    reply.headers({ etag, 'accept-ranges': 'bytes' });
    if (!matches(headers['if-match'] ?? '*', etag))
      throw new HttpError(412, 'changed', 'The map package has changed');
    if (matches(headers['if-none-match'] ?? '', etag)) return reply.code(304).send();

    const range = wantedRange(headers, etag, sizeBytes);
    if (range === 'unsatisfiable') {
      reply.header('content-range', `bytes */${sizeBytes}`);
      throw new HttpError(416, 'badRange', 'The range lies outside the package');
    }
    const { start, end } = range ?? { start: 0, end: sizeBytes - 1 };
    if (range) reply.code(206).header('content-range', `bytes ${start}-${end}/${sizeBytes}`);
    return reply
      .type('application/x-tar')
      .header('content-length', end + 1 - start)
      .send(Readable.from(found.read(start, end), { objectMode: false }));
  });
};
