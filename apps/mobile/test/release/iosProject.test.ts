import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { APP_ID } from '@warmread/contracts';
import plist from 'plist';
import xcode from 'xcode';

import app from '../../app.json';
import { version } from '../../package.json';
import { filesIn, inApp, read } from './project';

const project = xcode.project(inApp('ios/Warmread.xcodeproj/project.pbxproj')).parseSync();
const objects = Object.assign({}, ...Object.values(project.hash.project.objects));
const resolve = references => references.map(({ value }) => objects[value]);
const root = objects[project.hash.project.rootObject];
const [target] = resolve(root.targets);
const info = plist.parse(read('ios/Warmread/Info.plist'));

/** The files at or below an entry of the navigator, each with the IDs that lead to it. */
function filesAt(id, folder, ids = []) {
  const { path: own = '', children } = objects[id];
  const file = path.join(folder, own.replaceAll('"', ''));
  const trail = [...ids, id];
  return children?.flatMap(({ value }) => filesAt(value, file, trail)) ?? [{ file, trail }];
}

function filesOfPhase(kind) {
  const phase = resolve(target.buildPhases).find(({ isa }) => isa === kind);
  const members = resolve(phase.files).map(({ fileRef }) => fileRef);
  return filesAt(root.mainGroup, 'ios')
    .filter(({ trail }) => trail.some(id => members.includes(id)))
    .map(({ file }) => file)
    .sort();
}

test('the project has the app’s ID, version and component name', () => {
  const identity = {
    buildSettings: { PRODUCT_BUNDLE_IDENTIFIER: APP_ID, MARKETING_VERSION: version },
  };
  const configurations = resolve(objects[target.buildConfigurationList].buildConfigurations);
  expect(configurations).toMatchObject([identity, identity]);
  expect(read('ios/Warmread/AppDelegate.swift')).toContain(`withModuleName: "${app.name}"`);
});

test('every source file is compiled', () => {
  const sources = filesIn('ios/Warmread', /\.(swift|mm?)$/);
  expect(filesOfPhase('PBXSourcesBuildPhase')).toEqual(sources.sort());
});

test('every resource is bundled, the fonts and the sample from the shared assets', () => {
  const resources = [
    ...filesIn('assets', /\.(ttf|txt)$/),
    ...filesIn('ios/Warmread', /\.(xcassets|storyboard|xcprivacy|strings)$/),
  ];
  const fonts = filesIn('assets', /\.ttf$/).map(font => path.basename(font));
  expect(filesOfPhase('PBXResourcesBuildPhase')).toEqual(resources.sort());
  expect(info.UIAppFonts).toEqual(fonts.sort());
});

test.each(filesIn('ios/Warmread', /(icon|image)set\/Contents\.json$/))(
  '%s has its images',
  file => {
    const { images } = JSON.parse(read(file));
    const folder = path.dirname(file);
    expect(images.filter(({ filename }) => !existsSync(inApp(folder, filename)))).toEqual([]);
  }
);

test('Info.plist allows HTTPS only, asks only to save an image, and has a scene', () => {
  expect(info.NSAppTransportSecurity).toBeUndefined();
  expect(Object.keys(info).filter(key => key.endsWith('UsageDescription'))).toEqual([
    'NSPhotoLibraryAddUsageDescription',
  ]);
  expect(JSON.stringify(info.UIApplicationSceneManifest)).toContain('.SceneDelegate');
});

test.each(['en', 'ja', 'ko'])('%s is declared and has the system’s prompt', language => {
  expect(info.CFBundleLocalizations).toContain(language);
  expect(root.knownRegions).toContain(language);
  expect(read(`ios/Warmread/${language}.lproj/InfoPlist.strings`)).toMatch(
    /^"NSPhotoLibraryAddUsageDescription" = "[^"]+";\n$/
  );
});

test('the privacy manifest declares the sent messages and no tracking', () => {
  const privacy = plist.parse(read('ios/Warmread/PrivacyInfo.xcprivacy'));
  expect(privacy.NSPrivacyTracking).toBe(false);
  expect(
    privacy.NSPrivacyCollectedDataTypes.map(kind => kind.NSPrivacyCollectedDataType)
  ).toContain('NSPrivacyCollectedDataTypeEmailsOrTextMessages');
});

describe('the check of a build’s settings', () => {
  const SCRIPT = 'scripts/check-release-settings.sh';
  const release = {
    CONFIGURATION: 'Release',
    DEVELOPMENT_TEAM: 'ABCDE12345',
    WARMREAD_API_URL: 'https://api.warmread.test',
    WARMREAD_TERMS_URL: 'https://warmread.test/terms',
    WARMREAD_PRIVACY_URL: 'https://warmread.test/privacy',
  };
  const check = settings =>
    spawnSync('sh', [inApp('ios', SCRIPT)], {
      env: { PATH: process.env.PATH, ...settings },
      encoding: 'utf8',
    });

  test('is a phase of the build', () => {
    expect(
      resolve(target.buildPhases)
        .map(phase => phase.shellScript)
        .join()
    ).toContain(SCRIPT);
  });

  test('passes a complete release, and a debug build with no settings', () => {
    expect(check(release).status).toBe(0);
    expect(check({ CONFIGURATION: 'Debug' }).status).toBe(0);
  });

  // `https:` is what an xcconfig leaves of an address whose slashes it took for a comment.
  test.each([
    ['WARMREAD_API_URL', undefined],
    ['WARMREAD_API_URL', 'http://api.warmread.test'],
    ['WARMREAD_TERMS_URL', ''],
    ['WARMREAD_PRIVACY_URL', 'https:'],
  ])('stops a release whose %s is %p', (key, value) => {
    expect(check({ ...release, [key]: value })).toMatchObject({
      status: 1,
      stderr: `error: ${key} must be an https:// address.\n`,
    });
  });

  test('stops a release with no signing team', () => {
    expect(check({ ...release, DEVELOPMENT_TEAM: '' }).status).toBe(1);
  });
});
