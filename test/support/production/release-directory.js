import { cp, mkdir, mkdtemp, readFile, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const PROJECT_DIRECTORY = fileURLToPath(new URL('../../..', import.meta.url));
const WORKSPACES = ['backend', 'rules'];

async function readDependencyNames(workspace) {
  const manifest = await readFile(path.join(PROJECT_DIRECTORY, workspace, 'package.json'));
  return Object.keys(JSON.parse(manifest).dependencies);
}

/**
 * Copies the server to a temporary directory without dev/ or test/, and returns its path. Only the
 * workspaces' declared dependencies are linked, so importing any other package fails.
 */
export async function createReleaseDirectory() {
  const directory = await mkdtemp(path.join(tmpdir(), 'gablebook-release-'));
  for (const name of [...WORKSPACES, 'package.json']) {
    await cp(path.join(PROJECT_DIRECTORY, name), path.join(directory, name), { recursive: true });
  }
  const dependencyNames = await Promise.all(WORKSPACES.map(readDependencyNames));
  for (const name of new Set(dependencyNames.flat())) {
    const linkPath = path.join(directory, 'node_modules', name);
    const targetPath =
      name === '@gablebook/rules'
        ? path.join(directory, 'rules')
        : path.join(PROJECT_DIRECTORY, 'node_modules', name);
    await mkdir(path.dirname(linkPath), { recursive: true });
    await symlink(targetPath, linkPath);
  }
  return directory;
}
