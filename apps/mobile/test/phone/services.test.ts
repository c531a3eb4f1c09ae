import { setImmediate as settle } from 'node:timers/promises';
import { DeviceEventEmitter, Linking, Platform } from 'react-native';

import { createPhoneServices } from '../../src/native/phone';
import { native } from './device';

const changeNetwork = state => DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);

describe('connectivity', () => {
  test('contacts no host', async () => {
    const { connectivity } = createPhoneServices();
    await settle();
    changeNetwork({ type: 'cellular', isConnected: true });
    await settle();
    expect(connectivity.isOnline()).toBe(true);
    expect(fetch).not.toHaveBeenCalled();
  });

  test('notices a launch in airplane mode', async () => {
    native.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'none', isConnected: false });
    const { connectivity } = createPhoneServices();
    await settle();
    expect(connectivity.isOnline()).toBe(false);
  });

  test('tells of each change until unsubscribed, and takes unknown for online', async () => {
    const { connectivity } = createPhoneServices();
    await settle();
    const seen = [];
    const unsubscribe = connectivity.subscribe(() => seen.push(connectivity.isOnline()));

    changeNetwork({ type: 'cellular', isConnected: true });
    changeNetwork({ type: 'none', isConnected: false });
    changeNetwork({ type: 'unknown', isConnected: null });
    unsubscribe();
    changeNetwork({ type: 'none', isConnected: false });
    expect(seen).toEqual([false, true]);
  });
});

test('the app’s details come from the native build', () => {
  expect(createPhoneServices().appInfo).toEqual({
    version: '1.2.3',
    platform: Platform.OS,
    termsUrl: 'https://warmread.test/terms',
    privacyUrl: 'https://warmread.test/privacy',
  });
});

test('the locale is read afresh, the preferred language first', () => {
  const { locale } = createPhoneServices();
  native.RNLocalize.getLocales.mockReturnValue([
    { languageTag: 'ko-KR' },
    { languageTag: 'en-GB' },
  ]);
  native.RNLocalize.uses24HourClock.mockReturnValue(true);
  expect(locale.languageTags()).toEqual(['ko-KR', 'en-GB']);
  expect(locale.uses24HourClock()).toBe(true);
});

test('storage keeps values between launches, and passes a failed write on', async () => {
  await createPhoneServices().storage.setMany({ a: '1', b: '2' });
  const { storage } = createPhoneServices();
  await storage.removeMany(['b']);
  expect(await storage.getMany(['a', 'b'])).toEqual({ a: '1', b: null });
  expect(await storage.getAllKeys()).toEqual(['a']);

  native.RNAsyncStorage.setValues.mockRejectedValue(new Error('disk is full'));
  await expect(storage.setMany({ c: '3' })).rejects.toThrow('disk is full');
});

test('copying reaches the clipboard', async () => {
  await createPhoneServices().clipboard.copy('See you Saturday?');
  expect(native.RNCClipboard.setString).toHaveBeenCalledWith('See you Saturday?');
});

test('IDs are random UUIDs, though the engine has no crypto', () => {
  const { newId } = createPhoneServices();
  expect(newId()).toMatch(/^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/);
  expect(newId()).not.toBe(newId());
  expect(native.RNGetRandomValues.getRandomBase64).toHaveBeenCalled();
});

test('a link that can’t be opened rejects rather than throws', async () => {
  Linking.openURL.mockImplementationOnce(() => {
    throw new Error('Invalid URL: cannot be empty');
  });
  await expect(createPhoneServices().openUrl('')).rejects.toThrow('Invalid URL');
});
