import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { en } from '../../src/i18n/en';
import { copies, database, native, putFile, receiveShare } from './device';
import { loadEntry, press } from './launch';

const openApp = loadEntry(() => require('../../index'));

/** Mina writes 17 messages and Theo 34. */
const CHAT = Array.from({ length: 51 }, (_, index) => {
  const minute = String(index).padStart(2, '0');
  return `25/03/2026, 10:${minute} - ${index % 3 === 0 ? 'Mina' : 'Theo'}: pancakes ${index}`;
}).join('\n');

function exportedChat() {
  const location = Platform.select({
    android: 'content://com.whatsapp.provider.media/export_chat/1',
    ios: '/tmp/app.warmread-Inbox/chat.txt',
  });
  putFile(location, CHAT);
  return {
    uri: location.replace(/^\//, 'file:///'),
    name: 'chat.txt',
    size: CHAT.length,
    nativeType: null,
  };
}

async function confirmAndSeeStats() {
  await press('Mina');
  await press(en.participants.save);
  expect(await screen.findByText('34', { includeHiddenElements: true })).toBeTruthy();
  expect(screen.getByText('17', { includeHiddenElements: true })).toBeTruthy();
  expect(screen.getByText('Get AI reading')).toBeOnTheScreen();
  expect(copies()).toEqual([]);
  expect([...database.values()].join()).toContain('Theo');
  expect([...database.values()].join()).not.toContain('pancakes');
}

test('a picked file goes from the age gate to Stats, and is there after a restart', async () => {
  native.RNDocumentPicker.pick.mockResolvedValue([exportedChat()]);
  openApp();
  await press(en.age.yes);
  await press('Choose a file');
  await confirmAndSeeStats();

  screen.unmount();
  openApp();
  expect(await screen.findByText('Theo')).toBeOnTheScreen();
});

test('the bundled sample goes straight to Stats, which asks only the build’s server', async () => {
  openApp();
  await press(en.age.yes);
  await press('Try the sample chat');
  expect(await screen.findByText('Get AI reading')).toBeOnTheScreen();

  await waitFor(() => expect(fetch).toHaveBeenCalled());
  const asked = new Set(fetch.mock.calls.map(([request]) => request.url));
  expect([...asked]).toEqual(['https://api.warmread.test/quota']);
});

if (Platform.OS === 'android') {
  test('a share that starts the app waits for the age gate, then goes to Stats', async () => {
    receiveShare([exportedChat()]);
    openApp();
    await screen.findByText(en.age.question);
    expect(native.ShareIntakeAndroid.takeShare).not.toHaveBeenCalled();
    await press(en.age.yes);
    await confirmAndSeeStats();
  });

  test('a chat shared among photos while the app is open goes to Stats', async () => {
    openApp();
    await press(en.age.yes);
    await screen.findByText('Choose a file');
    putFile('content://media/1', [0xff, 0xd8, 0xff]);
    const photo = { uri: 'content://media/1', name: 'IMG-0001.jpg', size: 3 };
    await act(async () => receiveShare([photo, { ...exportedChat(), name: null, size: null }]));
    await confirmAndSeeStats();
  });

  test('a share with no readable file asks the user to choose the file', async () => {
    receiveShare([]);
    openApp();
    await press(en.age.yes);
    expect(await screen.findByText(en.import.shareFailed)).toHaveTextContent(/Choose a file/);
  });
}
