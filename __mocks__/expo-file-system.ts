/** The phone's files by address. */
const disk = new Map<string, unknown>();

class Entry {
  uri: string;
  constructor(parent: {uri: string}, name: string) {
    this.uri = `${parent.uri}/${name}`;
  }

  private get addresses(): string[] {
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

export class Directory extends Entry {}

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

export const Paths = {cache: {uri: 'file:///cache'}};
