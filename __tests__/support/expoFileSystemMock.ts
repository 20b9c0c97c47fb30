import { posix } from 'node:path';

// The part of expo-file-system that the adapters use, in memory. As in the library, `move`
// changes the receiver's `uri`, and `delete` throws for an entry that does not exist.

export const bytesByUri = new Map();

export const Paths = {
  cache: '/cache',
  document: '/document',
  join: (...segments) => posix.join(...segments.map((segment) => segment.uri ?? segment)),
};

class Entry {
  constructor(...segments) {
    this.uri = Paths.join(...segments);
  }
  get name() {
    return posix.basename(this.uri);
  }
  get parentDirectory() {
    return new Directory(posix.dirname(this.uri));
  }
  get exists() {
    return this.listFileUris().length > 0;
  }
  listFileUris() {
    return [...bytesByUri.keys()].filter((uri) => `${uri}/`.startsWith(`${this.uri}/`));
  }
  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    for (const uri of this.listFileUris()) bytesByUri.delete(uri);
  }
}

export class Directory extends Entry {
  create() {}
  list() {
    const names = this.listFileUris().map((uri) => posix.relative(this.uri, uri).split('/')[0]);
    return [...new Set(names)].map((name) =>
      bytesByUri.has(Paths.join(this, name)) ? new File(this, name) : new Directory(this, name),
    );
  }
}

export class File extends Entry {
  get size() {
    return bytesByUri.get(this.uri).length;
  }
  create() {
    bytesByUri.set(this.uri, new Uint8Array());
  }
  async bytes() {
    return bytesByUri.get(this.uri);
  }
  write(bytes, { append = false } = {}) {
    bytesByUri.set(this.uri, Uint8Array.of(...(append ? bytesByUri.get(this.uri) : []), ...bytes));
  }
  async move(destination) {
    bytesByUri.set(destination.uri, bytesByUri.get(this.uri));
    bytesByUri.delete(this.uri);
    this.uri = destination.uri;
  }
}
