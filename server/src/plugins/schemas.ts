import type { FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import * as z from 'zod';

/** Applies each route's zod schemas. A response loses every field that its schema does not list. */
export function registerSchemaCompilers(server: FastifyInstance): void {
  server.setValidatorCompiler(validatorCompiler);
  // The type provider's serializer calls `encode`, for which zod has no compiled path.
  server.setSerializerCompiler<z.ZodType>(({ schema }) => {
    const compiledSchema = z.compile(schema);
    return (body) => JSON.stringify(compiledSchema.parse(body));
  });
}
