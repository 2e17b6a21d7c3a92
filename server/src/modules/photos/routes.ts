import type { RequestHandler } from 'express';
import multer from 'multer';
import { z } from 'zod';
import { ApiError, createValidationError } from '../../errors.js';
import { defineRoute } from '../../http/route.js';
import { parseInput } from '../../http/validation.js';
import { field } from '../sync/schemas/fields.js';
import { photoSchema } from '../sync/schemas/inventory.js';
import { PHOTO_SIZES } from './image.js';
import { readPhoto, savePhoto } from './service.js';

const MAX_PHOTO_BYTES = 10 * 1024 * 1024;

const uploadFieldsSchema = z.object({ id: field.id, itemId: field.id });

const parseUpload = multer({
  storage: multer.memoryStorage(),
  limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 10, fieldSize: 1024 },
}).single('file');

/** With memory storage, every error of the parser is caused by the request. */
const receiveUpload: RequestHandler = (request, response, next) => {
  void parseUpload(request, response, (error: unknown) => {
    if (!error) return next();
    if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
      return next(new ApiError('payload_too_large', `file exceeds ${MAX_PHOTO_BYTES} bytes`));
    }
    next(new ApiError('malformed_request', 'body must be multipart with id, itemId and file'));
  });
};

export const photoRoutes = [
  defineRoute({
    method: 'post',
    path: '/photos',
    operationId: 'uploadPhoto',
    summary: "Store an item's photo; a repeated upload of the same id changes nothing",
    access: 'member',
    multipartBody: uploadFieldsSchema.extend({ file: z.string().meta({ format: 'binary' }) }),
    middleware: () => [receiveUpload],
    response: photoSchema,
    handler({ context, caller, request }) {
      const fields = parseInput(uploadFieldsSchema, request.body);
      if (!request.file) throw createValidationError([{ field: 'file', message: 'is required' }]);
      return savePhoto(context, caller, { ...fields, content: request.file.buffer });
    },
  }),
  defineRoute({
    method: 'get',
    path: '/photos/:id',
    operationId: 'getPhoto',
    summary: 'Download a photo or its thumbnail',
    access: 'member',
    params: z.object({ id: field.id }),
    query: z.object({ size: z.enum(PHOTO_SIZES).default('full') }),
    responseContentType: 'image/jpeg',
    async handler({ context, caller, params, query, response }) {
      const content = await readPhoto(context, caller, params.id, query.size);
      response.set('Cache-Control', 'private, max-age=31536000, immutable');
      response.type('image/jpeg').send(content);
    },
  }),
];
