import { writeFileSync } from 'node:fs';

import mapValues from 'lodash/mapValues';
import { z } from 'zod';

import {
  apiErrorSchema,
  credentialsSchema,
  refreshRequestSchema,
  tokensSchema,
} from '@/domain/schema/auth';
import { ENTITIES } from '@/domain/schema/entities';
import { EXPORT_TYPES, exportQuerySchema } from '@/domain/schema/export';
import { historyEntrySchema } from '@/domain/schema/history';
import { mapPackageSchema } from '@/domain/schema/map-package';
import { planSchema } from '@/domain/schema/plan';
import { REACHED_HEADER, reachedSchema, standingSchema } from '@/domain/schema/standing';
import { bundleSchema, changeResultSchema, wireChangeSchema } from '@/domain/schema/wire';

const schemaOf = (schema: z.ZodType): object =>
  z.toJSONSchema(schema, { io: 'input', target: 'openapi-3.0' });
const json = (schema: z.ZodType): object => ({ 'application/json': { schema: schemaOf(schema) } });

interface Call {
  readonly body?: z.ZodType;
  readonly responses: object;
  readonly parameters?: readonly object[];
  readonly security?: readonly object[];
}

function operation(summary: string, { body, responses, ...rest }: Call): object {
  return {
    summary,
    ...rest,
    ...(body && { requestBody: { required: true, content: json(body) } }),
    responses: { ...responses, default: { $ref: '#/components/responses/refusal' } },
  };
}

const answers = (schema: z.ZodType): object => ({
  200: { description: 'Done', content: json(schema) },
});
const OPEN = { security: [] };
const ID = { name: 'id', in: 'path', required: true, schema: { type: 'string' } };
const [SINCE, BEFORE, LIMIT] = ['since', 'before', 'limit'].map((name) => ({
  name,
  in: 'query',
  schema: { type: 'integer', minimum: 0 },
}));
const STAND_ID = { name: 'standId', in: 'query', schema: { type: 'string' } };
const REACHED = { name: REACHED_HEADER, in: 'header', content: json(reachedSchema) };
const RANGE = ['Range', 'If-Range'].map((name) => ({
  name,
  in: 'header',
  schema: { type: 'string' },
}));
const BINARY = { schema: { type: 'string', format: 'binary' } };
const TAR = { 'application/x-tar': BINARY };
const EXPORTS = Object.fromEntries(Object.values(EXPORT_TYPES).map((type) => [type, BINARY]));
const EXPORT_QUERY = Object.entries(exportQuerySchema.shape).map(([name, schema]) => ({
  name,
  in: 'query',
  required: name === 'format',
  schema: schemaOf(schema),
}));

/** Built from the schemas that the server and the app validate with. */
export const OPENAPI = {
  openapi: '3.0.3',
  info: { title: 'Forestry Planning Field', version: '1' },
  security: [{ accessToken: [] }],
  paths: {
    '/health': {
      get: operation('Whether the server is ready', {
        ...OPEN,
        responses: { 200: { description: 'Ready' } },
      }),
    },
    '/auth/login': {
      post: operation('Sign in', {
        ...OPEN,
        body: credentialsSchema,
        responses: answers(tokensSchema),
      }),
    },
    '/auth/refresh': {
      post: operation('Get new tokens', {
        ...OPEN,
        body: refreshRequestSchema,
        responses: answers(tokensSchema),
      }),
    },
    '/auth/logout': {
      post: operation('End a sign-in', {
        ...OPEN,
        body: refreshRequestSchema,
        responses: { 204: { description: 'Ended' } },
      }),
    },
    '/plans': { get: operation('The assigned plans', { responses: answers(z.array(planSchema)) }) },
    '/plans/{id}/bundle': {
      get: operation("A plan's records, or those changed after a plan version", {
        parameters: [ID, SINCE, REACHED],
        responses: answers(bundleSchema),
      }),
    },
    '/plans/{id}/history': {
      get: operation("A page of a plan's or a stand's actions, newest first", {
        parameters: [ID, STAND_ID, BEFORE, LIMIT],
        responses: answers(z.array(historyEntrySchema)),
      }),
    },
    '/plans/{id}/export': {
      get: operation('The plan as a file', {
        parameters: [ID, ...EXPORT_QUERY],
        responses: { 200: { description: 'The file', content: EXPORTS } },
      }),
    },
    '/plans/{id}/standing': {
      get: operation('Whether the server still has the plan, and the point reached in it', {
        parameters: [ID, REACHED],
        responses: answers(standingSchema),
      }),
    },
    '/sync': {
      post: operation("Apply changes. A payload has the fields of its entity's schema", {
        parameters: [REACHED],
        body: z.array(wireChangeSchema),
        responses: answers(z.array(changeResultSchema)),
      }),
    },
    '/maps': {
      get: operation('The map packages', { responses: answers(z.array(mapPackageSchema)) }),
    },
    '/maps/{id}/tiles': {
      get: operation("A package's tiles", {
        parameters: [ID, ...RANGE],
        responses: {
          200: { description: 'The whole package', content: TAR },
          206: { description: 'The range', content: TAR },
        },
      }),
    },
  },
  components: {
    securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } },
    responses: { refusal: { description: 'Refused or failed', content: json(apiErrorSchema) } },
    schemas: mapValues(ENTITIES, ({ fields }) => schemaOf(fields)),
  },
};

if (require.main === module)
  writeFileSync('docs/openapi.json', `${JSON.stringify(OPENAPI, null, 2)}\n`);
