import { fileURLToPath } from 'node:url';

/** The output directory of `npm run build`. */
export const WEB_BUILD_DIRECTORY = fileURLToPath(new URL('../../dist/web', import.meta.url));
