import { Platform } from 'react-native';
import { MainBundlePath, readFile, readFileAssets } from 'react-native-fs';

import type { ChatFile } from '../../files';

const NAME = 'sample-chat.txt';

function readBase64(): Promise<string> {
  return Platform.OS === 'android'
    ? readFileAssets(NAME, 'base64')
    : readFile(`${MainBundlePath}/${NAME}`, 'base64');
}

export const sampleFile: ChatFile = {
  name: NAME,
  // An Android asset has no `stat`. The sample is the app's own and small, so it is simply read.
  size: async () => Math.floor(((await readBase64()).replace(/=+$/, '').length * 3) / 4),
  readBase64,
  discard: () => Promise.resolve(),
};
