/** The part of expo-file-system that the phone adapter uses, in memory, with the errors of its native code. */

/** A directory has no contents. */
export const entriesByUri = new Map<string, number[] | undefined>();

export const FileMode = { ReadWrite: 'rw' };
export const Paths = { document: { uri: 'file:///document' }, cache: { uri: 'file:///cache' }, availableDiskSpace: 0 };

class Entry {
  readonly uri: string;

  constructor(
    protected readonly parent: { uri: string },
    readonly name: string,
  ) {
    this.uri = `${parent.uri}/${name}`;
  }

  get exists(): boolean {
    return entriesByUri.has(this.uri);
  }

  delete(): void {
    this.requireExistence(true);
    [...entriesByUri.keys()]
      .filter((uri) => `${uri}/`.startsWith(`${this.uri}/`))
      .forEach((uri) => entriesByUri.delete(uri));
  }

  protected requireExistence(mustExist: boolean): void {
    if (this.exists !== mustExist) {
      throw new Error(`${this.uri} ${mustExist ? 'does not exist' : 'already exists'}`);
    }
  }
}

export class Directory extends Entry {
  create(): void {
    this.requireExistence(false);
    entriesByUri.set(this.uri, undefined);
  }

  list(): File[] {
    this.requireExistence(true);
    const uris = [...entriesByUri.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
    return uris.map((uri) => new File(this, uri.slice(this.uri.length + 1)));
  }
}

export class File extends Entry {
  get size(): number {
    return entriesByUri.get(this.uri)?.length ?? 0;
  }

  create({ intermediates = false } = {}): void {
    this.requireExistence(false);
    if (!intermediates && !entriesByUri.has(this.parent.uri)) {
      throw new Error(`${this.parent.uri} does not exist`);
    }
    entriesByUri.set(this.parent.uri, undefined).set(this.uri, []);
  }

  async copy(destination: File): Promise<void> {
    this.requireExistence(true);
    destination.create();
    entriesByUri.set(destination.uri, entriesByUri.get(this.uri)?.slice());
  }

  /** Creates a missing file, as Android does. */
  open(): FileHandle {
    const contents = entriesByUri.get(this.uri) ?? [];
    entriesByUri.set(this.uri, contents);
    return new FileHandle(contents);
  }
}

class FileHandle {
  readonly close = jest.fn();
  offset = 0;

  constructor(private readonly contents: number[]) {}

  get size(): number {
    return this.contents.length;
  }

  readBytes(byteCount: number): Uint8Array {
    const bytes = Uint8Array.from(this.contents.slice(this.offset, this.offset + byteCount));
    this.offset += bytes.length;
    return bytes;
  }

  writeBytes(bytes: Uint8Array): void {
    this.contents.splice(this.offset, bytes.length, ...bytes);
    this.offset += bytes.length;
  }
}
