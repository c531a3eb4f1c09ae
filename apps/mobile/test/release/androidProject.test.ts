import { existsSync } from 'node:fs';
import path from 'node:path';
import { APP_ID } from '@warmread/contracts';
import { XMLParser } from 'fast-xml-parser';

import app from '../../app.json';
import { version } from '../../package.json';
import { filesIn, inApp, read } from './project';

const MAIN = 'android/app/src/main';
const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
});
const xml = file => parser.parse(read(`${MAIN}/${file}`));
const values = (elements, attribute) => elements.map(element => element[attribute]);
const { manifest } = xml('AndroidManifest.xml');

test('the project has the app’s ID, version and component name', () => {
  const gradle = read('android/app/build.gradle');
  expect(gradle).toContain(`applicationId = "${APP_ID}"`);
  expect(gradle).toContain(`versionName = "${version}"`);
  expect(read(`${MAIN}/java/app/warmread/MainActivity.kt`)).toContain(`String = "${app.name}"`);
});

test.each(['android/settings.gradle', 'android/app/build.gradle'])(
  'every path that %s takes out of its folder exists',
  file => {
    const paths = read(file).match(/(?<=")\.\.\/[^"]+/g);
    expect(paths.filter(target => !existsSync(inApp(path.dirname(file), target)))).toEqual([]);
  }
);

test('every resource that is referred to is defined', () => {
  const sources = filesIn(MAIN, /\.xml$/);
  const text = sources.map(read).join();
  const isDefined = ([, type, name]) =>
    text.includes(`<${type} name="${name}"`) ||
    sources.some(file => new RegExp(`/${type}[^/]*/${name}\\.xml$`).test(file));

  const references = [...text.matchAll(/@(\w+)\/([\w.]+)/g)];
  expect(references).not.toHaveLength(0);
  expect(references.filter(reference => !isDefined(reference)).map(String)).toEqual([]);
});

test('only the network and billing are asked for', () => {
  const kept = manifest['uses-permission'].filter(({ node }) => node !== 'remove');
  expect(values(kept, 'name')).toEqual([
    'android.permission.INTERNET',
    'android.permission.ACCESS_NETWORK_STATE',
    'com.android.vending.BILLING',
  ]);
});

test.each(['cloud-backup', 'device-transfer'])('history is kept out of %s', section => {
  expect(manifest.application).toMatchObject({
    allowBackup: 'false',
    dataExtractionRules: '@xml/data_extraction_rules',
  });
  const rules = xml('res/xml/data_extraction_rules.xml')['data-extraction-rules'];
  expect(values(rules[section].exclude, 'domain')).toEqual(
    expect.arrayContaining(['root', 'file', 'database', 'sharedpref'])
  );
});

test('the one activity takes shares of one file or several', () => {
  const { activity } = manifest.application;
  const sharing = activity['intent-filter'].find(filter => filter.data);
  expect(activity.launchMode).toBe('singleTask');
  expect(values(sharing.action, 'name')).toEqual([
    'android.intent.action.SEND',
    'android.intent.action.SEND_MULTIPLE',
  ]);
  expect(values(sharing.data, 'mimeType')).toEqual(
    expect.arrayContaining(['text/*', 'message/*', 'application/zip'])
  );
});

test('the three languages are declared', () => {
  const { locale } = xml('res/xml/locale_config.xml')['locale-config'];
  expect(values(locale, 'name')).toEqual(['en', 'ja', 'ko']);
});
