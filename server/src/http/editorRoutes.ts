import type { ContentInput } from '@atiya/core/schemas/content';
import type { DigestInput } from '@atiya/core/schemas/digest';
import type { FeaturedImageInput } from '@atiya/core/schemas/featuredImage';
import { idParametersSchema } from '@atiya/core/schemas/fields';
import type { SkyEventInput } from '@atiya/core/schemas/skyEvent';
import type { SpotInput } from '@atiya/core/schemas/spot';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type * as z from 'zod';

import { createFieldError, type HttpError, mapConstraintErrors } from './HttpError';
import { NO_CONTENT_RESPONSE } from './noContent';

type EditorResource = {
  /** Ends in `/:id`. */
  url: string;
  table: 'digests' | 'featuredImages' | 'contentItems' | 'skyEvents' | 'spots';
  inputSchema: z.ZodType<
    DigestInput | FeaturedImageInput | ContentInput | SkyEventInput | SpotInput
  >;
  constraintErrors?: Record<string, () => HttpError>;
};

/** Adds PUT, which creates or replaces the row with the client's id, and DELETE. Both are idempotent. */
export function registerEditorRoutes(
  server: FastifyInstance,
  { url, table, inputSchema, constraintErrors }: EditorResource,
): void {
  const typedServer = server.withTypeProvider<ZodTypeProvider>();
  const schema = { params: idParametersSchema, response: NO_CONTENT_RESPONSE };
  const rethrowAsRefusal = mapConstraintErrors({
    image_exists: () =>
      createFieldError('imageId', 'This image is no longer available. Choose it again.'),
    ...constraintErrors,
  });

  typedServer.put(
    url,
    { config: { access: 'admin' }, schema: { ...schema, body: inputSchema } },
    async (request, reply) => {
      await request
        .runTransaction((transaction) =>
          transaction
            .insertInto(table)
            .values({ ...request.body, id: request.params.id })
            .onConflict((conflict) => conflict.column('id').doUpdateSet(request.body))
            .execute(),
        )
        .catch(rethrowAsRefusal);
      return reply.code(204).send();
    },
  );

  typedServer.delete(url, { config: { access: 'admin' }, schema }, async (request, reply) => {
    await request.runTransaction((transaction) =>
      transaction.deleteFrom(table).where('id', '=', request.params.id).execute(),
    );
    return reply.code(204).send();
  });
}
