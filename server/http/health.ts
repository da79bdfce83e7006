import { sql } from 'kysely';
import type { Routes } from '../context';
import { object, text } from './schemas';

export const healthRoutes: Routes = (app, { db }) => {
  app.get(
    '/health',
    {
      schema: {
        summary: 'Check that the server can reach its database',
        security: [],
        response: { 200: object({ status: text }) },
      },
    },
    async () => {
      await sql`select 1`.execute(db);
      return { status: 'ok' };
    },
  );
};
