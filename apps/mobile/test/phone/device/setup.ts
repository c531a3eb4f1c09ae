import { NativeModules } from 'react-native';

import { MISSING_FROM_INTL, MISSING_GLOBALS } from '../../missingOnHermes';
import { native, resetDevice } from './nativeModules';

// Its provider is a native view, which never reports insets here.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);

Object.assign(NativeModules, native);
// Without it, react-native-get-random-values suspects a remote debugger and uses Math.random.
globalThis.nativeCallSyncHook = () => {};

for (const name of MISSING_GLOBALS) delete globalThis[name];
for (const name of MISSING_FROM_INTL) delete Intl[name];
delete Array.prototype.toSorted;

globalThis.fetch = jest.fn(() => Promise.reject(new TypeError('Network request failed')));

beforeEach(resetDevice);
