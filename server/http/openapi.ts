import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { version } from '@/package.json';
import { GONE_CAUSES } from './errors';
import { object, text, type Schema } from './schemas';

const cause = {
  type: 'string',
  enum: GONE_CAUSES,
  description: "With `not_found`, for a project that was the caller's.",
};
const errorSchema = {
  ...object({ error: text, message: text }, { cause }),
  description: 'An error, and what to do about it.',
};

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
      schema: { ...schema, response: { ...(schema?.response as Schema), default: errorSchema } },
    }),
  });
  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());
}
