import sampleChat from '../../apps/mobile/assets/sample-chat.txt?raw';
import type { ChatFile, FileService, IncomingShares } from '../../apps/mobile/src/native';

function readBase64(file: File): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => {
      const dataUrl = reader.result as string;
      resolve(dataUrl.slice(dataUrl.indexOf(',') + 1));
    };
    reader.onerror = () => reject(new Error('The browser could not read the file'));
    reader.readAsDataURL(file);
  });
}

/** A browser reads the original, so there is no copy to discard. */
function toChatFile(file: File): ChatFile {
  return {
    name: file.name,
    size: () => Promise.resolve(file.size),
    readBase64: () => readBase64(file),
    discard: () => Promise.resolve(),
  };
}

export function createBrowserFiles(): FileService {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  return {
    pick: () =>
      new Promise(resolve => {
        input.value = '';
        input.onchange = input.oncancel = () =>
          resolve(input.files?.[0] ? toChatFile(input.files[0]) : null);
        input.click();
      }),
    sample: () => toChatFile(new File([sampleChat], 'sample-chat.txt')),
  };
}

export interface ShareStandIn extends IncomingShares {
  share: (files: readonly File[]) => void;
}

/** Stands in for Android's share menu. */
export function createShareStandIn(): ShareStandIn {
  const waiting: ChatFile[][] = [];
  const events = new EventTarget();
  return {
    share(files) {
      waiting.push(files.map(toChatFile));
      events.dispatchEvent(new Event('share'));
    },
    take: () => Promise.resolve(waiting.shift() ?? null),
    subscribe(onShare) {
      events.addEventListener('share', onShare);
      return () => events.removeEventListener('share', onShare);
    },
  };
}
