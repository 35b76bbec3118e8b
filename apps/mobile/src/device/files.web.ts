import type { Folder } from './files';

const PREFIX = 'naira.file.';

export function readFile(folder: Folder, name: string): string | undefined {
  return localStorage.getItem(`${PREFIX}${folder}.${name}`) ?? undefined;
}

export function writeFile(folder: Folder, name: string, text: string): void {
  localStorage.setItem(`${PREFIX}${folder}.${name}`, text);
}

export function eraseFile(folder: Folder, name: string): void {
  localStorage.removeItem(`${PREFIX}${folder}.${name}`);
}

export function eraseFiles(): void {
  for (const key of Object.keys(localStorage)) {
    if (key.startsWith(PREFIX)) localStorage.removeItem(key);
  }
}
