import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { codegenConfig } from '../../package.json';
import { filesIn, read, run } from './project';

const output = mkdtempSync(path.join(tmpdir(), 'warmread-codegen-'));
const readNamed = (folder, name) => read(filesIn(folder, new RegExp(`(^|/)${name}$`))[0]);
const matches = (text, pattern) => [...text.matchAll(pattern)].map(([, found]) => found);
const oneLine = text => text.replace(/\s+/g, ' ');

/** `void take(String id, Promise promise)` becomes `override fun take(id: String, …)`. */
function asKotlin(javaMethod) {
  const [, returned, name, parameters] = /^(\w+) (\w+)\((.*)\)$/.exec(javaMethod);
  const head = `override fun ${name}(${parameters.replace(/(\w+) (\w+)/g, '$2: $1')})`;
  return returned === 'void' ? `${head} {` : `${head}: ${returned}`;
}

beforeAll(() => run('npx', 'react-native', 'codegen', '--platform', 'all', '--outputPath', output));
afterAll(() => rmSync(output, { recursive: true }));

test.each([
  ['BuildSettings', 'BuildSettingsModule'],
  ['PlayBillingAndroid', 'PlayBillingModule'],
  ['ShareIntakeAndroid', 'ShareIntakeModule'],
])('Android registers %s and implements its generated class', (name, module) => {
  const spec = `Native${name}Spec`;
  const methods = matches(readNamed(output, `${spec}.java`), /public abstract (\w+ \w+\(.*\));/g);
  const kotlin = readNamed('android/app/src', `${module}.kt`);

  expect(methods).not.toHaveLength(0);
  for (const method of methods) expect(kotlin).toContain(asKotlin(method));
  expect(kotlin).toContain(`import ${codegenConfig.android.javaPackageName}.${spec}`);
  expect(readNamed('android/app/src', 'WarmreadPackage.kt')).toContain(
    `${spec}.NAME to ::${module}`
  );
});

test.each(['BuildSettings', 'StoreKitIOS'])(
  'iOS registers %s and implements its generated protocol',
  name => {
    const header = oneLine(readNamed(path.join(output, 'build'), `${codegenConfig.name}.h`));
    const [protocol] = matches(header, new RegExp(`@protocol Native${name}Spec (.*?)@end`, 'g'));
    const methods = matches(protocol, /(- \(.*?);/g);
    const module = codegenConfig.ios.modulesProvider[name];
    const source = oneLine(readNamed('ios/Warmread', `${module}.mm`));

    expect(methods).not.toHaveLength(0);
    for (const method of methods) expect(source).toContain(`${method} {`);
    expect(source).toContain(`@implementation ${module} `);
    expect(source).toContain(`Native${name}SpecJSI`);
  }
);
