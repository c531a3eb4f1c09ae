import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { buildApp } from '../../dev/browser/production';

export default async function buildOnce(project) {
  const folder = await mkdtemp(join(tmpdir(), 'warmread-app-'));
  await buildApp(folder);
  project.provide('appFolder', folder);
  return () => rm(folder, { recursive: true });
}
