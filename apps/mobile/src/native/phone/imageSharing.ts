import { PixelRatio, Platform } from 'react-native';
import { moveFile } from 'react-native-fs';
import Share from 'react-native-share';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import type { ImageSharing } from '../device';
import type { Scratch } from './files';

/** Android answers when the user picks an app, which has yet to read the image. */
const ANDROID_READING_TIME_MS = 5 * 60 * 1000;

export function createImageSharing({ scratch }: { scratch: Scratch }): ImageSharing {
  const isAndroid = Platform.OS === 'android';

  return {
    async shareView(view, { width, height }) {
      // The capture's size is in pixels on Android and in points on iOS.
      const scale = isAndroid ? 1 : PixelRatio.get();
      const capture = await captureRef(view, {
        format: 'png',
        width: width / scale,
        height: height / scale,
      });
      // A capture can land in Android's external cache, which react-native-share doesn't serve.
      const image = await scratch
        .add('Warmread.png', path => moveFile(capture, path))
        .finally(() => releaseCapture(capture));

      try {
        await Share.open({ url: `file://${image.path}`, type: 'image/png', failOnCancel: false });
      } finally {
        if (isAndroid) setTimeout(() => void image.remove(), ANDROID_READING_TIME_MS);
        else await image.remove();
      }
    },
  };
}
