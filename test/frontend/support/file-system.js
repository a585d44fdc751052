// An in-memory implementation of the parts of expo-file-system that the app uses.
import { randomUUID } from 'node:crypto';

/** The simulated phone's files: a Buffer by URI. */
export const deviceFiles = new Map();

const joinUri = (parts) => parts.map((part) => part.uri ?? part).join('/');

class Directory {
  constructor(...parts) {
    this.uri = joinUri(parts);
  }

  listUris() {
    return [...deviceFiles.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
  }

  get exists() {
    return this.listUris().length > 0;
  }

  create() {}

  delete() {
    for (const uri of this.listUris()) deviceFiles.delete(uri);
  }
}

class File {
  constructor(...parts) {
    this.uri = joinUri(parts);
  }

  get exists() {
    return deviceFiles.has(this.uri);
  }

  create() {
    this.write('');
  }

  write(content) {
    deviceFiles.set(this.uri, Buffer.from(content));
  }

  copy(destination) {
    destination.write(deviceFiles.get(this.uri));
  }

  move(destination) {
    this.copy(destination);
    this.delete();
  }

  delete() {
    deviceFiles.delete(this.uri);
  }
}

const Paths = {
  document: new Directory('file:///documents'),
  cache: new Directory('file:///cache'),
};

export const fileSystemMock = { Directory, File, Paths };

/** Writes `content` to a new file in the cache directory, and returns its URI. */
export function createCacheFile(content) {
  const file = new File(Paths.cache, randomUUID());
  file.write(content);
  return file.uri;
}

/** Empties the cache directory, as the OS may do while the app is closed. */
export const purgeCacheDirectory = () => Paths.cache.delete();
