import { sql } from 'kysely';
import { Type } from '@sinclair/typebox';
import { Text } from '@/models/schemas/values';
import type { Routes } from '../context';

export const healthRoutes: Routes = (app, { db }) => {
  app.get(
    '/health',
    {
      schema: {
        summary: 'Check that the server can reach its database',
        security: [],
        response: { 200: Type.Object({ status: Text }) },
      },
    },
    async () => {
      await sql`select 1`.execute(db);
      return { status: 'ok' };
    },
  );
};
