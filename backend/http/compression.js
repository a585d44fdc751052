import { constants } from 'node:zlib';
import compress from '@fastify/compress';

// A smaller response fits in TCP's initial congestion window, so compressing it saves no round trip.
const THRESHOLD_BYTES = 12_000;

/** Compresses large responses at the fastest level, since each is compressed for one request only. */
export const compressResponses = (server) =>
  server.register(compress, {
    globalDecompression: false,
    threshold: THRESHOLD_BYTES,
    encodings: ['br', 'gzip'],
    brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
    zlibOptions: { level: constants.Z_BEST_SPEED },
  });
