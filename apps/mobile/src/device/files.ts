import { Directory, File, Paths } from 'expo-file-system';

/** The system may empty `cache` when space runs low, and never backs it up. */
export type Folder = 'cache' | 'document';

function directoryOf(folder: Folder): Directory {
  return new Directory(Paths[folder], 'wallet');
}

export function fileAt(folder: Folder, name: string): File {
  const directory = directoryOf(folder);
  directory.create({ idempotent: true });
  return new File(directory, name);
}

export function readFile(folder: Folder, name: string): string | undefined {
  const file = fileAt(folder, name);
  return file.exists ? file.textSync() : undefined;
}

export function writeFile(folder: Folder, name: string, text: string): void {
  fileAt(folder, name).write(text);
}

export function eraseFiles(): void {
  for (const directory of [directoryOf('cache'), directoryOf('document')]) {
    if (directory.exists) directory.delete();
  }
}
