import { readFileSync } from 'node:fs';
import path from 'node:path';
import { Lang, parse } from '@ast-grep/napi';
import { originalPositionFor } from '@jridgewell/trace-mapping';

import { packageOf, readBundle } from '../../../../bench/bundle/releaseBundle';
import { MISSING_FROM_INTL, MISSING_GLOBALS } from '../missingOnHermes';
import { GUARDED_USES } from './guardedUses';
import { inApp, REPOSITORY, run } from './project';

const HERMESC = path.join(
  REPOSITORY,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc'
);
const HERMES_MAGIC = 'c61fbc03c103191f';

/** Each mention of something that Hermes lacks, as `package: name`. Local names are minified. */
function usesOfMissingGlobals({ code, map }) {
  const globals = `^(${MISSING_GLOBALS.join('|')})$`;
  // Metro hands `global` to each module as `g`.
  const memberOfGlobalObject = {
    kind: 'member_expression',
    has: { field: 'object', regex: '(^|\\.)(g|global|globalThis|self|window)$' },
  };
  const any = [
    { kind: 'identifier', regex: globals },
    { kind: 'property_identifier', regex: globals, inside: memberOfGlobalObject },
    { kind: 'member_expression', regex: `^Intl\\.(${MISSING_FROM_INTL.join('|')})$` },
  ];
  const uses = parse(Lang.JavaScript, code)
    .root()
    .findAll({ rule: { any } })
    .map(node => {
      const { line, column } = node.range().start;
      const { source } = originalPositionFor(map, { line: line + 1, column });
      return `${packageOf(source)}: ${node.text()}`;
    });
  return [...new Set(uses)];
}

describe.each(['android', 'ios'])('the %s release bundle', platform => {
  const file = inApp(`dist/${platform}.bundle.js`);
  let bundle;

  beforeAll(async () => {
    await run('npm', 'run', `bundle:${platform}`);
    bundle = readBundle(file);
  });

  test('holds the app, and nothing made for development or the browser', () => {
    const sources = bundle.map.sources.map(source => path.relative(REPOSITORY, source));
    const tooling = /^(dev|test|bench|apps\/server)\/|^(apps|packages)\/[^/]+\/test\//;
    const browser = /node_modules\/(react-native-web|react-dom|canvaskit-wasm|html2canvas[^/]*)\//;

    expect(sources).toContain('apps/mobile/src/App.tsx');
    expect(sources).toContain('apps/mobile/src/native/phone/phoneServices.ts');
    expect(sources.filter(source => tooling.test(source) || browser.test(source))).toEqual([]);
  });

  test('compiles to Hermes bytecode', async () => {
    const bytecode = inApp(`dist/${platform}.hbc`);
    // Optimising accepts the same code, and takes several times as long.
    await run(HERMESC, '-O0', '-w', '-emit-binary', '-out', bytecode, file);
    expect(readFileSync(bytecode).toString('hex', 0, 8)).toBe(HERMES_MAGIC);
  });

  test('relies on no global that Hermes lacks', () => {
    const uses = usesOfMissingGlobals(bundle);
    expect(uses).toContain('uuid: crypto');
    expect(uses.filter(use => !GUARDED_USES.includes(use))).toEqual([]);
  });
});
