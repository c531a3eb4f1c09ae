import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { read, REPOSITORY, run } from './project';

const installed = Object.keys(JSON.parse(read('../../package-lock.json')).packages);

function hasPodspec(location) {
  const folder = path.join(REPOSITORY, location);
  return existsSync(folder) && readdirSync(folder).some(file => file.endsWith('.podspec'));
}

test.each(['react', 'react-native'])('the lockfile holds one %s', name => {
  const location = `node_modules/${name}`;
  expect(installed.filter(entry => entry.endsWith(location))).toEqual([location]);
});

test('autolinking finds both projects and every installed native library', async () => {
  const { project, dependencies } = JSON.parse(await run('npx', 'react-native', 'config'));
  const libraries = installed
    .filter(hasPodspec)
    .map(location => location.split('node_modules/').at(-1))
    .filter(name => name !== 'react-native');
  const linked = Object.values(dependencies)
    .filter(({ platforms }) => platforms.android?.packageInstance && platforms.ios?.podspecPath)
    .map(({ name }) => name);

  expect(project.android.packageName).toBe('app.warmread');
  expect(project.ios.xcodeProject.name).toMatch(/^Warmread\./);
  expect(libraries).toContain('react-native-fs');
  expect(linked.sort()).toEqual(libraries.sort());
});
