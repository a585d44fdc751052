// The last step of `npm run build`: writes the `.br` and `.gz` files that `web-app.js` serves.
import { readFile, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { WEB_BUILD_DIRECTORY } from './build-directory.js';

const COMPRESSIBLE_PATTERN = /\.(js|css|html|ttf)$/;
const COMPRESSORS = { br: promisify(brotliCompress), gz: promisify(gzip) };

async function compressFile(filePath) {
  const bytes = await readFile(filePath);
  for (const [extension, compress] of Object.entries(COMPRESSORS)) {
    await writeFile(`${filePath}.${extension}`, await compress(bytes));
  }
}

const fileNames = await readdir(WEB_BUILD_DIRECTORY, { recursive: true });
await Promise.all(
  fileNames
    .filter((name) => COMPRESSIBLE_PATTERN.test(name))
    .map((name) => compressFile(path.join(WEB_BUILD_DIRECTORY, name))),
);
