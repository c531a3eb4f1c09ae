import { execFile } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

export const APP = path.resolve(__dirname, '../..');
export const REPOSITORY = path.resolve(APP, '../..');

export const inApp = (...parts) => path.resolve(APP, ...parts);
export const read = file => readFileSync(inApp(file), 'utf8');

/** The files below a folder whose names match, as paths that start with that folder. */
export function filesIn(folder, pattern) {
  return readdirSync(inApp(folder), { recursive: true })
    .filter(file => pattern.test(file))
    .map(file => path.join(folder, file));
}

/** Runs a command in the app's folder, as from a shell: without Jest's NODE_ENV. */
export async function run(command, ...args) {
  const { NODE_ENV, ...env } = process.env;
  const { stdout } = await promisify(execFile)(command, args, { cwd: APP, env });
  return stdout;
}
