// The last step of `npm run build`: writes the `.br` and `.gz` files that `web-app.js` serves.
import { readFile, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

const BUILD_DIRECTORY = fileURLToPath(new URL('../../dist/web', import.meta.url));
const COMPRESSIBLE_PATTERN = /\.(js|css|html|ttf)$/;
const COMPRESSORS = { br: promisify(brotliCompress), gz: promisify(gzip) };

async function compressFile(filePath) {
  const bytes = await readFile(filePath);
  for (const [extension, compress] of Object.entries(COMPRESSORS)) {
    await writeFile(`${filePath}.${extension}`, await compress(bytes));
  }
}

const fileNames = await readdir(BUILD_DIRECTORY, { recursive: true });
await Promise.all(
  fileNames
    .filter((name) => COMPRESSIBLE_PATTERN.test(name))
    .map((name) => compressFile(path.join(BUILD_DIRECTORY, name))),
);
