import { IMAGE_TOO_LARGE_MESSAGE, MAX_IMAGE_BYTES } from '@atiya/core/rules/imageLimits';
import type { FastifyRequest } from 'fastify';

import { createFieldError, HttpError } from '../http/HttpError';
import { type EncodedImage, encodeImage } from './encodeImage';

const MAX_FIELD_COUNT = 10;
const MAX_FIELD_BYTES = 16 * 1024;
const MAX_REQUEST_BYTES = MAX_IMAGE_BYTES + MAX_FIELD_COUNT * MAX_FIELD_BYTES;

export const MULTIPART_LIMITS = {
  files: 1,
  fileSize: MAX_IMAGE_BYTES,
  fields: MAX_FIELD_COUNT,
  fieldSize: MAX_FIELD_BYTES,
};

function createTooLargeError(): HttpError {
  return new HttpError(413, 'IMAGE_TOO_LARGE', IMAGE_TOO_LARGE_MESSAGE, {
    image: IMAGE_TOO_LARGE_MESSAGE,
  });
}

/** Reads a multipart request: its one file, re-encoded, and its text fields, not yet validated. */
export async function readImageUpload(
  request: FastifyRequest,
): Promise<{ image: EncodedImage; fields: Record<string, unknown> }> {
  if (Number(request.headers['content-length']) > MAX_REQUEST_BYTES) throw createTooLargeError();

  // A temporary file keeps parallel uploads out of memory; the plugin deletes it after the reply.
  const { files } = await request.saveRequestFiles().catch((error: NodeJS.ErrnoException) => {
    const { RequestFileTooLargeError } = request.server.multipartErrors;
    if (error instanceof RequestFileTooLargeError) throw createTooLargeError();
    // A failed system call, such as a write to a full disk, is not the request's fault.
    if (error.syscall !== undefined) throw error;
    throw new HttpError(400, 'INVALID_UPLOAD', `The upload could not be read: ${error.message}`);
  });
  const [file] = files;
  if (file === undefined) throw createFieldError('image', 'Choose an image');

  const textParts = Object.values(file.fields)
    .flat()
    .filter((part) => part?.type === 'field');
  return {
    image: await encodeImage(file.filepath),
    fields: Object.fromEntries(textParts.map((part) => [part.fieldname, part.value])),
  };
}
