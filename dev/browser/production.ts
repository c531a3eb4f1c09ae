import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium, type Browser } from 'playwright-core';
import { build, preview } from 'vite';

import { previewConfig } from './viteConfig';

/** Chromium would otherwise contact Google on its own. */
const QUIET = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--disable-quic',
  '--no-first-run',
];

/** A production build of the browser entry, for tests and benchmarks. */
export async function buildApp(outDir: string): Promise<void> {
  const config = previewConfig(null, 'production');
  // Vite picks React's build by this variable, which a test runner sets to its own value.
  const { NODE_ENV = 'production' } = process.env;
  process.env.NODE_ENV = 'production';
  try {
    await build({
      ...config,
      logLevel: 'error',
      build: { ...config.build, outDir, emptyOutDir: true },
    });
  } finally {
    process.env.NODE_ENV = NODE_ENV;
  }
}

export async function serveApp(
  outDir: string,
  apiUrl: string
): Promise<{ url: string; close: () => Promise<void> }> {
  const server = await preview({
    ...previewConfig(apiUrl, 'production'),
    logLevel: 'silent',
    build: { outDir },
    preview: { port: 0 },
  });
  return { url: server.resolvedUrls?.local[0] ?? '', close: () => server.close() };
}

export function launchChromium(): Promise<Browser> {
  const executablePath =
    process.env.WARMREAD_CHROMIUM ||
    (process.env.PATH ?? '')
      .split(delimiter)
      .flatMap(folder =>
        ['chromium', 'chromium-browser', 'google-chrome'].map(name => join(folder, name))
      )
      .find(path => existsSync(path));
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Set WARMREAD_CHROMIUM to its executable.');
  return chromium.launch({ executablePath, args: QUIET });
}
