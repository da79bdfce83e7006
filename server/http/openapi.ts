import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { version } from '@/package.json';
import { object, text, type Schema } from './schemas';

const errorSchema = { ...object({ error: text, message: text }), description: 'An error, and what to do about it.' };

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
