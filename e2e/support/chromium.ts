import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const onPath = (process.env.PATH ?? '').split(delimiter).map((folder) => join(folder, 'chromium'));

/** CHROMIUM_PATH, or `chromium` on PATH, or else Playwright's own download. */
export const LAUNCH_OPTIONS = {
  executablePath: process.env.CHROMIUM_PATH ?? onPath.find(existsSync),
  args: ['--disable-gpu', '--disable-quic'],
};
