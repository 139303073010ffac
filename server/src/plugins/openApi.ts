import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

/** Generates the OpenAPI document from each route's schemas and access level. */
export async function registerOpenApi(server: FastifyInstance): Promise<void> {
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Atiya API', version: '1.0.0' },
      components: { securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (input) => {
      const { schema, url } = jsonSchemaTransform(input);
      const accessLevel = input.route.config?.access;
      const security = accessLevel === 'public' ? [] : [{ sessionToken: [] }];
      return { url, schema: { ...schema, security, description: `Access level: ${accessLevel}` } };
    },
  });
}
