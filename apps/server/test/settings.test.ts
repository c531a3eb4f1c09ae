import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { parse } from 'dotenv';
import { afterAll, expect, it } from 'vitest';

import { readSettings } from '../src/settings';
import { createAppStores } from '../src/subscribers';
import { createAppleSigner, createKeys } from './support/appleSigner';

const REQUIRED = { DATABASE_URL: 'postgres://127.0.0.1/db', WARMREAD_ANTHROPIC_KEY: 'made-up' };
const folder = mkdtempSync(join(tmpdir(), 'warmread-'));
afterAll(() => rmSync(folder, { recursive: true }));

function fileWith(name, content) {
  writeFileSync(join(folder, name), content);
  return join(folder, name);
}

it('needs two settings, and takes a blank one as unset', () => {
  expect(readSettings({ ...REQUIRED, WARMREAD_API_PORT: '', WARMREAD_APPLE_KEY_ID: ' ' })).toEqual({
    core: expect.objectContaining({ address: { port: 8787 }, deadlineMs: 25_000 }),
    anthropic: expect.objectContaining({ baseURL: 'https://api.anthropic.com' }),
  });
});

it('has the defaults that .env.example shows', () => {
  const example = readFileSync(new URL('../../../.env.example', import.meta.url), 'utf8');
  const shown = parse(example.replaceAll('# WARMREAD_', 'WARMREAD_'));
  expect(readSettings({ ...shown, ...REQUIRED })).toEqual(readSettings(REQUIRED));
});

it.each([
  'postgresql://user:p%40ss@db.internal:6432/warmread?sslmode=verify-full',
  'postgres:///warmread?host=/var/run/postgresql',
  'postgres://user:pass@/warmread?host=/var/run/postgresql',
])('takes the address %s', url => {
  expect(readSettings({ ...REQUIRED, DATABASE_URL: url }).core.database.url).toBe(url);
});

it.each([
  ['DATABASE_URL', 'mysql://root:hunter2@db/x', 'must be a postgres:// address'],
  ['WARMREAD_API_PORT', '70000', 'must be a whole number from 0 to 65535'],
  ['WARMREAD_REQUESTS_PER_MINUTE', 'lots', 'must be a whole number'],
  ['WARMREAD_TRUSTED_PROXIES', 'true', 'must be a whole number'],
  ['WARMREAD_DEADLINE_MS', '30000', 'must be a whole number from 1 to 25000'],
  ['WARMREAD_ANTHROPIC_URL', 'localhost:9000', 'must be an http'],
  ['WARMREAD_LOG_LEVEL', 'loud', 'must be one of'],
  ['WARMREAD_GOOGLE_KEY_FILE', join(folder, 'missing.json'), 'must be the path of'],
  ['WARMREAD_APPLE_KEY_FILE', fileWith('bad.p8', 'not a key'), 'must be the path of'],
])('names a wrong %s without repeating its value', (name, value, fault) => {
  const read = () => readSettings({ ...REQUIRED, [name]: value });
  expect(read).toThrow(`${name} ${fault}`);
  expect(read).not.toThrow(value);
});

it('refuses half of a store’s settings, which would demote its subscribers', () => {
  expect(() => readSettings({ ...REQUIRED, WARMREAD_APPLE_KEY_ID: 'key' })).toThrow(
    /^WARMREAD_APPLE_APP_ID is not set; WARMREAD_APPLE_ISSUER_ID is not set;/
  );
});

it('reads what both real stores are built from', async () => {
  const { privateKey } = createKeys();
  const account = { client_email: 'server@example.com', private_key: privateKey };
  const settings = readSettings({
    ...REQUIRED,
    WARMREAD_APPLE_APP_ID: '1234',
    WARMREAD_APPLE_ISSUER_ID: 'issuer',
    WARMREAD_APPLE_KEY_ID: 'key',
    WARMREAD_APPLE_KEY_FILE: fileWith('key.p8', privateKey),
    WARMREAD_APPLE_ROOT_FILE: fileWith('root.cer', createAppleSigner().rootCertificate),
    WARMREAD_GOOGLE_KEY_FILE: fileWith('account.json', JSON.stringify(account)),
  });

  expect(settings.apple).toMatchObject({ appAppleId: 1234, signingKey: privateKey });
  expect(settings.google).toEqual({ email: 'server@example.com', key: privateKey });
  const store = await createAppStores(settings);
  expect(await store.verify('eyJ.un.signed', AbortSignal.abort())).toBeNull();
});
