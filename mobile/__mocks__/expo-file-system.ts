import { get } from 'node:http';
import { buffer } from 'node:stream/consumers';

/** The phone's files, by URI. */
export const disk = new Map<string, Buffer>();

class Entry {
  uri: string;
  constructor(...parts: (string | Entry)[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }
  get name() {
    return this.uri.split('/').at(-1);
  }
}

export class File extends Entry {
  static async downloadFileAsync(url: string, target: File) {
    const response = await new Promise((resolve, reject) => {
      get(url, { agent: false }, resolve).on('error', reject);
    });
    if (response.statusCode !== 200) throw new Error(`UnableToDownload ${response.statusCode}`);
    disk.set(target.uri, await buffer(response));
    return target;
  }
  get exists() {
    return disk.has(this.uri);
  }
  get size() {
    return disk.get(this.uri)!.length;
  }
  create() {
    this.write('');
  }
  write(content: string | Uint8Array) {
    disk.set(this.uri, Buffer.from(content));
  }
  delete() {
    disk.delete(this.uri);
  }
  move({ uri }: File) {
    disk.set(uri, disk.get(this.uri) ?? Buffer.alloc(0));
    this.delete();
    this.uri = uri;
  }
  rename(name: string) {
    this.move(new File(this.uri.replace(/[^/]+$/, name)));
  }
  open() {
    let offset = 0;
    return {
      readBytes: (length: number) => disk.get(this.uri)!.subarray(offset, (offset += length)),
      writeBytes: (bytes) => this.write(Buffer.concat([disk.get(this.uri)!, Buffer.from(bytes)])),
      close: () => undefined,
    };
  }
}

export class Directory extends Entry {
  exists = true;
  create() {}
  list() {
    return [...disk.keys()]
      .filter((uri) => uri.startsWith(`${this.uri}/`))
      .map((uri) => new File(uri));
  }
  delete() {
    this.list().forEach((file) => file.delete());
  }
}

export const Paths = {
  document: new Directory('file:///documents'),
  cache: new Directory('file:///cache'),
};
