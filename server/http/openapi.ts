import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { Type } from '@sinclair/typebox';
import { OneOf, Text } from '@/models/schemas/values';
import { version } from '@/package.json';
import { GONE_CAUSES } from './errors';

const cause = { ...OneOf(GONE_CAUSES), description: "With `not_found`, for a project that was the caller's." };
const errorSchema = Type.Object(
  { error: Text, message: Text, cause: Type.Optional(cause) },
  { description: 'An error, and what to do about it.' },
);

/** Must come before the routes that it describes. */
export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Weekboard', version },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
      security: [{ accessToken: [] }],
    },
    transform: ({ schema, url }) => ({
      url,
      schema: { ...schema, response: { ...(schema?.response as object), default: errorSchema } },
    }),
  });
  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());
}
