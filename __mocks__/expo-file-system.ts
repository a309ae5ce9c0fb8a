/** The phone's files by address. */
const disk = new Map<string, unknown>();

class Entry {
  uri: string;
  constructor(...parts: (string | {uri: string})[]) {
    this.uri = parts.map(part => (typeof part === 'string' ? part : part.uri)).join('/');
  }

  get name(): string {
    return this.uri.replace(/.*\//, '');
  }

  get parentDirectory(): Directory {
    return new Directory(this.uri.replace(/\/[^/]*$/, ''));
  }

  protected get addresses(): string[] {
    return [...disk.keys()].filter(uri => `${uri}/`.startsWith(`${this.uri}/`));
  }

  get exists(): boolean {
    return this.addresses.length > 0;
  }

  delete(): void {
    if (!this.exists) throw new Error('It does not exist');
    this.addresses.forEach(uri => disk.delete(uri));
  }
}

export class Directory extends Entry {
  list(): File[] {
    const files = this.addresses.map(uri => new File(uri));
    return files.filter(file => file.parentDirectory.uri === this.uri);
  }
}

export class File extends Entry {
  create(): void {
    if (this.exists) throw new Error('It already exists');
    disk.set(this.uri, '');
  }

  async write(content: unknown): Promise<void> {
    disk.set(this.uri, content);
  }

  async text(): Promise<string> {
    return String(disk.get(this.uri));
  }
}

export const Paths = {cache: new Directory('file:///app/Library/Caches')};
