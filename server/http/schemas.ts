import { Type, type Static, type TSchema } from '@sinclair/typebox';
import type { FastifyTypeProvider } from 'fastify';
import { Line, Text } from '@/models/schemas/values';

/** Gives a route the types of its schemas, which also check requests, shape answers and become the OpenAPI document. */
export interface TypeBoxProvider extends FastifyTypeProvider {
  validator: this['schema'] extends TSchema ? Static<this['schema']> : unknown;
  serializer: unknown;
}

export const projectParams = Type.Object({ id: Text });
export const noContent = { 204: Type.Null({ description: 'Done.' }) };
export const requestId = Type.Optional({
  ...Line(128),
  description: 'Any unique text. The same request with the same id is a retry: it gets the first answer.',
});
