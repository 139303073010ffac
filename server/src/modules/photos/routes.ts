import { randomUUID } from 'node:crypto';

import { idParametersSchema } from '@atiya/core/schemas/fields';
import { createPageSchema, pageQuerySchema } from '@atiya/core/schemas/page';
import {
  galleryQuerySchema,
  type PhotoDetails,
  photoDetailsSchema,
  photoReviewSchema,
  photoSchema,
  photoUploadSchema,
} from '@atiya/core/schemas/photo';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { createFieldError } from '../../http/HttpError';
import { NO_CONTENT_RESPONSE } from '../../http/noContent';
import { imageParametersSchema, sendImage } from '../../media/imageFiles';
import { readImageUpload } from '../../media/readImageUpload';
import { storeImageWithRow } from '../../media/storeImageWithRow';
import { requireMember } from '../../plugins/authentication';
import {
  deletePhoto,
  getPhoto,
  getPhotoStoragePath,
  insertPhoto,
  listGalleryPhotos,
  listMemberPhotos,
  listPendingPhotos,
  reviewPhoto,
  updatePhotoDetails,
} from './queries';

const pageRouteSchema = {
  querystring: pageQuerySchema,
  response: { 200: createPageSchema(photoSchema) },
};
const photoRouteSchema = { params: idParametersSchema, response: { 200: photoSchema } };

function parseUploadFields(fields: unknown): PhotoDetails & { id?: string } {
  const { data, error } = photoUploadSchema.safeParse(fields);
  if (data !== undefined) return data;
  const [issue] = error.issues;
  throw createFieldError(String(issue?.path[0]), issue?.message ?? error.message);
}

export const photoRoutes: FastifyPluginAsyncZod = async (server) => {
  server.get(
    '/photos',
    {
      config: { access: 'public' },
      schema: { ...pageRouteSchema, querystring: galleryQuerySchema },
    },
    (request) =>
      request.runTransaction((transaction) => listGalleryPhotos(transaction, request.query.cursor)),
  );

  // In the next two routes, row-level security limits a photo that is not public to its owner and admins.
  server.get('/photos/:id', { config: { access: 'public' }, schema: photoRouteSchema }, (request) =>
    request.runTransaction((transaction) => getPhoto(transaction, request.params.id)),
  );

  server.get(
    '/photos/:id/image/:variant',
    { config: { access: 'public' }, schema: { params: imageParametersSchema } },
    async (request, reply) => {
      const { id, variant } = request.params;
      const storagePath = await request.runTransaction((transaction) =>
        getPhotoStoragePath(transaction, id),
      );
      await sendImage(reply, storagePath, variant);
    },
  );

  server.get('/me/photos', { config: { access: 'verified' }, schema: pageRouteSchema }, (request) =>
    request.runTransaction((transaction) =>
      listMemberPhotos(transaction, requireMember(request).id, request.query.cursor),
    ),
  );

  server.post(
    '/photos',
    { config: { access: 'verified' }, schema: { response: { 201: photoSchema } } },
    async (request, reply) => {
      const { image, fields } = await readImageUpload(request);
      const { id = randomUUID(), ...details } = parseUploadFields(fields);
      await storeImageWithRow(request, image, (transaction, storagePath) =>
        insertPhoto(transaction, { id, memberId: requireMember(request).id, storagePath }, details),
      );
      reply.code(201);
      return request.runTransaction((transaction) => getPhoto(transaction, id));
    },
  );

  server.put(
    '/photos/:id',
    { config: { access: 'verified' }, schema: { ...photoRouteSchema, body: photoDetailsSchema } },
    (request) =>
      request.runTransaction((transaction) =>
        updatePhotoDetails(transaction, request.params.id, request.body),
      ),
  );

  server.delete(
    '/photos/:id',
    {
      config: { access: 'verified' },
      schema: { params: idParametersSchema, response: NO_CONTENT_RESPONSE },
    },
    async (request, reply) => {
      await request.runTransaction((transaction) => deletePhoto(transaction, request.params.id));
      return reply.code(204).send();
    },
  );

  server.get(
    '/admin/photos/pending',
    { config: { access: 'admin' }, schema: pageRouteSchema },
    (request) =>
      request.runTransaction((transaction) => listPendingPhotos(transaction, request.query.cursor)),
  );

  server.put(
    '/admin/photos/:id/review',
    { config: { access: 'admin' }, schema: { ...photoRouteSchema, body: photoReviewSchema } },
    (request) =>
      request.runTransaction((transaction) =>
        reviewPhoto(transaction, request.params.id, request.body),
      ),
  );
};
