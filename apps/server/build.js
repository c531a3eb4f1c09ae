/** Compiles the server into dist/, so that production holds no TypeScript loader in memory. */
import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { build } from 'esbuild';

const here = import.meta.dirname;
const outdir = join(here, 'dist');
const { dependencies } = JSON.parse(await readFile(join(here, 'package.json'), 'utf8'));

const { outputFiles } = await build({
  absWorkingDir: here,
  entryPoints: ['src/main.ts'],
  outdir,
  platform: 'node',
  format: 'esm',
  bundle: true,
  // Our own packages are TypeScript, so they alone are compiled in.
  external: Object.keys(dependencies).filter(name => !name.startsWith('@warmread/')),
  // In a single file, the stores' SDKs would load whether or not they are used.
  splitting: true,
  write: false,
});

// Instances may start together from one checkout. After a rename, none can read half a file.
await mkdir(outdir, { recursive: true });
for (const { path, contents } of outputFiles) {
  const draft = `${path}.${randomUUID()}`;
  await writeFile(draft, contents);
  await rename(draft, path);
}
