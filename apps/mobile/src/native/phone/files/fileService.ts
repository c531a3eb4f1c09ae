import { errorCodes, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';

import type { FileService } from '../../files';
import { hasCode } from '../hasCode';
import { adoptFile, borrowFile } from './outsideFile';
import { sampleFile } from './sampleFile';
import type { Scratch } from './scratch';

// Wide enough for KakaoTalk's .eml and for files with no extension: the content decides.
const IOS_TYPES = ['public.data'];
const ANDROID_TYPES = [
  'text/*',
  'message/*',
  'application/zip',
  'application/x-zip-compressed',
  'application/octet-stream',
];

export function createFileService({ scratch }: { scratch: Scratch }): FileService {
  const isIos = Platform.OS === 'ios';

  return {
    async pick() {
      try {
        // In `open` mode iOS would hand over the user's original, which the app then deletes.
        const [file] = await pick({ mode: 'import', type: isIos ? IOS_TYPES : ANDROID_TYPES });
        return isIos ? adoptFile(file, scratch) : borrowFile(file, scratch);
      } catch (error) {
        if (hasCode(error, errorCodes.OPERATION_CANCELED)) return null;
        throw error;
      }
    },
    sample: () => sampleFile,
  };
}
