import { Platform } from 'react-native';

import { emptyDisk, files, fileSystem, putFile, SAMPLE } from './disk';

const isAndroid = Platform.OS === 'android';
const listeners = new Set<{ event: string; listener: () => void }>();
const waitingShares = [];
export const database = new Map<string, string>();

const nothing = () => {};
const legacyEmitter = { addListener: nothing, removeListeners: nothing };

const emitter = event => listener => {
  const entry = { event, listener };
  listeners.add(entry);
  return { remove: () => listeners.delete(entry) };
};

export function emit(event) {
  for (const entry of listeners) if (entry.event === event) entry.listener();
}

/** Does what MainActivity does with a share. */
export function receiveShare(sharedFiles) {
  waitingShares.push(sharedFiles);
  emit('onShare');
}

const libraries = {
  DevSettings: { ...legacyEmitter, addMenuItem: nothing },
  RNAsyncStorage: {
    getKeys: async () => [...database.keys()],
    getValues: async (_, keys) => keys.map(key => ({ key, value: database.get(key) ?? null })),
    setValues: async (_, rows) => rows.forEach(({ key, value }) => database.set(key, value)),
    removeValues: async (_, keys) => keys.forEach(key => database.delete(key)),
  },
  RNCClipboard: { ...legacyEmitter, setString: nothing },
  RNCNetInfo: {
    ...legacyEmitter,
    configure: nothing,
    getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
  },
  RNDeviceInfo: { ...legacyEmitter, appVersion: '1.2.3' },
  RNDocumentPicker: { pick: nothing },
  RNFSManager: { ...legacyEmitter, ...fileSystem },
  RNGetRandomValues: {
    getRandomBase64: length => require('node:crypto').randomBytes(length).toString('base64'),
  },
  RNLocalize: { getLocales: () => [{ languageTag: 'en-US' }], uses24HourClock: () => false },
  RNShare: {
    getConstants: () => ({}),
    isBase64File: async () => false,
    open: async () => ({ success: true, message: 'an.app' }),
  },
  RNViewShot: {
    async captureRef() {
      putFile('/tmp/capture.png', 'pixels');
      return isAndroid ? 'file:///tmp/capture.png' : '/tmp/capture.png';
    },
    releaseCapture: () => files.delete('/tmp/capture.png'),
  },
};

const ownModules = {
  BuildSettings: {
    getAddresses: () => ({
      apiUrl: 'https://api.warmread.test',
      termsUrl: 'https://warmread.test/terms',
      privacyUrl: 'https://warmread.test/privacy',
    }),
  },
  ...Platform.select({
    android: {
      ShareIntakeAndroid: {
        takeShare: async () => waitingShares.shift() ?? null,
        onShare: emitter('onShare'),
      },
      PlayBillingAndroid: {
        getOffers: async () => [],
        purchase: async () => [],
        getPurchases: async () => [],
        acknowledge: async () => {},
        onPurchasesChanged: emitter('onPurchasesChanged'),
      },
    },
    ios: {
      StoreKitIOS: {
        getProducts: async () => [],
        purchase: async () => 'verified',
        getCurrentEntitlements: async () => [],
        sync: async () => {},
        observeTransactions: nothing,
        onTransaction: emitter('onTransaction'),
      },
    },
  }),
};

const usualReplies = new Map();

function mockOf(member) {
  if (typeof member !== 'function') return member;
  const mock = jest.fn(member);
  usualReplies.set(mock, member);
  return mock;
}

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value)]));

/** This platform's native modules by name. Each method is a mock whose reply a test can set. */
export const native = mapValues({ ...libraries, ...ownModules }, fake => mapValues(fake, mockOf));

/** Back to a fresh install. */
export function resetDevice() {
  usualReplies.forEach((reply, mock) => mock.mockReset().mockImplementation(reply));
  listeners.clear();
  database.clear();
  waitingShares.length = 0;
  emptyDisk();
  putFile(isAndroid ? 'asset:sample-chat.txt' : '/Warmread.app/sample-chat.txt', SAMPLE);
}

/** A native module's rejection. */
export const failure = code => Object.assign(new Error(`Failed: ${code}`), { code });
