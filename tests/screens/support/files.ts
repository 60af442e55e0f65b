// expo-file-system in memory. It throws where the real one does.
type Part = string | { uri: string };

/** Content by address. */
export const disk = new Map<string, string>();
const folders = new Set<string>();

const join = (parts: Part[]): string =>
  parts.map((part) => (typeof part === 'string' ? part : part.uri).replace(/\/$/, '')).join('/');

export const filesUnder = (folder: string): string[] =>
  [...disk.keys()].filter((uri) => uri.startsWith(folder));

export function wipeDisk(): void {
  disk.clear();
  folders.clear();
}

export class Directory {
  uri: string;
  constructor(...parts: Part[]) {
    this.uri = `${join(parts)}/`;
  }
  get exists(): boolean {
    return folders.has(this.uri) || filesUnder(this.uri).length > 0;
  }
  create({ idempotent = false } = {}): void {
    if (this.exists && !idempotent) throw new Error(`${this.uri} exists`);
    folders.add(this.uri);
  }
  list(): File[] {
    return filesUnder(this.uri).map((uri) => new File(uri));
  }
  delete(): void {
    if (!this.exists) throw new Error(`${this.uri} is missing`);
    filesUnder(this.uri).forEach((uri) => disk.delete(uri));
    folders.delete(this.uri);
  }
}

export class File {
  uri: string;
  constructor(...parts: Part[]) {
    this.uri = join(parts);
  }
  get name(): string {
    return this.uri.slice(this.uri.lastIndexOf('/') + 1);
  }
  get exists(): boolean {
    return disk.has(this.uri);
  }
  get size(): number {
    return Buffer.byteLength(disk.get(this.uri) ?? '');
  }
  create({ overwrite = false } = {}): void {
    if (this.exists && !overwrite) throw new Error(`${this.uri} exists`);
    this.write('');
  }
  write(content: string): void {
    if (!new Directory(this.uri.slice(0, -this.name.length)).exists)
      throw new Error(`${this.uri} has no folder`);
    disk.set(this.uri, content);
  }
  async text(): Promise<string> {
    const content = disk.get(this.uri);
    if (content === undefined) throw new Error(`${this.uri} is missing`);
    return content;
  }
  delete(): void {
    if (!disk.delete(this.uri)) throw new Error(`${this.uri} is missing`);
  }
  async move(destination: File): Promise<void> {
    destination.write(await this.text());
    this.delete();
    this.uri = destination.uri;
  }
}

export const Paths = {
  document: new Directory('file:///app/documents'),
  cache: new Directory('file:///app/cache'),
};
