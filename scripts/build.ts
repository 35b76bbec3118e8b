// Builds dist/. Name parts to build only those: `npm run build -- server console`. A part that is up to date is skipped.
import { execFile } from 'node:child_process';
import { hash } from 'node:crypto';
import { cpSync, existsSync, mkdirSync, readFileSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { constants, brotliCompressSync, gzipSync } from 'node:zlib';
import { build } from 'esbuild';
import manifest from '../package.json' with { type: 'json' };

interface Part {
  workspace: string;
  build(): Promise<void>;
}

const SHARED_INPUTS = ['packages', 'package-lock.json', 'scripts/build.ts'];
const NOT_INPUT = /^(node_modules|dist|android|ios|\.expo)$|\.test\.tsx?$/;
const STAMPS = 'dist/.stamps';

const PARTS: Record<string, Part> = {
  server: { workspace: 'apps/server', build: bundleServer },
  app: { workspace: 'apps/mobile', build: () => buildWebApp('apps/mobile', 'dist/public') },
  console: { workspace: 'apps/console', build: () => buildWebApp('apps/console', 'dist/public/console') },
};

async function bundleServer(): Promise<void> {
  rmSync('dist/chunks', { recursive: true, force: true });
  await build({
    entryPoints: ['apps/server/src/cli.ts', 'apps/server/src/features/pos/files/pos-file-reader.ts'],
    entryNames: '[name]',
    outdir: 'dist',
    chunkNames: 'chunks/[name]-[hash]',
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(manifest.dependencies),
  });
}

async function buildWebApp(workspace: string, destination: string): Promise<void> {
  await promisify(execFile)('npm run --if-present build:web', {
    cwd: workspace,
    shell: true,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  const output = join(workspace, 'dist');
  if (!existsSync(output)) return;
  filesIn(output)
    .filter((path) => /\.(js|css|html|ttf)$/.test(path))
    .forEach(compress);

  mkdirSync(destination, { recursive: true });
  for (const stale of readdirSync(destination).filter((name) => name !== 'console')) {
    rmSync(join(destination, stale), { recursive: true });
  }
  cpSync(output, destination, { recursive: true });
}

/** Done once here, so that the server only has to pick a file. */
function compress(path: string): void {
  const bytes = readFileSync(path);
  writeFileSync(`${path}.gz`, gzipSync(bytes));
  writeFileSync(`${path}.br`, brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 6 } }));
}

function filesIn(folder: string): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter((entry) => !NOT_INPUT.test(entry.name))
    .flatMap((entry) =>
      entry.isDirectory() ? filesIn(join(folder, entry.name)) : [join(folder, entry.name)],
    );
}

function stampOf({ workspace }: Part): string {
  const inputs = [workspace, ...SHARED_INPUTS].flatMap((path) =>
    path.includes('.') ? [path] : filesIn(path),
  );
  return hash(
    'sha256',
    inputs
      .filter(existsSync)
      .map((path) => `${path} ${hash('sha256', readFileSync(path))}`)
      .join('\n'),
  );
}

async function buildIfStale(name: string): Promise<void> {
  const part = PARTS[name];
  if (!part) throw new Error(`There is no part "${name}". Choose from: ${Object.keys(PARTS).join(', ')}.`);
  const [stamp, stampPath] = [stampOf(part), join(STAMPS, name)];
  if (existsSync(stampPath) && readFileSync(stampPath, 'utf8') === stamp) return;

  console.error(`Building the ${name}…`);
  await part.build();
  mkdirSync(STAMPS, { recursive: true });
  writeFileSync(stampPath, stamp);
}

const asked = process.argv.slice(2);
await Promise.all((asked.length > 0 ? asked : Object.keys(PARTS)).map(buildIfStale));
