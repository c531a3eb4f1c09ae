import { PixelRatio, Platform } from 'react-native';

import { createPhoneServices } from '../../src/native/phone';
import { copies, failure, files, native } from './device';

const VIEW_TAG = 7;
const share = () =>
  createPhoneServices().imageSharing.shareView(VIEW_TAG, { width: 1080, height: 1920 });

async function copiesLeftInTheEnd() {
  await jest.runAllTimersAsync();
  return copies();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the capture has the asked size in pixels', async () => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  await share();
  const size = Platform.select({
    android: { width: 1080, height: 1920 },
    ios: { width: 360, height: 640 },
  });
  expect(native.RNViewShot.captureRef.mock.calls).toMatchObject([
    [VIEW_TAG, { format: 'png', ...size }],
  ]);
});

test('the sheet gets the image, which on Android stays a while for the chosen app', async () => {
  let shared;
  native.RNShare.open.mockImplementation(async ({ url, urls = [url] }) => {
    shared = String(files.get(urls[0].replace('file:///caches/', '/caches/')));
    return { success: true, message: 'an.app' };
  });
  await share();

  expect(shared).toBe('pixels');
  expect(copies()).toHaveLength(Platform.OS === 'android' ? 1 : 0);
  expect(await copiesLeftInTheEnd()).toEqual([]);
});

test('cancelling is no failure', async () => {
  native.RNShare.open.mockResolvedValue({ success: false, message: 'CANCELED' });
  await expect(share()).resolves.toBeUndefined();
  expect(await copiesLeftInTheEnd()).toEqual([]);
});

test.each([
  ['RNViewShot', 'captureRef'],
  ['RNFSManager', 'moveFile'],
  ['RNShare', 'open'],
])('a failure of %s.%s is passed on and leaves no image', async (module, method) => {
  native[module][method].mockRejectedValue(failure('EUNSPECIFIED'));
  await expect(share()).rejects.toMatchObject({ code: 'EUNSPECIFIED' });
  expect(await copiesLeftInTheEnd()).toEqual([]);
});
