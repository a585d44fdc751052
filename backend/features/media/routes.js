import { oneOf } from '@gablebook/rules/inputs/fields.js';
import * as z from 'zod';
import { inTransaction } from '../../context.js';
import { invalid, notFound, signedOut } from '../../http/refusals.js';
import { bearerToken, route } from '../../http/routes.js';
import { filterQuery, idOut } from '../../http/shapes.js';
import { findUserByToken } from '../accounts/sessions.js';
import { openFile } from './download.js';
import { storeFile } from './files.js';
import { prepareFile } from './prepare.js';

async function uploadedBytes(request) {
  const noFile = invalid({ file: 'Send the file as the multipart field "file".' });
  try {
    const part = await request.file();
    if (part?.fieldname !== 'file') throw noFile;
    return await part.toBuffer();
  } catch (error) {
    throw error.statusCode === 413 ? error : noFile;
  }
}

export const mediaRoutes = [
  route('POST /media', {
    summary: 'Upload a photo or a PDF, as the multipart field "file"',
    status: 201,
    answer: z.object({ id: idOut, url: z.string(), contentType: z.string() }),
    limits: (request, { user }) => [{ key: `uploads by ${user.id}`, max: 600, minutes: 15 }],
    // A slow upload must not hold a database connection.
    transaction: false,
    run: async (ctx, request) => {
      const file = await prepareFile(await uploadedBytes(request));
      return inTransaction(ctx, (tx) => storeFile(tx, file));
    },
  }),
  route('GET /media/:id', {
    summary: "Read a file. All but a published listing's photos need a party's bearer token",
    access: 'public',
    query: filterQuery({ size: oneOf(['thumbnail']) }),
    produces: 'application/octet-stream',
    transaction: false,
    run: async (ctx, request, reply) => {
      const token = bearerToken(request);
      const reader = token ? await findUserByToken(ctx, token) : null;
      const prefersThumbnail = request.query.size === 'thumbnail';
      const file = await openFile(ctx, request.params.id, {
        readerId: reader?.id,
        prefersThumbnail,
      });
      if (!file) throw reader ? notFound('file') : signedOut();
      reply.type(file.contentType).header('content-length', file.byteCount);
      return file.body;
    },
  }),
];
