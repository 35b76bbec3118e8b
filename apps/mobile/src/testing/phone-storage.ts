export const keychain = new Map<string, string>();
export const files = new Map<string, string>();

export const Paths = { cache: { uri: 'file:///cache' }, document: { uri: 'file:///document' } };

class Entry {
  uri: string;
  constructor(...parts: (string | { uri: string })[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }
}

export class File extends Entry {
  get exists() {
    return files.has(this.uri);
  }
  copy = async (to: File) => void files.set(to.uri, files.get(this.uri)!);
  delete = () => files.delete(this.uri);
  textSync = () => files.get(this.uri);
  write = (text: string) => files.set(this.uri, text);
}

export class Directory extends Entry {
  exists = true;
  create = () => undefined;
  delete = () =>
    [...files.keys()].filter((uri) => uri.startsWith(this.uri)).forEach((uri) => files.delete(uri));
}
