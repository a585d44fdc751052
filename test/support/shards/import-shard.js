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
    readdirSync(directoryUrl).map((fileName) => new URL(fileName, directoryUrl)),
  );
  const shardUrls = fileUrls.filter((fileUrl, index) => index % SHARD_COUNT === shardIndex);
  await Promise.all(shardUrls.map((fileUrl) => import(fileUrl)));
}
