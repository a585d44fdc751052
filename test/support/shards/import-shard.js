import { readdirSync } from 'node:fs';

const SHARD_COUNT = 2;
const DIRECTORY_URLS = ['../../rules/', '../../backend/'].map(
  (name) => new URL(name, import.meta.url),
);

/**
 * Registers one shard of the test files in this process. `node --test` starts a process per file,
 * and loading the server takes longer than most files' tests. A top-level hook would apply to the
 * whole shard, so a file that needs one belongs in test/system/.
 */
export async function importShard(shardIndex) {
  const fileUrls = DIRECTORY_URLS.flatMap((directoryUrl) =>
    readdirSync(directoryUrl)
      .filter((fileName) => fileName.endsWith('.test.js'))
      .map((fileName) => new URL(fileName, directoryUrl)),
  );
  const shardUrls = fileUrls.filter((fileUrl, index) => index % SHARD_COUNT === shardIndex);
  // Static imports register all tests in a fixed order before the first one runs.
  const source = shardUrls.map((fileUrl) => `import ${JSON.stringify(fileUrl)};`).join('\n');
  await import(`data:text/javascript,${encodeURIComponent(source)}`);
}
